export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { field: 10, control: 14, card: 16, pill: 999 };

export const MIN_TOUCH_SIZE = 48;
export const MIN_RUN_TOUCH_SIZE = 56;
export const MAX_CONTENT_WIDTH = 680;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
