export { fontFamilies } from './fonts';
export { floatingSurface, useAppTheme, type AppTheme } from './themes';
export { MAX_CONTENT_WIDTH_DP, radius, spacing, TOUCH_TARGET_DP } from './tokens';
