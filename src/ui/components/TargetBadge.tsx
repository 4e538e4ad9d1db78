import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Target } from '../../store/targets';
import { useAppTheme } from '../theme/AppTheme';
import { NIGHT_OUTLINE_WIDTH, RADII } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TARGET_ICON_NAMES } from './targetIconNames';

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

interface TargetBadgeProps {
  readonly target: Pick<Target, 'name' | 'colour' | 'icon'>;
  readonly size?: number;
}

/** A target's circle, with its icon or initial. */
export function TargetBadge({ target, size = 40 }: TargetBadgeProps): ReactElement {
  const { colors, isNight, targetColors } = useAppTheme();
  const targetColor = targetColors[target.colour];
  const glyphColor = isNight ? targetColor : colors.background;
  const backgroundColor = isNight ? colors.background : targetColor;
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor, borderColor: targetColor },
      ]}
    >
      {target.icon === null ? (
        <AppText
          weight={600}
          allowFontScaling={false}
          style={{ color: glyphColor, fontSize: size * 0.44, lineHeight: size * 0.7 }}
        >
          {getInitial(target.name)}
        </AppText>
      ) : (
        <Icon
          name={TARGET_ICON_NAMES[target.icon]}
          size={Math.round(size * 0.6)}
          tint={glyphColor}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADII.full,
    borderWidth: NIGHT_OUTLINE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
