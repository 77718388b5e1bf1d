export { RootLayout as default } from '../src/components/navigation/RootLayout';
export { ErrorScreen as ErrorBoundary } from '../src/components/navigation/ErrorScreen';
