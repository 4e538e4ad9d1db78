import { toRadians } from '../math/angles';
import {
  createCenteredRectangle,
  isClearOf,
  type ScreenPoint,
  type ScreenRectangle,
} from '../projection/screenGeometry';
import {
  LABEL_CLEARANCE,
  LABEL_HEIGHT,
  LABEL_OFFSET,
  MAGNETIC_MARKER_SIZE,
  MINIMUM_PIN_DISTANCE,
  PIN_INSET,
  PIN_SIZE,
} from './pinMetrics';
import type { SpreadPin } from './spreadPins';

// Screen coordinates are in dp from the centre of the dial, with y down.

// Design values that make room for a label. Both lists are in order of preference.
/** The angles by which all spread pins move further in the direction of their `spreadSign`. */
const WIDENINGS_DEG = [5, 10];
/** The angles that are added to the `spreadBearingDeg` of a single pin. */
const SHIFTS_DEG = [0, 5, -5, 10, -10];

/** The minimum horizontal gap, in dp, between a label and a neighbouring label or pin. */
const LABEL_GAP = 4;
const PIN_BOX_SIZE = { width: PIN_SIZE + LABEL_GAP, height: PIN_SIZE };
const MARKER_BOX_SIZE = { width: MAGNETIC_MARKER_SIZE, height: MAGNETIC_MARKER_SIZE + LABEL_GAP };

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

/** Each box includes half of `LABEL_GAP` on its left and right. */
interface Candidate {
  readonly placement: PinPlacement;
  readonly center: ScreenPoint;
  readonly labelBox: ScreenRectangle | null;
  /** The box of the pin, and `labelBox` if there is one. */
  readonly boxes: readonly ScreenRectangle[];
}

type PolarPoint = Pick<PinPlacement, 'bearingDeg' | 'radius'>;

export interface DialFace {
  readonly faceRadius: number;
  /** The centre of the circled M, which no label touches. */
  readonly magneticMarker?: PolarPoint;
}

interface DialView extends DialFace {
  readonly trueHeadingDeg: number;
}

function convertToScreenPoint({ bearingDeg, radius }: PolarPoint, view: DialView): ScreenPoint {
  const angleRad = toRadians(bearingDeg - view.trueHeadingDeg);
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

function createCandidate(placement: PinPlacement, labelWidth: number, view: DialView): Candidate {
  const { labelOffsetY } = placement;
  const center = convertToScreenPoint(placement, view);
  const pinBox = createCenteredRectangle(center, PIN_BOX_SIZE);
  if (labelOffsetY === null) {
    return { placement, center, labelBox: null, boxes: [pinBox] };
  }
  const labelSize = { width: labelWidth + LABEL_GAP, height: LABEL_HEIGHT };
  const labelBox = createCenteredRectangle({ x: center.x, y: center.y + labelOffsetY }, labelSize);
  return { placement, center, labelBox, boxes: [pinBox, labelBox] };
}

/** How far the outermost corner of `labelBox` is beyond its clearance from the face edge. */
function computeOverhang(labelBox: ScreenRectangle | null, faceRadius: number): number {
  if (labelBox === null) {
    return 0;
  }
  const cornerX = Math.max(-labelBox.left, labelBox.right) - LABEL_GAP / 2;
  const cornerY = Math.max(-labelBox.top, labelBox.bottom);
  return Math.hypot(cornerX, cornerY) - (faceRadius - LABEL_CLEARANCE);
}

function touchesMagneticMarker(labelBox: ScreenRectangle | null, view: DialView): boolean {
  if (labelBox === null || view.magneticMarker === undefined) {
    return false;
  }
  const center = convertToScreenPoint(view.magneticMarker, view);
  return !isClearOf(labelBox, [createCenteredRectangle(center, MARKER_BOX_SIZE)]);
}

/** Moves the pin inward until its label clears the face edge and the magnetic marker. */
function fitInsideFace(placement: PinPlacement, labelWidth: number, view: DialView): Candidate {
  const candidate = createCandidate(placement, labelWidth, view);
  const overhang = touchesMagneticMarker(candidate.labelBox, view)
    ? LABEL_GAP
    : computeOverhang(candidate.labelBox, view.faceRadius);
  const radius = placement.radius - Math.ceil(overhang);
  return overhang > 0 && radius > 0
    ? fitInsideFace({ ...placement, radius }, labelWidth, view)
    : candidate;
}

function areColliding(first: Candidate, second: Candidate): boolean {
  const pinDistance = Math.hypot(
    first.center.x - second.center.x,
    first.center.y - second.center.y,
  );
  return (
    pinDistance < MINIMUM_PIN_DISTANCE ||
    (first.labelBox !== null && !isClearOf(first.labelBox, second.boxes)) ||
    (second.labelBox !== null && !isClearOf(second.labelBox, first.boxes))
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
