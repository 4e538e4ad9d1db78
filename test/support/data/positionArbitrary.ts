import fc from 'fast-check';

/** `fc.double` alone yields mostly tiny values; whole degrees lie on the edges of grid cells. */
function createAngleArbitrary(limitDeg: number) {
  return fc.oneof(
    fc.integer({ min: -limitDeg * 1e7, max: limitDeg * 1e7 }).map((value) => value / 1e7),
    fc.integer({ min: -limitDeg, max: limitDeg }),
    fc.double({ min: -limitDeg, max: limitDeg, noNaN: true }),
  );
}

/** Positions on the whole globe, including the poles, the equator and the antimeridian. */
export const positionArbitrary = fc.record(
  { lat: createAngleArbitrary(90), lon: createAngleArbitrary(180) },
  { noNullPrototype: true },
);
