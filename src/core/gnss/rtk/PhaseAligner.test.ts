import { simulatePhases } from '../../../../test/support/data/syntheticRtk';
import { ZERO_VECTOR } from '../../math/vector3';
import { formDoubleDifferences } from './doubleDifferences';
import { PhaseAligner } from './PhaseAligner';

const L1_WAVELENGTH_M = 0.1902937;
const L1_PHASES = simulatePhases().filter(({ signalId }) => /^[GE]..1/.test(signalId));

function addGalileoDelay(delayCycles) {
  return L1_PHASES.map((phase) =>
    phase.signalId.startsWith('E')
      ? { ...phase, carrierPhaseM: phase.carrierPhaseM + delayCycles * L1_WAVELENGTH_M }
      : phase,
  );
}

/** Measures one epoch for each of `delaysCycles`, and returns the last one's double differences. */
function computeAlignedDifferences(delaysCycles) {
  const aligner = new PhaseAligner();
  const epochs = delaysCycles.map(addGalileoDelay);
  epochs.forEach((phases) => aligner.measureOffsets(phases, { offsetEnuM: ZERO_VECTOR }));
  return formDoubleDifferences(aligner.alignPhases(epochs.at(-1)));
}

test.each([
  ['8 equal offsets', Array(8).fill(0.3), 1],
  ['5 equal offsets', Array(5).fill(0.3), 2],
  ['a drifting offset', Array.from({ length: 30 }, (_, index) => 0.1 * index), 2],
])('counts the reference satellites after %s', (_name, delaysCycles, expectedCount) => {
  expect(L1_PHASES.length - computeAlignedDifferences(delaysCycles).length).toBe(expectedCount);
});

test.each([0.25, 0.5, -0.4])('leaves whole cycles after an offset of %d cycles', (delayCycles) => {
  const fractionsCycles = computeAlignedDifferences(Array(10).fill(delayCycles))
    .map(
      ({ phase, reference, wavelengthM }) =>
        (phase.carrierPhaseM - reference.carrierPhaseM) / wavelengthM,
    )
    .map((cycles) => Math.abs(cycles - Math.round(cycles)));
  expect(Math.max(...fractionsCycles)).toBeLessThan(0.05);
});
