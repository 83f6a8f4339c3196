import { Component, type ReactNode } from 'react';

import { EmptyState } from './EmptyState';

type Props = Readonly<{
  onError: (error: Error) => void;
  /** Puts the message inside whatever should stay usable, such as a header with its way back. */
  frame: (message: ReactNode) => ReactNode;
  children: ReactNode;
}>;

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return this.props.frame(
      <EmptyState
        icon="alert-circle-outline"
        tone="bad"
        title="This screen could not be shown"
        message="Your saved work and drafts are safe on this device."
        action={{ label: 'Try again', onPress: () => this.setState({ failed: false }) }}
      />,
    );
  }
}
