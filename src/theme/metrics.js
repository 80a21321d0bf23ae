export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radii = { card: 16, button: 12, chip: 10, round: 999 };

export const SCREEN_PADDING = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
export const MIN_ROW_HEIGHT = 60;
