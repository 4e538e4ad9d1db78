import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Icon } from '../../../ui/components/Icon';
import { ListRow } from '../../../ui/components/ListRow';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';

const CREDITS = [
  {
    subject: 'data',
    holder: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { subject: 'schema', holder: '© OpenMapTiles', url: 'https://openmaptiles.org' },
  { subject: 'hosting', holder: 'OpenFreeMap', url: 'https://openfreemap.org' },
  { subject: 'terrain', holder: '© Mapterhorn', url: 'https://mapterhorn.com/attribution' },
] as const;

export function MapCreditsSheet({ onDismiss }: { readonly onDismiss: () => void }): ReactElement {
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  return (
    <BottomSheet title={t('map.credits.title')} onDismiss={onDismiss}>
      {CREDITS.map(({ subject, holder, url }) => (
        <ListRow
          key={subject}
          role="link"
          title={holder}
          subtitle={t(`map.credits.${subject}`)}
          trailing={<Icon name="open-in-new" size={20} color="onSurfaceVariant" />}
          onPress={() => void Linking.openURL(url).catch(showFailure)}
        />
      ))}
    </BottomSheet>
  );
}
