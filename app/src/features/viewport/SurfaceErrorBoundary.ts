import { Component, type ReactNode } from 'react';

interface SurfaceErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

/** Keeps a failure of the GL surface from taking the screen around it down. */
export class SurfaceErrorBoundary extends Component<SurfaceErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  override render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}
