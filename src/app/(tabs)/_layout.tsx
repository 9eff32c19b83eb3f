export { TabsLayout as default } from '../../features/shell/tabs-layout';
export { ErrorScreen as ErrorBoundary } from '../../features/shell/error-screen';
