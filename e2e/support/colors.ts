export const BRIGHT_URGENT_COLOR = 'rgb(186, 36, 36)';
export const DIM_CARD_COLOR = 'rgb(20, 20, 27)';
/** The background, card and muted colours. */
export const DIM_SURFACE_PATTERN = /rgb\((10, 10, 15|20, 20, 27|31, 31, 40)\)/;
