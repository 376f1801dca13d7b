export const GUTTER = 18;
export const GAP = 10;
/** The smallest thing that a thumb can hit. */
export const TARGET = 44;
export const COLUMN_WIDTH = 560;
export const RADIUS = { card: 14, field: 12, sheet: 24 };

/** For a box that nothing is positioned against. In a browser every positioned box is a layer to paint. */
export const UNPOSITIONED = { position: 'static' } as const;

/** Text that stays pinned grows less than the rest, so that large text leaves room for what scrolls. */
export const PINNED_TEXT = { maxFontSizeMultiplier: 1.15 };
