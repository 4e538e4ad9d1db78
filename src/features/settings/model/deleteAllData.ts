import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import { PHOTO_DIRECTORY } from '../../../runtime/photos';
import type { Runtime } from '../../../runtime/Runtime';
import { DEFERRED_DIRECTORY, TEMPORARY_DIRECTORY } from '../../../services/storage/FileStorage';
import { OFFLINE_MAP_DIRECTORY } from '../../../store/offlineMaps';
import { createDefaultSettings } from '../../../store/settings';
import type { GnssReceiver } from '../../gnss/model/GnssReceiver';
import type { LinkSession } from '../../link/model/LinkSession';
import type { MapModel } from '../../map/model/MapModel';
import type { SatelliteCatalog } from '../../sky/model/SatelliteCatalog';
import type { TrackRecorder } from '../../track/model/TrackRecorder';
import type { WatchSync } from '../../watch/model/WatchSync';
import { QUARANTINE_DIRECTORY } from './quarantineDatabase';

interface DeletionDependencies extends Runtime {
  readonly gnss: GnssReceiver;
  readonly link: LinkSession;
  readonly map: MapModel;
  readonly satelliteCatalog: SatelliteCatalog;
  readonly track: TrackRecorder;
  readonly watch: WatchSync;
}

const DIRECTORIES = [
  PHOTO_DIRECTORY,
  OFFLINE_MAP_DIRECTORY,
  QUARANTINE_DIRECTORY,
  DEFERRED_DIRECTORY,
  TEMPORARY_DIRECTORY,
];

/** Keeps the language and skips onboarding, so that the current screen can report the outcome. */
function eraseStore({ services, store }: Runtime): Promise<void> {
  const { language } = store.settings.getValue();
  store.eraseContent({
    settings: { ...createDefaultSettings(services.deviceLocale), language },
    hasCompletedOnboarding: true,
  });
  return store.requireFlush();
}

/**
 * Ends the link session and the active track, then deletes everything that the app has stored.
 * Every step runs even if an earlier one fails. A rejection names each cause.
 */
export async function deleteAllData(dependencies: DeletionDependencies): Promise<void> {
  const { gnss, link, map, satelliteCatalog, services, track, watch } = dependencies;
  const steps = [
    () => link.deleteData(),
    () => track.deleteAllTracks(),
    () => watch.deleteData(),
    () => gnss.deleteData(),
    () => satelliteCatalog.deleteStoredElements(),
    () => map.downloader.cancelDownload(),
    () => services.mapRenderer.clearTileCache(),
    ...DIRECTORIES.map((directory) => () => services.fileStorage.deletePath(directory)),
    // Last, because the earlier steps write to the store and free the space for a new database.
    () => eraseStore(dependencies),
  ];
  const causes: string[] = [];
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      causes.push(getErrorMessage(error));
    }
  }
  if (causes.length > 0) {
    throw new Error(causes.join('; '));
  }
}
