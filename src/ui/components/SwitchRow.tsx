import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/AppTheme';
import { RADII } from '../theme/metrics';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. It is drawn here because the system's ignores the night theme. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors, isNight } = useAppTheme();
  const onTrackStyle = {
    alignItems: 'flex-end',
    backgroundColor: isNight ? colors.outlineVariant : colors.primary,
    borderColor: colors.primary,
  } as const;
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn ? onTrackStyle : { borderColor: colors.outline }]}>
          {isOn ? (
            <View style={[styles.onThumb, { backgroundColor: colors.onPrimary }]}>
              <Icon name="check" size={16} color="primary" />
            </View>
          ) : (
            <View style={[styles.offThumb, { backgroundColor: colors.outline }]} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    padding: 2,
    borderRadius: RADII.full,
    borderWidth: 2,
    justifyContent: 'center',
  },
  onThumb: { padding: 4, borderRadius: RADII.full },
  offThumb: { width: 16, height: 16, marginStart: 4, borderRadius: RADII.full },
});
