import { type ReactElement, useState } from 'react';

import { EMPTY_OUTLINE } from '../../core/measure/outline';
import { ArGate, useIsArReady } from '../../ui/ar/ArGate';
import { useArAvailability } from '../../ui/ar/useArAvailability';
import { CameraFailureView } from '../../ui/camera/CameraFailureView';
import { IconButton } from '../../ui/components/IconButton';
import { TabPanel, TopTabs } from '../../ui/components/TopTabs';
import { DiscardGuard } from '../../ui/forms/DiscardGuard';
import { useScreenWakeLock } from '../../ui/hooks/screenActivity';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen } from '../../ui/layout/Screen';
import type { StackScreenProps } from '../../ui/navigation/routes';
import { ConfirmDialog } from '../../ui/overlays/ConfirmDialog';
import { DarkThemeScope } from '../../ui/theme/DarkThemeScope';
import { ArSessionView } from './ar/ArSessionView';
import { LevelTab } from './level/LevelTab';
import { RulerTab } from './ruler/RulerTab';

type TabName = 'ar' | 'ruler' | 'level';

export function MeasureScreen({ navigation }: StackScreenProps<'Measure'>): ReactElement {
  const { t } = useLocalization();
  const arCheck = useArAvailability();
  const isArReady = useIsArReady(arCheck);
  const [arError, setArError] = useState<Error | null>(null);
  const [requestedTab, setRequestedTab] = useState<TabName>('ar');
  const [unconfirmedTab, setUnconfirmedTab] = useState<TabName | null>(null);
  const [outline, setOutline] = useState(EMPTY_OUTLINE);
  useScreenWakeLock();

  const tabs: TabName[] =
    arCheck.availability === 'unsupported' ? ['ruler', 'level'] : ['ar', 'ruler', 'level'];
  const selectedTab = tabs.includes(requestedTab) ? requestedTab : tabs[0];
  const isCameraVisible = selectedTab === 'ar' && isArReady && arError === null;
  const hasUnsavedPoints = outline.anchors.length > 1;

  // The points belong to the AR session, which ends when its tab closes.
  function requestTab(tab: TabName): void {
    if (hasUnsavedPoints && tab !== 'ar') {
      setUnconfirmedTab(tab);
    } else {
      setRequestedTab(tab);
      setArError(null);
    }
  }

  const header = (
    <>
      <AppBar title={t('tools.measure.title')}>
        <IconButton
          icon="history"
          label={t('measure.history.title')}
          onPress={() => navigation.navigate('MeasurementHistory')}
        />
      </AppBar>
      <TopTabs
        options={tabs.map((value) => ({ value, label: t(`measure.tabs.${value}`) }))}
        selectedValue={selectedTab}
        isOverScene={isCameraVisible}
        onSelect={requestTab}
      />
    </>
  );

  return (
    <>
      {isCameraVisible ? (
        <DarkThemeScope>
          <ArSessionView
            header={header}
            outline={outline}
            onChangeOutline={setOutline}
            onError={setArError}
          />
        </DarkThemeScope>
      ) : (
        <Screen>
          {header}
          <TabPanel key={selectedTab}>
            {selectedTab === 'ar' && (
              <ArGate
                check={arCheck}
                cameraMessage={t('measure.ar.cameraMessage')}
                secondaryAction={{
                  label: t('measure.ar.useRuler'),
                  onPress: () => requestTab('ruler'),
                }}
              >
                {arError && (
                  <CameraFailureView cause={arError.message} onRetry={() => setArError(null)} />
                )}
              </ArGate>
            )}
            {selectedTab === 'ruler' && <RulerTab />}
            {selectedTab === 'level' && <LevelTab />}
          </TabPanel>
        </Screen>
      )}
      <DiscardGuard hasUnsavedInput={hasUnsavedPoints} />
      {unconfirmedTab !== null && (
        <ConfirmDialog
          icon="vector-polyline-remove"
          title={t('measure.ar.discardTitle')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          isDestructive
          onConfirm={() => setRequestedTab(unconfirmedTab)}
          onDismiss={() => setUnconfirmedTab(null)}
        />
      )}
    </>
  );
}
