import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { computeViewAngles } from '../../../core/projection/viewRotation';
import { AppText } from '../../../ui/components/AppText';
import { IconButton } from '../../../ui/components/IconButton';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useSettings } from '../../../ui/hooks/useSettings';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { NIGHT_OUTLINE_WIDTH, RADII } from '../../../ui/theme/metrics';
import type { Observer } from '../../observer/model/Observer';
import { useSkyFormatter } from '../useSkyFormatter';
import type { SkyView } from './SkyView';

/** On a narrower screen, the direction does not fit between the buttons. */
const MINIMUM_INLINE_WIDTH = 380;
/** Keeps the title between the buttons in every language. */
const MAXIMUM_TITLE_FONT_SCALE = 1.7;

function NightThemeButton(): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const { theme } = useSettings();
  const { colors, isNight } = useAppTheme();

  function toggleTheme(): void {
    if (isNight) {
      store.updateSettings({ theme: store.themeBeforeNight.getValue() });
    } else {
      store.themeBeforeNight.setValue(theme);
      store.updateSettings({ theme: 'night' });
    }
  }

  return (
    <View>
      <IconButton
        icon="weather-night"
        variant={isNight ? 'tonal' : 'plain'}
        label={t(isNight ? 'skyMap.night.turnOff' : 'skyMap.night.turnOn')}
        onPress={toggleTheme}
      />
      {isNight && <View style={[styles.activeRing, { borderColor: colors.primary }]} />}
    </View>
  );
}

interface ViewDirectionProps {
  readonly view: SkyView;
  readonly observer: Observer;
  readonly isCompassUnreliable: boolean;
}

function ViewDirection({ view, observer, isCompassUnreliable }: ViewDirectionProps): ReactElement {
  const { t } = useLocalization();
  const { formatAltitude, formatAzimuth } = useSkyFormatter(observer);
  const isFacingView = useObservable(view.isFollowingPhone) && !isCompassUnreliable;
  const text = useLiveReading(view.rotation, (rotation) => {
    if (rotation === null) {
      return t('compass.dial.starting.title');
    }
    const { azimuthDeg, altitudeDeg } = computeViewAngles(rotation);
    return t(isFacingView ? 'skyMap.facing' : 'skyMap.viewing', {
      azimuth: formatAzimuth(azimuthDeg).value,
      altitude: formatAltitude(altitudeDeg).text,
    });
  });
  return (
    <AppText variant="labelMedium" color="onSurfaceVariant" numberOfLines={1}>
      {text}
    </AppText>
  );
}

interface SkyMapHeaderProps extends ViewDirectionProps {
  readonly onShowLayers: () => void;
  readonly onSearch: () => void;
}

export function SkyMapHeader({
  onShowLayers,
  onSearch,
  ...directionProps
}: SkyMapHeaderProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const { width } = useWindowDimensions();
  const isStacked = useIsLargeText() || width < MINIMUM_INLINE_WIDTH;
  return (
    <>
      <View style={styles.bar}>
        <IconButton
          icon="arrow-left"
          label={t('common.actions.back')}
          onPress={navigation.goBack}
        />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={isStacked ? 'titleMedium' : 'titleLarge'}
            maxFontSizeMultiplier={MAXIMUM_TITLE_FONT_SCALE}
            numberOfLines={1}
          >
            {t('skyMap.title')}
          </AppText>
          {!isStacked && <ViewDirection {...directionProps} />}
        </View>
        <NightThemeButton />
        <IconButton icon="layers-outline" label={t('skyMap.layers.title')} onPress={onShowLayers} />
        <IconButton icon="magnify" label={t('skyMap.search.title')} onPress={onSearch} />
      </View>
      {isStacked && (
        <View style={styles.stackedDirection}>
          <ViewDirection {...directionProps} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: 4, flexDirection: 'row', alignItems: 'center' },
  activeRing: {
    position: 'absolute',
    inset: 0,
    borderWidth: NIGHT_OUTLINE_WIDTH,
    borderRadius: RADII.full,
    pointerEvents: 'none',
  },
  titles: { flex: 1, marginStart: 4 },
  stackedDirection: { marginStart: 56, marginTop: -10, marginBottom: 8 },
});
