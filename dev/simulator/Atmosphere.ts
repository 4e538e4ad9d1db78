import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/core/units/time';
import { createNoiseStream } from './NoiseGenerator';
import { type EpisodeModel, RandomEpisodes } from './RandomEpisodes';
import type { SimulatorState } from './SimulatorState';

/** Weather systems, the semidiurnal tide and gravity waves. */
const WEATHER_WAVES = [
  { amplitudeHpa: 8, periodMs: 5 * MS_PER_DAY },
  { amplitudeHpa: 0.5, periodMs: 12 * MS_PER_HOUR },
  { amplitudeHpa: 0.03, periodMs: 17 * MS_PER_MINUTE },
];

const VENTILATION_STEPS_HPA: EpisodeModel<number> = {
  meanGapMs: 20 * MS_PER_MINUTE,
  durationRangeMs: [MS_PER_MINUTE, 40 * MS_PER_MINUTE],
  generateValue: (noise) => noise.chooseElement([-1, 1]) * noise.generateInRange([0.1, 0.3]),
};

/** The International Standard Atmosphere. */
export function convertToPressureHpa(altitudeM: number): number {
  return 1013.25 * (1 - 2.25577e-5 * altitudeM) ** 5.25588;
}

/** The true air pressure at the phone. It changes whether or not the app is running. */
export class Atmosphere {
  private readonly wavePhasesRad: readonly number[];
  private readonly ventilation: RandomEpisodes<number>;
  private driftHpa = 0;

  constructor(seed: number) {
    const noise = createNoiseStream(seed, 'atmosphere');
    this.wavePhasesRad = WEATHER_WAVES.map(() => noise.generateInRange([0, 2 * Math.PI]));
    this.ventilation = new RandomEpisodes(noise, VENTILATION_STEPS_HPA);
  }

  advanceTime(state: SimulatorState, durationMs: number): void {
    this.driftHpa += (state.pressureDriftHpaPerHour * durationMs) / MS_PER_HOUR;
  }

  readPressureHpa(state: SimulatorState, timestampMs: number): number {
    const idealHpa =
      convertToPressureHpa(state.altitudeM) + this.driftHpa + state.pressureOffsetHpa;
    if (!state.hasRealisticSensors) {
      return idealHpa;
    }
    const stepHpa = state.hasVentilationSteps ? this.ventilation.readValue(timestampMs) : null;
    return idealHpa + this.computeWeatherHpa(timestampMs) + (stepHpa ?? 0);
  }

  private computeWeatherHpa(timestampMs: number): number {
    return WEATHER_WAVES.reduce((sumHpa, { amplitudeHpa, periodMs }, index) => {
      const phaseRad = (2 * Math.PI * timestampMs) / periodMs + this.wavePhasesRad[index];
      return sumHpa + amplitudeHpa * Math.sin(phaseRad);
    }, 0);
  }
}
