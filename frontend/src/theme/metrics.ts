export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export type Spacing = keyof typeof SPACING;

export const RADII = { chip: 10, input: 12, button: 14, card: 18, sheet: 24, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const MAX_CONTENT_WIDTH = 680;
export const TABLET_MIN_WIDTH = 768;
export const COMPACT_MAX_WIDTH = 359;
