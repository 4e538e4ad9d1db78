// Design values of the dial. Lengths are in dp.

export const MAXIMUM_PIN_COUNT = 8;

export const PIN_SIZE = 32;
/** The distance from the face edge to the centre of a pin that has not moved inward. */
export const PIN_INSET = 26;
/** The distance between the centres of two pins: the minimum touch target of 48 dp. */
export const MINIMUM_PIN_DISTANCE = 48;

/** The distance from the centre of a pin to the centre of its label. */
export const LABEL_OFFSET = 26;
export const LABEL_HEIGHT = 14;
/** The minimum gap between a label and the face edge. */
export const LABEL_CLEARANCE = 5;

export const MAGNETIC_MARKER_SIZE = 16;
