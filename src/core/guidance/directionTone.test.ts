import { analyzeTone } from '../../../dev/fakes/media/analyzeTone';
import { synthesizeDirectionTone } from './directionTone';

const analyzeSteering = (turnDeg, alignment = 'turn') =>
  analyzeTone(synthesizeDirectionTone({ turnDeg, alignment }));

test.each([
  { turnDeg: -170, expected: -1 },
  { turnDeg: -30, expected: -0.5 },
  { turnDeg: 30, expected: 0.5 },
  { turnDeg: 90, expected: 1 },
])('pans a turn of $turnDeg° to $expected', ({ turnDeg, expected }) => {
  expect(analyzeSteering(turnDeg).pan).toBeCloseTo(expected, 2);
});

test('is an octave lower behind than ahead', () => {
  expect(analyzeSteering(-180).frequencyHz / analyzeSteering(0).frequencyHz).toBeCloseTo(0.5, 1);
});

test('keeps its side on course', () => {
  expect(analyzeSteering(15, 'onCourse').pan).toBeCloseTo(0.25, 2);
});

test('plays the higher second note only for a confirmed course', () => {
  expect(analyzeSteering(0, 'onCourse').frequencyHz).toBeGreaterThan(
    1.2 * analyzeSteering(0, 'roughlyOnCourse').frequencyHz,
  );
});
