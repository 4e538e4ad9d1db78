import { listSyntheticEphemerides } from '../../../../dev/simulator/gnss/listSyntheticEphemerides';
import { ANTENNAS, SyntheticReceiver } from '../../../../dev/simulator/gnss/SyntheticReceiver';
import { modifyObservations } from '../../../../test/support/data/syntheticRtk';
import {
  computeEnuAxes,
  convertEcefToEnu,
  convertEnuToEcef,
  convertGeodeticToEcef,
} from '../../geodesy/ecef';
import {
  addVectors,
  computeNorm,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from '../../math/vector3';
import { DEFAULT_IONOSPHERE_PARAMETERS } from '../atmosphere/ionosphere';
import { EphemerisStore } from '../ephemeris/EphemerisStore';
import { SPEED_OF_LIGHT_MPS } from '../model/constants';
import { addSeconds, subtractTimes } from '../model/GpsTime';
import { SinglePointSolver } from './SinglePointSolver';

const START = { week: 2400, timeOfWeekS: 36_000 };
const ORIGIN = { lat: -33.9, lon: 18.4, ellipsoidHeightM: 60 };
const AXES = computeEnuAxes(ORIGIN);
const DRIVING_VELOCITY_MPS = { x: 12, y: -16, z: 0 };

/** `getOffsetM` displaces the antenna at an epoch index, without any effect on Doppler. */
function simulateEpochs({
  velocityEnuMps = ZERO_VECTOR,
  epochCount = 15,
  getOffsetM = () => ZERO_VECTOR,
  getDopplerVelocityMps = () => velocityEnuMps,
} = {}) {
  const receiver = new SyntheticReceiver(ANTENNAS.phone, 1);
  return Array.from({ length: epochCount }, (_, index) => {
    const time = addSeconds(START, index);
    const positionEnuM = addVectors(scaleVector(velocityEnuMps, index), getOffsetM(index));
    const positionEcefM = addVectors(
      convertGeodeticToEcef(ORIGIN),
      convertEnuToEcef(positionEnuM, AXES),
    );
    const observations = receiver
      .measureSatellites(time, { positionEcefM, velocityEnuMps: getDopplerVelocityMps(index) })
      .sort((a, b) => b.elevationDeg - a.elevationDeg)
      .flatMap(({ ephemeris, rangeRateMps, signals }) =>
        signals.map((signal) => ({
          ...signal,
          satelliteId: ephemeris.satelliteId,
          carrierPhaseCycles: (signal.phaseRangeM * signal.frequencyHz) / SPEED_OF_LIGHT_MPS,
          dopplerHz: (-rangeRateMps * signal.frequencyHz) / SPEED_OF_LIGHT_MPS,
          hasCycleSlip: false,
          hasHalfCycleAmbiguity: false,
        })),
      );
    return { time, observations, positionEcefM };
  });
}

const STATIC_EPOCHS = simulateEpochs();
const DRIVING_EPOCHS = simulateEpochs({ velocityEnuMps: DRIVING_VELOCITY_MPS });
/** From the highest satellite to the lowest. */
const SATELLITE_IDS = [
  ...new Set(STATIC_EPOCHS[0].observations.map(({ satelliteId }) => satelliteId)),
];

function addPseudorangeErrors(epochs, getErrorM) {
  return modifyObservations(epochs, (observation, index) => ({
    pseudorangeM: observation.pseudorangeM + getErrorM(observation, index),
  }));
}

function removeCarrierPhase(epochs) {
  return modifyObservations(epochs, () => ({ carrierPhaseCycles: null }));
}

function solveEpochs(epochs, ephemerides = listSyntheticEphemerides(START)) {
  const store = new EphemerisStore();
  ephemerides.forEach((ephemeris) => store.addEphemeris(ephemeris));
  const solver = new SinglePointSolver();
  return epochs.map((epoch) => solver.solveEpoch(epoch, store, DEFAULT_IONOSPHERE_PARAMETERS));
}

/** The horizontal error vector of each epoch. */
function computeErrorsM(epochs) {
  return solveEpochs(epochs).map(({ solution }, index) => ({
    ...convertEcefToEnu(subtractVectors(solution.positionEcefM, epochs[index].positionEcefM), AXES),
    z: 0,
  }));
}

function computeFinalErrorM(epochs) {
  return computeNorm(computeErrorsM(epochs).at(-1));
}

/** The distance between the final error vectors of two runs. */
function computeFinalShiftM(epochs, referenceEpochs) {
  return computeNorm(
    subtractVectors(computeErrorsM(epochs).at(-1), computeErrorsM(referenceEpochs).at(-1)),
  );
}

/** 40 s at 1 m/s², without carrier phase. The true speed in m/s equals `elapsedS`. */
function simulateAcceleratingCar(getDopplerSpeedMps = (elapsedS) => elapsedS) {
  return removeCarrierPhase(
    simulateEpochs({
      epochCount: 40,
      getOffsetM: (elapsedS) => ({ x: elapsedS ** 2 / 2, y: 0, z: 0 }),
      getDopplerVelocityMps: (elapsedS) => ({ x: getDopplerSpeedMps(elapsedS), y: 0, z: 0 }),
    }),
  );
}

describe('position', () => {
  test('is within 2 m in the first epoch', () => {
    expect(computeFinalErrorM(STATIC_EPOCHS.slice(0, 1))).toBeLessThan(2);
  });

  test.each([
    {},
    { dopplerHz: null },
    { carrierPhaseCycles: null },
    { dopplerHz: null, carrierPhaseCycles: null },
    { cn0DbHz: null },
    { frequencyHz: null },
  ])('follows a car within 1.5 m from observations with %o', (overrides) => {
    expect(computeFinalErrorM(modifyObservations(DRIVING_EPOCHS, () => overrides))).toBeLessThan(
      1.5,
    );
  });

  test('follows a movement of 10 cm/s, which only the carrier phase reveals', () => {
    const slowMotionErrorM = computeErrorsM(
      simulateEpochs({ velocityEnuMps: { x: 0.1, y: 0, z: 0 } }),
    ).at(-1);
    expect(
      computeNorm(subtractVectors(slowMotionErrorM, computeErrorsM(STATIC_EPOCHS).at(-1))),
    ).toBeLessThan(0.2);
  });

  test('does not drift at rest when Doppler has a bias of 10 cm/s', () => {
    const epochs = simulateEpochs({
      velocityEnuMps: { x: 0.1, y: 0, z: 0 },
      getOffsetM: (index) => ({ x: -0.1 * index, y: 0, z: 0 }),
    });
    const [biasedErrorM, unbiasedErrorM] = [epochs, STATIC_EPOCHS].map((run) =>
      computeErrorsM(removeCarrierPhase(run)).at(-1),
    );
    expect(computeNorm(subtractVectors(biasedErrorM, unbiasedErrorM))).toBeLessThan(0.05);
  });
});

describe('faulty measurements', () => {
  test('three pseudoranges that are 2 ms too long do not corrupt the first position', () => {
    const faultyIds = SATELLITE_IDS.slice(2, 5);
    const epochs = addPseudorangeErrors(STATIC_EPOCHS.slice(0, 1), ({ satelliteId }) =>
      faultyIds.includes(satelliteId) ? 599_585 : 0,
    );
    expect(computeFinalErrorM(epochs)).toBeLessThan(2);
  });

  test('a pseudorange that is 900 ms too long does not prevent the first position', () => {
    const epochs = addPseudorangeErrors(STATIC_EPOCHS.slice(0, 1), ({ satelliteId }) =>
      satelliteId === SATELLITE_IDS[3] ? 0.9 * SPEED_OF_LIGHT_MPS : 0,
    );
    expect(computeFinalErrorM(epochs)).toBeLessThan(2);
  });

  test('a wrong GLONASS channel in the observations does not change the position', () => {
    const epochs = modifyObservations(
      DRIVING_EPOCHS,
      ({ satelliteId }) => satelliteId.startsWith('R') && { frequencyHz: 1598.0625e6 },
    );
    expect(computeFinalErrorM(epochs)).toBe(computeFinalErrorM(DRIVING_EPOCHS));
  });

  test('a Doppler speed that is 2% too low moves the position by less than 0.5 m', () => {
    const epochs = simulateAcceleratingCar((elapsedS) => 0.98 * elapsedS);
    expect(computeFinalShiftM(epochs, simulateAcceleratingCar())).toBeLessThan(0.5);
  });

  test('a Doppler latency of 0.5 s moves the position by less than 0.5 m', () => {
    const epochs = simulateAcceleratingCar((elapsedS) => elapsedS - 0.5);
    expect(computeFinalShiftM(epochs, simulateAcceleratingCar())).toBeLessThan(0.5);
  });

  test('a satellite that is received by reflection is marked unused', () => {
    const epochs = addPseudorangeErrors(STATIC_EPOCHS, ({ satelliteId }) =>
      satelliteId === SATELLITE_IDS[3] ? 80 : 0,
    );
    const { satellites } = solveEpochs(epochs).at(-1).solution;
    const unused = satellites.filter(({ isUsed, elevationDeg }) => !isUsed && elevationDeg > 10);
    expect(unused.map(({ satelliteId }) => satelliteId)).toEqual([SATELLITE_IDS[3]]);
  });

  test('an unflagged cycle slip moves the position by less than 1 cm', () => {
    const epochs = modifyObservations(
      DRIVING_EPOCHS,
      ({ satelliteId, carrierPhaseCycles }, index) => ({
        carrierPhaseCycles:
          carrierPhaseCycles + (satelliteId === SATELLITE_IDS[3] && index === 14 ? 2 : 0),
      }),
    );
    expect(
      computeNorm(subtractVectors(computeErrorsM(epochs)[14], computeErrorsM(DRIVING_EPOCHS)[14])),
    ).toBeLessThan(0.01);
  });

  test('receiver delays of kilometres between bands leave the error below 1.5 m', () => {
    const delaysM = { G: 0, E: -210, C: 320, R: 1130 };
    const epochs = addPseudorangeErrors(STATIC_EPOCHS, ({ satelliteId, signalCode }) =>
      signalCode.startsWith('5') ? -2350 : delaysM[satelliteId[0]],
    );
    expect(computeFinalErrorM(epochs)).toBeLessThan(1.5);
  });

  test.each([40, 200_000])(
    'the position recovers within 5 s from a jump of %d m that Doppler missed',
    (jumpM) => {
      const epochs = simulateEpochs({
        getOffsetM: (index) => ({ x: index < 10 ? 0 : jumpM, y: 0, z: 0 }),
      });
      expect(computeFinalErrorM(removeCarrierPhase(epochs))).toBeLessThan(2);
    },
  );

  test('the position recovers when time runs backward', () => {
    expect(computeFinalErrorM([...DRIVING_EPOCHS.slice(10), DRIVING_EPOCHS[0]])).toBeLessThan(2);
  });
});

describe('solution', () => {
  test('has the velocity within 5 cm/s', () => {
    const { velocityEnuMps } = solveEpochs(DRIVING_EPOCHS).at(-1).solution;
    expect(computeNorm(subtractVectors(velocityEnuMps, DRIVING_VELOCITY_MPS))).toBeLessThan(0.05);
  });

  test('has the true time when the receiver clock is 3 ms ahead', () => {
    const [epoch] = addPseudorangeErrors(STATIC_EPOCHS, () => 0.003 * SPEED_OF_LIGHT_MPS);
    const [{ solution }] = solveEpochs([{ ...epoch, time: addSeconds(START, 0.003) }]);
    expect(subtractTimes(solution.time, START)).toBeCloseTo(0, 7);
  });

  test('has a larger accuracy radius when many signals are reflected', () => {
    const reflected = addPseudorangeErrors(
      STATIC_EPOCHS,
      ({ satelliteId }) => 8 * (SATELLITE_IDS.indexOf(satelliteId) % 4),
    );
    const [reflectedM, directM] = [reflected, STATIC_EPOCHS].map(
      (epochs) => solveEpochs(epochs).at(-1).solution.accuracyM,
    );
    expect(reflectedM).toBeGreaterThan(2 * directM);
  });
});

describe('reason for no solution', () => {
  const [epoch] = STATIC_EPOCHS;

  test('is too_few_satellites with three satellites', () => {
    const observations = epoch.observations.filter(
      ({ satelliteId }) => SATELLITE_IDS.indexOf(satelliteId) < 3,
    );
    expect(solveEpochs([{ ...epoch, observations }])[0].reason).toBe('too_few_satellites');
  });

  test('is no_ephemeris with ephemerides from the previous day', () => {
    expect(
      solveEpochs([epoch], listSyntheticEphemerides(addSeconds(START, -86_400)))[0].reason,
    ).toBe('no_ephemeris');
  });

  test('is inconsistent_measurements when every range is wrong by kilometres', () => {
    const epochs = addPseudorangeErrors(
      [epoch],
      ({ satelliteId }) => 50_000 * Math.sin(SATELLITE_IDS.indexOf(satelliteId) ** 2),
    );
    expect(solveEpochs(epochs)[0].reason).toBe('inconsistent_measurements');
  });
});
