import type { ReactElement } from 'react';

import { NORTH_REFERENCES } from '../../store/settings';
import { ListGroup } from '../../ui/components/ListGroup';
import { ListRow } from '../../ui/components/ListRow';
import { SectionHeader } from '../../ui/components/SectionHeader';
import { GuidanceOutputSettings } from '../../ui/guidance/GuidanceOutputSettings';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useSettings } from '../../ui/hooks/useSettings';
import { useAppNavigation } from '../../ui/navigation/routes';
import { StepLengthRows } from '../track/StepLengthRows';
import { usePairing } from '../watch/usePairing';
import { OptionRow } from './OptionRow';
import { RefreshModeRow } from './RefreshModeRow';

export function NavigationSection(): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const settings = useSettings();
  const watchPairing = usePairing();
  return (
    <>
      <SectionHeader title={t('settings.sections.navigation')} />
      <ListGroup>
        <OptionRow
          icon="compass-outline"
          title={t('settings.north.title')}
          options={NORTH_REFERENCES.map((value) => ({
            value,
            label: t(`settings.north.${value}`),
            description: t(`settings.north.${value}Description`),
          }))}
          selectedValue={settings.northRef}
          onSelect={(northRef) => store.updateSettings({ northRef })}
        />
        <RefreshModeRow />
        <StepLengthRows />
        <ListRow
          hasChevron
          icon="map-outline"
          title={t('map.offlineMaps.title')}
          onPress={() => navigation.navigate('OfflineMaps')}
        />
        <ListRow
          hasChevron
          icon="watch"
          title={t('watch.title')}
          value={watchPairing.label}
          onPress={() => navigation.navigate('Watch')}
        />
      </ListGroup>
      <SectionHeader title={t('guidance.output.title')} />
      <GuidanceOutputSettings />
    </>
  );
}
