import type { GpsTime } from '../../../src/core/gnss/model/GpsTime';
import { combineSubscriptions } from '../../../src/core/state/EventStream';
import {
  type CloseReason,
  type Connection,
  createConnection,
} from '../../../src/services/network/Connection';
import type { TcpClient, TcpEndpoint } from '../../../src/services/network/TcpClient';
import { CasterSession, type ServerSocket } from '../../simulator/gnss/CasterSession';
import { getRoverAntennaState } from '../../simulator/gnss/getRoverAntennaState';
import { subscribeToEpochTimes } from '../../simulator/gnss/gnssTime';
import { NmeaReceiver } from '../../simulator/gnss/NmeaReceiver';
import { RtcmSource } from '../../simulator/gnss/RtcmSource';
import {
  SIMULATED_CASTER,
  SIMULATED_CASTER_PLAIN_PORT,
  SIMULATED_RECEIVER,
  SIMULATED_RECEIVER_NMEA_PORT,
} from '../../simulator/gnss/simulatedServers';
import type { Simulator } from '../../simulator/Simulator';

interface ServerSession {
  receiveBytes(bytes: Uint8Array): void;
  sendEpoch(time: GpsTime): void;
}

function findCasterFailure(
  simulator: Simulator,
  { port, usesTls }: TcpEndpoint,
): CloseReason | null {
  const { casterMode } = simulator.getState();
  const isTlsPort = port === SIMULATED_CASTER.port;
  const isListening = casterMode !== 'down' && (isTlsPort || port === SIMULATED_CASTER_PLAIN_PORT);
  if (!isListening || !simulator.getNetworkState().isOnline) {
    return 'unreachable';
  }
  if (usesTls !== isTlsPort) {
    return usesTls ? 'tls_handshake' : 'closed';
  }
  return usesTls && casterMode === 'invalidCertificate' ? 'certificate' : null;
}

/** Returns null while `endpoint` accepts and keeps connections. */
function findFailure(simulator: Simulator, endpoint: TcpEndpoint): CloseReason | null {
  if (endpoint.host === SIMULATED_CASTER.host) {
    return findCasterFailure(simulator, endpoint);
  }
  const isReceiver =
    endpoint.host === SIMULATED_RECEIVER.host &&
    [SIMULATED_RECEIVER.port, SIMULATED_RECEIVER_NMEA_PORT].includes(endpoint.port);
  if (
    !isReceiver ||
    !simulator.getState().isExternalReceiverOn ||
    !simulator.getNetworkState().isWifiConnected
  ) {
    return 'unreachable';
  }
  return simulator.getPermission('localNetwork') === 'granted' ? null : 'timeout';
}

function createServerSession(
  simulator: Simulator,
  endpoint: TcpEndpoint,
  socket: ServerSocket,
): ServerSession {
  if (endpoint.host === SIMULATED_CASTER.host) {
    return new CasterSession(simulator, socket, endpoint.usesTls ? 2 : 1);
  }
  if (endpoint.port === SIMULATED_RECEIVER_NMEA_PORT) {
    return new NmeaReceiver(simulator, socket.sendBytes);
  }
  const source = new RtcmSource({ stationId: 0, msmLevel: 7, hasEphemerides: true });
  return {
    receiveBytes: () => undefined,
    sendEpoch: (time) =>
      socket.sendBytes(source.encodeEpoch(time, getRoverAntennaState(simulator))),
  };
}

function openConnection(simulator: Simulator, endpoint: TcpEndpoint): Connection {
  const pendingWrites: Uint8Array[] = [];
  let session: ServerSession | null = null;

  const { connection, emitData, emitClose } = createConnection({
    writeBytes: (bytes) => pendingWrites.push(bytes),
    releaseSocket: simulator.resources.trackResource(
      'tcpConnection',
      combineSubscriptions(
        simulator.subscribeToTicks(handleTick),
        subscribeToEpochTimes(simulator, handleEpochTime),
      ),
    ),
  });

  function isServerResponsive(): boolean {
    return (
      endpoint.host !== SIMULATED_CASTER.host || simulator.getState().casterMode !== 'unresponsive'
    );
  }

  function handleTick(): void {
    const failure = findFailure(simulator, endpoint);
    if (failure !== null) {
      emitClose(session === null ? failure : 'closed');
    } else if (isServerResponsive()) {
      const socket = { sendBytes: emitData, closeSocket: () => emitClose('closed') };
      session ??= createServerSession(simulator, endpoint, socket);
      for (const bytes of pendingWrites.splice(0)) {
        session.receiveBytes(bytes);
      }
    }
  }

  function handleEpochTime(time: GpsTime): void {
    if (isServerResponsive()) {
      session?.sendEpoch(time);
    }
  }

  return connection;
}

/** An in-memory network with the hosts of `simulatedServers.ts`. Bytes move at each tick. */
export function createFakeTcpClient(simulator: Simulator): TcpClient {
  return { openConnection: (endpoint) => openConnection(simulator, endpoint) };
}
