import type { BaseRuntime } from '../BaseRuntime';
import type { LinkSession } from '../link/LinkSession';
import type { TrackRecorder } from '../track/TrackRecorder';

export interface WatchDependencies extends BaseRuntime {
  readonly link: Pick<LinkSession, 'peers' | 'meetingPoint'>;
  readonly track: Pick<TrackRecorder, 'guidance'>;
}
