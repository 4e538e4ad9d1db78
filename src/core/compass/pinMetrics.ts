// Lengths are in dp.

export const PIN_SIZE = 32;
/** From the face edge to the centre of a pin that has not moved inward. */
export const PIN_INSET = 26;
/** Between the centres of two pins, so that each keeps its touch target. */
export const MINIMUM_PIN_DISTANCE = 48;

/** From the centre of a pin to the centre of its label. */
export const LABEL_OFFSET = 26;
export const LABEL_HEIGHT = 14;
/** Between a label and the face edge. */
export const LABEL_CLEARANCE = 5;
