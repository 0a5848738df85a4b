export const space = { xs: 4, sm: 8, md: 12, base: 16, lg: 20, xl: 24, xxl: 32, huge: 48 };

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 };

/** The least that a thumb can hit. */
export const TARGET = 44;

export const COLUMN_WIDTH = 720;

/** Milliseconds. */
export const motion = { quick: 120, calm: 240 };

export const gutterFor = (width) => (width < 380 ? space.base : space.lg);
