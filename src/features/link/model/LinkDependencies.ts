import type { Observable } from '../../../core/state/Observable';
import type { PositionState } from '../../../runtime/position/PositionState';
import type { Services } from '../../../services/Services';
import type { Permissions } from '../../../services/system/Permissions';

export type LinkServices = Pick<
  Services,
  | 'clock'
  | 'peerDiscovery'
  | 'randomSource'
  | 'secretStorage'
  | 'tcpClient'
  | 'tcpServer'
  | 'ticker'
  | 'wifi'
>;

export interface LinkDependencies {
  readonly services: LinkServices;
  readonly permissions: Pick<Permissions, 'requestPermission'>;
  readonly positionState: Observable<PositionState>;
}
