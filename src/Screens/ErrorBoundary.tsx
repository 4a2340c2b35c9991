import { Component, type ReactNode } from "react";
import { ErrorState } from "../Components/ErrorState.tsx";
import { Screen } from "../Components/Screen.tsx";

type Props = { children: ReactNode };

/** Replaces a tree that failed to render. Retry mounts it again from its first screen. */
export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen scroll>
        <ErrorState
          message="Tetherline couldn’t show this screen. Everything you saved is safe."
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </Screen>
    );
  }
}
