export const GUTTER = 20;
export const MIN_TOUCH_SIZE = 44;
export const CONTENT_MAX_WIDTH = 680;
export const TABLET_MIN_WIDTH = 768;

export const RADIUS = { small: 8, row: 12, card: 16, sheet: 28, pill: 999 } as const;

export const SHADOW = {
  card: '0 1px 3px #2c241624',
  floating: '0 3px 10px #2c241638',
} as const;

export const DURATION_MS = { short: 150, enter: 300, exit: 250, pulse: 700 } as const;

/** Spreads into a content container: the page gutter, and a centered column on wide screens. */
export const PAGE_COLUMN = {
  width: '100%',
  maxWidth: CONTENT_MAX_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
} as const;
