import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/AppTheme';
import { type Tone, TONE_COLORS } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { Icon, type IconName } from './Icon';

export const TILE_SIZE = 40;

interface IconTileProps {
  readonly icon: IconName;
  readonly tone?: Tone;
  /** Swaps the two colours, for a tile on a card of the same tone. The night theme ignores it. */
  readonly isFilled?: boolean;
}

/** The 40 dp rounded square at the start of a row. */
export function IconTile({
  icon,
  tone = 'neutral',
  isFilled = false,
}: IconTileProps): ReactElement {
  const { colors, isNight } = useAppTheme();
  const { content, container } = TONE_COLORS[tone];
  const [fill, iconColor] = isFilled && !isNight ? [content, container] : [container, content];
  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={22} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
