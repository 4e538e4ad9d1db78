import { TEMPORARY_DIRECTORY } from '../services/FileStorage';
import type { Services } from '../services/Services';
import { type BaseRuntime, createBaseRuntime } from './BaseRuntime';
import { GnssReceiver } from './gnss/GnssReceiver';
import { createLinkSession } from './link/createLinkSession';
import type { LinkSession } from './link/LinkSession';
import { retryFailedWrites } from './retryFailedWrites';
import { SatelliteCatalog } from './sky/SatelliteCatalog';
import { syncLayoutDirection } from './syncLayoutDirection';
import { TrackRecorder } from './track/TrackRecorder';
import { WatchSync } from './watch/WatchSync';

/** The long-lived objects of the app. They work with no screen mounted. */
export interface Runtime extends BaseRuntime {
  readonly gnss: GnssReceiver;
  readonly link: LinkSession;
  readonly track: TrackRecorder;
  readonly satelliteCatalog: SatelliteCatalog;
  readonly watch: WatchSync;
}

/** Starts loading the store; `store.status` reports the outcome. */
export function createRuntime(services: Services): Runtime {
  const baseRuntime = createBaseRuntime(services);
  syncLayoutDirection(baseRuntime.store, services.layoutDirection);
  retryFailedWrites(baseRuntime.store, services.ticker);
  void baseRuntime.store.openDatabase();
  services.fileStorage.deletePath(TEMPORARY_DIRECTORY).catch(console.error);
  const link = createLinkSession(baseRuntime);
  const track = new TrackRecorder(baseRuntime);
  return {
    ...baseRuntime,
    gnss: new GnssReceiver(baseRuntime),
    link,
    satelliteCatalog: new SatelliteCatalog(baseRuntime),
    track,
    watch: new WatchSync({ ...baseRuntime, link, track }),
  };
}
