export { RootLayout as default } from '@/screens/root';
export { FatalErrorScreen as ErrorBoundary } from '@/screens/root/fatal-error';
