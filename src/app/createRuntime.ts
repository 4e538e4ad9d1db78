import { BearingLock } from '../features/compass/model/BearingLock';
import { GnssReceiver } from '../features/gnss/model/GnssReceiver';
import { createLinkSession } from '../features/link/model/createLinkSession';
import { registerLinkDestinations } from '../features/link/model/linkDestinations';
import type { LinkSession } from '../features/link/model/LinkSession';
import { createMapModel, type MapModel } from '../features/map/model/MapModel';
import { GuidanceSession } from '../features/navigate/model/GuidanceSession';
import { registerQiblaDestination } from '../features/qibla/model/qiblaDestination';
import { QUARANTINE_DIRECTORY } from '../features/settings/model/quarantineDatabase';
import { SatelliteCatalog } from '../features/sky/model/SatelliteCatalog';
import { registerTargetDestinations } from '../features/targets/model/targetDestinations';
import { registerTrailDestination } from '../features/track/model/guidance/trailDestination';
import { registerCarDestination } from '../features/track/model/parkedCar';
import { TrackRecorder } from '../features/track/model/TrackRecorder';
import { WatchSync } from '../features/watch/model/WatchSync';
import { syncLayoutDirection } from '../runtime/localization';
import { createSharedRuntime, type Runtime } from '../runtime/Runtime';
import type { Services } from '../services/Services';
import { TEMPORARY_DIRECTORY } from '../services/storage/FileStorage';
import { retryFailedWrites } from '../store/AppStore';

/** The shared runtime and each feature's model. They work with no screen mounted. */
export interface AppRuntime extends Runtime {
  readonly bearingLock: BearingLock;
  readonly gnss: GnssReceiver;
  readonly guidanceSession: GuidanceSession;
  readonly link: LinkSession;
  readonly map: MapModel;
  readonly track: TrackRecorder;
  readonly satelliteCatalog: SatelliteCatalog;
  readonly watch: WatchSync;
}

/** Starts loading the store; `store.status` reports the outcome. */
export function createRuntime(services: Services): AppRuntime {
  const runtime = createSharedRuntime(services);
  syncLayoutDirection(runtime.store, services.layoutDirection);
  retryFailedWrites(runtime.store, services.ticker);
  void runtime.store.openDatabase();
  services.fileStorage.deletePath(TEMPORARY_DIRECTORY).catch(console.error);
  runtime.dataDeletion.registerDirectory(QUARANTINE_DIRECTORY);
  const link = createLinkSession(runtime);
  const track = new TrackRecorder(runtime);
  registerTrailDestination(runtime, track.guidance);
  registerCarDestination(runtime);
  const bearingLock = new BearingLock(runtime);
  registerLinkDestinations(runtime, link);
  registerTargetDestinations(runtime);
  registerQiblaDestination(runtime);
  return {
    ...runtime,
    bearingLock,
    gnss: new GnssReceiver(runtime),
    guidanceSession: new GuidanceSession(runtime),
    link,
    map: createMapModel(runtime),
    satelliteCatalog: new SatelliteCatalog(runtime),
    track,
    watch: new WatchSync(runtime),
  };
}
