export { MainLayout as default } from '../../src/components/navigation/MainLayout';

// Puts the tabs below a screen that a deep link opens.
export const unstable_settings = { anchor: '(tabs)' };
