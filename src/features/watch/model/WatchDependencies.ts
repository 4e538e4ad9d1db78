import type { Runtime } from '../../../runtime/Runtime';
import type { LinkSession } from '../../link/model/LinkSession';
import type { TrackRecorder } from '../../track/model/TrackRecorder';

export interface WatchDependencies extends Runtime {
  readonly link: Pick<LinkSession, 'peers' | 'meetingPoint'>;
  readonly track: Pick<TrackRecorder, 'guidance'>;
}
