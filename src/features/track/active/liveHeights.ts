import { useMemo, useState } from 'react';

import { countIndoorFloors, findOutdoorHeightM } from '../../../core/track/countIndoorFloors';
import { hasFix } from '../../../core/track/Trail';
import { useLiveListener, useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useElevation } from '../hike/useElevation';
import type { ActiveTrack } from '../model/ActiveTrack';
import type { ElevationRequest } from '../model/loadElevation';

/** The ascent takes time in proportion to the trail's length, so it is not computed for each step. */
const ASCENT_UPDATE_DISTANCE_M = 25;

/** See `countIndoorFloors`. */
export function useIndoorFloorCount({ status, trail }: ActiveTrack): number | null {
  const anchorIndex = useLiveReading(status, ({ position, state }) =>
    hasFix(position) ? null : state.anchorIndex,
  );
  const outdoorHeightM = useMemo(
    () => (anchorIndex === null ? null : findOutdoorHeightM(trail, anchorIndex)),
    [anchorIndex, trail],
  );
  return useLiveReading(status, (value) =>
    outdoorHeightM === null ? null : countIndoorFloors(value, outdoorHeightM),
  );
}

/** The ascent of the recording so far. Null while it has no heights. */
export function useRecordedAscentM({ status, trail }: ActiveTrack): number | null {
  const [state, setState] = useState(() => status.getValue().state);
  useLiveListener(status, (current) => {
    if (current.state.distanceM >= state.distanceM + ASCENT_UPDATE_DISTANCE_M) {
      setState(current.state);
    }
  });
  const request = useMemo(
    (): ElevationRequest => ({ trail, state, gapPolicy: 'skip_gaps' }),
    [state, trail],
  );
  return useElevation(request)?.profile?.ascentM ?? null;
}
