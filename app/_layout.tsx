export { CrashScreen as ErrorBoundary } from '@/components/shell/dead-ends';
export { RootLayout as default } from '@/components/shell/root-layout';
