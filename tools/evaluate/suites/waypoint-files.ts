import type { GeoFile, Waypoint } from '../../../src/core/geo-files/GeoFile';
import { GeoFileError } from '../../../src/core/geo-files/GeoFileError';
import { parseGeoFile } from '../../../src/core/geo-files/parseGeoFile';
import { completeWork } from '../../../src/core/state/SlicedWork';
import type { Figure } from '../../report/figures';
import { evaluateFileCases } from '../evaluateFileCases';
import type { SuiteContext } from '../SuiteContext';

function summarizePoint(point: Partial<Waypoint> | undefined): object | undefined {
  return (
    point && {
      lat: point.lat,
      lon: point.lon,
      alt: point.alt ?? undefined,
      name: point.name || undefined,
      note: point.note || undefined,
      group: point.group || undefined,
    }
  );
}

function summarizeFile({ waypoints, routes, tracks }: GeoFile): object {
  const routePoints = routes.flatMap(({ points }) => [...points]);
  const trackPoints = tracks.flatMap(({ segments }) => segments).flatMap((points) => [...points]);
  return {
    waypointCount: waypoints.length,
    routeCount: routes.length,
    routePointCount: routePoints.length,
    trackCount: tracks.length,
    trackPointCount: trackPoints.length,
    firstWaypoint: summarizePoint(waypoints[0]),
    firstRoutePoint: summarizePoint(routePoints[0]),
    firstTrackPoint: summarizePoint(trackPoints[0]),
  };
}

export function readResult(bytes: Uint8Array): object {
  try {
    return summarizeFile(completeWork(parseGeoFile(bytes)));
  } catch (error) {
    if (error instanceof GeoFileError) {
      return { error: error.code };
    }
    throw error;
  }
}

export function evaluateSuite(context: SuiteContext): Figure[] {
  return evaluateFileCases(context, 'waypoint-files', readResult);
}
