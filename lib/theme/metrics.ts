export const SPACING = {
  tight: 4,
  inner: 8,
  item: 12,
  rowInset: 14,
  section: 16,
} as const;

export const CORNER_RADIUS = 20;
export const MIN_TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 48;
export const HEADER_COLLAPSE_DISTANCE = 72;
export const MAX_COLUMN_WIDTH = 560;
/** Space at the end of a list, so the floating button does not cover the last row. */
export const FLOATING_BUTTON_CLEARANCE = 88;
export const TRANSITION_DURATION_MS = 200;
