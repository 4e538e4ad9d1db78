import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/components/Chip';
import { ListGroup } from '../../ui/components/ListGroup';
import { ListRow } from '../../ui/components/ListRow';
import { ReadingRow } from '../../ui/components/ReadingRow';
import { useIsNarrowLayout } from '../../ui/hooks/layoutHooks';
import { useScreenWakeLock } from '../../ui/hooks/screenActivity';
import { useLiveValue } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { useAppNavigation } from '../../ui/navigation/routes';
import type { GnssState } from './model/GnssState';
import { ReceiverSection } from './receiver/ReceiverSection';
import { SignalChart } from './satellites/SignalChart';
import { SkyPlot } from './satellites/SkyPlot';
import { AccuracyCard } from './status/AccuracyCard';
import { StatusBanner } from './status/StatusBanner';
import { useStreamLabel } from './status/streamTexts';
import { UnsupportedView } from './status/UnsupportedView';
import { useGnssReceiver } from './useGnssReceiver';

/** Beyond this distance, the atmosphere above the base differs too much from that above the rover. */
const DISTANT_BASE_M = 50_000;

function ReceiverStatus({ state }: { readonly state: GnssState }): ReactElement {
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  const positionState = usePositionState();
  const correctionLabel = useStreamLabel(state.correctionStream);
  const { solution, satellites, baselineM } = state;
  useScreenWakeLock();
  return (
    <>
      <AccuracyCard solution={solution} positionState={positionState} />
      <StatusBanner state={state} positionState={positionState} />
      <SkyPlot satellites={satellites} />
      {satellites.length > 0 && <SignalChart satellites={satellites} />}
      <View>
        <ListGroup>
          <ListRow
            icon="access-point"
            title={t('gnss.corrections.title')}
            value={correctionLabel}
            hasChevron
            onPress={() => navigation.navigate('Corrections')}
          />
          {baselineM !== null && (
            <ReadingRow
              label={t('gnss.corrections.baseline')}
              caption={baselineM > DISTANT_BASE_M ? t('gnss.corrections.distantBase') : undefined}
              value={formatter.formatDistance(baselineM)}
            />
          )}
        </ListGroup>
        <ReceiverSection state={state} />
      </View>
    </>
  );
}

/** Renders about once a second, with each epoch. */
export function PrecisePositionScreen(): ReactElement {
  const { t } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const state = useLiveValue(useGnssReceiver().state);
  const badge = state.isSupported ? (
    <Chip tone="primary" icon="check" label={t('gnss.supported')} />
  ) : (
    <Chip tone="neutral" icon="cancel" label={t('gnss.unsupported.badge')} />
  );
  return (
    <Screen>
      <AppBar title={t('tools.gnss.title')}>
        {!isNarrow && <View style={styles.badge}>{badge}</View>}
      </AppBar>
      <ScreenContent style={styles.content}>
        {state.isSupported ? <ReceiverStatus state={state} /> : <UnsupportedView />}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { marginEnd: 12 },
  content: { paddingTop: 4, gap: 12 },
});
