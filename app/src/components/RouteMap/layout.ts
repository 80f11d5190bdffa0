import { spacing, TOUCH_TARGET } from '../../theme';

/** The strip above the panel that holds the map buttons and the scale or attribution. */
export const CONTROL_STRIP_HEIGHT = TOUCH_TARGET + spacing.md;
export const ROUTE_LINE_WIDTH = 4.5;
export const ROUTE_CASING_WIDTH = 8;
export const OTHER_ROUTE_WIDTH = 3;
