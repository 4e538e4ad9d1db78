import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackgroundBanner } from '../../ui/components/BackgroundBanner';
import { Button } from '../../ui/components/Button';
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
import { SurveyCollectionCard } from './boundary/SurveyCollectionCard';
import type { GnssState } from './model/GnssState';
import { ReceiverSection } from './receiver/ReceiverSection';
import { SignalChart } from './satellites/SignalChart';
import { SkyPlot } from './satellites/SkyPlot';
import { AccuracyCard } from './status/AccuracyCard';
import { StatusBanner } from './status/StatusBanner';
import { getRoverName, useStreamLabel } from './status/streamTexts';
import { UnsupportedView } from './status/UnsupportedView';
import { useGnssReceiver, useSelectedRover } from './useGnssReceiver';

/** Beyond this distance, the atmosphere above the base differs too much from that above the rover. */
const DISTANT_BASE_M = 50_000;

function ReceiverStatus({ state }: { readonly state: GnssState }): ReactElement {
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  const positionState = usePositionState();
  const rover = useSelectedRover();
  const isNarrow = useIsNarrowLayout();
  const correctionLabel = useStreamLabel(state.correctionStream);
  const { fix, satellites, baselineM } = state;
  useScreenWakeLock();
  return (
    <>
      <AccuracyCard roverFix={fix} positionState={positionState} />
      <StatusBanner state={state} />
      <BackgroundBanner />
      <SurveyCollectionCard />
      <ListGroup>
        <ListRow
          icon="antenna"
          title={t('gnss.receiver.title')}
          value={getRoverName(rover, t)}
          hasChevron
          onPress={() => navigation.navigate('Receiver')}
        />
        <ListRow
          icon="access-point"
          title={t('gnss.corrections.title')}
          {...(isNarrow ? { subtitle: correctionLabel } : { value: correctionLabel })}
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
      <SkyPlot satellites={satellites} />
      {satellites.length > 0 && <SignalChart satellites={satellites} />}
      <ReceiverSection state={state} />
    </>
  );
}

/** Confirms only what the rover has shown by its data. */
function SupportBadge({ state }: { readonly state: GnssState }): ReactElement | null {
  const { t } = useLocalization();
  const { isSupported, capabilities, receiverStream } = state;
  if (!isSupported) {
    return <Chip tone="neutral" icon="cancel" label={t('gnss.unsupported.badge')} />;
  }
  if (receiverStream.status === 'receiving') {
    return <Chip tone="primary" icon="check" label={t('gnss.receiver.connected')} />;
  }
  return receiverStream.status === 'off' && capabilities.rawSignals === true ? (
    <Chip tone="primary" icon="check" label={t('gnss.supported')} />
  ) : null;
}

/** Renders with each epoch: once a second, or up to five times with an NMEA receiver. */
export function PrecisePositionScreen(): ReactElement {
  const { t } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const navigation = useAppNavigation();
  const state = useLiveValue(useGnssReceiver().state);
  const footer = (
    <Button
      icon="plus"
      label={t('survey.point.action')}
      onPress={() => navigation.navigate('AveragePoint')}
    />
  );
  return (
    <Screen footer={footer}>
      <AppBar title={t('tools.gnss.title')}>
        {!isNarrow && (
          <View style={styles.badge}>
            <SupportBadge state={state} />
          </View>
        )}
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
