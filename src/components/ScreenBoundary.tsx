import { t } from '@lingui/core/macro';
import { Component, type ReactNode } from 'react';
import { goHome } from '@/lib/navigation';
import { FailureScreen } from './FailureScreen';

interface State {
  crash: { error: unknown } | null;
}

/** Keeps a crash within its screen, so that the rest of the app stays in reach. */
export class ScreenBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { crash: null };

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  clearCrash = (): void => this.setState({ crash: null });

  // The navigator may be inside this boundary, and it cannot navigate until it is mounted again.
  returnHome = (): void => this.setState({ crash: null }, goHome);

  render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return (
      <FailureScreen
        title={t`This screen ran into a problem`}
        error={crash.error}
        onRetry={this.clearCrash}
        onHome={this.returnHome}
      />
    );
  }
}
