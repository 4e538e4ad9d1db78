// All values are in dp. Spacing uses 4, 8, 12, 16, 24 and 32.

export const SCREEN_MARGIN = 16;
export const MINIMUM_TOUCH_SIZE = 48;
export const TAB_BAR_HEIGHT = 64;
/** Width of the outlines that replace fills in the night theme. */
export const NIGHT_OUTLINE_WIDTH = 1.5;

export const RADII = { field: 12, banner: 16, card: 20, sheet: 28, full: 999 } as const;
