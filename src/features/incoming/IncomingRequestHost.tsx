import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { MAXIMUM_LOCATION_TEXT_LENGTH } from '../../core/coordinates/parseLocation';
import { combineSubscriptions } from '../../core/state/EventStream';
import { DEFERRED_DIRECTORY } from '../../services/storage/FileStorage';
import {
  type IncomingRequest,
  QUICK_ACTION_IDS,
  type QuickActionId,
} from '../../services/system/IncomingRequests';
import { useFailureToast } from '../../ui/hooks/useFailureToast';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { type StackRoutes, useAppNavigation } from '../../ui/navigation/routes';
import { useTrackRecorder } from '../track/useTrackRecorder';
import { startCarGuidance } from './model/startCarGuidance';

const GEO_SCHEME = /^geo:/i;

type ScreenPusher = <Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]) => void;

/** A push keeps a form that is already open, with its input. Outside a screen, it needs `dispatch`. */
function useScreenPusher(): ScreenPusher {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => navigation.dispatch(StackActions.push(name, params)),
    [navigation],
  );
}

/** Publishes the quick actions once onboarding has ended, and returns the function that runs one. */
function useQuickActions(): (id: QuickActionId, timestampMs: number) => void {
  const { feedback, services, store } = useRuntime();
  const { t } = useLocalization();
  const track = useTrackRecorder();
  const navigation = useAppNavigation();
  const showFailure = useFailureToast();
  const hasCompletedOnboarding = useObservable(store.hasCompletedOnboarding);
  useEffect(() => {
    const ids = hasCompletedOnboarding ? QUICK_ACTION_IDS : [];
    services.incomingRequests.setQuickActions(
      ids.map((id) => ({ id, title: t(`incoming.quickActions.${id}`) })),
    );
  }, [hasCompletedOnboarding, services, t]);

  async function openCarGuidance(): Promise<void> {
    const guidance = await startCarGuidance(store, track);
    if (guidance === null) {
      feedback.showToast({ tone: 'error', message: t('incoming.noCar') });
    } else if (guidance.kind === 'trail') {
      navigation.navigate('Tabs', { screen: 'Track' });
    } else {
      navigation.navigate('Navigate', { destinationId: guidance.destinationId });
    }
  }

  return (id, timestampMs) => {
    if (!hasCompletedOnboarding) {
      return;
    }
    switch (id) {
      case 'markHere':
        return navigation.navigate('MarkHere', { requestTimestampMs: timestampMs });
      case 'backToCar':
        return void openCarGuidance().catch(showFailure);
      case 'qibla':
        return navigation.navigate('Qibla');
    }
  };
}

/** Opens the stored text and files, which can survive onboarding's restart for another language. */
function useDeferredContent(): void {
  const { services, store } = useRuntime();
  const pushScreen = useScreenPusher();
  const hasCompletedOnboarding = useObservable(store.hasCompletedOnboarding);
  const text = useObservable(store.pendingGeoLink);

  // When onboarding ends, the stack replaces its state after these effects, which would undo a push.
  useEffect(() => {
    if (!hasCompletedOnboarding || text === null) {
      return undefined;
    }
    const timer = setTimeout(() => {
      store.pendingGeoLink.setValue(null);
      pushScreen('AddTarget', { text });
    }, 0);
    return () => clearTimeout(timer);
  }, [hasCompletedOnboarding, pushScreen, store, text]);

  useEffect(() => {
    if (!hasCompletedOnboarding) {
      return undefined;
    }
    async function openDeferredFiles(): Promise<void> {
      for (const deferredPath of await services.fileStorage.listFiles(DEFERRED_DIRECTORY)) {
        pushScreen('OpenFile', { deferredPath });
      }
    }
    const timer = setTimeout(() => void openDeferredFiles().catch(console.error), 0);
    return () => clearTimeout(timer);
  }, [hasCompletedOnboarding, pushScreen, services]);
}

/** Opens the screen for each link, file, shared text and quick action. It follows the root stack. */
export function IncomingRequestHost(): null {
  const { services, store } = useRuntime();
  const pushScreen = useScreenPusher();
  const runQuickAction = useQuickActions();
  useDeferredContent();

  const handleRequest = useEffectEvent((request: IncomingRequest): void => {
    switch (request.kind) {
      case 'file':
        return pushScreen('OpenFile', request.file);
      case 'text':
        // One character above the limit is enough for the form to report the length.
        return store.pendingGeoLink.setValue(
          request.text.slice(0, MAXIMUM_LOCATION_TEXT_LENGTH + 1),
        );
      case 'quickAction':
        return runQuickAction(request.id, request.timestampMs);
    }
  });
  useEffect(
    () =>
      combineSubscriptions(
        services.incomingRequests.subscribeToRequests((request) => handleRequest(request)),
        services.incomingLinks.subscribeToLinks((url) => {
          if (GEO_SCHEME.test(url)) {
            handleRequest({ kind: 'text', text: url });
          }
        }),
      ),
    [services],
  );
  return null;
}
