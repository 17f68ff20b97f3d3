export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 18, pill: 999 } as const;

export const TOUCH_TARGET_DP = 48;

/** Lists, forms and sheets stop growing here, so that lines stay readable on a tablet. */
export const MAX_CONTENT_WIDTH_DP = 680;
