import {Component, type ReactNode} from 'react';
import {CrashScreen} from 'screens/CrashScreen';
import {reportError} from 'services/crashReports';
import {onFatalError} from 'services/recovery';

interface State {
  crashed: boolean;
}

/** A class, since React has no hook for catching errors. */
export class CrashBoundary extends Component<{children: ReactNode}, State> {
  override state = {crashed: false};
  private stopListening?: () => void;

  static getDerivedStateFromError(): State {
    return {crashed: true};
  }

  override componentDidMount(): void {
    this.stopListening = onFatalError((error) => {
      reportError(error);
      this.setState({crashed: true});
    });
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  override componentWillUnmount(): void {
    this.stopListening?.();
  }

  private recover = () => this.setState({crashed: false});

  override render(): ReactNode {
    return this.state.crashed ? (
      <CrashScreen onRecovered={this.recover} />
    ) : (
      this.props.children
    );
  }
}
