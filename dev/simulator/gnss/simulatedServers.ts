import type { BluetoothDevice } from '../../../src/services/network/Bluetooth';
import type { CorrectionSource, ExternalReceiver } from '../../../src/store/correctionSource';

// The only two hosts on the simulated network. Neither opens a real socket.

export const SIMULATED_CASTER: CorrectionSource = {
  enabled: true,
  host: 'caster.example.org',
  port: 443,
  mountpoint: 'PARIS01',
  user: 'field-team',
  usesTls: true,
  sendsPosition: false,
  ephemerisMountpoint: '',
};

export const SIMULATED_CASTER_PASSWORD = 'centimetre';

/** This port speaks NTRIP 1 without TLS. `SIMULATED_CASTER.port` speaks NTRIP 2 with TLS. */
export const SIMULATED_CASTER_PLAIN_PORT = 2101;

export const SIMULATED_RECEIVER: ExternalReceiver = {
  enabled: true,
  host: 'receiver.local',
  port: 9001,
};

/** On this port, the receiver solves its own position and sends NMEA instead of RTCM 3. */
export const SIMULATED_RECEIVER_NMEA_PORT = 9002;

/** Both send NMEA. */
export const SIMULATED_BLUETOOTH_RECEIVERS: readonly BluetoothDevice[] = [
  { id: '02:00:00:00:4F:2A', name: 'Rover 4F2A', transport: 'le' },
  { id: '02:00:00:00:7C:10', name: 'RTK-7C10', transport: 'spp' },
];
