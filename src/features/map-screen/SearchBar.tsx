import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '../../ui/components/AppText';
import { IconButton } from '../../ui/components/IconButton';
import { Touchable } from '../../ui/components/Touchable';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../ui/navigation/routes';
import { useAppTheme } from '../../ui/theme/AppTheme';
import { MINIMUM_TOUCH_SIZE, SCREEN_MARGIN } from '../../ui/theme/metrics';
import { ControlSurface } from '../map/canvas/MapButton';

export const SEARCH_BAR_HEIGHT = 56;

/** Keeps the status bar legible above the map. */
function StatusBarScrim(): ReactElement {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const height = useSafeAreaInsets().top + 16;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.3} stopColor={colors.background} stopOpacity={0.75} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The capsule below the status bar, with its back button. */
export function SearchCapsule({
  onBack,
  children,
}: PropsWithChildren<{ readonly onBack: () => void }>): ReactElement {
  const { t, isRightToLeft } = useLocalization();
  return (
    <ControlSurface style={styles.capsule}>
      <IconButton
        icon={isRightToLeft ? 'arrow-right' : 'arrow-left'}
        label={t('common.actions.back')}
        onPress={onBack}
      />
      {children}
    </ControlSurface>
  );
}

interface SearchBarProps {
  /** The search results that are on the map. */
  readonly resultCount: number;
  readonly onSearch: () => void;
  readonly onClearResults: () => void;
  readonly onDownload: () => void;
}

export function SearchBar({
  resultCount,
  onSearch,
  onClearResults,
  onDownload,
}: SearchBarProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}>
      <StatusBarScrim />
      <SearchCapsule onBack={navigation.goBack}>
        <Touchable role="button" onPress={onSearch} style={styles.prompt}>
          <AppText color="onSurfaceVariant" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {t('map.search.prompt')}
          </AppText>
        </Touchable>
        {resultCount > 0 ? (
          <IconButton icon="close" label={t('map.search.clearResults')} onPress={onClearResults} />
        ) : (
          <IconButton icon="download" label={t('map.download.title')} onPress={onDownload} />
        )}
      </SearchCapsule>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { pointerEvents: 'box-none' },
  scrim: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
  capsule: {
    minHeight: SEARCH_BAR_HEIGHT,
    marginTop: 4,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 3,
    flexDirection: 'row',
    alignItems: 'center',
  },
  prompt: {
    flex: 1,
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: 4,
    justifyContent: 'center',
  },
});
