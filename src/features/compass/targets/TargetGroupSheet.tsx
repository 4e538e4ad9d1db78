import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatHereLabel, formatLegDistance, type Leg } from '../../../runtime/destinations/Leg';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { ListRow } from '../../../ui/components/ListRow';
import { Reading } from '../../../ui/components/Reading';
import { useBearingFormat } from '../../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { useOpenDestination } from './useOpenDestination';

interface TargetGroupSheetProps {
  readonly legs: readonly Leg[];
  readonly onDismiss: () => void;
}

/** Lists the destinations of a count pin. */
export function TargetGroupSheet({ legs, onDismiss }: TargetGroupSheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const openDestination = useOpenDestination();
  const formatBearing = useBearingFormat();
  const titleKey = legs.every(({ isHere }) => isHere) ? 'nearbyGroup' : 'group';
  return (
    <BottomSheet
      title={t(`compass.pins.${titleKey}`, { count: legs.length })}
      onDismiss={onDismiss}
    >
      <View>
        {legs.map((leg) => (
          <ListRow
            key={leg.destination.id}
            leading={<DestinationBadge destination={leg.destination} />}
            title={leg.destination.name}
            subtitle={
              leg.isHere
                ? formatHereLabel(leg, localization).text
                : formatBearing(leg.trueBearingDeg).text
            }
            trailing={
              !leg.isHere && (
                <Reading size="small" quantity={formatLegDistance(leg, localization)} />
              )
            }
            stacksTrailing
            maximumLineCount={2}
            hasChevron
            onPress={() => {
              onDismiss();
              openDestination(leg.destination);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
