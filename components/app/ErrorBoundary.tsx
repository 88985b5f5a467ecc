import { Component, type PropsWithChildren } from "react";

import { Screen } from "@/components/ui/Screen";
import { StateView } from "@/components/ui/StateView";
import { getStrings } from "@/stores/preferences";

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: Error) => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    const { common, states } = getStrings();
    return (
      <Screen>
        <StateView
          icon="alert-circle-outline"
          tone="red"
          title={states.crashTitle}
          message={states.crashMessage}
          action={{
            label: common.retry,
            icon: "refresh",
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
