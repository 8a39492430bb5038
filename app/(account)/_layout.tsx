export { AccountLayout as default } from '@/shell/AccountLayout';

// Keeps the tabs beneath a screen that a link or a notification opens.
export const unstable_settings = { anchor: '(tabs)' };
