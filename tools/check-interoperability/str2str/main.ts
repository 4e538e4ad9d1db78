import { deepStrictEqual, ok, rejects, strictEqual } from 'node:assert';
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { convertSiteToEcef } from '../../../dev/simulator/gnss/getRoverAntennaState';
import { RtcmSource } from '../../../dev/simulator/gnss/RtcmSource';
import { DEFAULT_LOCATION_STATE } from '../../../dev/simulator/state/locationState';
import { addSeconds, convertUnixMsToGpsTime } from '../../../src/core/gnss/model/GpsTime';
import type { ObservationEpoch } from '../../../src/core/gnss/model/ObservationEpoch';
import { RtcmDecoder } from '../../../src/core/gnss/rtcm/RtcmDecoder';
import { ZERO_VECTOR } from '../../../src/core/math/vector3';
import {
  type MountpointResult,
  requestMountpoints,
} from '../../../src/features/gnss/model/streams/requestMountpoints';
import { RtcmStream } from '../../../src/features/gnss/model/streams/RtcmStream';
import type { CasterRequest } from '../../../src/features/gnss/model/streams/sendNtripRequest';
import { createNtripTransport } from '../../../src/features/gnss/model/streams/transports';
import { runCommand } from '../../cli/runCommand';
import { NODE_SERVICES } from './nodeServices';

const EPOCH_COUNT = 10;
const EPOCH_INTERVAL_MS = 50;
const REQUEST = {
  host: '127.0.0.1',
  usesTls: false,
  mountpoint: 'BASE',
  user: 'user',
  password: 'secret',
};
/** The resolution of the coarsest message, 1004. */
const CODE_TOLERANCE_M = 0.02;
const PHASE_TOLERANCE_CYCLES = 0.005;

/** `str2str` relays the simulator's MSM7 stream, or encodes it again as `messageTypes`. */
const CASES = [
  { port: 2101, messageTypes: null, signals: /./ },
  { port: 2102, messageTypes: '1005,1020,1074,1084,1094', signals: /^[GRE]/ },
  { port: 2103, messageTypes: '1005,1075,1085,1095', signals: /^[GRE]/ },
  { port: 2104, messageTypes: '1005,1004,1012', signals: /^[GR]..1C/ },
];

/** Resolves to the first epochs that have a station position. Rejects with a permanent failure. */
function receiveEpochs(request: CasterRequest): Promise<ObservationEpoch[]> {
  return new Promise((resolve, reject) => {
    const epochs: ObservationEpoch[] = [];
    const stream = new RtcmStream({
      services: NODE_SERVICES,
      glonassChannels: new Map(),
      openTransport: createNtripTransport(NODE_SERVICES, request, () => null),
      handleEvent(event) {
        const isUsable = event.kind === 'epoch' && event.stationPositionEcefM !== null;
        if (isUsable) {
          epochs.push(event.epoch);
        }
        return isUsable;
      },
      onStateChange(state) {
        if (epochs.length >= EPOCH_COUNT) {
          stream.stopStream();
          resolve(epochs);
        } else if (state.status === 'failed' && !state.willRetry) {
          stream.stopStream();
          reject(new Error(state.failure));
        }
      },
    });
    stream.startStream();
  });
}

function assertSignalsEqual(
  actual: ObservationEpoch,
  expected: ObservationEpoch,
  signals: RegExp,
): void {
  for (const observation of expected.observations) {
    const key = observation.satelliteId + observation.signalCode;
    const received = actual.observations.find(
      ({ satelliteId, signalCode }) => satelliteId + signalCode === key,
    );
    const codeErrorM = (received?.pseudorangeM ?? NaN) - (observation.pseudorangeM ?? NaN);
    const shiftCycles =
      (received?.carrierPhaseCycles ?? NaN) - (observation.carrierPhaseCycles ?? NaN);
    // An encoder may shift a phase by whole cycles.
    const isEqual =
      Math.abs(codeErrorM) <= CODE_TOLERANCE_M &&
      Math.abs(shiftCycles - Math.round(shiftCycles)) <= PHASE_TOLERANCE_CYCLES;
    ok(
      isEqual || !signals.test(key),
      `${key} differs by ${codeErrorM} m and ${shiftCycles} cycles`,
    );
  }
}

async function checkRequests(request: CasterRequest): Promise<void> {
  await rejects(receiveEpochs({ ...request, password: 'wrong' }), { message: 'unauthorized' });
  await rejects(receiveEpochs({ ...request, mountpoint: 'OTHER' }), {
    message: 'unknown_mountpoint',
  });
  const result = await new Promise<MountpointResult>((resolve) =>
    requestMountpoints(NODE_SERVICES, request, resolve),
  );
  strictEqual(
    'failure' in result ? result.failure : result.mountpoints[0].name,
    request.mountpoint,
  );
}

async function checkCase({ port, messageTypes, signals }: (typeof CASES)[number]): Promise<void> {
  const address = `ntripc://${REQUEST.user}:${REQUEST.password}@:${port}/${REQUEST.mountpoint}`;
  const options =
    messageTypes === null
      ? ['-out', address]
      : ['-in', 'file://#rtcm3', '-out', `${address}#rtcm3`, '-msg', messageTypes];
  const caster = spawn('str2str', options, { stdio: ['pipe', 'ignore', 'ignore'] });
  const source = new RtcmSource({ stationId: 7, msmLevel: 7, hasEphemerides: true });
  const positionEcefM = convertSiteToEcef(DEFAULT_LOCATION_STATE.position, 0);
  const decoder = new RtcmDecoder();
  const sentEpochs: ObservationEpoch[] = [];
  let time = convertUnixMsToGpsTime(new Date().setMilliseconds(0));
  const timer = setInterval(() => {
    time = addSeconds(time, 1);
    const bytes = source.encodeEpoch(time, { positionEcefM, velocityEnuMps: ZERO_VECTOR });
    sentEpochs.push(
      ...decoder
        .decodeBytes(bytes, time)
        .flatMap((event) => (event.kind === 'epoch' ? event.epoch : [])),
    );
    caster.stdin.write(bytes);
  }, EPOCH_INTERVAL_MS);

  try {
    for (const epoch of await receiveEpochs({ ...REQUEST, port })) {
      const sentEpoch = sentEpochs.find(
        (candidate) => candidate.time.timeOfWeekS === epoch.time.timeOfWeekS,
      );
      ok(sentEpoch, `no epoch was sent at timeOfWeekS ${epoch.time.timeOfWeekS}`);
      assertSignalsEqual(epoch, sentEpoch, signals);
    }
    if (messageTypes === null) {
      await checkRequests({ ...REQUEST, port });
    }
  } finally {
    clearInterval(timer);
    caster.kill('SIGKILL');
  }
}

async function main(): Promise<void> {
  deepStrictEqual(
    Object.keys(networkInterfaces()),
    ['lo'],
    'the only network interface must be lo',
  );
  for (const checkedCase of CASES) {
    await checkCase(checkedCase);
  }
}

runCommand(main);
