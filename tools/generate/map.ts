import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { copyFileSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { feature } from 'topojson-client';

import { LATIN_FONT_FILE_NAME } from '../../src/core/map/style/createMapStyle';
import { FONT_STACK_NAME } from '../../src/core/map/style/labelLayers';
import { unwrapLongitudeDeg } from '../../src/core/map/viewport';
import { roundToDecimals } from '../../src/core/math/numbers';
import { runCommand } from '../cli/runCommand';
import { writeMapSprites } from './mapSprites';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/map');
const GLYPH_DIRECTORY = path.join(__dirname, '../../node_modules/smp-noto-glyphs/fixtures/glyphs');
const GLYPHS_PER_RANGE = 256;
const CODE_POINT_COUNT = 0x10000;
/** 0.01° is 1.1 km, which matches the accuracy of the 1:50 million source. */
const FRACTION_DIGIT_COUNT = 2;

/** The source is spherical: a ring can cross the antimeridian or enclose the South Pole. */
function convertToPlanarRing(ring: Position[]): Position[] {
  let longitudeDeg = ring[0][0];
  const points = ring.map(([lon, lat]) => {
    longitudeDeg = unwrapLongitudeDeg(lon, longitudeDeg);
    return [longitudeDeg, lat].map((angleDeg) => roundToDecimals(angleDeg, FRACTION_DIGIT_COUNT));
  });
  const [first, last] = [points[0], points[points.length - 1]];
  const enclosesPole = Math.abs(last[0] - first[0]) > 180;
  return enclosesPole ? [...points, [last[0], -90], [first[0], -90], first] : points;
}

function convertToPlanarPolygon(rings: Position[][]): Position[][] {
  // Antarctica has a degenerate ring at the pole besides its coast.
  return rings.filter((ring) => ring.some(([, lat]) => lat > -89)).map(convertToPlanarRing);
}

function writeWorldOutline(): void {
  const topology = JSON.parse(
    readFileSync(require.resolve('world-atlas/countries-50m.json'), 'utf8'),
  );
  // The library's types cannot tell that the named object is a collection.
  const countries = feature(topology, 'countries') as unknown as FeatureCollection<
    Polygon | MultiPolygon
  >;
  const features = countries.features.map(({ geometry }) => {
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    return {
      type: 'Feature',
      properties: {},
      geometry: { type: 'MultiPolygon', coordinates: polygons.map(convertToPlanarPolygon) },
    };
  });
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'world.json'),
    `${JSON.stringify({ type: 'FeatureCollection', features })}\n`,
  );
}

/** A length-delimited Protocol Buffers field. `content` must be shorter than 128 bytes. */
function encodeField(fieldNumber: number, content: Buffer): Buffer {
  return Buffer.concat([Buffer.of((fieldNumber << 3) | 2, content.length), content]);
}

function encodeEmptyRange(range: string): Buffer {
  const fields = [encodeField(1, Buffer.from(FONT_STACK_NAME)), encodeField(2, Buffer.from(range))];
  return encodeField(1, Buffer.concat(fields));
}

/** Writes every range, because a range that fails to load can stop a whole tile from rendering. */
function writeGlyphs(): void {
  const fontDirectory = path.join(OUTPUT_DIRECTORY, FONT_STACK_NAME);
  mkdirSync(fontDirectory, { recursive: true });
  for (let codePoint = 0; codePoint < CODE_POINT_COUNT; codePoint += GLYPHS_PER_RANGE) {
    const range = `${codePoint}-${codePoint + GLYPHS_PER_RANGE - 1}`;
    const sourcePath = path.join(GLYPH_DIRECTORY, `${range}.pbf`);
    const bytes = existsSync(sourcePath) ? readFileSync(sourcePath) : encodeEmptyRange(range);
    writeFileSync(path.join(fontDirectory, `${range}.pbf`), bytes);
  }
}

async function main(): Promise<void> {
  await writeMapSprites(path.join(OUTPUT_DIRECTORY, 'sprites'));
  // The app's fonts are at different asset paths on Android and iOS, so the map has its own copy.
  copyFileSync(
    path.join(OUTPUT_DIRECTORY, '../fonts', LATIN_FONT_FILE_NAME),
    path.join(OUTPUT_DIRECTORY, LATIN_FONT_FILE_NAME),
  );
  writeGlyphs();
  writeWorldOutline();
  console.log(`Wrote the map assets to ${OUTPUT_DIRECTORY}`);
}

runCommand(main);
