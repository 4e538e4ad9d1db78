import { type PropsWithChildren, type ReactElement, useMemo, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../ui/components/AppText';
import { Card } from '../../ui/components/Card';
import { Icon } from '../../ui/components/Icon';
import { InlineButton } from '../../ui/components/InlineButton';
import { UNKNOWN_VALUE } from '../../ui/components/Reading';
import { Touchable } from '../../ui/components/Touchable';
import { useIsNarrowLayout } from '../../ui/hooks/layoutHooks';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useAppNavigation } from '../../ui/navigation/routes';
import { MINIMUM_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../ui/theme/metrics';
import { formatFixAccuracy } from './status/fixDisplay';
import { useGnssReceiver } from './useGnssReceiver';

function RetainedReceiverBar({ top }: { readonly top: number }): ReactElement {
  const gnss = useGnssReceiver();
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const fix = useObservable(gnss.retainedState)?.fix;
  const accuracy = fix && formatFixAccuracy(fix, formatter);
  return (
    <Card fill="primaryContainer" style={[styles.bar, { top }]}>
      <Touchable
        aria-label={`${t('tools.gnss.title')}, ${accuracy?.spokenText ?? t('gnss.fix.missing')}`}
        onPress={() => navigation.navigate('PrecisePosition')}
        style={styles.status}
      >
        <Icon name="satellite-variant" size={20} color="primary" />
        {!isNarrow && (
          <AppText variant="bodyMedium" numberOfLines={1} style={styles.title}>
            {t('tools.gnss.title')}
          </AppText>
        )}
        <AppText variant="labelLarge">{accuracy?.text ?? UNKNOWN_VALUE}</AppText>
      </Touchable>
      <InlineButton label={t('gnss.stop')} onPress={() => gnss.stopReceiver()} />
    </Card>
  );
}

/** While the engine runs for other screens, a bar shows that. It counts as part of the top inset. */
export function PrecisePositionFrame({ children }: PropsWithChildren): ReactElement {
  const { retainedState } = useGnssReceiver();
  const isRetained = useSyncExternalStore(
    retainedState.subscribe,
    () => retainedState.getValue() !== null,
  );
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(
    () => (isRetained ? { ...insets, top: insets.top + MINIMUM_TOUCH_SIZE } : insets),
    [insets, isRetained],
  );
  return (
    <View style={styles.frame}>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {isRetained && <RetainedReceiverBar top={insets.top} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  bar: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    height: MINIMUM_TOUCH_SIZE,
    borderRadius: RADII.banner,
    paddingEnd: 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
  status: {
    flex: 1,
    height: MINIMUM_TOUCH_SIZE,
    paddingStart: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  title: { flexShrink: 1 },
});
