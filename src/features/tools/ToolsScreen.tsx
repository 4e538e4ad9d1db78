import type { ReactElement } from 'react';

import { IconTile } from '../../ui/components/IconTile';
import { ListGroup } from '../../ui/components/ListGroup';
import { ListRow } from '../../ui/components/ListRow';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { TabHeader } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { useAppNavigation } from '../../ui/navigation/routes';

export function ToolsScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <TabHeader title={t('tools.title')} />
      <ScreenContent>
        <ListGroup>
          <ListRow
            leading={<IconTile icon="cog-outline" />}
            title={t('tools.settings.title')}
            subtitle={t('tools.settings.description')}
            hasChevron
            onPress={() => navigation.navigate('Settings')}
          />
        </ListGroup>
      </ScreenContent>
    </Screen>
  );
}
