import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BackgroundBanner } from '../../../ui/components/BackgroundBanner';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';

interface SetupLayoutProps extends PropsWithChildren {
  readonly tabs: ReactElement;
  readonly submitButton: ReactElement;
}

export function SetupLayout({ tabs, submitButton, children }: SetupLayoutProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen footer={submitButton}>
      <AppBar title={t('tools.link.title')} />
      <ScreenContent style={styles.content}>
        {tabs}
        <BackgroundBanner />
        {children}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, paddingBottom: 0, gap: 14 },
});
