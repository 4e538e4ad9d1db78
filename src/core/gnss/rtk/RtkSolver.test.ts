import { ANTENNAS } from '../../../../dev/simulator/gnss/SyntheticReceiver';
import { NoiseGenerator } from '../../../../dev/simulator/NoiseGenerator';
import {
  createEngine,
  modifyObservations,
  simulateEpochs,
  solveEpochs,
} from '../../../../test/support/data/syntheticRtk';

const MAXIMUM_FIX_ERROR_M = 0.03;
const ROVER_MOTION = {
  startEnuM: { x: 1500, y: -800, z: 40 },
  velocityEnuMps: { x: 12, y: 9, z: 0 },
};
const BASE = simulateEpochs({ seed: 1 });
const OTHER_BASE = simulateEpochs({ seed: 2, startEnuM: { x: 2000, y: 500, z: 0 } });
const ROVER = simulateEpochs({ seed: 3, ...ROVER_MOTION });
const PHONE = simulateEpochs({ seed: 4, antenna: ANTENNAS.phone, ...ROVER_MOTION });
const STRONGEST_SATELLITE_ID = ROVER[0].observations
  .filter(({ satelliteId }) => satelliteId.startsWith('G'))
  .sort((a, b) => b.cn0DbHz - a.cn0DbHz)[0].satelliteId;

function listFixTypes(solutions) {
  return [...new Set(solutions.map(({ fixType }) => fixType))];
}

function expectCorrectFixes(solutions) {
  expect(listFixTypes(solutions)).toEqual(['fixed']);
  expect(Math.max(...solutions.map(({ errorM }) => errorM))).toBeLessThan(MAXIMUM_FIX_ERROR_M);
}

function addCycles(epochs, getCycles) {
  return modifyObservations(epochs, (observation, epochIndex) => ({
    carrierPhaseCycles: observation.carrierPhaseCycles + getCycles(observation, epochIndex),
  }));
}

function addSlip(epochs, slipCycles) {
  return addCycles(epochs, ({ satelliteId }, epochIndex) =>
    satelliteId === STRONGEST_SATELLITE_ID && epochIndex >= 6 ? slipCycles : 0,
  );
}

function flagHalfCycles(epochs) {
  return modifyObservations(epochs, () => ({ hasHalfCycleAmbiguity: true }));
}

describe('ambiguity resolution', () => {
  test('fixes a moving rover from the first epoch', () => {
    expectCorrectFixes(solveEpochs(ROVER, BASE));
  });

  test('reports centimetre accuracy for a fix', () => {
    expect(solveEpochs(ROVER, BASE).at(-1).accuracyM).toBeLessThan(0.02);
  });

  test.each([1, 0.5, -1000])('stays fixed through an unflagged slip of %d cycles', (slipCycles) => {
    expectCorrectFixes(solveEpochs(addSlip(ROVER, slipCycles), BASE));
  });

  test('stays fixed when one pseudorange is 80 m too long', () => {
    const rover = modifyObservations(
      ROVER,
      ({ satelliteId, pseudorangeM }) =>
        satelliteId === STRONGEST_SATELLITE_ID && { pseudorangeM: pseudorangeM + 80 },
    );
    expectCorrectFixes(solveEpochs(rover, BASE));
  });

  test('stays fixed when a third of the satellites arrive only by reflection', () => {
    const rover = modifyObservations(
      ROVER,
      ({ satelliteId, pseudorangeM, carrierPhaseCycles, cn0DbHz }, epochIndex) => {
        const satelliteNumber = Number(satelliteId.slice(1));
        return (
          epochIndex >= 3 &&
          satelliteNumber % 3 === 0 && {
            pseudorangeM: pseudorangeM + 20 + satelliteNumber,
            carrierPhaseCycles: carrierPhaseCycles + 100.13 * satelliteNumber,
            cn0DbHz: cn0DbHz - 1,
          }
        );
      },
    );
    expectCorrectFixes(solveEpochs(rover, BASE));
  });

  test('fixes a rover without Doppler', () => {
    expectCorrectFixes(
      solveEpochs(
        modifyObservations(ROVER, () => ({ dopplerHz: null })),
        BASE,
      ),
    );
  });

  test('fixes again after an epoch without signals', () => {
    const rover = ROVER.map((epoch, index) =>
      index === 5 ? { ...epoch, observations: [] } : epoch,
    );
    expectCorrectFixes(solveEpochs(rover, BASE).slice(6));
  });

  test.each([1, 2, 3])(
    'never fixes phases whose ambiguities are not integers (seed %d)',
    (seed) => {
      const noise = new NoiseGenerator(seed);
      const offsetsCycles = {};
      const phone = addCycles(
        PHONE,
        ({ satelliteId, signalCode }) =>
          (offsetsCycles[satelliteId + signalCode] ??= noise.generateScalar(10)),
      );
      expect(listFixTypes(solveEpochs(phone, BASE))).toEqual(['float']);
    },
  );

  test('does not fix phases with a half-cycle ambiguity', () => {
    expect(listFixTypes(solveEpochs(flagHalfCycles(ROVER), BASE))).toEqual(['float']);
  });
});

