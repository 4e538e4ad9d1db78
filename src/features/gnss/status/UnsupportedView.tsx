import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCoordinates } from '../../../core/coordinates/formatCoordinates';
import type { Position } from '../../../runtime/position/PositionState';
import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { CoordinateText } from '../../../ui/components/CoordinateText';
import { IconButton } from '../../../ui/components/IconButton';
import { ListRow } from '../../../ui/components/ListRow';
import { LocationBanner } from '../../../ui/components/LocationBanner';
import { StateView } from '../../../ui/components/StateView';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useSettings } from '../../../ui/hooks/useSettings';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { SurveyCollectionCard } from '../boundary/SurveyCollectionCard';
import { getSystemPosition } from '../model/getSystemPosition';

function SystemPositionCard({ position }: { readonly position: Position }): ReactElement {
  const { feedback, services } = useRuntime();
  const { t, formatter } = useLocalization();
  const { coordinateFormat } = useSettings();

  function copyCoordinates(): void {
    services.clipboard.writeText(formatCoordinates(position, coordinateFormat));
    feedback.showToast({ message: t('common.copied') });
  }

  return (
    <Card>
      <ListRow
        icon="crosshairs-gps"
        title={<CoordinateText position={position} variant="titleMedium" />}
        subtitle={`${t('gnss.standardPosition')} · ${formatter.formatAccuracy(position.accuracyM).text}`}
        trailing={
          <View style={styles.copyButton}>
            <IconButton
              icon="content-copy"
              color="onSurfaceVariant"
              label={t('common.actions.copy')}
              onPress={copyCoordinates}
            />
          </View>
        }
      />
    </Card>
  );
}

export function UnsupportedView(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const positionState = usePositionState();
  const position = getSystemPosition(positionState);
  return (
    <>
      {position ? (
        <SystemPositionCard position={position} />
      ) : (
        <LocationBanner state={positionState} />
      )}
      <SurveyCollectionCard />
      <StateView
        icon="satellite-variant"
        tone="neutral"
        title={t('gnss.unsupported.title')}
        message={t('gnss.unsupported.message')}
      >
        <Button
          variant="tonal"
          icon="antenna"
          label={t('gnss.receiver.enable')}
          onPress={() => navigation.navigate('Receiver')}
          style={styles.receiverButton}
        />
      </StateView>
    </>
  );
}

const styles = StyleSheet.create({
  copyButton: { marginEnd: -12 },
  receiverButton: { alignSelf: 'stretch', marginTop: 12 },
});
