import { createGuideState } from '../../../src/core/track/guidance/GuideState';
import { TrailGuide } from '../../../src/core/track/guidance/TrailGuide';
import { createTrackState } from '../../../src/core/track/TrackState';
import { createPathPoints, createPoint, createTrail, getGuidance } from '../data/trailFixtures';

/** Guides a user who stands at the end of a walk along `corners`. */
export function startGuide(
  corners,
  { checkpointIndices = [], direction = 'to_start', hasBarometer = true, values = {} } = {},
) {
  const trail = createTrail(createPathPoints(corners, values));
  const guide = new TrailGuide(trail, createGuideState(trail, checkpointIndices, direction));
  const state = {
    ...createTrackState(),
    altimeter: hasBarometer ? { heightM: 0, pressureAltitudeM: 0 } : null,
  };
  const readGuidance = () => getGuidance(guide, { position: trail.getLastPoint(), state });
  function followPoints(points) {
    return points.map((point) => {
      trail.appendPoint(point);
      return readGuidance();
    });
  }
  const walkAlong = (path) => followPoints(createPathPoints(path, values)).at(-1);
  const resumeAt = (position) =>
    followPoints([
      createPoint({ ...values, ...position, unixTimeMs: 3_600_000, isAfterGap: true }),
    ])[0];
  readGuidance();
  return { guide, readGuidance, followPoints, walkAlong, resumeAt };
}
