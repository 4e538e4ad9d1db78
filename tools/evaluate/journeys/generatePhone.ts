import type { NoiseGenerator } from '../../../dev/simulator/NoiseGenerator';
import type { SimulatorState } from '../../../dev/simulator/SimulatorState';

/** They differ in hemisphere, declination and the strength of the horizontal field. */
const SITES = [
  { position: { lat: 48.853, lon: 2.3055 }, altitudeM: 35, timeZone: 'Europe/Paris' },
  { position: { lat: 40.758, lon: -73.9855 }, altitudeM: 15, timeZone: 'America/New_York' },
  { position: { lat: -6.1754, lon: 106.8272 }, altitudeM: 8, timeZone: 'Asia/Jakarta' },
  { position: { lat: -23.5505, lon: -46.6333 }, altitudeM: 760, timeZone: 'America/Sao_Paulo' },
  { position: { lat: 60.1699, lon: 24.9384 }, altitudeM: 17, timeZone: 'Europe/Helsinki' },
];

/** Per axis; see docs/accuracy/simulator.md. */
const SYSTEM_CALIBRATION_ERROR_UT = 3;
const CITY_PROBABILITY = 0.35;

/** The conditions that every family varies: the site, the reception, the sensors and the gait. */
export function generatePhoneState(random: NoiseGenerator): Partial<SimulatorState> {
  const isInCity = random.generateBoolean(CITY_PROBABILITY);
  return {
    ...random.chooseElement(SITES),
    hasRealisticSensors: true,
    trueHeadingDeg: random.generateInRange([0, 360]),
    pitchDeg: random.generateInRange([5, 45]),
    fixAccuracyM: random.generateInRange(isInCity ? [6, 9] : [3, 5]),
    hasMultipath: isInCity,
    hasInternet: random.generateBoolean(0.5),
    networkFixAccuracyM: random.chooseElement([30, 100, 500]),
    systemCalibrationErrorUt: random.generateVector(SYSTEM_CALIBRATION_ERROR_UT),
    gaitProfileIndex: random.chooseElement([0, 1]),
    gaitIntensity: random.generateInRange([0.8, 1.2]),
    stepLengthM: random.generateInRange([0.62, 0.85]),
    stepDurationMs: random.generateInRange([490, 620]),
  };
}

export function generateNoiseSeed(random: NoiseGenerator): number {
  return Math.floor(random.generateInRange([0, 2 ** 31]));
}
