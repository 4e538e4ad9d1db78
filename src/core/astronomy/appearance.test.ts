import { computePlanetAspect } from './appearance';

// The rings were widest in April 2003 and October 2017, and edge-on on 2025-03-23.
test.each([
  ['2003-04-07', -27],
  ['2017-10-16', 27],
  ['2025-03-23', 0],
])('the tilt of the rings of Saturn on %s is %d°', (date, expectedDeg) => {
  expect(computePlanetAspect('saturn', Date.parse(date)).ringTiltDeg).toBeCloseTo(expectedDeg, 0);
});

test('Venus is half lit, on its western side, at its evening elongation of 2025-01-10', () => {
  expect(computePlanetAspect('venus', Date.parse('2025-01-10'))).toMatchObject({
    longitudeDeg: expect.closeTo(47, 0),
    illuminatedFraction: expect.closeTo(0.5, 1),
  });
});
