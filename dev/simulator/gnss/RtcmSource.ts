import { concatBytes } from '@noble/hashes/utils.js';

import type { GpsTime } from '../../../src/core/gnss/model/GpsTime';
import type { Vector3 } from '../../../src/core/math/vector3';
import { encodeMsmEpoch } from './encoding/encodeMsm';
import { encodeEphemeris, encodeFrame, encodeStation } from './encoding/encodeRtcm';
import { ANTENNAS, type AntennaState, SyntheticReceiver } from './SyntheticReceiver';

const REPETITION_INTERVAL_S = 10;

export interface RtcmContent {
  readonly stationId: number;
  /** Null omits the observations and the station's position. */
  readonly msmLevel: 4 | 5 | 7 | null;
  readonly hasEphemerides: boolean;
  /** The position in the station message. The default is the antenna's true position. */
  readonly statedPositionEcefM?: Vector3;
}

/** The output of a survey receiver. */
export class RtcmSource {
  private readonly receiver: SyntheticReceiver;
  private epochCount = 0;

  constructor(private readonly content: RtcmContent) {
    this.receiver = new SyntheticReceiver(ANTENNAS.survey, content.stationId);
  }

  /** Call it once a second. */
  encodeEpoch(time: GpsTime, antenna: AntennaState | null): Uint8Array {
    const { stationId, msmLevel, hasEphemerides, statedPositionEcefM } = this.content;
    const satellites = this.receiver.measureSatellites(time, antenna);
    const isRepetitionDue = this.epochCount % REPETITION_INTERVAL_S === 0;
    this.epochCount += 1;
    const payloads: Uint8Array[] = [];
    if (isRepetitionDue && hasEphemerides) {
      payloads.push(...satellites.map(({ ephemeris }) => encodeEphemeris(ephemeris)));
    }
    if (isRepetitionDue && msmLevel !== null && antenna !== null) {
      payloads.push(encodeStation(stationId, statedPositionEcefM ?? antenna.positionEcefM));
    }
    if (msmLevel !== null) {
      payloads.push(...encodeMsmEpoch(satellites, { level: msmLevel, stationId, time }));
    }
    return concatBytes(...payloads.map(encodeFrame));
  }
}
