import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/components/Chip';
import { IconButton } from '../../ui/components/IconButton';
import { TabPanel, TopTabs } from '../../ui/components/TopTabs';
import { useIsNarrowLayout } from '../../ui/hooks/layoutHooks';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { TabHeader } from '../../ui/layout/AppBar';
import { Screen } from '../../ui/layout/Screen';
import { useAppNavigation } from '../../ui/navigation/routes';
import { PlaceChooser } from '../observer/PlaceChooser';
import { QiblaAccuracyChip } from '../qibla/QiblaAccuracyChip';
import { QiblaView } from '../qibla/QiblaView';
import { EventsTab } from './events/EventsTab';
import { MoonTab } from './moon/MoonTab';
import { ObserverGate } from './ObserverGate';
import { OrbitsTab } from './orbits/OrbitsTab';
import { TonightTab } from './tonight/TonightTab';

const TABS = ['tonight', 'moon', 'events', 'orbits', 'qibla'] as const;
type SkyTab = (typeof TABS)[number];

const OBSERVER_TABS = { tonight: TonightTab, moon: MoonTab, events: EventsTab };

function TabContent({ tab }: { readonly tab: SkyTab }): ReactElement {
  if (tab === 'orbits') {
    return <OrbitsTab />;
  }
  if (tab === 'qibla') {
    return <QiblaView />;
  }
  const ObserverTab = OBSERVER_TABS[tab];
  return <ObserverGate>{(view) => <ObserverTab {...view} />}</ObserverGate>;
}

export function SkyScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const [tab, setTab] = useState<SkyTab>('tonight');
  const [isChoosingPlace, setIsChoosingPlace] = useState(false);
  const mapAction = {
    icon: 'telescope',
    label: t('sky.openMap'),
    onPress: () => navigation.navigate('SkyMap'),
  } as const;

  return (
    <Screen>
      <TabHeader title={t('common.tabs.sky')}>
        {tab in OBSERVER_TABS && (
          <IconButton
            icon="map-marker-outline"
            color="onSurfaceVariant"
            label={t('skyObjects.observer.choose')}
            onPress={() => setIsChoosingPlace(true)}
          />
        )}
        {tab === 'qibla' ? (
          <QiblaAccuracyChip />
        ) : (
          <>
            <IconButton
              icon="magnify"
              color="onSurfaceVariant"
              label={t('sky.search.title')}
              onPress={() => navigation.navigate('SkySearch')}
            />
            <View style={styles.mapAction}>
              {isNarrow ? (
                <IconButton {...mapAction} variant="tonal" color="primary" />
              ) : (
                <Chip {...mapAction} tone="primary" />
              )}
            </View>
          </>
        )}
      </TabHeader>
      <TopTabs
        options={TABS.map((value) => ({ value, label: t(`sky.tabs.${value}`) }))}
        selectedValue={tab}
        onSelect={setTab}
      />
      <TabPanel key={tab}>
        <TabContent tab={tab} />
      </TabPanel>
      {isChoosingPlace && (
        <PlaceChooser purpose="planning" onDismiss={() => setIsChoosingPlace(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mapAction: { marginStart: 4, marginEnd: 12 },
});
