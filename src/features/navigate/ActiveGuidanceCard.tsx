import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeSteering } from '../../runtime/destinations/describeTurn';
import { Card } from '../../ui/components/Card';
import { DestinationBadge } from '../../ui/components/DestinationBadge';
import { IconButton } from '../../ui/components/IconButton';
import { ListRow } from '../../ui/components/ListRow';
import { useIsLargeText, useIsNarrowLayout } from '../../ui/hooks/layoutHooks';
import { useLiveReading, useLiveValue } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../ui/navigation/routes';
import { describeProgress } from './model/describeGuidance';
import type { DestinationGuide } from './model/DestinationGuide';
import { selectSteering } from './model/Guidance';
import { useGuidanceSession } from './useGuidanceSession';

/** The running guidance, with a Stop button. A tap opens Navigate. */
export function ActiveGuidanceCard({
  guide,
}: {
  readonly guide: DestinationGuide;
}): ReactElement | null {
  const { destinationId } = guide;
  const session = useGuidanceSession();
  const navigation = useAppNavigation();
  const localization = useLocalization();
  const { t } = localization;
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  const destination = useLiveValue(useRuntime().destinations).find(
    ({ id }) => id === destinationId,
  );
  const subtitle = useLiveReading(guide.guidance, (guidance) => {
    const progress = describeProgress(guidance, destination?.name ?? '', localization);
    const steering = guidance && selectSteering(guidance);
    return steering ? `${progress} · ${describeSteering(steering, localization).text}` : progress;
  });
  if (destination === undefined) {
    return null;
  }
  return (
    <Card testID="active-guidance-card" fill="surfaceVariant" style={styles.card}>
      <View style={styles.row}>
        <ListRow
          leading={!isNarrow && <DestinationBadge destination={destination} size={44} />}
          title={t('navigate.activeTitle', { name: destination.name })}
          subtitle={subtitle}
          maximumLineCount={isLargeText ? 4 : 2}
          onPress={() => navigation.navigate('Navigate', { destinationId })}
        />
      </View>
      <IconButton icon="stop" label={t('guidance.stop')} onPress={() => session.stopGuidance()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 74, paddingEnd: 8, flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
});
