import { ErrorBoundary } from 'react-error-boundary';
import CrashPage from '../screens/shared/CrashPage.js';

/** A screen that throws takes down only itself. */
export default function screenGuard({ children }) {
    return <ErrorBoundary FallbackComponent={CrashPage}>{children}</ErrorBoundary>;
}
