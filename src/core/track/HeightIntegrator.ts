import { Altimeter, type PressureSample } from '../dead-reckoning/Altimeter';
import { convertToSeaLevelAltitudeM } from '../geodesy/geoid';
import { subtractPlaneVectors } from '../math/planeVector';
import type { LocationFix } from '../position/LocationFix';
import { measureTail, propagateAccuracy, spreadCorrection } from './correctTrail';
import {
  computeHeightChangeM,
  findEarlierRideIndex,
  findStandstillStartIndex,
  MINIMUM_FLOOR_CHANGE_M,
} from './elevators';
import type { MutableTrackState } from './TrackState';
import type { Trail } from './Trail';

// Thresholds without a stated source are design choices.
/** A longer interval between two pressure samples is a gap. */
const PRESSURE_TIMEOUT_MS = 60_000;
/** Travel lasts 5 s beyond its last step, which covers the lag of the barometer. */
const TRAVEL_TIMEOUT_MS = 5000;
/** 0.5 m exceeds the height noise of a phone's barometer. */
const VERTICAL_POINT_SPACING_M = 0.5;
/** A track of up to 10 m is taken as level, so the barometer can still start at a height of 0. */
const MAXIMUM_LEVEL_START_DISTANCE_M = 10;
/** The usual ratio of a fix's vertical error to its horizontal error. */
const VERTICAL_ACCURACY_FACTOR = 2;

/** Gives a trail its heights, from the barometer or, without one, from the fixes. */
export class HeightIntegrator {
  private altimeter: Altimeter | null = null;
  private sampleTimestampMs = -Infinity;
  /** The earlier heights came from fixes or a file, so a pressure cannot be related to them. */
  private readonly ignoresPressure: boolean;
  private lastTravel: { readonly distanceM: number; readonly timestampMs: number };
  /** Such a fix has anchored the height after any change that the next reading reveals. */
  private hasFixSinceReading = false;
  private matchedBoardingIndex: number | null = null;

  constructor(
    private readonly trail: Trail,
    private readonly state: MutableTrackState,
  ) {
    this.lastTravel = { distanceM: state.distanceM, timestampMs: -Infinity };
    this.ignoresPressure =
      state.altimeter === null && state.distanceM > MAXIMUM_LEVEL_START_DISTANCE_M;
  }

  addPressureSample(sample: PressureSample, unixTimeMs: number, canBeInElevator: boolean): void {
    const { trail, state } = this;
    if (
      this.altimeter === null ||
      sample.timestampMs - this.sampleTimestampMs > PRESSURE_TIMEOUT_MS
    ) {
      const gapDurationMs = Math.abs(unixTimeMs - (state.altimeter?.unixTimeMs ?? unixTimeMs));
      this.altimeter = new Altimeter(state.altimeter, gapDurationMs);
    }
    this.sampleTimestampMs = sample.timestampMs;
    if (state.distanceM !== this.lastTravel.distanceM) {
      this.lastTravel = { distanceM: state.distanceM, timestampMs: sample.timestampMs };
    }
    const isTravelling = sample.timestampMs - this.lastTravel.timestampMs < TRAVEL_TIMEOUT_MS;
    const reading = this.ignoresPressure
      ? null
      : this.altimeter.addSample(sample, isTravelling, canBeInElevator);
    if (reading === null) {
      return;
    }
    if (state.altimeter === null) {
      trail.getPoints().forEach((point, index) => trail.setPoint(index, { ...point, heightM: 0 }));
    }
    state.altimeter = { ...reading, unixTimeMs };
    if (this.altimeter.isChangeAmbiguous() && !this.hasFixSinceReading) {
      // A point of its own orders the change after a fix or a confirmation at the same position.
      state.ambiguousHeightIndices = [
        ...(state.ambiguousHeightIndices ?? []),
        trail.getPointCount(),
      ];
      trail.appendPoint({ ...trail.getLastPoint(), isAfterGap: false });
    }
    this.hasFixSinceReading = false;
  }

  /** `fix` must describe the trail's last point. */
  addFix(fix: LocationFix): void {
    const { trail, state } = this;
    this.hasFixSinceReading = true;
    state.lastFixIndex = trail.getPointCount() - 1;
    if (fix.ellipsoidHeightM === null || !Number.isFinite(fix.ellipsoidHeightM)) {
      return;
    }
    const altitudeM = convertToSeaLevelAltitudeM(fix, fix.ellipsoidHeightM);
    const accuracyM = fix.verticalAccuracyM ?? VERTICAL_ACCURACY_FACTOR * fix.accuracyM;
    if (state.altimeter === null) {
      state.startAltitude ??= { altitudeM, accuracyM };
      const heightM = altitudeM - state.startAltitude.altitudeM;
      trail.setPoint(trail.getPointCount() - 1, { ...trail.getLastPoint(), heightM });
    } else if (accuracyM < (state.startAltitude?.accuracyM ?? Infinity)) {
      state.startAltitude = { altitudeM: altitudeM - state.altimeter.heightM, accuracyM };
    }
  }

  /** Appends a point if the height has changed with no horizontal travel. Returns whether it did. */
  recordVerticalTravel(unixTimeMs: number): boolean {
    const point = this.trail.getLastPoint();
    const heightM = this.state.altimeter?.heightM ?? null;
    const nextPoint = { ...point, heightM, unixTimeMs, isAfterGap: false };
    const hasMoved = Math.abs(computeHeightChangeM(point, nextPoint)) >= VERTICAL_POINT_SPACING_M;
    if (hasMoved) {
      this.trail.appendPoint(nextPoint);
    }
    return hasMoved;
  }

  /** An elevator does not move, so a second ride in it removes the drift since the first. */
  anchorAtKnownElevator(): void {
    const { trail, state } = this;
    const lastIndex = trail.getPointCount() - 1;
    const boardingIndex = findStandstillStartIndex(trail, lastIndex);
    const boarding = trail.getPoint(boardingIndex);
    const rideM = Math.abs(computeHeightChangeM(boarding, trail.getLastPoint()));
    if (rideM < MINIMUM_FLOOR_CHANGE_M || boardingIndex === this.matchedBoardingIndex) {
      return;
    }
    this.matchedBoardingIndex = boardingIndex;
    const rideIndex = findEarlierRideIndex(trail, boardingIndex);
    if (rideIndex === null) {
      return;
    }
    const anchorIndex = Math.max(state.anchorIndex, rideIndex);
    if (measureTail(trail, anchorIndex).driftVarianceM2 > 0) {
      const elevator = trail.getPoint(rideIndex);
      spreadCorrection(trail, anchorIndex, subtractPlaneVectors(elevator, boarding));
      propagateAccuracy(trail, elevator.accuracyM, 'improved');
      state.anchorIndex = lastIndex;
    }
  }
}
