import { convertEnuToEcef } from '../../geodesy/ecef';
import { normalizeDegrees, toDegrees, toRadians } from '../../math/angles';
import type { KalmanFilter } from '../../math/KalmanFilter';
import { addVectors, type Vector3 } from '../../math/vector3';
import type { IonosphereParameters } from '../ephemeris/Ephemeris';
import {
  applyFit,
  type EquationBatch,
  fitEquations,
  type RobustFit,
} from '../estimation/robustUpdate';
import { SPEED_OF_LIGHT_MPS } from '../model/constants';
import { addSeconds, type GpsTime, subtractTimes } from '../model/GpsTime';
import type { SatelliteId } from '../model/SatelliteId';
import type { Solution, SolutionSatellite } from '../model/Solution';
import { createReceiverSite, type ReceiverSite } from '../orbit/satelliteGeometry';
import { AccuracyEstimator } from './AccuracyEstimator';
import { applyCarrierPhaseUpdate, type EpochStep } from './carrierPhaseUpdate';
import { applyDopplerUpdate, correctDopplerDisplacement } from './dopplerUpdate';
import {
  CLOCK_STATE,
  createFilter,
  getStateVector,
  POSITION_STATES,
  predictStates,
  VELOCITY_STATES,
} from './filterStates';
import { OBSTRUCTED_VARIANCE_FACTOR, ObstructionDetector } from './ObstructionDetector';
import { preparePseudorangeBatch } from './pseudorangeBatch';
import type { SelectedSatellite } from './selectSatellites';
import { SignalHistory } from './SignalHistory';
import { computeSignalResiduals, type SignalResidual } from './signalResiduals';
import { applyZeroDisplacement, StationarityDetector } from './StationarityDetector';

// Values with no stated source were chosen on the recordings of docs/accuracy/single-point.md.

/** A `RobustFit.scale` above 20 indicates divergence, because poor reception alone gives less. */
const MAXIMUM_RESIDUAL_SCALE = 20;

/** An epoch contradicts the filter when an unconstrained position has 2.5 times smaller residuals. */
const CONTRADICTION_SCALE_RATIO = 2.5;
const MAXIMUM_CONTRADICTION_COUNT = 3;

/** Distinguishes a diverged filter from one whose measurements are noisy. */
class DivergenceDetector {
  private consecutiveContradictionCount = 0;

  /** Call once an epoch, with the pseudoranges and their `fit`, before they update `filter`. */
  detectDivergence(filter: KalmanFilter, batch: EquationBatch, fit: RobustFit): boolean {
    // A scale is at least 1, so the first comparison usually saves the second fit.
    const isContradicted =
      fit.scale > CONTRADICTION_SCALE_RATIO &&
      fit.scale > CONTRADICTION_SCALE_RATIO * fitEquations(filter, batch, POSITION_STATES).scale;
    this.consecutiveContradictionCount = isContradicted
      ? this.consecutiveContradictionCount + 1
      : 0;
    return (
      !(fit.scale <= MAXIMUM_RESIDUAL_SCALE) ||
      this.consecutiveContradictionCount > MAXIMUM_CONTRADICTION_COUNT
    );
  }
}

