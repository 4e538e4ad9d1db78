import type { ReactElement } from 'react';

import { ListGroup } from '../../ui/components/ListGroup';
import { ListRow } from '../../ui/components/ListRow';
import { SectionHeader } from '../../ui/components/SectionHeader';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../ui/navigation/routes';
import { DeleteAllRow } from './DeleteAllRow';

export function DataSection(): ReactElement {
  const { services, store } = useRuntime();
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  const lastBackupTimeMs = useObservable(store.lastBackupTimeMs);
  return (
    <>
      <SectionHeader title={t('settings.data.title')} detail={t('settings.data.detail')} />
      <ListGroup>
        <ListRow
          hasChevron
          icon="tray-arrow-up"
          title={t('backup.save.title')}
          value={
            lastBackupTimeMs === null
              ? t('backup.save.never')
              : formatter.formatAge(services.clock.getUnixTimeMs() - lastBackupTimeMs)
          }
          onPress={() => navigation.navigate('SaveBackup')}
        />
        <ListRow
          hasChevron
          icon="tray-arrow-down"
          title={t('backup.restore.title')}
          onPress={() => navigation.navigate('RestoreBackup')}
        />
        <ListRow
          hasChevron
          icon="information-outline"
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <DeleteAllRow />
      </ListGroup>
    </>
  );
}
