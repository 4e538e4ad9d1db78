import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/AppTheme';
import { type Tone, TONE_COLORS } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  readonly icon: IconName;
  readonly tone?: Tone;
}

/** The 40 dp rounded square at the start of a row. */
export function IconTile({ icon, tone = 'neutral' }: IconTileProps): ReactElement {
  const { colors } = useAppTheme();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={22} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
