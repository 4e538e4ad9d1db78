import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectHeadingDeg } from '../../runtime/orientation/observeCompassState';
import { getFilledDiscContentColor, GuidanceDisc } from '../../ui/guidance/GuidanceDisc';
import { TurnArrow } from '../../ui/guidance/turnIndicators';
import { useAnimatedAngle } from '../../ui/hooks/useAnimatedAngle';
import { useLiveListener } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { Dial } from '../../ui/instruments/dial/Dial';
import { computeFaceRadius, type DialPartProps } from '../../ui/instruments/dial/dialGeometry';
import { DialIndex } from '../../ui/instruments/dial/DialIndex';
import { UprightMarker } from '../../ui/instruments/dial/DialLayer';
import { DialScale } from '../../ui/instruments/dial/DialScale';
import { InactiveDial } from '../../ui/instruments/dial/InactiveDial';
import { TrueNorthMarker } from '../../ui/instruments/dial/NorthMarkers';
import { useAppTheme } from '../../ui/theme/AppTheme';
import { KaabaPicture } from './KaabaPicture';
import { TurnSector } from './TurnSector';
import { describeQibla } from './useQiblaFeedback';
import type { QiblaGuidance } from './useQiblaGuidance';

// Fractions of the dial's radius.
const ARROW_SIZE_RATIO = 0.58;
const KAABA_SIZE_RATIO = 0.3;
const KAABA_ORBIT_RATIO = 0.51;

interface QiblaDialProps extends DialPartProps {
  readonly guidance: QiblaGuidance;
}

/** The north reference turns only the scale; the arrow and the Kaaba depend on true angles alone. */
export function QiblaDial({ guidance, radius }: QiblaDialProps): ReactElement {
  const theme = useAppTheme();
  const localization = useLocalization();
  const { qibla, compass, declinationDeg, northRef, turn, alignment } = guidance;
  const [trueHeadingDeg, setTrueHeading] = useAnimatedAngle();
  useLiveListener(compass, (state) => {
    if (state !== null) {
      setTrueHeading(selectHeadingDeg(state, 'true'));
    }
  });

  if (turn === null) {
    return <InactiveDial radius={radius} />;
  }
  const partProps = { radius, trueHeadingDeg };
  const color = alignment === 'confirmed' ? getFilledDiscContentColor(theme) : 'onSurface';
  return (
    <View accessible role="img" aria-label={describeQibla(guidance, localization)}>
      <Dial radius={radius}>
        <DialScale {...partProps} northBearingDeg={northRef === 'magnetic' ? declinationDeg : 0} />
        <TrueNorthMarker {...partProps} declinationDeg={declinationDeg} />
        <DialIndex radius={radius} errorDeg={0} />
        {alignment === 'confirmed' ? (
          <View style={styles.disc}>
            <GuidanceDisc size={2 * computeFaceRadius(radius)} isFilled />
          </View>
        ) : (
          <TurnSector radius={radius} turnDeg={turn.animatedAngleDeg} />
        )}
        <UprightMarker
          trueBearingDeg={qibla.trueBearingDeg}
          trueHeadingDeg={trueHeadingDeg}
          orbitRadius={KAABA_ORBIT_RATIO * radius}
        >
          <KaabaPicture size={KAABA_SIZE_RATIO * radius} />
        </UprightMarker>
        <TurnArrow turnDeg={turn.animatedAngleDeg} size={ARROW_SIZE_RATIO * radius} color={color} />
      </Dial>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { position: 'absolute' },
});
