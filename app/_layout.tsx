export { ErrorScreen as ErrorBoundary } from '@/components/data/ErrorScreen';
export { AppRoot as default } from '@/components/shell/AppRoot';
export { ReadingScreen as SuspenseFallback } from '@/components/ui/Reading';

// A reload on any screen has the board beneath it to go back to.
export const unstable_settings = { anchor: '(tabs)' };
