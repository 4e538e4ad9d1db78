import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { THEME_SETTINGS, type ThemeSetting } from '../../store/settings';
import { AppText } from '../../ui/components/AppText';
import { Icon, type IconName } from '../../ui/components/Icon';
import { Touchable } from '../../ui/components/Touchable';
import { useIsLargeText } from '../../ui/hooks/layoutHooks';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useSettings } from '../../ui/hooks/useSettings';
import { useAppTheme } from '../../ui/theme/AppTheme';
import { TONE_COLORS } from '../../ui/theme/colors';
import { RADII } from '../../ui/theme/metrics';

const THEME_ICONS: Record<ThemeSetting, IconName> = {
  system: 'circle-half-full',
  dark: 'moon-waning-crescent',
  light: 'white-balance-sunny',
  night: 'weather-night',
};

export function ThemePicker(): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const selectedTheme = useSettings().theme;
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" style={styles.picker}>
      {THEME_SETTINGS.map((theme) => {
        const isSelected = theme === selectedTheme;
        const { content, container } = TONE_COLORS[isSelected ? 'primary' : 'neutral'];
        const tileColors = {
          backgroundColor: colors[container],
          borderColor: colors[isSelected ? content : container],
        };
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            onPress={() => store.updateSettings({ theme })}
            style={[styles.tile, isLargeText && styles.wideTile, tileColors]}
          >
            <Icon name={THEME_ICONS[theme]} color={content} />
            <AppText variant="labelMedium" color={content} align="center">
              {t(`settings.themes.${theme}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { padding: 12, paddingBottom: 4, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    paddingVertical: 10,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    alignItems: 'center',
    gap: 4,
  },
  wideTile: { flexBasis: '40%' },
});
