/** Sizes in dp on the 800x360 reference screen. Pass them through `theme.scale`. */
export const TOUCH_TARGET_SIZE = 72;
export const SCREEN_PADDING = 16;
export const TILE_RADIUS = 20;
export const CARD_RADIUS = 24;

export const TEXT_FONT_FAMILY = 'Inter';
export const VALUE_FONT_FAMILY = 'BarlowSemiCondensed';

/** The layouts are sized for gloves and do not reflow, so they follow the system only this far. */
export const MAX_FONT_SCALE = 1.3;
