import { interpolateNumbers } from '../../../src/core/math/numbers';

/** Approximate places above Innsbruck. The line between them is generated, and is no real path. */
const HIKE_WAYPOINTS = [
  { name: 'Hungerburg', lat: 47.2863, lon: 11.4, altitudeM: 868 },
  { name: 'Arzler Alm', lat: 47.2965, lon: 11.403, altitudeM: 1067 },
  { name: 'Seegrube', lat: 47.3063, lon: 11.3797, altitudeM: 1905 },
  { name: 'Hafelekarspitze', lat: 47.3128, lon: 11.3863, altitudeM: 2334 },
];
const LEG_POINT_COUNT = 96;
const BEND_POINT_COUNT = 16;

/** Zigzags from each waypoint to the next. */
export const HIKE_POINTS = Array.from({ length: 3 * LEG_POINT_COUNT + 1 }, (_, index) => {
  const legIndex = Math.min(2, Math.floor(index / LEG_POINT_COUNT));
  const [from, to] = HIKE_WAYPOINTS.slice(legIndex);
  const fraction = index / LEG_POINT_COUNT - legIndex;
  const sideFraction = 0.2 * (1 - Math.abs(((index / BEND_POINT_COUNT) % 2) - 1));
  return {
    lat: interpolateNumbers(from.lat, to.lat, fraction) + 0.68 * sideFraction * (to.lon - from.lon),
    lon: interpolateNumbers(from.lon, to.lon, fraction) - 1.47 * sideFraction * (to.lat - from.lat),
    altitudeM: interpolateNumbers(from.altitudeM, to.altitudeM, fraction + 0.4 * sideFraction),
  };
});

export function createHikeFile({ hasHeights = true } = {}) {
  const waypoints = HIKE_WAYPOINTS.map(
    ({ name, lat, lon }) => `<wpt lat="${lat}" lon="${lon}"><name>${name}</name></wpt>`,
  );
  const points = HIKE_POINTS.map(
    ({ lat, lon, altitudeM }) =>
      `<rtept lat="${lat}" lon="${lon}">${hasHeights ? `<ele>${altitudeM}</ele>` : ''}</rtept>`,
  );
  const text = `<gpx>${waypoints.join('')}<rte><name>Hafelekar climb</name>${points.join('')}</rte></gpx>`;
  return { name: 'hike.gpx', bytes: new TextEncoder().encode(text) };
}
