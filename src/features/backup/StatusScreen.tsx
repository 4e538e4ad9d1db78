import type { PropsWithChildren, ReactElement } from 'react';

import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';

/** The frame of a step that has no form. */
export function StatusScreen({
  title,
  children,
}: PropsWithChildren<{ readonly title: string }>): ReactElement {
  return (
    <Screen>
      <AppBar title={title} />
      <ScreenContent>{children}</ScreenContent>
    </Screen>
  );
}
