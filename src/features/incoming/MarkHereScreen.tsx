import { type ReactElement, useEffect, useRef, useState } from 'react';

import { CoordinateText } from '../../ui/components/CoordinateText';
import { LocationBanner } from '../../ui/components/LocationBanner';
import { AnnouncedStateView, StateView } from '../../ui/components/StateView';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useEntity, useObservable } from '../../ui/hooks/useObservable';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { type StackScreenProps, useAppNavigation } from '../../ui/navigation/routes';
import { MarkDialogs } from '../compass/targets/MarkHereButton';
import { FirstFixMarker } from './model/FirstFixMarker';
import { WaitingView } from './WaitingView';

interface MarkStatusProps {
  readonly session: FirstFixMarker;
  /** Null until the position is saved. */
  readonly targetId: string | null;
}

function MarkStatus({ session, targetId }: MarkStatusProps): ReactElement {
  const { services, store } = useRuntime();
  const { t, formatter } = useLocalization();
  const { goBack } = useAppNavigation();
  const isWaiting = useObservable(session.isWaiting);
  const { phase } = useObservable(session.marker.state);
  const target = useEntity(store.targets, targetId);
  if (isWaiting || phase === 'locating') {
    const skipAction = { label: t('incoming.mark.skip'), onPress: () => session.skipWait() };
    return (
      <WaitingView
        icon="crosshairs-gps"
        title={t('common.location.searching.title')}
        message={t('incoming.mark.waiting')}
        secondaryAction={isWaiting ? skipAction : undefined}
      />
    );
  }
  if (target === undefined) {
    return (
      <AnnouncedStateView
        icon="map-marker-off-outline"
        tone="warning"
        title={t('incoming.mark.unmarked')}
        message={t('incoming.mark.unmarkedMessage')}
        primaryAction={{
          icon: 'map-marker-plus-outline',
          label: t('compass.mark.action'),
          onPress: () => session.markPosition(services.clock.getMonotonicTimeMs()),
        }}
      />
    );
  }
  // The marker's toast says "saved", once the target is on disk.
  return (
    <StateView
      icon="map-marker-radius"
      tone="primary"
      title={target.name}
      message={t('incoming.mark.accuracy', {
        distance: formatter.formatDistance(target.accuracyM ?? 0).text,
      })}
      primaryAction={{ label: t('common.actions.done'), onPress: goBack }}
    >
      <CoordinateText
        position={target}
        variant="bodyMedium"
        color="onSurfaceVariant"
        align="center"
      />
    </StateView>
  );
}

function MarkRequest({ timestampMs }: { readonly timestampMs: number }): ReactElement {
  const runtime = useRuntime();
  const [session] = useState(() => new FirstFixMarker(runtime));
  const [targetId, setTargetId] = useState<string | null>(null);
  useEffect(() => {
    const unsubscribe = session.marker.state.subscribe((state) => {
      if (state.phase === 'marked') {
        setTargetId(state.target.id);
      }
    });
    return () => {
      unsubscribe();
      session.cancelMarking();
    };
  }, [session]);

  // Both systems deliver a quick action before they show the app.
  const isForeground = useObservable(runtime.isForeground);
  const hasStarted = useRef(false);
  useEffect(() => {
    if (isForeground && !hasStarted.current) {
      hasStarted.current = true;
      session.markPosition(timestampMs);
    }
  }, [isForeground, session, timestampMs]);

  return (
    <>
      <MarkStatus session={session} targetId={targetId} />
      <MarkDialogs marker={session.marker} />
    </>
  );
}

/** The quick action "Mark here". No link leads to this route. */
export function MarkHereScreen({ route }: StackScreenProps<'MarkHere'>): ReactElement {
  const { t } = useLocalization();
  const positionState = usePositionState();
  const { requestTimestampMs } = route.params;
  return (
    <Screen>
      <AppBar title={t('compass.mark.action')} navigationIcon="close" />
      <ScreenContent>
        {positionState.status !== 'searching' && <LocationBanner state={positionState} />}
        <MarkRequest key={requestTimestampMs} timestampMs={requestTimestampMs} />
      </ScreenContent>
    </Screen>
  );
}
