import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackgroundBanner } from '../../ui/components/BackgroundBanner';
import { Button } from '../../ui/components/Button';
import { Chip } from '../../ui/components/Chip';
import { AnnouncedStateView } from '../../ui/components/StateView';
import { useFailureToast } from '../../ui/hooks/useFailureToast';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { WatchIllustration } from '../../ui/illustrations/toolIllustrations';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import type { PairingState } from './model/WatchChannel';
import { usePairing } from './usePairing';
import { useWatchSync } from './useWatchSync';
import { WatchTargetList } from './WatchTargetList';
import { WatchTargetSheet } from './WatchTargetSheet';

const ILLUSTRATED_APPEARANCE = { illustration: <WatchIllustration /> };
const APPEARANCES = {
  checking: { icon: 'watch', tone: 'neutral' },
  noWatch: ILLUSTRATED_APPEARANCE,
  notInstalled: ILLUSTRATED_APPEARANCE,
  outOfRange: { icon: 'bluetooth-off', tone: 'warning' },
  other_version: { icon: 'update', tone: 'warning' },
  connected: ILLUSTRATED_APPEARANCE,
} as const;

function useFooter(state: PairingState, onChooseTargets: () => void): ReactElement | undefined {
  const { openOnWatch } = useRuntime().services.watchTransport;
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  if (state === 'notInstalled' && openOnWatch !== undefined) {
    return (
      <Button
        icon="download"
        label={t('watch.actions.install')}
        onPress={() => void openOnWatch('storeListing').catch(showFailure)}
      />
    );
  }
  if (state === 'connected' || state === 'outOfRange') {
    return <Button label={t('watch.actions.chooseTargets')} onPress={onChooseTargets} />;
  }
  return undefined;
}

export function WatchScreen(): ReactElement {
  const { services } = useRuntime();
  const watch = useWatchSync();
  const { t } = useLocalization();
  const { state, title, message } = usePairing();
  const [isChoosingTargets, setIsChoosingTargets] = useState(false);
  const footer = useFooter(state, () => setIsChoosingTargets(true));
  const { platform } = services.watchTransport;
  // An Apple Watch is `outOfRange` whenever its app is closed, which needs no warning.
  const appearance =
    platform === 'watchOs' && state === 'outOfRange' ? ILLUSTRATED_APPEARANCE : APPEARANCES[state];

  useEffect(
    () => services.ticker.subscribeToTicks(() => watch.refreshPairing()),
    [services, watch],
  );

  return (
    <Screen footer={footer}>
      <AppBar title={t('watch.title')}>
        {platform === 'watchOs' && (
          <View style={styles.beta}>
            <Chip icon="flask-outline" label={t('watch.beta')} />
          </View>
        )}
      </AppBar>
      <ScreenContent style={styles.content}>
        <BackgroundBanner />
        <AnnouncedStateView {...appearance} title={title} message={message} />
        {(state === 'connected' || state === 'outOfRange') && <WatchTargetList />}
      </ScreenContent>
      {isChoosingTargets && <WatchTargetSheet onDismiss={() => setIsChoosingTargets(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  beta: { marginEnd: 12 },
  content: { gap: 12 },
});
