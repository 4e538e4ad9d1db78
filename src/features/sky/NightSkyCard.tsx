import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Card } from '../../ui/components/Card';
import { createCenteredViewBox } from '../../ui/instruments/polarGeometry';
import { DarkThemeScope } from '../../ui/theme/DarkThemeScope';
import { StarField } from './glyphs/DeepSkyShape';
import { NIGHT_SKY_COLOR, useSceneColor } from './glyphs/glyphColors';

const HORIZON_COLOR = '#10243F';
const PICTURE_SIZE = 132;

/** A card with the colours of a night sky. Its content has the dark theme in the light theme too. */
export function NightSkyCard({
  style,
  children,
}: PropsWithChildren<{ readonly style?: StyleProp<ViewStyle> }>): ReactElement {
  const mapColor = useSceneColor();
  const gradientId = useId();
  return (
    <DarkThemeScope isFullScreen={false}>
      <Card style={style}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id={gradientId} x2="0" y2="1">
                <Stop offset={0} stopColor={mapColor(NIGHT_SKY_COLOR)} />
                <Stop offset={1} stopColor={mapColor(HORIZON_COLOR)} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        </View>
        {children}
      </Card>
    </DarkThemeScope>
  );
}

/** Centres a picture on faint stars. */
export function StarBackdrop({ children }: PropsWithChildren): ReactElement {
  return (
    <View aria-hidden style={styles.picture}>
      <Svg viewBox={createCenteredViewBox(PICTURE_SIZE)} style={StyleSheet.absoluteFill}>
        <G opacity={0.55}>
          <StarField starCount={22} fieldRadius={PICTURE_SIZE * 0.62} starRadius={0.9} />
        </G>
      </Svg>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
