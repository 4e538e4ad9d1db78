import type { PropsWithChildren, ReactElement } from 'react';

import type { IconName } from '../ui/components/Icon';
import { StateView } from '../ui/components/StateView';
import { useLocalization } from '../ui/hooks/useLocalization';
import { Screen, ScreenContent } from '../ui/layout/Screen';

interface FailureScreenProps extends PropsWithChildren {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  /** The technical error message, for a bug report. */
  readonly cause: string;
  readonly onRetry?: () => void;
}

export function FailureScreen({
  cause,
  onRetry,
  children,
  ...stateProps
}: FailureScreenProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen>
      <ScreenContent>
        <StateView
          {...stateProps}
          tone="error"
          details={cause}
          primaryAction={onRetry && { label: t('common.actions.retry'), onPress: onRetry }}
        >
          {children}
        </StateView>
      </ScreenContent>
    </Screen>
  );
}
