import path from 'node:path';

import { computeSphericalDistanceM } from '../../../src/core/geodesy/distance';
import {
  computeEnuAxes,
  convertEcefToEnu,
  convertGeodeticToEcef,
} from '../../../src/core/geodesy/ecef';
import type { LatLon } from '../../../src/core/geodesy/LatLon';
import {
  convertGpsTimeToUnixMs,
  type GpsTime,
  SECONDS_PER_DAY,
} from '../../../src/core/gnss/model/GpsTime';
import { parseSentence } from '../../../src/core/gnss/nmea/parseSentence';
import { SentenceSplitter } from '../../../src/core/gnss/nmea/SentenceSplitter';
import { splitFields } from '../../../src/core/gnss/rinex/rinexHeader';
import { clampToRange } from '../../../src/core/math/numbers';
import {
  computeDotProduct,
  interpolateVectors,
  subtractVectors,
} from '../../../src/core/math/vector3';
import { MS_PER_SECOND } from '../../../src/core/units/time';
import { readGnssText } from '../../gnss/readGnssText';
import { findDataFile } from './dataFiles';

/** The truth of one phone recording. */
export interface PhoneReference {
  /** False when the error is a distance to a route, which understates the true error. */
  readonly hasPositions: boolean;
  isScored(time: GpsTime, epochIndex: number): boolean;
  /** The horizontal error at a scored `time`. */
  computeErrorM(position: LatLon, time: GpsTime): number;
}

/** The surveyed points that the publishers of the static recordings state. */
const STATIC_POSITIONS = new Map<string, LatLon>([
  ['android-static-duty-cycled', { lat: 37.422578, lon: -122.081678 }],
  ['android-static-carrier-phase', { lat: 37.422578, lon: -122.081678 }],
  ['android-static-portland', { lat: 45.5298979, lon: -122.6619045 }],
]);

/** A route recording starts without ephemerides. The peers are scored from this epoch too. */
const FIRST_SCORED_ROUTE_EPOCH_INDEX = 45;
const TIME_TOLERANCE_S = 0.01;

/** Returns the RTK-fixed positions by UTC second of the day. */
function parseFixedGgaPositions(text: string): Map<number, LatLon> {
  const positions = new Map<number, LatLon>();
  for (const body of new SentenceSplitter().extractBodies(Buffer.from(text, 'latin1'))) {
    const sentence = parseSentence(body);
    if (
      sentence?.type === 'GGA' &&
      sentence.timeOfDayS !== null &&
      sentence.fix?.fixType === 'fixed'
    ) {
      positions.set(sentence.timeOfDayS, sentence.fix);
    }
  }
  return positions;
}

function parseTrajectoryReference(text: string): PhoneReference {
  const positions = parseFixedGgaPositions(text);
  function interpolatePosition(time: GpsTime): LatLon | null {
    const timeOfDayS = (convertGpsTimeToUnixMs(time) / MS_PER_SECOND) % SECONDS_PER_DAY;
    const beforeS = Math.floor(timeOfDayS + TIME_TOLERANCE_S);
    const before = positions.get(beforeS);
    const after = positions.get(Math.ceil(timeOfDayS - TIME_TOLERANCE_S));
    if (before === undefined || after === undefined) {
      return null;
    }
    const fraction = timeOfDayS - beforeS;
    return {
      lat: before.lat + (after.lat - before.lat) * fraction,
      lon: before.lon + (after.lon - before.lon) * fraction,
    };
  }
  return {
    hasPositions: true,
    isScored: (time) => interpolatePosition(time) !== null,
    computeErrorM(position, time) {
      const truePosition = interpolatePosition(time);
      return truePosition === null ? NaN : computeSphericalDistanceM(position, truePosition);
    },
  };
}

function parseRouteReference(text: string): PhoneReference {
  const routeEcefM = text
    .split('\n')
    .filter((line) => /^\d/.test(line))
    .map((line) => splitFields(line).map(Number))
    .map(([, , lat, lon]) => convertGeodeticToEcef({ lat, lon, ellipsoidHeightM: 0 }));
  return {
    hasPositions: false,
    isScored: (_time, epochIndex) => epochIndex >= FIRST_SCORED_ROUTE_EPOCH_INDEX,
    computeErrorM({ lat, lon }) {
      const originEcefM = convertGeodeticToEcef({ lat, lon, ellipsoidHeightM: 0 });
      const axes = computeEnuAxes({ lat, lon });
      const pointsM = routeEcefM.map((point) =>
        convertEcefToEnu(subtractVectors(point, originEcefM), axes),
      );
      const distancesM = pointsM.slice(1).map((end, index) => {
        const start = pointsM[index];
        const segment = subtractVectors(end, start);
        const fraction =
          -computeDotProduct(start, segment) / (computeDotProduct(segment, segment) || 1);
        const nearest = interpolateVectors(start, end, clampToRange(fraction, 0, 1));
        return Math.hypot(nearest.x, nearest.y);
      });
      return Math.min(...distancesM);
    },
  };
}

/** Returns null for a recording without truth. */
export function readPhoneReference(setDirectory: string): PhoneReference | null {
  const trajectoryPath = findDataFile(setDirectory, 'reference.nmea');
  if (trajectoryPath !== undefined) {
    return readGnssText(trajectoryPath, parseTrajectoryReference);
  }
  const routePath = findDataFile(setDirectory, 'reference_route.pos');
  if (routePath !== undefined) {
    return readGnssText(routePath, parseRouteReference);
  }
  const truePosition = STATIC_POSITIONS.get(path.basename(setDirectory));
  if (truePosition === undefined) {
    return null;
  }
  return {
    hasPositions: true,
    isScored: () => true,
    computeErrorM: (position) => computeSphericalDistanceM(position, truePosition),
  };
}
