import { concatBytes } from '@noble/hashes/utils.js';

import type { Ephemeris } from '../../../core/gnss/ephemeris/Ephemeris';
import type { ObservationEpoch } from '../../../core/gnss/model/ObservationEpoch';
import type { SatelliteId } from '../../../core/gnss/model/SatelliteId';
import { FrameSplitter } from '../../../core/gnss/rtcm/FrameSplitter';
import type { RtcmEvent } from '../../../core/gnss/rtcm/RtcmDecoder';
import type { Vector3 } from '../../../core/math/vector3';
import type { Runtime } from '../../../runtime/Runtime';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import type { CorrectionSource } from '../../../store/correctionSource';
import { readCasterPassword } from './casterPassword';
import { RtcmStream, USABLE_DATA_TIMEOUT_MS } from './streams/RtcmStream';
import type { StreamState } from './streams/StreamState';
import { createNtripTransport, type Transport } from './streams/transports';

interface CorrectionListener {
  /** Whole RTCM 3 frames with valid checksums. No other byte of the caster is passed on. */
  onFrames(bytes: Uint8Array): void;
  onBaseEpoch(epoch: ObservationEpoch, positionEcefM: Vector3): void;
  onEphemeris(ephemeris: Ephemeris): void;
  onCorrectionState(state: StreamState): void;
  onEphemerisState(state: StreamState): void;
}

/** Streams the mountpoint of `source` and, if it has one, its ephemeris mountpoint. */
export function startCorrections(
  { services, network, position }: Pick<Runtime, 'services' | 'network' | 'position'>,
  source: CorrectionSource,
  glonassChannels: Map<SatelliteId, number>,
  listener: CorrectionListener,
): Unsubscribe {
  const streams: RtcmStream[] = [];
  const frameSplitter = new FrameSplitter();
  let isStopped = false;

  /** Returns false, because only a decoded epoch shows that the stream is usable. */
  function forwardFrames(bytes: Uint8Array): boolean {
    const frames = frameSplitter.extractFrames(bytes);
    if (frames.length > 0) {
      listener.onFrames(concatBytes(...frames));
    }
    return false;
  }

  function handleEphemerisEvent(event: RtcmEvent): boolean {
    if (event.kind === 'ephemeris') {
      listener.onEphemeris(event.ephemeris);
    }
    return event.kind === 'ephemeris';
  }

  function handleCorrectionEvent(event: RtcmEvent): boolean {
    handleEphemerisEvent(event);
    if (event.kind !== 'epoch' || event.stationPositionEcefM === null) {
      return false;
    }
    listener.onBaseEpoch(event.epoch, event.stationPositionEcefM);
    return true;
  }

  function createTransport(mountpoint: string, password: string): Transport {
    return createNtripTransport(services, { ...source, mountpoint, password }, () =>
      source.sendsPosition ? position.state.getValue().position : null,
    );
  }

  function startStreams(password: string): void {
    streams.push(
      new RtcmStream({
        services,
        glonassChannels,
        openTransport: createTransport(source.mountpoint, password),
        handleBytes: forwardFrames,
        handleEvent: handleCorrectionEvent,
        onStateChange: listener.onCorrectionState,
      }),
    );
    if (source.ephemerisMountpoint !== '' && source.ephemerisMountpoint !== source.mountpoint) {
      streams.push(
        new RtcmStream({
          services,
          glonassChannels,
          // The stream is silent between batches of ephemerides.
          idleTimeoutMs: USABLE_DATA_TIMEOUT_MS,
          openTransport: createTransport(source.ephemerisMountpoint, password),
          handleEvent: handleEphemerisEvent,
          onStateChange: listener.onEphemerisState,
        }),
      );
    }
    streams.forEach((stream) => stream.startStream());
  }

  async function connectToCaster(): Promise<void> {
    listener.onCorrectionState({ status: 'connecting' });
    const password = await readCasterPassword(services.secretStorage, source).catch(() => null);
    if (isStopped) {
      return;
    }
    if (password === null) {
      listener.onCorrectionState({ status: 'failed', failure: 'keychain', willRetry: false });
    } else {
      startStreams(password);
    }
  }

  void connectToCaster();
  const unsubscribeFromNetwork = network.subscribe(() =>
    streams.forEach((stream) => stream.skipRetryDelay()),
  );
  return () => {
    isStopped = true;
    unsubscribeFromNetwork();
    streams.forEach((stream) => stream.stopStream());
  };
}
