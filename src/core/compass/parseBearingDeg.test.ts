import { parseBearingDeg } from './parseBearingDeg';

test.each([
  ['045', 45],
  [' 245° ', 245],
  ['12,5', 12.5],
  ['٢٤٥', 245],
  ['360', 360],
])('reads "%s" as %d', (text, expected) => {
  expect(parseBearingDeg(text)).toBe(expected);
});

test.each(['', '361', '-5', '1e2', 'north'])('rejects "%s"', (text) => {
  expect(parseBearingDeg(text)).toBeNaN();
});
