import { createCenteredViewBox } from '../instruments/polarGeometry';

export const ARROW_VIEW_BOX = createCenteredViewBox(204);
export const LEFT_HALF_PATH =
  'M0 39.6L-61.8 70.5A5 5 0 0 1 -68.65 64.2L-4.65 -97.8A5 5 0 0 1 0 -101';
export const ARROW_PATH = `${LEFT_HALF_PATH}A5 5 0 0 1 4.65 -97.8L68.65 64.2A5 5 0 0 1 61.8 70.5Z`;
