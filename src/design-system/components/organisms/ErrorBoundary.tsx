import { Component, type ErrorInfo, type PropsWithChildren } from 'react';
import { ErrorState } from '../molecules/ErrorState';
import { Screen } from './Screen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: Error, errorInfo: ErrorInfo) => void;
}

/** Reports a render error and offers to remount its children. Needs a `SafeAreaProvider`. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error, errorInfo: ErrorInfo) {
    this.props.onError(error, errorInfo);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState
          title="Something went wrong"
          message="That’s on us. Let’s give it another go."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
