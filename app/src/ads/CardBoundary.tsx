import { Component, type ReactNode } from 'react';
import { reportError } from '../platform/crashReporter';

interface Props {
  children: ReactNode;
}

/** A card that throws leaves a gap, and the feed goes on. */
export class CardBoundary extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    reportError(error, 'drawing an ad');
  }

  override render() {
    return this.state.hasCrashed ? null : this.props.children;
  }
}
