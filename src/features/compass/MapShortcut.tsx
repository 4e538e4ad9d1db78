import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/components/AppText';
import { getSurfaceStyle } from '../../ui/components/Card';
import { Icon } from '../../ui/components/Icon';
import { Touchable } from '../../ui/components/Touchable';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../ui/navigation/routes';
import { useAppTheme } from '../../ui/theme/AppTheme';
import { RADII } from '../../ui/theme/metrics';

const SIZE = 52;
/** How far the button extends above the dial's square. */
const RISE = 12;

/** Precedes the dial and takes no height: it lies in the free upper corner of the dial's square. */
export function MapShortcut(): ReactElement {
  const { t } = useLocalization();
  const theme = useAppTheme();
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        aria-label={t('map.title')}
        onPress={() => navigation.navigate('Map')}
        style={[styles.button, getSurfaceStyle(theme, 'surface')]}
      >
        <Icon name="map-outline" size={22} />
        <AppText variant="labelMedium" allowFontScaling={false}>
          {t('map.title')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    zIndex: 1,
    marginTop: -RISE,
    marginBottom: RISE - SIZE,
    // The heading's cardinal direction extends towards the other corner.
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  button: {
    minWidth: SIZE,
    height: SIZE,
    paddingHorizontal: 4,
    borderRadius: RADII.banner,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
