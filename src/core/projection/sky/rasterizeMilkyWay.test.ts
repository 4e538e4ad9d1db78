import { MILKY_WAY_HEIGHT_PX, MILKY_WAY_WIDTH_PX, rasterizeMilkyWay } from './rasterizeMilkyWay';

function readBrightness(rightAscensionDeg: number, declinationDeg: number) {
  const row = Math.floor(((90 - declinationDeg) / 180) * MILKY_WAY_HEIGHT_PX);
  const column = Math.floor((rightAscensionDeg / 360) * MILKY_WAY_WIDTH_PX);
  return rasterizeMilkyWay()[row * MILKY_WAY_WIDTH_PX + column];
}

test('is bright in the Large Sagittarius Star Cloud', () => {
  expect(readBrightness(270.5, -29)).toBeGreaterThan(128);
});

test('is black at the north galactic pole', () => {
  expect(readBrightness(192.86, 27.13)).toBe(0);
});
