import path from 'node:path';

import { convertGeodeticToEcef } from '../../../src/core/geodesy/ecef';
import type { Vector3 } from '../../../src/core/math/vector3';
import { readBaseRecording, readRecording, type Recording } from '../../gnss/readRecording';
import { findDataFile } from './dataFiles';

interface SurveyedPositions {
  readonly basePositionEcefM: Vector3;
  /** Absent for a moving rover. */
  readonly roverPositionEcefM?: Vector3;
  /** Replaces the usual limit of a correct fix's 3D error where the truth is less accurate. */
  readonly maximumFixErrorM?: number;
}

/** A recording of a rover and a base station. */
export interface RtkSet extends SurveyedPositions {
  readonly name: string;
  readonly roverPath: string;
  readonly basePath: string;
  readonly navigationPath: string;
}

/** The coordinates that the publishers of the recordings state. */
const SURVEYED_POSITIONS: Readonly<Record<string, SurveyedPositions>> = {
  'rtk-static-1m': {
    basePositionEcefM: convertGeodeticToEcef({
      lat: 35.134707705,
      lon: 136.977577939,
      ellipsoidHeightM: 104.853,
    }),
    roverPositionEcefM: convertGeodeticToEcef({
      lat: 35.13469901,
      lon: 136.97757549,
      ellipsoidHeightM: 104.8626,
    }),
  },
  'rtk-static-5km': {
    basePositionEcefM: { x: -3959400.631, y: 3385704.533, z: 3667523.111 },
    roverPositionEcefM: { x: -3962108.673, y: 3381309.574, z: 3668678.638 },
  },
  'rtk-f9p-drive': { basePositionEcefM: { x: -1283433.936, y: -4713073.293, z: 4090105.087 } },
  'rtk-mosaic-urban': { basePositionEcefM: { x: -3817680.7301, y: 3562839.5234, z: 3650159.2418 } },
  'rtk-netr9-odaiba': { basePositionEcefM: { x: -3961904.9228, y: 3348993.7822, z: 3698211.7504 } },
  'rtk-f9p-whampoa': {
    basePositionEcefM: { x: -2421567.8916, y: 5384910.5631, z: 2404264.3943 },
    maximumFixErrorM: 2,
  },
  'rtk-f9p-tsim-sha-tsui': {
    basePositionEcefM: { x: -2414266.9197, y: 5386768.9868, z: 2407460.0314 },
    maximumFixErrorM: 2,
  },
};

/** Returns the known sets whose files are in `dataDirectory`. */
export function findRtkSets(dataDirectory: string): RtkSet[] {
  return Object.entries(SURVEYED_POSITIONS).flatMap(([name, positions]) => {
    const [roverPath, basePath, navigationPath] = ['rover.obs', 'base.obs', 'broadcast.nav'].map(
      (fileName) => findDataFile(path.join(dataDirectory, name), fileName),
    );
    return roverPath === undefined || basePath === undefined || navigationPath === undefined
      ? []
      : { name, roverPath, basePath, navigationPath, ...positions };
  });
}

export function readRtkRecording(set: RtkSet): Recording {
  return {
    ...readRecording(set.roverPath, set.navigationPath),
    base: readBaseRecording(set.basePath, set.basePositionEcefM),
  };
}
