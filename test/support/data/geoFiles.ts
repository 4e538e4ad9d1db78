import fc from 'fast-check';

import { parseGeoFile } from '../../../src/core/geo-files/parseGeoFile';
import { completeWork } from '../../../src/core/state/SlicedWork';

/** The points of tracks and routes are arrays, so that matchers can compare them. */
export function parseContent(content: string | Uint8Array) {
  const file = completeWork(parseGeoFile(Buffer.from(content)));
  return {
    ...file,
    tracks: file.tracks.map((track) => ({
      ...track,
      segments: track.segments.map((points) => [...points]),
    })),
    routes: file.routes.map((route) => ({ ...route, points: [...route.points] })),
  };
}

/** The error that parsing `content` throws, or undefined. */
export function captureParseError(content: string | Uint8Array) {
  try {
    parseContent(content);
  } catch (error) {
    return error;
  }
}

/** Trimmed text that is rich in the characters that XML and CSV escape. */
const labelArbitrary = fc
  .string({ unit: fc.constantFrom(...`aé ع⛺😀&<>"',;=+-@\n`, ']]>', '&amp;'), maxLength: 12 })
  .map((text) => text.trim());

export const pointArbitrary = fc
  .record({
    lat: fc.integer({ min: -90e7, max: 90e7 }).map((value) => value / 1e7),
    lon: fc.integer({ min: -180e7, max: 180e7 - 1 }).map((value) => value / 1e7),
    alt: fc.option(fc.integer({ min: -500_000, max: 9_000_000 }).map((value) => value / 1000)),
    unixTimeMs: fc.option(fc.integer({ min: 0, max: 4e12 })),
  })
  .filter(({ lat, lon }) => lat !== 0 || lon !== 0);

export const waypointsArbitrary = fc.array(
  fc
    .tuple(pointArbitrary, labelArbitrary, labelArbitrary, labelArbitrary)
    .map(([point, name, note, group]) => ({
      ...point,
      name,
      note: note === name ? '' : note,
      group,
    })),
);
