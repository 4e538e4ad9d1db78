import type { ReactElement } from 'react';

import type { Action } from '../../ui/components/Action';
import type { IconName } from '../../ui/components/Icon';
import { StateView } from '../../ui/components/StateView';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';

interface NoDestinationViewProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  readonly action?: Action;
}

export function NoDestinationView({ action, ...stateProps }: NoDestinationViewProps): ReactElement {
  return (
    <Screen>
      <AppBar navigationIcon="close" />
      <ScreenContent>
        <StateView {...stateProps} tone="neutral" primaryAction={action} />
      </ScreenContent>
    </Screen>
  );
}
