import { useMemo } from 'react';

import { PIN_SIZE } from '../../../core/compass/pinMetrics';
import { TargetBadge } from '../../../ui/components/TargetBadge';
import { useBearingFormat } from '../../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { DialItem } from '../../../ui/instruments/dial/DialItem';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { CompassTarget } from './useCompassTargets';

interface DialItems {
  readonly hereItems: readonly DialItem[];
  readonly pinnedItems: readonly DialItem[];
}

export function useDialItems(targets: readonly CompassTarget[]): DialItems {
  const { t } = useLocalization();
  const { targetColors } = useAppTheme();
  const formatBearing = useBearingFormat();
  return useMemo(() => {
    function createDialItem({
      target,
      bearingDeg,
      distanceM,
      distance,
      isHere,
      isStale,
    }: CompassTarget): DialItem {
      const { id, name, colour } = target;
      const direction = formatBearing(bearingDeg).spokenText;
      return {
        id,
        bearingDeg,
        distanceM,
        isStale,
        badge: <TargetBadge target={target} size={PIN_SIZE} />,
        color: targetColors[colour],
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
  }, [formatBearing, t, targetColors, targets]);
}
