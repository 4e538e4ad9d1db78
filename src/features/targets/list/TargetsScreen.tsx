import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '../../../ui/components/Action';
import { Button } from '../../../ui/components/Button';
import { StateView } from '../../../ui/components/StateView';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { TabHeader } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { TargetList } from './TargetList';

export function TargetsScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const targets = useObservable(useRuntime().store.targets);
  const addAction: Action = {
    icon: 'plus',
    label: t('targets.add'),
    onPress: () => navigation.navigate('AddTarget'),
  };
  return (
    <Screen>
      <TabHeader title={t('targets.title')} />
      {targets.length === 0 ? (
        <ScreenContent>
          <StateView
            icon="map-marker-plus-outline"
            tone="primary"
            title={t('targets.empty.title')}
            message={t('targets.empty.message')}
            primaryAction={addAction}
          />
        </ScreenContent>
      ) : (
        <>
          <TargetList targets={targets} />
          <Button {...addAction} style={styles.floatingButton} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    end: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    maxWidth: '90%',
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: RADII.card,
  },
});
