export const SKY_LAYERS = [
  'constellations',
  'names',
  'milkyWay',
  'deepSky',
  'satellites',
  'ground',
] as const;

export type SkyLayer = (typeof SKY_LAYERS)[number];
