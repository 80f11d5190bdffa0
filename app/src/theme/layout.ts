export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radii = { thumbnail: 8, card: 12, imageCard: 16, bar: 20, sheet: 24, pill: 999 };

/** Horizontal screen padding. */
export const GUTTER = spacing.xl;
export const TOUCH_TARGET = 44;
/** The tab bar and footers overlap the content by their corner radius. */
export const BAR_OVERLAP = radii.bar;
export const RAISED_SHADOW = '0 8px 28px rgba(16, 36, 43, 0.16)';
