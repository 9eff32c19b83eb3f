export { ParentLayout as default } from '../../features/parent/parent-layout';
// The gate renders in this layout, and the root stack's error boundary wraps screens only.
export { ErrorScreen as ErrorBoundary } from '../../features/shell/error-screen';