describe('float solution', () => {
  test('is accurate to decimetres with a survey receiver', () => {
    expect(solveEpochs(flagHalfCycles(ROVER), BASE).at(-1).errorM).toBeLessThan(0.3);
  });

  test.each([
    ['rover', addSlip(ROVER, 7), BASE],
    ['base', ROVER, addSlip(BASE, 7)],
  ])('is not moved by an unflagged slip at the %s', (_receiver, rover, base) => {
    const expectedErrorM = solveEpochs(flagHalfCycles(ROVER), BASE).at(-1).errorM;
    expect(solveEpochs(flagHalfCycles(rover), base).at(-1).errorM).toBeCloseTo(expectedErrorM, 1);
  });

  test('is better than the single-point solution for a phone without carrier phase', () => {
    const phone = modifyObservations(PHONE, () => ({ carrierPhaseCycles: null }));
    expect(solveEpochs(phone, BASE).at(-1).errorM).toBeLessThan(
      solveEpochs(phone, []).at(-1).errorM,
    );
  });
});

describe('float solution after 6 s under a bridge', () => {
  // Scattered signals are weak and have no phase lock, and their Doppler is that of a rover at rest.
  const stationaryRover = simulateEpochs({ seed: 3, startEnuM: ROVER_MOTION.startEnuM });
  const obstructedRover = modifyObservations(ROVER, ({ satelliteId, signalCode }, epochIndex) => {
    const { dopplerHz } = stationaryRover[epochIndex].observations.find(
      (other) => other.satelliteId === satelliteId && other.signalCode === signalCode,
    );
    return epochIndex >= 6 && { dopplerHz, cn0DbHz: 22, carrierPhaseCycles: null };
  });
  const solution = solveEpochs(obstructedRover, BASE).at(-1);

  test('stays within 3 m of the moving rover', () => {
    expect(solution.fixType).toBe('float');
    expect(solution.errorM).toBeLessThan(3);
  });

  test('has an accuracy radius that covers its error', () => {
    expect(solution.accuracyM).toBeGreaterThan(solution.errorM);
  });
});

describe('corrections', () => {
  test('give a fix when they are 5 s late', () => {
    expectCorrectFixes(solveEpochs(ROVER.slice(5), BASE));
  });

  test('give a fix when they arrive every 5 s', () => {
    expectCorrectFixes(
      solveEpochs(
        ROVER,
        BASE.map((epoch, index) => (index % 5 === 0 ? epoch : undefined)),
      ),
    );
  });

  test('give a fix when the base uses other tracking modes, a quarter cycle apart', () => {
    const base = modifyObservations(BASE, ({ satelliteId, signalCode, carrierPhaseCycles }) =>
      Number(satelliteId.slice(1)) % 2 === 0
        ? { signalCode: `${signalCode[0]}X` }
        : { signalCode: `${signalCode[0]}Z`, carrierPhaseCycles: carrierPhaseCycles + 0.25 },
    );
    expectCorrectFixes(solveEpochs(ROVER, base));
  });

  test('give a fix across a change of base station', () => {
    expectCorrectFixes(solveEpochs(ROVER, [...BASE.slice(0, 6), ...OTHER_BASE.slice(6)]));
  });

  test('are ignored while they contradict the base position', () => {
    const base = OTHER_BASE.map((epoch) => ({ ...epoch, positionEcefM: BASE[0].positionEcefM }));
    expect(listFixTypes(solveEpochs(ROVER, base))).toEqual(['single']);
  });

  test('are ignored without a base position', () => {
    const engine = createEngine();
    engine.addBaseEpoch(BASE[0]);
    expect(engine.processRoverEpoch(ROVER[0]).solution.fixType).toBe('single');
  });

  test('expire after 30 s', () => {
    const solutions = solveEpochs(simulateEpochs({ seed: 3, epochCount: 32 }), [BASE[0]]);
    expect(solutions.findIndex(({ fixType }) => fixType === 'single')).toBe(31);
  });

  test('end at once with clearBase', () => {
    const engine = createEngine();
    solveEpochs(ROVER.slice(0, 3), BASE, engine);
    engine.clearBase();
    expect(engine.processRoverEpoch(ROVER[3]).solution.fixType).toBe('single');
  });
});

test('stays single with a base 1,000 km away', () => {
  const distantBase = simulateEpochs({ seed: 5, startEnuM: { x: 1_000_000, y: 0, z: -78_700 } });
  expect(listFixTypes(solveEpochs(ROVER, distantBase))).toEqual(['single']);
});
