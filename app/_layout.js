export { CrashScreen as ErrorBoundary } from '@src/navigation/CrashScreen';
export { RootLayout as default } from '@src/navigation/RootLayout';

// A deep link opens above the tabs, so Back leads into the app.
export const unstable_settings = { anchor: '(tabs)' };
