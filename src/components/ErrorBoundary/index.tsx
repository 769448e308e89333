import {ErrorState} from 'components/ErrorState';
import {Screen} from 'components/Screen';
import {t} from 'i18n';
import {Component, type ReactNode} from 'react';
import type {CrashReporter} from 'services/crash-reporter/CrashReporter';

type Props = {crashReporter: CrashReporter; children: ReactNode};

type State = {hasError: boolean};

export class ErrorBoundary extends Component<Props, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          onRetry={() => this.setState({hasError: false})}
        />
      </Screen>
    );
  }
}
