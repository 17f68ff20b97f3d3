export { AppRoot as default } from '@features/shell/AppRoot';

// A link straight to any screen still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
