import { Component } from 'react';

import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';

class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen title="Pulsemark" subtitle="Code timer and resuscitation log">
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Nothing you logged is lost, and a running code keeps its time."
          actionLabel="Try again"
          onAction={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}

export default ErrorBoundary;
