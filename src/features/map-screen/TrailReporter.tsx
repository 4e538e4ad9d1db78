import { memo, useEffect } from 'react';

import { useAppTheme } from '../../ui/theme/AppTheme';
import { useLiveScene } from '../track/active/LiveTrail';
import { createTrailContent, type TrailContent } from '../track/drawing/TrailMap';
import type { ActiveTrack } from '../track/model/ActiveTrack';

interface TrailReporterProps {
  readonly track: ActiveTrack;
  /** Keep its identity stable. It receives null while the track has no coordinates. */
  readonly onChange: (content: TrailContent | null) => void;
}

/** A component instead of a hook, so that a track can start or end without remounting the map. */
export const TrailReporter = memo(function TrailReporter({
  track,
  onChange,
}: TrailReporterProps): null {
  const { colors } = useAppTheme();
  const scene = useLiveScene(track);
  useEffect(() => {
    const { origin } = scene.state;
    onChange(origin && createTrailContent(scene, origin, colors));
    return () => onChange(null);
  }, [colors, onChange, scene]);
  return null;
});