/** Returns one element for each satellite of `signals`. */
function listSolutionSatellites(
  signals: readonly SignalResidual[],
  usedSignals: readonly SignalResidual[],
): SolutionSatellite[] {
  const usedIds = new Set(usedSignals.map(({ observation }) => observation.satelliteId));
  const satellites = new Map<SatelliteId, SolutionSatellite>();
  for (const { observation, geometry } of signals) {
    const { satelliteId, cn0DbHz } = observation;
    const isStrongestSignal = (cn0DbHz ?? 0) >= (satellites.get(satelliteId)?.cn0DbHz ?? 0);
    if (isStrongestSignal) {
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

const ELEVATION_MASK_RAD = toRadians(10);

/** A pseudorange counts as unused above a residual of 5 standard deviations. */
const MAXIMUM_USED_RESIDUAL = 5;

// Pseudoranges within these times share their multipath error and count as one measurement. The
// reflections change slowly while the antenna is at rest.
const MOVING_CORRELATION_TIME_S = 3;
const STATIONARY_CORRELATION_TIME_S = 15;

/** `intervalS` is 0 in the first epoch, which is weighted like one second at rest. */
function countCorrelatedEpochs(intervalS: number, isStationary: boolean): number {
  if (intervalS === 0) {
    return STATIONARY_CORRELATION_TIME_S;
  }
  const correlationTimeS = isStationary ? STATIONARY_CORRELATION_TIME_S : MOVING_CORRELATION_TIME_S;
  return Math.max(1, correlationTimeS / intervalS);
}

/**
 * The Kalman filter of one continuous run of epochs. Doppler and carrier phase measure the receiver's
 * displacement; the far noisier pseudoranges, averaged along that path, determine its position.
 */
export class SinglePointFilter {
  private readonly filter = createFilter();
  private readonly history = new SignalHistory();
  private readonly obstructionDetector = new ObstructionDetector();
  private readonly stationarityDetector = new StationarityDetector();
  private readonly divergenceDetector = new DivergenceDetector();
  private readonly accuracyEstimator = new AccuracyEstimator();
  /** The assumed position, at which the range equations are linearised. */
  private site: ReceiverSite;
  private time: GpsTime;

  /** `time` is that of the first epoch. */
  constructor(coarsePositionEcefM: Vector3, time: GpsTime) {
    this.site = createReceiverSite(coarsePositionEcefM);
    this.time = time;
  }

  /** The time from the latest epoch to `time`. */
  getIntervalS(time: GpsTime): number {
    return subtractTimes(time, this.time);
  }

  /** Returns null when the pseudoranges contradict the filter, which must then be discarded. */
  processEpoch(
    time: GpsTime,
    satellites: readonly SelectedSatellite[],
    ionosphere: IonosphereParameters,
  ): Solution | null {
    const { filter, history } = this;
    const intervalS = this.getIntervalS(time);
    this.time = time;
    predictStates(filter, intervalS);
    const predictedDisplacementEnuM = this.moveSiteToEstimate();
    const allSignals = computeSignalResiduals(satellites, { site: this.site, time, ionosphere });
    const signals = allSignals.filter(
      ({ geometry }) => geometry.elevationRad >= ELEVATION_MASK_RAD,
    );

    const isObstructed = this.obstructionDetector.detectObstruction(signals, intervalS);
    this.updateMotion(signals, { history, intervalS, predictedDisplacementEnuM }, isObstructed);
    const isStationary =
      intervalS > 0 && this.stationarityDetector.detectStationarity(filter, intervalS);
    if (isStationary) {
      applyZeroDisplacement(filter, intervalS);
    }

    const batch = preparePseudorangeBatch(filter, signals);
    const fit = fitEquations(filter, batch);
    if (this.divergenceDetector.detectDivergence(filter, batch, fit)) {
      return null;
    }
    const varianceFactor =
      countCorrelatedEpochs(intervalS, isStationary) *
      (isObstructed ? OBSTRUCTED_VARIANCE_FACTOR : 1);
    applyFit(filter, fit, varianceFactor * fit.scale ** 2);
    const residualsM = batch.equations.map(
      ({ standardDeviation }, index) => fit.normalizedResiduals[index] * standardDeviation,
    );
    history.recordEpoch(signals, residualsM, this.moveSiteToEstimate());

    const usedSignals = signals.filter(
      (_signal, index) =>
        Math.abs(fit.normalizedResiduals[index]) <= MAXIMUM_USED_RESIDUAL * fit.scale,
    );
    const solutionSatellites = listSolutionSatellites(allSignals, usedSignals);
    return {
      time: addSeconds(time, -filter.getState(CLOCK_STATE) / SPEED_OF_LIGHT_MPS),
      fixType: 'single',
      position: this.site.position,
      positionEcefM: this.site.positionEcefM,
      velocityEnuMps: getStateVector(filter, VELOCITY_STATES),
      satellites: solutionSatellites,
      ...this.accuracyEstimator.estimateAccuracy(filter, {
        signals,
        pseudorangeResidualsM: residualsM,
        isStationary,
        satellites: solutionSatellites,
        intervalS,
      }),
    };
  }

  private updateMotion(
    signals: readonly SignalResidual[],
    step: EpochStep,
    isObstructed: boolean,
  ): void {
    const { filter, history } = this;
    const previousVelocityMps = getStateVector(filter, VELOCITY_STATES);
    if (!isObstructed) {
      applyDopplerUpdate(filter, signals, history);
    }
    const hasPhaseDisplacement = applyCarrierPhaseUpdate(filter, signals, step);
    if (!hasPhaseDisplacement && step.intervalS > 0) {
      correctDopplerDisplacement(filter, previousVelocityMps);
    }
  }

  /** Moves `site` by the position states, sets those to 0, and returns the ENU displacement in m. */
  private moveSiteToEstimate(): Vector3 {
    const [x, y, z] = POSITION_STATES.map((state) => this.filter.consumeState(state));
    const { positionEcefM, axes } = this.site;
    this.site = createReceiverSite(addVectors(positionEcefM, convertEnuToEcef({ x, y, z }, axes)));
    return { x, y, z };
  }
}
