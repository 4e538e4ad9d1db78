import { utf8ToBytes } from '@noble/hashes/utils.js';

import { computeDestination } from '../../../src/core/geodesy/bearing';
import { getGeoidHeightM } from '../../../src/core/geodesy/geoid';
import type { FixType } from '../../../src/core/gnss/model/Solution';
import { formatSentence } from '../../../src/core/gnss/nmea/SentenceSplitter';
import { formatPositionFields, formatTimeField } from '../../../src/core/gnss/ntrip/clientMessages';
import { FrameSplitter } from '../../../src/core/gnss/rtcm/FrameSplitter';
import { computePlaneBearingDeg } from '../../../src/core/math/planeVector';
import { MS_PER_SECOND } from '../../../src/core/units/time';
import { createNoiseStream, type NoiseGenerator } from '../NoiseGenerator';
import type { Simulator } from '../Simulator';

/** The GGA quality indicator, and the deviation that GST reports for each axis. */
const SOLUTIONS: Readonly<Record<FixType, { quality: number; deviationM: number }>> = {
  single: { quality: 1, deviationM: 0.9 },
  float: { quality: 5, deviationM: 0.15 },
  fixed: { quality: 4, deviationM: 0.009 },
};
const FLOAT_EPOCH_COUNT = 3;
/** Like a real receiver, it keeps its fix for a while without corrections. */
const CORRECTION_TIMEOUT_S = 60;
const KILOMETRES_PER_HOUR_PER_MPS = 3.6;
const KNOTS_PER_MPS = 3600 / 1852;

/** A constant sky of eight GPS and four Galileo satellites. */
const SATELLITE_BODIES = [
  'GNGSA,A,3,02,05,07,13,15,18,23,30,,,,,1.4,0.7,1.2,1',
  'GNGSA,A,3,03,08,25,31,,,,,,,,,1.4,0.7,1.2,3',
  'GPGSV,2,1,08,02,64,048,48,05,31,112,43,07,18,305,38,13,52,201,47',
  'GPGSV,2,2,08,15,40,262,45,18,22,158,40,23,14,021,36,30,76,290,50',
  'GAGSV,1,1,04,03,46,085,46,08,27,228,42,25,58,143,48,31,33,338,44',
];

/** An RTK receiver at the simulator's true position. It fixes only on RTCM frames that it is sent. */
export class NmeaReceiver {
  private readonly frameSplitter = new FrameSplitter();
  private readonly noise: NoiseGenerator;
  private correctionTimestampMs = -Infinity;
  private correctedEpochCount = 0;
  private bodies: readonly string[] = [];

  constructor(
    private readonly simulator: Simulator,
    private readonly sendBytes: (bytes: Uint8Array) => void,
  ) {
    this.noise = createNoiseStream(simulator.seed, 'nmeaReceiver');
  }

  receiveBytes(bytes: Uint8Array): void {
    if (this.frameSplitter.extractFrames(bytes).length > 0) {
      this.correctionTimestampMs = this.simulator.getMonotonicTimeMs();
    }
  }

  /** Call it once a second. */
  sendEpoch(): void {
    const { nmeaOutputMode, hasSatelliteSignal } = this.simulator.getState();
    const time = formatTimeField(this.simulator.getUnixTimeMs());
    if (nmeaOutputMode !== 'frozen') {
      this.bodies = hasSatelliteSignal
        ? this.listFixBodies(time)
        : [`GNGGA,${time},,,,,0,00,99.9,,,,,,`];
    }
    if (nmeaOutputMode !== 'silent') {
      this.sendBytes(utf8ToBytes(this.bodies.map(formatSentence).join('')));
    }
  }

  private advanceFixType(correctionAgeS: number): FixType {
    if (correctionAgeS > CORRECTION_TIMEOUT_S) {
      this.correctedEpochCount = 0;
      return 'single';
    }
    this.correctedEpochCount += 1;
    return this.correctedEpochCount > FLOAT_EPOCH_COUNT ? 'fixed' : 'float';
  }

  private formatVelocityBody(): string {
    const { x, y } = this.simulator.motion.getKinematics().velocityMps;
    const course = computePlaneBearingDeg({ eastM: x, northM: y }).toFixed(1);
    const knots = (Math.hypot(x, y) * KNOTS_PER_MPS).toFixed(3);
    const kilometresPerHour = (Math.hypot(x, y) * KILOMETRES_PER_HOUR_PER_MPS).toFixed(3);
    return `GNVTG,${course},T,,M,${knots},N,${kilometresPerHour},K,A`;
  }

  private listFixBodies(time: string): string[] {
    const { position, altitudeM, nmeaOutputMode } = this.simulator.getState();
    const correctionAgeS =
      (this.simulator.getMonotonicTimeMs() - this.correctionTimestampMs) / MS_PER_SECOND;
    const fixType = this.advanceFixType(correctionAgeS);
    const { quality, deviationM } = SOLUTIONS[fixType];
    const measuredPosition = computeDestination(
      position,
      this.noise.generateInRange([0, 360]),
      Math.abs(this.noise.generateScalar(deviationM)),
    );
    const heights = `${altitudeM.toFixed(3)},M,${getGeoidHeightM(position).toFixed(3)},M`;
    const age = fixType === 'single' ? '' : correctionAgeS.toFixed(1);
    const accuracyBody = `GNGST,${time},1.0,,,,${deviationM},${deviationM},${2 * deviationM}`;
    return [
      `GNGGA,${time},${formatPositionFields(measuredPosition, 7)},${quality},12,0.7,${heights},${age},`,
      this.formatVelocityBody(),
      ...SATELLITE_BODIES,
      ...(nmeaOutputMode === 'noAccuracy' ? [] : [accuracyBody]),
    ];
  }
}
