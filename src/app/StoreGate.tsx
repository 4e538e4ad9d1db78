import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { QuarantineButton } from '../features/settings/QuarantineButton';
import { AnnouncedBanner } from '../ui/components/Banner';
import { useLocalization } from '../ui/hooks/useLocalization';
import { useObservable } from '../ui/hooks/useObservable';
import { useRuntime } from '../ui/hooks/useRuntime';
import { SCREEN_MARGIN } from '../ui/theme/metrics';
import { FailureScreen } from './FailureScreen';

/** Renders `children` once the store has loaded, and reports its read and write failures. */
export function StoreGate({ children }: PropsWithChildren): ReactElement | null {
  const { dataDeletion, store } = useRuntime();
  const { t } = useLocalization();
  const status = useObservable(store.status);
  const isResumingDeletion = useObservable(dataDeletion.isResuming);
  switch (status.state) {
    case 'loading':
      return null;
    case 'ready':
      return isResumingDeletion ? null : <WriteErrorFrame>{children}</WriteErrorFrame>;
    case 'unreadable':
      return (
        <FailureScreen
          icon="database-alert-outline"
          title={t('common.storage.unreadableTitle')}
          message={t('common.storage.unreadableMessage')}
          cause={status.cause}
          onRetry={store.openDatabase}
        >
          <QuarantineButton />
        </FailureScreen>
      );
    case 'unsupported_version':
      return (
        <FailureScreen
          icon="update"
          title={t('common.storage.newerVersionTitle')}
          message={t('common.storage.newerVersionMessage')}
          cause={status.cause}
        />
      );
  }
}

/** While a write has failed, a banner takes over the top inset and the screens move below it. */
function WriteErrorFrame({ children }: PropsWithChildren): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const hasWriteError = useObservable(store.writeError) !== null;
  return (
    <>
      {hasWriteError && (
        <View style={{ paddingTop: insets.top, paddingHorizontal: SCREEN_MARGIN }}>
          <AnnouncedBanner
            isCollapsible
            tone="error"
            icon="content-save-alert-outline"
            title={t('common.storage.writeFailedTitle')}
            message={t('common.storage.writeFailedMessage')}
            action={{ label: t('common.actions.retry'), onPress: store.flushChanges }}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={hasWriteError ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
