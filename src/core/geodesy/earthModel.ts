/** Mean radius (2a + b) / 3 of the WGS 84 ellipsoid, used by every spherical formula. */
export const MEAN_EARTH_RADIUS_M = 6_371_008.8;

/** Length of one degree of a great circle. */
export const METRES_PER_DEGREE = (MEAN_EARTH_RADIUS_M * Math.PI) / 180;

export const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
export const WGS84_FLATTENING = 1 / 298.257223563;
export const WGS84_ECCENTRICITY = Math.sqrt(WGS84_FLATTENING * (2 - WGS84_FLATTENING));
