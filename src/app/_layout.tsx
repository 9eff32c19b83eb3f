export { RootLayout as default } from '../features/shell/root-layout';
export { ErrorScreen as ErrorBoundary } from '../features/shell/error-screen';
