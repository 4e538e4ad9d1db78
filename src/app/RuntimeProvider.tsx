import type { PropsWithChildren, ReactElement } from 'react';

import { BearingLockContext } from '../features/compass/useBearingLock';
import { GnssReceiverContext } from '../features/gnss/useGnssReceiver';
import { LinkSessionContext } from '../features/link/useLinkSession';
import { MapModelContext } from '../features/map/useMapModel';
import { GuidanceSessionContext } from '../features/navigate/useGuidanceSession';
import { SatelliteCatalogContext } from '../features/sky/useSatelliteCatalog';
import { TrackRecorderContext } from '../features/track/useTrackRecorder';
import { WatchSyncContext } from '../features/watch/useWatchSync';
import { RuntimeContext } from '../ui/hooks/useRuntime';
import type { AppRuntime } from './createRuntime';

/** Gives the screens the shared runtime, and each feature its own model. */
export function RuntimeProvider({
  runtime,
  children,
}: PropsWithChildren<{ readonly runtime: AppRuntime }>): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <GnssReceiverContext value={runtime.gnss}>
        <LinkSessionContext value={runtime.link}>
          <SatelliteCatalogContext value={runtime.satelliteCatalog}>
            <TrackRecorderContext value={runtime.track}>
              <WatchSyncContext value={runtime.watch}>
                <MapModelContext value={runtime.map}>
                  <GuidanceSessionContext value={runtime.guidanceSession}>
                    <BearingLockContext value={runtime.bearingLock}>{children}</BearingLockContext>
                  </GuidanceSessionContext>
                </MapModelContext>
              </WatchSyncContext>
            </TrackRecorderContext>
          </SatelliteCatalogContext>
        </LinkSessionContext>
      </GnssReceiverContext>
    </RuntimeContext>
  );
}
