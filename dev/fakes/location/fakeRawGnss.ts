import type { GpsTime } from '../../../src/core/gnss/model/GpsTime';
import type { RawGnss, RawGnssListener } from '../../../src/services/location/RawGnss';
import {
  createNavigationMessages,
  createRawEpoch,
  createSatelliteStatus,
} from '../../simulator/gnss/encoding/createAndroidEvents';
import { getRoverAntennaState } from '../../simulator/gnss/getRoverAntennaState';
import { subscribeToEpochTimes } from '../../simulator/gnss/gnssTime';
import { ANTENNAS, SyntheticReceiver } from '../../simulator/gnss/SyntheticReceiver';
import type { Simulator } from '../../simulator/Simulator';

function emitReplayedEpoch(simulator: Simulator, listener: RawGnssListener): void {
  listener.onSatelliteStatus([]);
  for (const event of simulator.gnssReplay.takeEvents()) {
    if (event.kind === 'epoch') {
      listener.onEpoch(event.epoch, simulator.getMonotonicTimeMs());
    } else {
      listener.onNavigationMessage(event.message);
    }
  }
}

function emitSyntheticEpoch(
  simulator: Simulator,
  listener: RawGnssListener,
  receiver: SyntheticReceiver,
  time: GpsTime,
): void {
  const state = simulator.getState();
  const satellites = receiver.measureSatellites(time, getRoverAntennaState(simulator));
  listener.onSatelliteStatus(satellites.map(createSatelliteStatus));
  listener.onEpoch(createRawEpoch(satellites, time, state), simulator.getMonotonicTimeMs());
  if (state.hasNavigationMessages) {
    createNavigationMessages(satellites, time).forEach((message) =>
      listener.onNavigationMessage(message),
    );
  }
}

export function createFakeRawGnss(simulator: Simulator): RawGnss {
  return {
    hasMeasurements() {
      const { rawGnssSupport } = simulator.getState();
      return rawGnssSupport === 'undeclared' ? null : rawGnssSupport === 'supported';
    },

    subscribeToMeasurements(listener) {
      simulator.resources.assertInactive('rawGnss');
      const receiver = new SyntheticReceiver(ANTENNAS.phone, simulator.seed);
      const unsubscribe = subscribeToEpochTimes(simulator, (time) => {
        const { rawGnssSupport, isLocationEnabled } = simulator.getState();
        if (!isLocationEnabled || simulator.getPermission('location') !== 'granted') {
          return;
        }
        if (rawGnssSupport !== 'supported') {
          listener.onUnsupported();
        } else if (simulator.gnssReplay.getProgress() === null) {
          emitSyntheticEpoch(simulator, listener, receiver, time);
        } else {
          emitReplayedEpoch(simulator, listener);
        }
      });
      return simulator.resources.trackResource('rawGnss', unsubscribe);
    },
  };
}
