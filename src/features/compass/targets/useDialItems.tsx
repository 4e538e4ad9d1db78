import { useMemo } from 'react';

import { PIN_SIZE } from '../../../core/compass/pinMetrics';
import { useBearingFormat } from '../../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { MEETING_POINT_APPEARANCE } from '../../link/model/meetingPointTargets';
import type { DialItem } from '../dial/DialItem';
import type { CompassPlace } from './CompassPlace';
import { PlaceBadge } from './PlaceBadge';
import type { CompassTarget } from './useCompassTargets';

interface DialItems {
  readonly hereItems: readonly DialItem[];
  readonly pinnedItems: readonly DialItem[];
}

export function useDialItems(targets: readonly CompassTarget[]): DialItems {
  const { t } = useLocalization();
  const { colors, targetColors } = useAppTheme();
  const formatBearing = useBearingFormat();
  return useMemo(() => {
    function selectColor(source: CompassPlace['source']): string {
      if (source.type === 'peer') {
        return colors.onSurface;
      }
      return targetColors[
        (source.type === 'target' ? source.target : MEETING_POINT_APPEARANCE).colour
      ];
    }
    function createDialItem({
      place,
      bearingDeg,
      distanceM,
      distance,
      isHere,
      isStale,
    }: CompassTarget): DialItem {
      const { id, name, source } = place;
      const direction = formatBearing(bearingDeg).spokenText;
      return {
        id,
        bearingDeg,
        distanceM,
        isStale,
        badge: <PlaceBadge place={place} size={PIN_SIZE} />,
        color: selectColor(source),
        label: isHere ? t('compass.pins.here') : distance.text,
        accessibilityLabel: isHere
          ? t('compass.pins.spokenHere', { name })
          : t('compass.pins.spoken', { name, distance: distance.spokenText, direction }),
      };
    }
    return {
      hereItems: targets.filter(({ isHere }) => isHere).map(createDialItem),
      pinnedItems: targets.filter(({ isHere }) => !isHere).map(createDialItem),
    };
  }, [colors, formatBearing, t, targetColors, targets]);
}
