import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../../ui/components/ListRow';
import { TargetBadge } from '../../../ui/components/TargetBadge';
import { useBearingFormat } from '../../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import type { CompassTarget } from './useCompassTargets';

interface TargetGroupSheetProps {
  readonly targets: readonly CompassTarget[];
  readonly onDismiss: () => void;
}

/** Lists the targets of a count pin. */
export function TargetGroupSheet({ targets, onDismiss }: TargetGroupSheetProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const formatBearing = useBearingFormat();
  const titleKey = targets.every(({ isHere }) => isHere) ? 'hereGroup' : 'group';
  return (
    <BottomSheet
      title={t(`compass.pins.${titleKey}`, { count: targets.length })}
      onDismiss={onDismiss}
    >
      <View>
        {targets.map(({ target, bearingDeg, distance, isHere }) => (
          <ListRow
            key={target.id}
            leading={<TargetBadge target={target} />}
            title={target.name}
            subtitle={isHere ? t('compass.pins.here') : formatBearing(bearingDeg).text}
            value={isHere ? undefined : distance.text}
            maximumLineCount={2}
            hasChevron
            onPress={() => {
              onDismiss();
              navigation.navigate('TargetDetail', { targetId: target.id });
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
