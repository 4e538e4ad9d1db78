import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { DestinationAppearance } from '../../runtime/destinations/Destination';
import { type AppTheme, getPinColors, type PinColors, useAppTheme } from '../theme/AppTheme';
import { NIGHT_OUTLINE_WIDTH, RADII } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TARGET_ICON_NAMES } from './targetIconNames';

const SQUARE_OUTLINE_WIDTH = 1.5;

/** A pin with a digit would read as a count of grouped pins. */
const CAPITAL_AFTER_NUMBER = /^\d.*? ([A-ZÀ-ÖØ-Þ])/;
/** Zero-width characters and direction marks, which pasted right-to-left text often starts with. */
const INVISIBLE_PREFIX = /^[\s\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]+/;
/** One code point, or the two regional indicators of a flag. */
const FIRST_SYMBOL = /^(?:[\u{1f1e6}-\u{1f1ff}]{2}|.)/u;

/** The first visible symbol of `name`, or "D" for "10 Downing Street". */
export function getInitial(name: string): string {
  const text = name.replace(INVISIBLE_PREFIX, '');
  return CAPITAL_AFTER_NUMBER.exec(text)?.[1] ?? (FIRST_SYMBOL.exec(text)?.[0] ?? '').toUpperCase();
}

export function getDestinationColor({ colour }: DestinationAppearance, theme: AppTheme): string {
  return colour === null ? theme.colors.onSurface : theme.targetColors[colour];
}

function getBadgeColors(destination: DestinationAppearance, theme: AppTheme): PinColors {
  if (destination.outline !== 'dashed') {
    return getPinColors(destination.colour, theme);
  }
  const color = getDestinationColor(destination, theme);
  return {
    fill: theme.colors.background,
    outline: color,
    glyph: theme.dark ? color : theme.colors.onSurfaceVariant,
  };
}

interface DestinationBadgeProps {
  readonly destination: DestinationAppearance;
  readonly size?: number;
}

/** The circle of a place or the rounded square of a person, with its icon or initial. */
export function DestinationBadge({ destination, size = 40 }: DestinationBadgeProps): ReactElement {
  const { name, icon, outline } = destination;
  const colors = getBadgeColors(destination, useAppTheme());
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { width: size, height: size },
        outline === undefined && [
          styles.circle,
          { backgroundColor: colors.fill, borderColor: colors.outline },
        ],
      ]}
    >
      {outline !== undefined && (
        <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
          <Rect
            x={SQUARE_OUTLINE_WIDTH / 2}
            y={SQUARE_OUTLINE_WIDTH / 2}
            width={size - SQUARE_OUTLINE_WIDTH}
            height={size - SQUARE_OUTLINE_WIDTH}
            rx={size * 0.3}
            fill={colors.fill}
            stroke={colors.outline}
            strokeWidth={SQUARE_OUTLINE_WIDTH}
            strokeDasharray={outline === 'dashed' ? '3.5 3' : undefined}
          />
        </Svg>
      )}
      {icon === null ? (
        <AppText
          weight={600}
          allowFontScaling={false}
          style={{ color: colors.glyph, fontSize: size * 0.44, lineHeight: size * 0.7 }}
        >
          {getInitial(name)}
        </AppText>
      ) : (
        <Icon name={TARGET_ICON_NAMES[icon]} size={Math.round(size * 0.6)} tint={colors.glyph} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: RADII.full, borderWidth: NIGHT_OUTLINE_WIDTH },
});
