import { toRadians } from '../math/angles';
import {
  LABEL_CLEARANCE,
  LABEL_HEIGHT,
  LABEL_OFFSET,
  MINIMUM_PIN_DISTANCE,
  PIN_INSET,
  PIN_SIZE,
} from './pinMetrics';
import type { SpreadPin } from './spreadPins';

// Screen coordinates are in dp from the centre of the dial, with y down.

// Both lists are in order of preference.
/** Added to the spread of every displaced pin. */
const WIDENINGS_DEG = [5, 10];
/** Moves one pin along the face edge. */
const SHIFTS_DEG = [0, 5, -5, 10, -10];

/** The horizontal space between a label and a neighbouring label or pin. */
const LABEL_GAP = 4;

export interface LabelledPin extends Omit<SpreadPin<unknown>, 'items'> {
  readonly labelWidth: number;
}

export interface PinPlacement {
  /** The true bearing of the pin's centre. */
  readonly bearingDeg: number;
  readonly radius: number;
  /** Negative is above the pin. Null when the label has no room and is hidden. */
  readonly labelOffsetY: number | null;
}

interface Box {
  readonly centerX: number;
  readonly centerY: number;
  readonly width: number;
  readonly height: number;
}

interface Candidate {
  readonly placement: PinPlacement;
  readonly pinBox: Box;
  readonly labelBox: Box | null;
}

interface DialView {
  readonly trueHeadingDeg: number;
  readonly faceRadius: number;
}

function createCandidate(placement: PinPlacement, labelWidth: number, view: DialView): Candidate {
  const { bearingDeg, radius, labelOffsetY } = placement;
  const angleRad = toRadians(bearingDeg - view.trueHeadingDeg);
  const centerX = radius * Math.sin(angleRad);
  const centerY = -radius * Math.cos(angleRad);
  return {
    placement,
    pinBox: { centerX, centerY, width: PIN_SIZE, height: PIN_SIZE },
    labelBox:
      labelOffsetY === null
        ? null
        : { centerX, centerY: centerY + labelOffsetY, width: labelWidth, height: LABEL_HEIGHT },
  };
}

/** How far the outermost corner of `labelBox` is beyond its clearance from the face edge. */
function computeOverhang(labelBox: Box | null, faceRadius: number): number {
  if (labelBox === null) {
    return 0;
  }
  const cornerX = Math.abs(labelBox.centerX) + labelBox.width / 2;
  const cornerY = Math.abs(labelBox.centerY) + labelBox.height / 2;
  return Math.hypot(cornerX, cornerY) - (faceRadius - LABEL_CLEARANCE);
}

/** Moves the pin inward until its label clears the face edge. */
function fitInsideFace(placement: PinPlacement, labelWidth: number, view: DialView): Candidate {
  const candidate = createCandidate(placement, labelWidth, view);
  const overhang = computeOverhang(candidate.labelBox, view.faceRadius);
  const radius = placement.radius - Math.ceil(overhang);
  return overhang > 0 && radius > 0
    ? fitInsideFace({ ...placement, radius }, labelWidth, view)
    : candidate;
}

function areIntersecting(first: Box | null, second: Box | null): boolean {
  return (
    first !== null &&
    second !== null &&
    Math.abs(first.centerX - second.centerX) < (first.width + second.width) / 2 + LABEL_GAP &&
    Math.abs(first.centerY - second.centerY) < (first.height + second.height) / 2
  );
}

function areColliding(first: Candidate, second: Candidate): boolean {
  const pinDistance = Math.hypot(
    first.pinBox.centerX - second.pinBox.centerX,
    first.pinBox.centerY - second.pinBox.centerY,
  );
  return (
    pinDistance < MINIMUM_PIN_DISTANCE ||
    areIntersecting(first.labelBox, second.labelBox) ||
    areIntersecting(first.labelBox, second.pinBox) ||
    areIntersecting(first.pinBox, second.labelBox)
  );
}

/**
 * A label goes toward the centre. At the left and right of the dial, spread pins are above one
 * another, so the label of a displaced pin goes away from its dot.
 */
function selectLabelOffsetY(pin: LabelledPin, view: DialView): number {
  const angleRad = toRadians(pin.spreadBearingDeg - view.trueHeadingDeg);
  const rightward = Math.sin(angleRad);
  const upward = Math.cos(angleRad);
  const isStacked = pin.spreadSign !== 0 && Math.abs(rightward) > Math.abs(upward);
  const isBelow = isStacked ? pin.spreadSign * rightward > 0 : upward > 0;
  return isBelow ? LABEL_OFFSET : -LABEL_OFFSET;
}

/** Whether `candidate` can replace the pin at `index` of `layout`. */
function isFree(candidate: Candidate, index: number, layout: readonly Candidate[]): boolean {
  return layout.every(
    (other, otherIndex) => otherIndex === index || !areColliding(candidate, other),
  );
}

/** The first labelled position of `pin` that `isAcceptable` accepts. */
function findLabelledCandidate(
  pin: LabelledPin,
  view: DialView,
  isAcceptable: (candidate: Candidate) => boolean,
): Candidate | null {
  const preferredOffsetY = selectLabelOffsetY(pin, view);
  const radius = view.faceRadius - PIN_INSET;
  for (const labelOffsetY of [preferredOffsetY, -preferredOffsetY]) {
    for (const shiftDeg of SHIFTS_DEG) {
      const bearingDeg = pin.spreadBearingDeg + shiftDeg;
      const candidate = fitInsideFace({ bearingDeg, radius, labelOffsetY }, pin.labelWidth, view);
      if (isAcceptable(candidate)) {
        return candidate;
      }
    }
  }
  return null;
}

/** Starts from pins without labels, and adds each label for which there is room. */
function createLayout(pins: readonly LabelledPin[], view: DialView): Candidate[] {
  const radius = view.faceRadius - PIN_INSET;
  const layout = pins.map(({ spreadBearingDeg, labelWidth }) =>
    createCandidate({ bearingDeg: spreadBearingDeg, radius, labelOffsetY: null }, labelWidth, view),
  );
  pins.forEach((pin, index) => {
    const labelled = findLabelledCandidate(pin, view, (candidate) =>
      isFree(candidate, index, layout),
    );
    layout[index] = labelled ?? layout[index];
  });
  return layout;
}

function widenSpread(pins: readonly LabelledPin[], wideningDeg: number): LabelledPin[] {
  return pins.map((pin) => ({
    ...pin,
    spreadBearingDeg: pin.spreadBearingDeg + pin.spreadSign * wideningDeg,
  }));
}

function countLabels(layout: readonly Candidate[]): number {
  return layout.filter(({ labelBox }) => labelBox !== null).length;
}

/**
 * Positions the pins of `spreadPins` and their labels, which stay upright and so depend on the
 * heading. Earlier pins have priority. The result has the order of `pins`.
 */
export function layoutPins(pins: readonly LabelledPin[], view: DialView): PinPlacement[] {
  let bestLayout = createLayout(pins, view);
  for (const wideningDeg of WIDENINGS_DEG) {
    if (countLabels(bestLayout) === pins.length) {
      break;
    }
    const layout = createLayout(widenSpread(pins, wideningDeg), view);
    if (countLabels(layout) > countLabels(bestLayout) && layout.every(isFree)) {
      bestLayout = layout;
    }
  }
  return bestLayout.map(({ placement }) => placement);
}
