import type { ReactElement } from 'react';

import type { PositionSource } from '../../core/track/Trail';
import { Chip } from '../../ui/components/Chip';
import { useIsNarrowLayout } from '../../ui/hooks/layoutHooks';
import { useLiveReading } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import type { ActiveTrack } from './model/ActiveTrack';
import { useTrackRecorder } from './useTrackRecorder';

const SOURCE_ICONS = {
  gnss: 'satellite-variant',
  fused: 'satellite-variant',
  dr: 'shoe-print',
} as const;

interface SourceChipProps {
  readonly source: PositionSource;
  /** Null shows only the source. */
  readonly accuracyM: number | null;
  /** Shows only the icon and the accuracy, as a narrow layout always does. */
  readonly isCompact?: boolean;
}

export function SourceChip({
  source,
  accuracyM,
  isCompact = false,
}: SourceChipProps): ReactElement {
  const { t, formatter } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const name = t(`track.sources.${source}`);
  if (accuracyM === null) {
    return <Chip tone="neutral" icon={SOURCE_ICONS[source]} label={name} />;
  }
  const accuracy = formatter.formatAccuracy(accuracyM);
  return (
    <Chip
      tone="neutral"
      icon={SOURCE_ICONS[source]}
      label={isCompact || isNarrow ? accuracy.text : `${name} · ${accuracy.text}`}
      accessibilityLabel={`${name}, ${accuracy.spokenText}`}
    />
  );
}

interface LiveSourceChipProps extends Pick<SourceChipProps, 'isCompact'> {
  readonly track: ActiveTrack;
}

/** Renders nothing on arrival, because the card shows a radius relative to the trail instead. */
export function LiveSourceChip({ track, isCompact }: LiveSourceChipProps): ReactElement | null {
  const reading = useLiveReading(track.status, ({ position }) => ({
    source: position.source,
    accuracyM: Math.max(1, Math.round(position.accuracyM)),
  }));
  const isArriving = useLiveReading(
    useTrackRecorder().guidance,
    (guidance) => guidance?.maneuver.kind === 'arrive',
  );
  return isArriving ? null : <SourceChip {...reading} isCompact={isCompact} />;
}
