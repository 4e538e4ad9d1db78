import type { PropsWithChildren, ReactElement } from 'react';

import { CameraPermissionGate } from '../camera/CameraPermissionGate';
import type { Action } from '../components/Action';
import { Spinner } from '../components/progressIndicators';
import { StateView } from '../components/StateView';
import { useFailureToast } from '../hooks/useFailureToast';
import { useHasLoadingDelayElapsed } from '../hooks/useHasLoadingDelayElapsed';
import { useLocalization } from '../hooks/useLocalization';
import { useObservable } from '../hooks/useObservable';
import { useRuntime } from '../hooks/useRuntime';
import { ScreenContent } from '../layout/Screen';
import type { ArAvailabilityCheck } from './useArAvailability';

interface ArGateProps extends PropsWithChildren {
  readonly check: ArAvailabilityCheck;
  /** Describes what the camera enables on this screen. */
  readonly cameraMessage: string;
  /** What the user can do without AR. */
  readonly secondaryAction?: Action;
}

function CheckingState(): ReactElement | null {
  const { t } = useLocalization();
  return useHasLoadingDelayElapsed() ? (
    <StateView
      icon="cube-scan"
      tone="neutral"
      title={t('measure.setup.checking.title')}
      message={t('measure.setup.checking.message')}
    >
      <Spinner />
    </StateView>
  ) : null;
}

/** Google's privacy notice, whose button also installs ARCore when `needsInstall` is true. */
function NoticeState({ needsInstall }: { readonly needsInstall: boolean }): ReactElement {
  const { services, store } = useRuntime();
  const { t } = useLocalization();
  const showFailure = useFailureToast();

  function acceptNotice(): void {
    store.hasAcceptedArNotice.setValue(true);
    if (needsInstall) {
      services.augmentedReality.requestInstall().catch(showFailure);
    }
  }

  return (
    <StateView
      icon={needsInstall ? 'download-outline' : 'shield-account-outline'}
      tone="primary"
      title={t(needsInstall ? 'measure.setup.install.title' : 'measure.setup.notice.title')}
      message={t('measure.setup.notice.message')}
      primaryAction={{
        label: t(needsInstall ? 'measure.setup.install.action' : 'common.actions.continue'),
        onPress: acceptNotice,
      }}
      secondaryAction={{
        label: t('measure.setup.notice.policy'),
        onPress: () => void services.augmentedReality.openPrivacyPolicy().catch(showFailure),
      }}
    />
  );
}

function useNeedsNotice(): boolean {
  const { services, store } = useRuntime();
  const hasAcceptedNotice = useObservable(store.hasAcceptedArNotice);
  return services.augmentedReality.requiresPrivacyNotice && !hasAcceptedNotice;
}

/** Whether an `ArGate` with `check` renders its children. */
export function useIsArReady(check: ArAvailabilityCheck): boolean {
  const cameraStatus = useObservable(useRuntime().permissions.observeStatus('camera'));
  const needsNotice = useNeedsNotice();
  return check.availability === 'available' && !needsNotice && cameraStatus === 'granted';
}

/** Renders `children` once AR is installed, its notice is accepted and the camera is allowed. */
export function ArGate({
  check: { availability, repeatCheck },
  cameraMessage,
  secondaryAction,
  children,
}: ArGateProps): ReactElement {
  const { t } = useLocalization();
  const needsNotice = useNeedsNotice();

  if (availability === 'available' && !needsNotice) {
    return (
      <CameraPermissionGate message={cameraMessage} secondaryAction={secondaryAction}>
        {children}
      </CameraPermissionGate>
    );
  }
  const retryAction = { label: t('common.actions.retry'), onPress: repeatCheck };
  return (
    <ScreenContent>
      {availability === null && <CheckingState />}
      {(availability === 'available' || availability === 'needs_install') && (
        <NoticeState needsInstall={availability === 'needs_install'} />
      )}
      {(availability === 'unknown' || availability === 'unsupported') && (
        <StateView
          icon={availability === 'unknown' ? 'cloud-off-outline' : 'cube-off-outline'}
          tone="neutral"
          title={t(`measure.setup.${availability}.title`)}
          message={t(`measure.setup.${availability}.message`)}
          primaryAction={availability === 'unknown' ? retryAction : undefined}
          secondaryAction={secondaryAction}
        />
      )}
    </ScreenContent>
  );
}
