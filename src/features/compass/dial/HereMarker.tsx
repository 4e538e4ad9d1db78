import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { AppText } from '../../../ui/components/AppText';
import { Touchable } from '../../../ui/components/Touchable';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { DialPartProps } from '../../../ui/instruments/dial/dialGeometry';
import { DialDrawing } from '../../../ui/instruments/dial/DialLayer';
import { RADII } from '../../../ui/theme/metrics';
import { CountBadge } from './CountBadge';
import type { DialItem } from './DialItem';

const DISC_RADIUS_RATIO = 0.255;

interface HereMarkerProps extends DialPartProps {
  /** At least one, nearest first. */
  readonly items: readonly DialItem[];
  readonly onPress: (itemIds: readonly string[]) => void;
}

/** Replaces the rose while `items` are within the position error. */
export function HereMarker({ radius, items, onPress }: HereMarkerProps): ReactElement {
  const { t } = useLocalization();
  const [{ accessibilityLabel, badge, color, isStale, label }] = items;
  const count = items.length;
  const discRadius = DISC_RADIUS_RATIO * radius;
  return (
    <>
      <DialDrawing radius={radius}>
        <Circle r={discRadius} fill={color} fillOpacity={0.12} stroke={color} strokeOpacity={0.6} />
      </DialDrawing>
      <Touchable
        aria-label={count === 1 ? accessibilityLabel : t('compass.pins.hereGroup', { count })}
        onPress={() => onPress(items.map(({ id }) => id))}
        style={[styles.button, { width: 2 * discRadius, height: 2 * discRadius }]}
      >
        <View style={styles.badge}>{count === 1 ? badge : <CountBadge count={count} />}</View>
        <AppText
          variant="labelMedium"
          color={isStale ? 'onSurfaceVariant' : 'onSurface'}
          allowFontScaling={false}
        >
          {label}
        </AppText>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
  badge: { marginTop: 6, marginBottom: 3 },
});
