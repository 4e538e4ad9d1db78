import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type {
  Constellation,
  DeepSkyObject,
  DeepSkyType,
  Star,
} from '../../../src/core/astronomy/SkyObject';
import type { TranslatedName } from '../../../src/core/locale/Language';
import { roundToDecimals } from '../../../src/core/math/numbers';
import { runCommand } from '../../cli/runCommand';
import { sampleMilkyWay } from './sampleMilkyWay';
import {
  convertCoordinates,
  findNames,
  overrideNames,
  readCelestialFile,
  readFeatures,
  SKY_ASSET_DIRECTORY,
  type SourceCoordinates,
} from './sourceData';

/** By d3-celestial's type code, or by designation for the three objects of its type `pos`. */
const DEEP_SKY_TYPES: Record<string, DeepSkyType> = {
  e: 'galaxy',
  i: 'galaxy',
  s: 'galaxy',
  gc: 'globularCluster',
  oc: 'openCluster',
  pn: 'planetaryNebula',
  rn: 'nebula',
  sfr: 'nebula',
  snr: 'supernovaRemnant',
  M24: 'starCloud',
  M40: 'doubleStar',
  M73: 'asterism',
};

function listStars(): Star[] {
  const designations =
    readCelestialFile<Partial<Record<string, { bayer: string; flam: string; c: string }>>>(
      'starnames',
    );
  return readFeatures<{ mag: number; bv: string }>('stars.6')
    .map(({ id, properties, geometry }): Star => {
      const entry = designations[id];
      const prefix = entry?.bayer || entry?.flam;
      return {
        kind: 'star',
        id: `star:${id}`,
        designation: prefix && entry.c ? `${prefix} ${entry.c}` : `HIP ${id}`,
        names: findNames(`star:${id}`),
        ...convertCoordinates(geometry.coordinates),
        magnitude: properties.mag,
        colorIndex: roundToDecimals(Number(properties.bv), 2),
      };
    })
    .sort((first, second) => first.magnitude - second.magnitude);
}

function listMessierObjects(): DeepSkyObject[] {
  return readFeatures<{ name: string; desig: string; type: string; mag: number }>('messier').map(
    ({ properties: { name, desig, type, mag }, geometry }) => ({
      kind: 'deepSky',
      id: `messier:${name.slice(1)}`,
      designation: name,
      alternateDesignation: desig || null,
      names: findNames(`messier:${name.slice(1)}`),
      type: DEEP_SKY_TYPES[type === 'pos' ? name : type],
      ...convertCoordinates(geometry.coordinates),
      magnitude: mag,
    }),
  );
}

function listConstellations(): Constellation[] {
  const figures = readFeatures<unknown, SourceCoordinates[][]>('constellations.lines');
  const features = readFeatures<TranslatedName & { name: string; rank: string }>('constellations');
  // Serpens has one feature for each of its two parts.
  const uniqueFeatures = features.filter(({ id }, index) => id !== features[index - 1]?.id);
  return uniqueFeatures.map(({ id, properties, geometry }) => ({
    kind: 'constellation',
    id: `constellation:${id}`,
    designation: String(id),
    names: overrideNames(`constellation:${id}`, { ...properties, en: properties.name }),
    rank: Number(properties.rank),
    ...convertCoordinates(geometry.coordinates),
    lines: figures
      .filter((figure) => figure.id === id)
      .flatMap((figure) => figure.geometry.coordinates)
      .map((line) => line.map(convertCoordinates)),
  }));
}

function writeAsset(fileName: string, content: unknown): void {
  const outputPath = path.join(SKY_ASSET_DIRECTORY, fileName);
  writeFileSync(outputPath, `${JSON.stringify(content)}\n`);
  console.log(`Wrote ${outputPath}`);
}

// The two large tables are stored by column, which Hermes compiles into compact array literals.
function main(): void {
  const stars = listStars();
  writeAsset('stars.json', {
    ids: stars.map((star) => star.id),
    designations: stars.map((star) => star.designation),
    rightAscensionsDeg: stars.map((star) => star.rightAscensionDeg),
    declinationsDeg: stars.map((star) => star.declinationDeg),
    magnitudes: stars.map((star) => star.magnitude),
    colorIndexes: stars.map((star) => star.colorIndex),
  });
  const samples = sampleMilkyWay();
  writeAsset('milky-way.json', {
    rightAscensionsDeg: samples.map((sample) => sample.rightAscensionDeg),
    declinationsDeg: samples.map((sample) => sample.declinationDeg),
    brightnesses: samples.map((sample) => sample.brightness),
  });
  writeAsset(
    'named-stars.json',
    stars.filter((star) => star.names !== null),
  );
  writeAsset('messier.json', listMessierObjects());
  writeAsset('constellations.json', listConstellations());
}

runCommand(main);
