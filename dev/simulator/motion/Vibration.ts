import { addVectors, type Vector3, ZERO_VECTOR } from '../../../src/core/math/vector3';
import { CorrelatedNoise, type Correlation } from '../CorrelatedNoise';
import { createNoiseStream, type NoiseGenerator } from '../NoiseGenerator';
import { TICK_INTERVAL_S } from '../SimulatedClock';

/** The resonance of a car's body on its suspension. It is within the cadences of walking. */
const BOUNCE_FREQUENCY_HZ = 1.4;
const BOUNCE_CORRELATION: Correlation = { correlationTimeS: 0.5, smoothingTimeS: 0 };
/** The standard deviation at `REFERENCE_SPEED_MPS`. The variance is proportional to the speed. */
const BOUNCE_MPS2 = 0.4;
const REFERENCE_SPEED_MPS = 14;
const CONVEYOR_VIBRATION_MPS2 = 0.04;

/** The acceleration that a road, an elevator or an escalator adds with realistic sensors. */
export class Vibration {
  private readonly noise: NoiseGenerator;
  private readonly bounceAmplitude: CorrelatedNoise;
  private bouncePhaseRad = 0;

  constructor(seed: number) {
    this.noise = createNoiseStream(seed, 'vibration');
    this.bounceAmplitude = new CorrelatedNoise(this.noise);
  }

  advanceTick(vehicleSpeedMps: number, isOnConveyor: boolean): Vector3 {
    return addVectors(
      vehicleSpeedMps > 0 ? this.generateBounceMps2(vehicleSpeedMps) : ZERO_VECTOR,
      isOnConveyor ? this.noise.generateVector(CONVEYOR_VIBRATION_MPS2) : ZERO_VECTOR,
    );
  }

  private generateBounceMps2(speedMps: number): Vector3 {
    this.bouncePhaseRad += 2 * Math.PI * BOUNCE_FREQUENCY_HZ * TICK_INTERVAL_S;
    const { x, y } = this.bounceAmplitude.advanceTime(TICK_INTERVAL_S, BOUNCE_CORRELATION);
    const unitBounce = x * Math.cos(this.bouncePhaseRad) + y * Math.sin(this.bouncePhaseRad);
    return { x: 0, y: 0, z: unitBounce * BOUNCE_MPS2 * Math.sqrt(speedMps / REFERENCE_SPEED_MPS) };
  }
}
