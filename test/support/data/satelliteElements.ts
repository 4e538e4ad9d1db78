/** The Space Station's elements of 2018-01-20, as in Debian's gpredict 2.3. */
export const ISS_TLE_LINES = [
  'ISS (ZARYA)',
  '1 25544U 98067A   18020.89808844  .00002078  00000-0  38550-4 0  9992',
  '2 25544  51.6424  32.9776 0003646  28.7227  39.5332 15.54190080 95614',
];

export const ISS_RECORD = {
  OBJECT_NAME: 'ISS (ZARYA)',
  NORAD_CAT_ID: 25544,
  EPOCH: '2018-01-20T21:33:14.841Z',
  MEAN_MOTION: 15.5419008,
  ECCENTRICITY: 0.0003646,
  INCLINATION: 51.6424,
  RA_OF_ASC_NODE: 32.9776,
  ARG_OF_PERICENTER: 28.7227,
  MEAN_ANOMALY: 39.5332,
  BSTAR: 0.00003855,
};

/** A picked OMM JSON file of one satellite whose epoch is a day before the simulator's start. */
export function createElementFile(changes = {}) {
  const record = { ...ISS_RECORD, EPOCH: '2027-01-14T12:00:00', ...changes };
  return { name: 'elements.json', bytes: new TextEncoder().encode(JSON.stringify([record])) };
}
