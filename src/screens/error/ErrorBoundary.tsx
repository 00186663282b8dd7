import { Component, type ReactNode } from 'react';
import type { Services } from '../../services/Services';
import { ErrorScreen } from './ErrorScreen';

type ErrorBoundaryProps = { logError: Services['logError']; children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

/** The stores live above this boundary, so a run continues through a rendering error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.logError('Render screen', error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen kind="renderError" onRetry={() => this.setState({ hasError: false })} />;
  }
}
