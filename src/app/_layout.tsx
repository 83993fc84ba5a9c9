export { AppFrame as default } from '@/features/shell/app-frame';
export { CrashPage as ErrorBoundary } from '@/features/shell/crash-page';
