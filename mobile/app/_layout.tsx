export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';
export { RootStack as default } from '@/components/shell/RootStack';
