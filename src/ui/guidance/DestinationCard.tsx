import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DestinationAppearance } from '../../runtime/destinations/Destination';
import { formatLegDistance, type Leg } from '../../runtime/destinations/Leg';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { DestinationBadge } from '../components/DestinationBadge';
import { Icon } from '../components/Icon';
import { Reading } from '../components/Reading';
import { Touchable } from '../components/Touchable';
import { useIsLargeText, useIsNarrowLayout } from '../hooks/layoutHooks';
import { useLocalization } from '../hooks/useLocalization';
import { getLegColor } from './Guidance';

interface DestinationCardProps {
  readonly destination: DestinationAppearance;
  readonly title: string;
  readonly subtitle: string;
  /** Null omits the distance. */
  readonly leg: Leg | null;
  readonly spokenText: string;
  /** Of `title` and of `subtitle` at the default text size. */
  readonly maximumLineCount?: number;
  /** As low as a banner. */
  readonly isCompact?: boolean;
  readonly testID: string;
  readonly onPress: () => void;
}

export function DestinationCard({
  destination,
  title,
  subtitle,
  leg,
  spokenText,
  maximumLineCount = 1,
  isCompact = false,
  testID,
  onPress,
}: DestinationCardProps): ReactElement {
  const localization = useLocalization();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  const lineCount = isLargeText ? maximumLineCount + 1 : maximumLineCount;
  const distanceReading = leg && (
    <View aria-hidden>
      <Reading
        quantity={formatLegDistance(leg, localization)}
        size={isNarrow ? 'small' : 'medium'}
        color={getLegColor(leg)}
      />
    </View>
  );
  return (
    <Card>
      <Touchable
        testID={testID}
        aria-label={spokenText}
        onPress={onPress}
        style={[styles.row, isCompact && styles.compactRow]}
      >
        <DestinationBadge destination={destination} size={isCompact || isNarrow ? 36 : 44} />
        <View style={styles.texts}>
          <AppText variant="titleMedium" numberOfLines={lineCount}>
            {title}
          </AppText>
          <AppText variant="bodyMedium" color="onSurfaceVariant" numberOfLines={lineCount}>
            {subtitle}
          </AppText>
          {isLargeText && distanceReading}
        </View>
        {!isLargeText && distanceReading}
        <Icon name="chevron-right" size={20} color="onSurfaceVariant" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 74, paddingHorizontal: 16, flexDirection: 'row', alignItems: 'center', gap: 4 },
  compactRow: { minHeight: 54 },
  texts: { flex: 1, paddingVertical: 6, paddingStart: 10 },
});
