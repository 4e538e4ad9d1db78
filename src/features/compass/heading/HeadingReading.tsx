import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompassObservable } from '../../../runtime/orientation/observeCompassState';
import { isHeadingExact } from '../../../runtime/orientation/observeHeading';
import { AppText } from '../../../ui/components/AppText';
import { UNKNOWN_VALUE } from '../../../ui/components/Reading';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRoundedHeadingDeg } from './useRoundedHeadingDeg';

interface HeadingReadingProps {
  readonly compass: CompassObservable;
  readonly isCompact: boolean;
}

/** The large heading, with its digits centred over the index. `DialDescription` speaks it. */
export function HeadingReading({ compass, isCompact }: HeadingReadingProps): ReactElement {
  const { t, formatter, isRightToLeft } = useLocalization();
  const headingDeg = useRoundedHeadingDeg(compass);
  const isReliable = useLiveReading(compass, isHeadingExact);
  const digitProps = {
    variant: isCompact ? 'displayMedium' : 'displayLarge',
    color: isReliable ? 'onSurface' : 'onSurfaceVariant',
    script: 'latin',
  } as const;
  const degreeSign = headingDeg !== null && (
    <AppText {...digitProps} style={styles.degreeSign}>
      {t('units.symbols.degree')}
    </AppText>
  );
  // The degree sign is right of the digits in both layout directions.
  return (
    <View aria-hidden testID="heading" style={[styles.row, isCompact && styles.compactRow]}>
      <View style={[styles.side, styles.startSide]}>{isRightToLeft && degreeSign}</View>
      <AppText {...digitProps}>{headingDeg ?? UNKNOWN_VALUE}</AppText>
      <View style={[styles.side, styles.endSide]}>
        {!isRightToLeft && degreeSign}
        {headingDeg !== null && (
          <AppText
            variant={isCompact || isRightToLeft ? 'titleMedium' : 'titleLarge'}
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.2}
            style={[
              styles.compassPoint,
              isCompact && (isRightToLeft ? styles.raisedCompassPoint : styles.compactCompassPoint),
            ]}
          >
            {formatter.formatBearing(headingDeg).unit}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: -4 },
  compactRow: { marginTop: -4, marginBottom: -12 },
  side: { flex: 1, justifyContent: 'flex-end' },
  startSide: { alignItems: 'flex-end' },
  endSide: { alignItems: 'flex-start' },
  degreeSign: {
    position: 'absolute',
    top: 0,
    transform: [{ translateX: -5 }, { translateY: -5 }, { scale: 0.8 }],
  },
  compassPoint: { marginStart: 4, marginBottom: 7 },
  compactCompassPoint: { marginBottom: 4 },
  // Arabic writes the point in full, which reaches the button in the corner of the dial.
  raisedCompassPoint: { marginBottom: 17 },
});
