export const GUTTER = 18;
export const GAP = 10;
/** The smallest thing that a thumb can hit. */
export const TARGET = 44;
export const COLUMN_WIDTH = 560;
export const RADIUS = { card: 14, field: 12, sheet: 24 };

/** Text that stays pinned grows less than the rest, so that large text leaves room for what scrolls. */
export const PINNED_TEXT = { maxFontSizeMultiplier: 1.15 };
