export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { tile: 10, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** A screen's column of text or controls, which a wider window centres. */
export const CONTENT_COLUMN_STYLE = {
  width: '100%',
  maxWidth: 680,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
} as const;

export const PRESSED_OPACITY = 0.6;
