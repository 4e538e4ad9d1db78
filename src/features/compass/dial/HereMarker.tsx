import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { formatHereLabel, type Leg } from '../../../runtime/destinations/Leg';
import { AppText } from '../../../ui/components/AppText';
import { getDestinationColor } from '../../../ui/components/DestinationBadge';
import { PinDrop } from '../../../ui/components/motion';
import { Touchable } from '../../../ui/components/Touchable';
import { getLegColor } from '../../../ui/guidance/Guidance';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { DialPartProps } from '../../../ui/instruments/dial/dialGeometry';
import { DialDrawing } from '../../../ui/instruments/dial/DialLayer';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';
import { PinBadge } from './PinBadge';

const DISC_RADIUS_RATIO = 0.255;

interface HereMarkerProps extends DialPartProps {
  /** At least one, nearest first. */
  readonly legs: readonly Leg[];
  readonly onPress: (legs: readonly Leg[]) => void;
}

/** Replaces the rose while the destinations of `legs` are within the position error. */
export function HereMarker({ radius, legs, onPress }: HereMarkerProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const [nearestLeg] = legs;
  const color = getDestinationColor(nearestLeg.destination, useAppTheme());
  const label = formatHereLabel(nearestLeg, localization);
  const spokenText =
    legs.length === 1
      ? t('compass.pins.spokenHere', {
          name: nearestLeg.destination.name,
          distance: label.spokenText,
        })
      : t('compass.pins.nearbyGroup', { count: legs.length });
  const discRadius = DISC_RADIUS_RATIO * radius;
  return (
    <>
      <DialDrawing radius={radius}>
        <Circle r={discRadius} fill={color} fillOpacity={0.12} stroke={color} strokeOpacity={0.6} />
      </DialDrawing>
      <Touchable
        aria-label={spokenText}
        onPress={() => onPress(legs)}
        style={[styles.button, { width: 2 * discRadius, height: 2 * discRadius }]}
      >
        <View style={styles.badge}>
          <PinDrop key={legs.length}>
            <PinBadge legs={legs} />
          </PinDrop>
        </View>
        <AppText variant="labelMedium" color={getLegColor(nearestLeg)} allowFontScaling={false}>
          {label.text}
        </AppText>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
  badge: { marginTop: 6, marginBottom: 3 },
});
