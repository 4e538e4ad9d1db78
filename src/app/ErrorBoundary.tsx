import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { getErrorMessage } from '../core/errors/getErrorMessage';
import { useLocalization } from '../ui/hooks/useLocalization';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  readonly errorMessage: string | null;
}

/** A render error replaces the screens only. The runtime keeps recording and saving. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { errorMessage: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { errorMessage: getErrorMessage(error) };
  }

  override render(): ReactNode {
    const { errorMessage } = this.state;
    return errorMessage === null ? (
      this.props.children
    ) : (
      <CrashScreen cause={errorMessage} onRetry={() => this.setState({ errorMessage: null })} />
    );
  }
}

function CrashScreen(props: {
  readonly cause: string;
  readonly onRetry: () => void;
}): ReactElement {
  const { t } = useLocalization();
  return (
    <FailureScreen
      {...props}
      icon="alert-circle-outline"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
    />
  );
}
