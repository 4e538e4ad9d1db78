import { METRES_PER_KILOMETRE } from '../../units/length';
import type { GlonassEphemeris, NavigationData } from '../ephemeris/Ephemeris';
import { BitReader } from '../model/BitReader';
import { addSeconds, type GpsTime, resolveGlonassTimeOfDay, subtractTimes } from '../model/GpsTime';
import type { ObservationEpoch } from '../model/ObservationEpoch';
import { getSatelliteNumber, type SatelliteId } from '../model/SatelliteId';
import { BAND_FREQUENCIES_HZ, getBand, GLONASS_CHANNEL_SPACINGS_HZ } from '../model/signals';
import { isGlonassStringValid } from './glonassParity';

// The GLONASS L1 C/A message. GLONASS ICD 5.1, tables 4.5 and 4.6. Offsets count from the first bit.

const STRING_NUMBER_BIT_OFFSET = 1;
/** Strings 1, 2 and 3 hold the x, y and z components of the state vector from bit 21 on. */
const COMPONENT_BIT_OFFSET = 21;
const STRING_2_HEALTH_BIT_OFFSET = 5;
const STRING_2_TIME_BIT_OFFSET = 9;
const STRING_3_CLOCK_DRIFT_BIT_OFFSET = 6;
const STRING_4_CLOCK_BIAS_BIT_OFFSET = 5;
const STRING_4_SLOT_BIT_OFFSET = 70;

const STRING_DURATION_S = 2;
const FRAME_DURATION_S = 30;
const REFERENCE_TIME_UNIT_S = 900;

/** The ephemeris strings omit the channel, so it comes from the measured signal. */
function findFrequencyChannel(satelliteId: SatelliteId, epoch: ObservationEpoch): number | null {
  const frequencyHz =
    epoch.observations.find(
      (observation) =>
        observation.satelliteId === satelliteId && getBand(observation.signalCode) === '1',
    )?.frequencyHz ?? null;
  return frequencyHz === null
    ? null
    : Math.round((frequencyHz - BAND_FREQUENCIES_HZ.glonass[1]) / GLONASS_CHANNEL_SPACINGS_HZ[1]);
}

function decodeEphemeris(
  satelliteId: SatelliteId,
  [first, second, third, fourth]: readonly Uint8Array[],
  epoch: ObservationEpoch,
): GlonassEphemeris | undefined {
  const frequencyChannel = findFrequencyChannel(satelliteId, epoch);
  const slotNumber = new BitReader(fourth, STRING_4_SLOT_BIT_OFFSET).readUnsigned(5);
  if (frequencyChannel === null || slotNumber !== getSatelliteNumber(satelliteId)) {
    return undefined;
  }
  const [x, y, z] = [first, second, third].map((bytes) => {
    const reader = new BitReader(bytes, COMPONENT_BIT_OFFSET);
    return {
      velocityMps: reader.readSignMagnitude(24) * 2 ** -20 * METRES_PER_KILOMETRE,
      accelerationMps2: reader.readSignMagnitude(5) * 2 ** -30 * METRES_PER_KILOMETRE,
      positionM: reader.readSignMagnitude(27) * 2 ** -11 * METRES_PER_KILOMETRE,
    };
  });
  const timeOfDayS =
    new BitReader(second, STRING_2_TIME_BIT_OFFSET).readUnsigned(7) * REFERENCE_TIME_UNIT_S;
  return {
    kind: 'glonass',
    satelliteId,
    frequencyChannel,
    referenceTime: resolveGlonassTimeOfDay(timeOfDayS, epoch.time),
    health: new BitReader(second, STRING_2_HEALTH_BIT_OFFSET).readUnsigned(1),
    clockBiasS:
      -new BitReader(fourth, STRING_4_CLOCK_BIAS_BIT_OFFSET).readSignMagnitude(22) * 2 ** -30,
    clockDriftSPerS:
      new BitReader(third, STRING_3_CLOCK_DRIFT_BIT_OFFSET).readSignMagnitude(11) * 2 ** -40,
    positionM: { x: x.positionM, y: y.positionM, z: z.positionM },
    velocityMps: { x: x.velocityMps, y: y.velocityMps, z: z.velocityMps },
    lunisolarAccelerationMps2: {
      x: x.accelerationMps2,
      y: y.accelerationMps2,
      z: z.accelerationMps2,
    },
  };
}

/** Collects the strings of one satellite. Strings 1 to 4 of one frame hold the ephemeris. */
export class GlonassMessageDecoder {
  private readonly stringsByNumber = new Map<number, Uint8Array>();
  private frameStart: GpsTime | null = null;

  constructor(private readonly satelliteId: SatelliteId) {}

  decodeMessage(bytes: Uint8Array, latestEpoch: ObservationEpoch): NavigationData {
    if (!isGlonassStringValid(bytes)) {
      return {};
    }
    const stringNumber = new BitReader(bytes, STRING_NUMBER_BIT_OFFSET).readUnsigned(4);
    // Only string 1 has a time stamp, so the reception time identifies the frame.
    const frameStart = addSeconds(latestEpoch.time, -stringNumber * STRING_DURATION_S);
    if (
      this.frameStart === null ||
      Math.abs(subtractTimes(frameStart, this.frameStart)) > FRAME_DURATION_S / 2
    ) {
      this.frameStart = frameStart;
      this.stringsByNumber.clear();
    }
    this.stringsByNumber.set(stringNumber, bytes);
    const strings = [1, 2, 3, 4]
      .map((number) => this.stringsByNumber.get(number))
      .filter((stored) => stored !== undefined);
    return stringNumber === 4 && strings.length === 4
      ? { ephemeris: decodeEphemeris(this.satelliteId, strings, latestEpoch) }
      : {};
  }
}
