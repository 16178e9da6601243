export { CrashScreen as ErrorBoundary } from '@/shell/failure-screens';
export { RootLayout as default } from '@/shell/root-layout';
