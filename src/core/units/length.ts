export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const MM_PER_METRE = 1000;
export const CM_PER_METRE = 100;
export const METRES_PER_KILOMETRE = 1000;

export const METRES_PER_INCH = 0.0254;
export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;
export const MM_PER_INCH = METRES_PER_INCH * MM_PER_METRE;
