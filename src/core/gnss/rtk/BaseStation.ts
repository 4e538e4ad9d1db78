import { computeNorm, subtractVectors, type Vector3 } from '../../math/vector3';
import type { IonosphereParameters } from '../ephemeris/Ephemeris';
import type { EphemerisStore } from '../ephemeris/EphemerisStore';
import type { GpsTime } from '../model/GpsTime';
import type { ObservationEpoch } from '../model/ObservationEpoch';
import { createReceiverSite, type ReceiverSite } from '../orbit/satelliteGeometry';
import type { SelectedSatellite } from '../single-point/selectSatellites';
import { MINIMUM_SATELLITE_COUNT } from '../single-point/solveCoarsePosition';
import { BaseEpochQueue } from './BaseEpochQueue';
import { BasePositionMonitor } from './BasePositionMonitor';
import { computeCorrectionsM } from './correctPseudoranges';
import { pairSatellites, type ReceiverPair } from './pairSatellites';

/** A rover epoch with the base's latest measurements of the same signals. */
export interface PairedEpoch {
  readonly times: ReceiverPair<GpsTime>;
  readonly satellites: ReceiverPair<readonly SelectedSatellite[]>;
  /** The same object until the base position changes. */
  readonly baseSite: ReceiverSite;
  /** The pseudorange error of each signal of `satellites`, in order. */
  readonly correctionsM: readonly number[];
}

/** Base positions within 1 mm, 10 times the resolution of RTCM coordinates, count as equal. */
const POSITION_TOLERANCE_M = 0.001;

/** 300 km is the usual range of differential GNSS. Beyond it, the receivers' range errors differ. */
const MAXIMUM_BASELINE_M = 300_000;

/** The position and recent epochs of the reference receiver. */
export class BaseStation {
  private site: ReceiverSite | null = null;
  private positionMonitor: BasePositionMonitor | null = null;
  private epochs = new BaseEpochQueue();

  setPosition(positionEcefM: Vector3): void {
    if (this.site !== null) {
      const distanceM = computeNorm(subtractVectors(positionEcefM, this.site.positionEcefM));
      if (distanceM <= POSITION_TOLERANCE_M) {
        return;
      }
      this.epochs = new BaseEpochQueue();
    }
    this.site = createReceiverSite(positionEcefM);
    this.positionMonitor = new BasePositionMonitor(this.site);
  }

  /** The error of the stated position, or null unless the base's pseudoranges reveal one. */
  getPositionErrorM(): number | null {
    return this.positionMonitor?.getErrorM() ?? null;
  }

  /** False while either position is unknown. */
  isOutOfRange(roverPositionEcefM: Vector3 | null): boolean {
    return (
      this.site !== null &&
      roverPositionEcefM !== null &&
      computeNorm(subtractVectors(roverPositionEcefM, this.site.positionEcefM)) > MAXIMUM_BASELINE_M
    );
  }

  addEpoch(epoch: ObservationEpoch): void {
    this.epochs.addEpoch(epoch);
  }

  /** Call once for each rover epoch. Returns null when there are no usable corrections. */
  pairEpoch(
    rover: ObservationEpoch,
    ephemerides: EphemerisStore,
    ionosphere: IonosphereParameters,
  ): PairedEpoch | null {
    const { site } = this;
    const base = this.epochs.takeEpoch(rover.time);
    if (site === null || base === null) {
      return null;
    }
    this.positionMonitor?.checkEpoch(base, ephemerides, ionosphere);
    if (this.getPositionErrorM() !== null) {
      return null;
    }
    const satellites = pairSatellites({ rover, base }, ephemerides);
    if (satellites.rover.length < MINIMUM_SATELLITE_COUNT) {
      return null;
    }
    const times = { rover: rover.time, base: base.time };
    const correctionsM = computeCorrectionsM(satellites.base, {
      site,
      time: base.time,
      ionosphere,
    });
    return correctionsM && { times, satellites, baseSite: site, correctionsM };
  }
}
