import type { ReactElement } from 'react';

import { useLocalization } from '../../ui/hooks/useLocalization';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { DataSection } from './DataSection';
import { DisplaySection } from './DisplaySection';
import { NavigationSection } from './NavigationSection';

export function SettingsScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen>
      <AppBar title={t('settings.title')} />
      <ScreenContent>
        <DisplaySection />
        <NavigationSection />
        <DataSection />
      </ScreenContent>
    </Screen>
  );
}
