import { getSeededBytes } from '../../dev/simulator/getSeededBytes';
import type { LatLon } from '../../src/core/geodesy/LatLon';
import type { LinkServices } from '../../src/features/link/model/LinkDependencies';
import { LinkSession } from '../../src/features/link/model/LinkSession';
import { createMemorySecretStorage } from './createMemorySecretStorage';
import type { LoopbackNetwork } from './LoopbackNetwork';
import { observeFixedPosition } from './observeFixedPosition';

/** The link session of a phone that stands at `position`. */
export function createLoopbackSession(
  { peerDiscovery, tcpClient, tcpServer, wifi }: LoopbackNetwork,
  { clock, ticker }: Pick<LinkServices, 'clock' | 'ticker'>,
  position: LatLon,
): LinkSession {
  return new LinkSession({
    services: {
      clock,
      peerDiscovery,
      randomSource: { getRandomBytes: getSeededBytes },
      secretStorage: createMemorySecretStorage(),
      tcpClient,
      tcpServer,
      ticker,
      wifi,
    },
    permissions: { requestPermission: async () => 'granted' },
    positionState: observeFixedPosition(position, clock),
  });
}
