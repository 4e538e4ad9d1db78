import { isSignificantChange } from './isSignificantChange';

test.each([
  [48, 44, false],
  [48, 43, true],
  [179, -179, false],
])('a turn that changes from %d° to %d° is significant: %s', (announcedDeg, turnDeg, expected) => {
  const announced = { distanceM: 240, turnDeg: announcedDeg };

  expect(isSignificantChange(announced, { ...announced, turnDeg })).toBe(expected);
});

test.each([
  [240, 220, false],
  [240, 215, true],
  [12, 10, false],
  [12, 9, true],
])(
  'a distance that changes from %d m to %d m is significant: %s',
  (announcedM, distanceM, expected) => {
    const announced = { distanceM: announcedM, turnDeg: 0 };

    expect(isSignificantChange(announced, { ...announced, distanceM })).toBe(expected);
  },
);
