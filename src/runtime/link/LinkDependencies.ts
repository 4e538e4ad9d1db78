import type { Observable } from '../../core/state/Observable';
import type { Permissions } from '../../services/Permissions';
import type { Services } from '../../services/Services';
import type { PositionState } from '../position/PositionState';

export type LinkServices = Pick<
  Services,
  'clock' | 'peerDiscovery' | 'randomSource' | 'tcpClient' | 'tcpServer' | 'ticker' | 'wifi'
>;

export interface LinkDependencies {
  readonly services: LinkServices;
  readonly permissions: Pick<Permissions, 'requestPermission'>;
  readonly positionState: Observable<PositionState>;
}
