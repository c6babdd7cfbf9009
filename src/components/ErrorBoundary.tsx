import { Component, type ComponentType, type ReactNode } from 'react';

type Props = { Fallback: ComponentType<{ onReset: () => void }>; children: ReactNode };
type State = { hasError: boolean };

/** Replaces its children with `Fallback` after a render error. `onReset` mounts them again. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    const { Fallback, children } = this.props;
    return this.state.hasError ? <Fallback onReset={() => this.setState({ hasError: false })} /> : children;
  }
}
