import type { ReactElement } from 'react';

import { useLocalization } from '../../ui/hooks/useLocalization';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen } from '../../ui/layout/Screen';
import { QiblaAccuracyChip } from './QiblaAccuracyChip';
import { QiblaView } from './QiblaView';

export function QiblaScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen>
      <AppBar title={t('qibla.title')}>
        <QiblaAccuracyChip />
      </AppBar>
      <QiblaView />
    </Screen>
  );
}
