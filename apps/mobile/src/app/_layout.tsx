export { RouteErrorBoundary as ErrorBoundary } from '../features/shell/RecoveryScreen.tsx';
export { RootLayout as default } from '../features/shell/RootLayout.tsx';

/** Puts the tabs behind a screen that a link opens, so that it can go back. */
export const unstable_settings = { anchor: '(tabs)' };
