export { RootErrorBoundary as ErrorBoundary, RootLayout as default } from '@/features/shell/RootLayout';

// A screen opened by a link has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
