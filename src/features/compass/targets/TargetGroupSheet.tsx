import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../../ui/components/ListRow';
import { useBearingFormat } from '../../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { PlaceBadge } from './PlaceBadge';
import type { CompassTarget } from './useCompassTargets';
import { useOpenPlace } from './useOpenPlace';

interface TargetGroupSheetProps {
  readonly targets: readonly CompassTarget[];
  readonly onDismiss: () => void;
}

/** Lists the targets of a count pin. */
export function TargetGroupSheet({ targets, onDismiss }: TargetGroupSheetProps): ReactElement {
  const { t } = useLocalization();
  const openPlace = useOpenPlace();
  const formatBearing = useBearingFormat();
  const titleKey = targets.every(({ isHere }) => isHere) ? 'hereGroup' : 'group';
  return (
    <BottomSheet
      title={t(`compass.pins.${titleKey}`, { count: targets.length })}
      onDismiss={onDismiss}
    >
      <View>
        {targets.map(({ place, bearingDeg, distance, isHere }) => (
          <ListRow
            key={place.id}
            leading={<PlaceBadge place={place} />}
            title={place.name}
            subtitle={isHere ? t('compass.pins.here') : formatBearing(bearingDeg).text}
            value={isHere ? undefined : distance.text}
            maximumLineCount={2}
            hasChevron
            onPress={() => {
              onDismiss();
              openPlace(place);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
