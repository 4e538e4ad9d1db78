import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { strFromU8 } from 'fflate';

import { computeDestination } from '../../../src/core/geodesy/bearing';
import type { LatLon } from '../../../src/core/geodesy/LatLon';
import type { GpsTime } from '../../../src/core/gnss/model/GpsTime';
import { ZERO_VECTOR } from '../../../src/core/math/vector3';
import type { Simulator } from '../Simulator';
import { convertSiteToEcef } from './getRoverAntennaState';
import { RtcmSource } from './RtcmSource';
import { SIMULATED_CASTER, SIMULATED_CASTER_PASSWORD } from './simulatedServers';
import type { AntennaState } from './SyntheticReceiver';

const STATION_BEARING_DEG = 70;
const FIRST_STATION_ID = 100;
const WRONG_POSITION_OFFSET_M = 15;
const PHYSICAL_STATION = {
  format: 'RTCM 3.3',
  msmLevel: 7,
  hasEphemerides: true,
  requiresPosition: false,
} as const;

/** Each station is `distanceM` from wherever the phone is when it connects. */
const STATIONS = [
  { ...PHYSICAL_STATION, name: 'CHARTRES', town: 'Chartres', distanceM: 76_000, msmLevel: 5 },
  { ...PHYSICAL_STATION, name: 'MEAUX', town: 'Meaux', distanceM: 44_000, msmLevel: 4 },
  {
    ...PHYSICAL_STATION,
    name: 'ORBITS',
    town: 'Broadcast orbits',
    distanceM: 190_000,
    msmLevel: null,
  },
  { ...PHYSICAL_STATION, name: 'PARIS01', town: 'Paris', distanceM: 1800 },
  {
    ...PHYSICAL_STATION,
    name: 'PARIS_CMR',
    town: 'Paris',
    distanceM: 1800,
    format: 'CMR+',
    msmLevel: null,
  },
  { ...PHYSICAL_STATION, name: 'SACLAY', town: 'Saclay', distanceM: 17_000, msmLevel: 4 },
  {
    ...PHYSICAL_STATION,
    name: 'NEAREST',
    town: 'Network',
    distanceM: 2400,
    msmLevel: 4,
    hasEphemerides: false,
    requiresPosition: true,
  },
] as const;

type Station = (typeof STATIONS)[number];

export interface ServerSocket {
  sendBytes(bytes: Uint8Array): void;
  closeSocket(): void;
}

/** The caster's side of one connection, in NTRIP 1 or in NTRIP 2 with chunked bodies. */
export class CasterSession {
  private stream: { source: RtcmSource; antenna: AntennaState; isPaused: boolean } | null = null;

  constructor(
    private readonly simulator: Simulator,
    private readonly socket: ServerSocket,
    private readonly version: 1 | 2,
  ) {}

  /** Expects the request, and later each GGA sentence, in one piece. */
  receiveBytes(bytes: Uint8Array): void {
    const text = strFromU8(bytes);
    this.simulator.recordEvent('casterRequest', text.split('\r\n')[0]);
    if (this.stream === null) {
      this.answerRequest(text);
    } else if (text.startsWith('$GPGGA,')) {
      this.stream.isPaused = false;
    }
  }

  sendEpoch(time: GpsTime): void {
    const bytes =
      this.stream?.isPaused === false && this.stream.source.encodeEpoch(time, this.stream.antenna);
    if (bytes && bytes.length > 0) {
      this.sendBody(bytes);
    }
  }

  private answerRequest(request: string): void {
    const station = STATIONS.find(({ name }) => request.startsWith(`GET /${name} `));
    const credentials = btoa(`${SIMULATED_CASTER.user}:${SIMULATED_CASTER_PASSWORD}`);
    if (station !== undefined && request.includes(`\r\nAuthorization: Basic ${credentials}\r\n`)) {
      this.startStream(station);
      return;
    }
    if (station !== undefined) {
      this.socket.sendBytes(utf8ToBytes('HTTP/1.0 401 Unauthorized\r\n\r\n'));
    } else if (this.version === 1 || request.startsWith('GET / ')) {
      this.sendSourceTable();
    } else {
      this.socket.sendBytes(utf8ToBytes('HTTP/1.1 404 Not Found\r\n\r\n'));
    }
    this.socket.closeSocket();
  }

  private locateStation({ distanceM }: Station): LatLon {
    return computeDestination(this.simulator.getState().position, STATION_BEARING_DEG, distanceM);
  }

  private startStream(station: Station): void {
    const { altitudeM, casterMode } = this.simulator.getState();
    const site = this.locateStation(station);
    const statedSite =
      casterMode === 'wrongBasePosition'
        ? computeDestination(site, 0, WRONG_POSITION_OFFSET_M)
        : site;
    const positionEcefM = convertSiteToEcef(site, altitudeM);
    this.stream = {
      source: new RtcmSource({
        ...station,
        stationId: FIRST_STATION_ID + STATIONS.indexOf(station),
        statedPositionEcefM: convertSiteToEcef(statedSite, altitudeM),
      }),
      antenna: { positionEcefM, velocityEnuMps: ZERO_VECTOR },
      isPaused: station.requiresPosition,
    };
    this.sendHeader('ICY 200 OK', 'gnss/data');
  }

  private sendSourceTable(): void {
    const records = STATIONS.map((station) => {
      const { lat, lon } = this.locateStation(station);
      const position = `${lat.toFixed(4)};${lon.toFixed(4)};${Number(station.requiresPosition)}`;
      return `STR;${station.name};${station.town};${station.format};;2;GNSS;SIM;FRA;${position};0;Simulator;none;B;N;9600;\r\n`;
    });
    this.sendHeader('SOURCETABLE 200 OK', 'gnss/sourcetable');
    this.sendBody(utf8ToBytes(`${records.join('')}ENDSOURCETABLE\r\n`));
  }

  private sendHeader(version1Status: string, contentType: string): void {
    const header =
      this.version === 1
        ? version1Status
        : `HTTP/1.1 200 OK\r\nContent-Type: ${contentType}\r\nTransfer-Encoding: chunked`;
    this.socket.sendBytes(utf8ToBytes(`${header}\r\n\r\n`));
  }

  private sendBody(bytes: Uint8Array): void {
    const sizeLine = utf8ToBytes(`${bytes.length.toString(16)}\r\n`);
    this.socket.sendBytes(
      this.version === 1 ? bytes : concatBytes(sizeLine, bytes, utf8ToBytes('\r\n')),
    );
  }
}
