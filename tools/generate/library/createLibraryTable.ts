import { computeSphericalDistanceM } from '../../../src/core/geodesy/distance';
import { LIBRARY_CATEGORIES } from '../../../src/core/library/LibraryPlace';
import {
  encodeName,
  type LibraryTable,
  type RowBlock,
} from '../../../src/core/library/LibraryTable';
import { createAreaTable } from './createAreaTable';
import { createTermIndex } from './createTermIndex';
import type { SourcePlace } from './SourcePlace';

/** Near the square root of the row count, which balances sorting the blocks against reading one. */
const MAXIMUM_BLOCK_SIZE = 256;
const POPULATION_PER_IMPORTANCE = 1000;

function scaleImportance({ importance }: SourcePlace): number {
  return Math.max(1, Math.round(importance / POPULATION_PER_IMPORTANCE));
}

function measureRangeDeg(
  places: readonly SourcePlace[],
  axis: 'lat' | 'lon',
): { readonly middle: number; readonly extent: number } {
  const anglesDeg = places.map((place) => place[axis]);
  const [minimum, maximum] = [Math.min(...anglesDeg), Math.max(...anglesDeg)];
  return { middle: Number(((minimum + maximum) / 2).toFixed(3)), extent: maximum - minimum };
}

/** Halves `places` across their longer extent, until each part fits into a block. */
function splitIntoBlocks(places: readonly SourcePlace[]): (readonly SourcePlace[])[] {
  if (places.length <= MAXIMUM_BLOCK_SIZE) {
    return [places];
  }
  const isWide = measureRangeDeg(places, 'lon').extent > measureRangeDeg(places, 'lat').extent;
  const axis = isWide ? 'lon' : 'lat';
  const sortedPlaces = [...places].sort((first, second) => first[axis] - second[axis]);
  const middleIndex = Math.floor(places.length / 2);
  return [sortedPlaces.slice(0, middleIndex), sortedPlaces.slice(middleIndex)].flatMap(
    splitIntoBlocks,
  );
}

function createBlock(places: readonly SourcePlace[], startIndex: number): RowBlock {
  const center = {
    lat: measureRangeDeg(places, 'lat').middle,
    lon: measureRangeDeg(places, 'lon').middle,
  };
  return {
    ...center,
    startIndex,
    endIndex: startIndex + places.length,
    radiusM: Math.ceil(
      Math.max(...places.map((place) => computeSphericalDistanceM(center, place))),
    ),
    maximumImportance: Math.max(...places.map(scaleImportance)),
  };
}

export function createLibraryTable(sourcePlaces: readonly SourcePlace[]): LibraryTable {
  const places: SourcePlace[] = [];
  const blocks: RowBlock[] = [];
  for (const blockPlaces of splitIntoBlocks(sourcePlaces)) {
    blocks.push(createBlock(blockPlaces, places.length));
    places.push(...blockPlaces);
  }
  return {
    names: places.map(({ name }) => encodeName(name)),
    latitudesDeg: places.map(({ lat }) => lat),
    longitudesDeg: places.map(({ lon }) => lon),
    importances: places.map(scaleImportance),
    curatedRows: places.flatMap(({ category, altitudeM }, rowIndex) =>
      category === 'city'
        ? []
        : [{ rowIndex, categoryIndex: LIBRARY_CATEGORIES.indexOf(category), altitudeM }],
    ),
    blocks,
    terms: createTermIndex(places.map(({ name, aliases }) => [...Object.values(name), ...aliases])),
    ...createAreaTable(places),
  };
}
