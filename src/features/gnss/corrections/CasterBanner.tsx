import type { ReactElement } from 'react';

import type { Action } from '../../../ui/components/Action';
import { Banner } from '../../../ui/components/Banner';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { ConnectionFailureBanner } from '../connection/ConnectionFailureBanner';
import type { StreamFailure, StreamState } from '../model/streams/StreamState';
import { useFailureText, useStreamLabel } from '../status/streamTexts';
import { useGnssReceiver } from '../useGnssReceiver';

interface CasterBannerProps {
  readonly stream: StreamState;
  readonly onDisableTls: () => void;
  readonly onSendPosition: () => void;
}

/** The state of the saved caster. A failure comes with the action that most likely resolves it. */
export function CasterBanner({
  stream,
  onDisableTls,
  onSendPosition,
}: CasterBannerProps): ReactElement | null {
  const { store } = useRuntime();
  const gnss = useGnssReceiver();
  const { t } = useLocalization();
  const source = useObservable(store.correctionSource);
  const streamLabel = useStreamLabel(stream);
  const describeFailure = useFailureText();

  function selectAction(failure: StreamFailure): Action {
    if (failure === 'tls_handshake') {
      return { label: t('gnss.failures.tls_handshake.action'), onPress: onDisableTls };
    }
    if (failure === 'no_data' && !source?.sendsPosition) {
      return { label: t('gnss.consent.position.confirm'), onPress: onSendPosition };
    }
    return { label: t('gnss.retry'), onPress: () => gnss.reconnectToCaster() };
  }

  if (source === null || stream.status === 'off') {
    return null;
  }
  if (stream.status === 'failed') {
    return (
      <ConnectionFailureBanner
        host={source.host}
        {...describeFailure(stream.failure, source.host)}
        action={selectAction(stream.failure)}
      />
    );
  }
  return (
    <Banner
      icon={stream.status === 'connecting' ? 'pending' : 'access-point'}
      title={streamLabel}
    />
  );
}
