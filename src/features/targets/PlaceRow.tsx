import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { LatLon } from '../../core/geodesy/LatLon';
import type { IconName } from '../../ui/components/Icon';
import { IconTile } from '../../ui/components/IconTile';
import { ListRow, type ListRowProps } from '../../ui/components/ListRow';
import { useIsNarrowLayout } from '../../ui/hooks/layoutHooks';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { DistanceAndArrow } from '../../ui/instruments/DistanceAndArrow';
import type { Tone } from '../../ui/theme/colors';

export interface PlaceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'onPress'> {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly position: LatLon;
  /** Without it the row shows the distance but no arrow. */
  readonly trueHeadingDeg?: SharedValue<number> | null;
}

/** A place that the user can choose, with its distance. */
export function PlaceRow({
  icon,
  tone,
  position,
  trueHeadingDeg = null,
  ...rowProps
}: PlaceRowProps): ReactElement {
  const positionState = usePositionState();
  // Between a tile and the distance, each text would wrap to several lines.
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      {...rowProps}
      leading={!isNarrow && <IconTile icon={icon} tone={tone} />}
      stacksTrailing
      trailing={
        <DistanceAndArrow
          destination={position}
          positionState={positionState}
          trueHeadingDeg={trueHeadingDeg}
        />
      }
    />
  );
}
