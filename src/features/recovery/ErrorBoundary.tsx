import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

type ErrorBoundaryState = { failure: { error: unknown } | null };

/** Replaces a screen that threw during render. Recovering remounts the children. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    return failure ? (
      <RecoveryScreen error={failure.error} onRecover={() => this.setState({ failure: null })} />
    ) : (
      this.props.children
    );
  }
}
