export const SPEED_OF_LIGHT_MPS = 299_792_458;

/** WGS 84 value, IS-GPS-200 table 20-IV. */
export const EARTH_ROTATION_RATE_RAD_PER_S = 7.2921151467e-5;
