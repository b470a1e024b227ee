export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 8, button: 12, card: 16, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Tablets and browsers show a column of this width. */
export const MAX_CONTENT_WIDTH = 640;

export const shadow = {
  card: '0 1px 4px rgba(15, 23, 42, 0.06)',
  overlay: '0 8px 24px rgba(15, 23, 42, 0.12)',
} as const;
