import { convertEnuToEcef } from '../../geodesy/ecef';
import { normalizeDegrees, toDegrees, toRadians } from '../../math/angles';
import { addVectors, type Vector3 } from '../../math/vector3';
import type { IonosphereParameters } from '../ephemeris/Ephemeris';
import { applyFit } from '../estimation/robustUpdate';
import { SPEED_OF_LIGHT_MPS } from '../model/constants';
import { addSeconds, type GpsTime, subtractTimes } from '../model/GpsTime';
import type { SatelliteId } from '../model/SatelliteId';
import type { Solution, SolutionSatellite } from '../model/Solution';
import { createReceiverSite, type ReceiverSite } from '../orbit/satelliteGeometry';
import { applyCarrierPhaseUpdate } from './carrierPhaseUpdate';
import { applyDopplerUpdate } from './dopplerUpdate';
import {
  CLOCK_STATE,
  createFilter,
  getStateVector,
  POSITION_STATES,
  predictStates,
  VELOCITY_STATES,
} from './filterStates';
import { fitPseudoranges } from './pseudorangeUpdate';
import type { SelectedSatellite } from './selectSatellites';
import { computeSignalResiduals, type SignalResidual } from './signalResiduals';
import { applyZeroDisplacement, StationarityDetector } from './StationarityDetector';

const ELEVATION_MASK_DEG = 10;
const MAXIMUM_RESIDUAL_SCALE = 20;
const MAXIMUM_USED_RESIDUAL = 5;
const MOVING_VF = 2;
const STATIONARY_VF = 4;
const SCALE_POWER = 2;

function listSatellites(
  signals: readonly SignalResidual[],
  usedSignals: readonly SignalResidual[],
): SolutionSatellite[] {
  const satellites = new Map<SatelliteId, SolutionSatellite>();
  const usedIds = new Set(usedSignals.map(({ observation }) => observation.satelliteId));
  for (const { observation, geometry } of signals) {
    const { satelliteId, cn0DbHz } = observation;
    if ((cn0DbHz ?? 0) >= (satellites.get(satelliteId)?.cn0DbHz ?? 0)) {
      satellites.set(satelliteId, {
        satelliteId,
        azimuthDeg: normalizeDegrees(toDegrees(geometry.azimuthRad)),
        elevationDeg: toDegrees(geometry.elevationRad),
        cn0DbHz,
        isUsed: usedIds.has(satelliteId),
      });
    }
  }
  return Array.from(satellites.values());
}

/** The Kalman filter of one continuous run of epochs. */
export class SinglePointFilter {
  private readonly filter = createFilter();
  private readonly stationarityDetector = new StationarityDetector();
  private site: ReceiverSite;
  private previous: { time: GpsTime; signals: SignalResidual[]; correctionEnuM: Vector3 } | null =
    null;

  constructor(coarsePositionEcefM: Vector3) {
    this.site = createReceiverSite(coarsePositionEcefM);
  }

  /** Returns null when the pseudoranges contradict the filter, which must then be discarded. */
  processEpoch(
    time: GpsTime,
    satellites: readonly SelectedSatellite[],
    ionosphere: IonosphereParameters,
  ): Solution | null {
    const { filter, previous } = this;
    const intervalS = previous === null ? 1 : subtractTimes(time, previous.time);
    if (previous !== null) {
      predictStates(filter, intervalS);
    }
    const predictedDisplacementEnuM = this.moveSite();
    const allSignals = computeSignalResiduals(satellites, { site: this.site, time, ionosphere });
    const signals = allSignals.filter(
      ({ geometry }) => geometry.elevationRad >= toRadians(ELEVATION_MASK_DEG),
    );
    applyDopplerUpdate(filter, signals);
    let isStationary = false;
    if (previous !== null) {
      applyCarrierPhaseUpdate(
        filter,
        signals,
        { ...previous, predictedDisplacementEnuM },
        intervalS,
      );
      isStationary = this.stationarityDetector.detectStationarity(filter, intervalS);
    }
    if (isStationary) {
      applyZeroDisplacement(filter);
    }
    const fit = fitPseudoranges(filter, signals);
    if (!(fit.scale <= MAXIMUM_RESIDUAL_SCALE)) {
      return null;
    }
    applyFit(
      filter,
      fit,
      (isStationary || previous === null ? STATIONARY_VF : MOVING_VF) * fit.scale ** SCALE_POWER,
    );
    this.previous = { time, signals, correctionEnuM: this.moveSite() };
    const [eastM, northM, upM] = POSITION_STATES.map((state) => filter.getStandardDeviation(state));
    const usedSignals = signals.filter(
      (_signal, index) =>
        Math.abs(fit.normalizedResiduals[index]) <= MAXIMUM_USED_RESIDUAL * fit.scale,
    );
    return {
      time: addSeconds(time, -filter.getState(CLOCK_STATE) / SPEED_OF_LIGHT_MPS),
      fixType: 'single',
      position: this.site.position,
      positionEcefM: this.site.positionEcefM,
      accuracyM: Math.hypot(2 * eastM, 2 * northM, 1.5),
      verticalAccuracyM: Math.hypot(2 * upM, 3),
      velocityEnuMps: getStateVector(filter, VELOCITY_STATES),
      satellites: listSatellites(allSignals, usedSignals),
    };
  }

  /** Moves the assumed site to the estimated position, and returns that movement. */
  private moveSite(): Vector3 {
    const [x, y, z] = POSITION_STATES.map((state) => this.filter.consumeState(state));
    const { positionEcefM, axes } = this.site;
    this.site = createReceiverSite(addVectors(positionEcefM, convertEnuToEcef({ x, y, z }, axes)));
    return { x, y, z };
  }
}
