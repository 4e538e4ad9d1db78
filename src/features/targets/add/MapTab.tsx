import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCoordinates } from '../../../core/coordinates/formatCoordinates';
import type { LatLon } from '../../../core/geodesy/LatLon';
import type { TargetColour } from '../../../store/targets';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { CoordinateText } from '../../../ui/components/CoordinateText';
import { useIsCompactLayout } from '../../../ui/hooks/layoutHooks';
import { useAnnouncement } from '../../../ui/hooks/useAnnouncement';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { MapCanvas } from '../../map/canvas/MapCanvas';
import { MapPanel } from '../../map/MapPanel';
import { DistanceAndBearingText } from '../form/DistanceAndBearingText';
import { suggestPlaceName } from './ChosenPlace';
import type { SourceTabProps } from './useSourceInputs';

interface MapTabProps extends SourceTabProps {
  readonly pinColour: TargetColour;
}

/** A small phone shows one line, which leaves its height to the map. */
function PinSummary({ pin }: { readonly pin: LatLon | null }): ReactElement {
  const { t } = useLocalization();
  const hint = (
    <AppText variant="bodyMedium" color="onSurfaceVariant">
      {t('map.pinHint')}
    </AppText>
  );
  if (useIsCompactLayout()) {
    return pin ? <CoordinateText position={pin} variant="bodyMedium" /> : hint;
  }
  return (
    <View style={styles.texts}>
      <AppText variant="labelMedium" color="onSurfaceVariant">
        {t('map.droppedPin')}
      </AppText>
      {pin ? (
        <CoordinateText position={pin} variant="titleLarge" weight={400} />
      ) : (
        <AppText variant="titleLarge" weight={400}>
          {t('targets.map.noPin')}
        </AppText>
      )}
      {pin ? <DistanceAndBearingText destination={pin} /> : hint}
    </View>
  );
}

export function MapTab({
  inputs: { pin },
  changeInputs,
  choosePlace,
  pinColour,
}: MapTabProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const targets = useObservable(useRuntime().store.targets);
  useAnnouncement(pin && `${t('map.droppedPin')}, ${formatCoordinates(pin, 'decimal')}`);
  return (
    <>
      <MapCanvas
        hasPanel
        targets={targets}
        pin={pin}
        pinColour={pinColour}
        onDropPin={(position) => changeInputs({ pin: position })}
      />
      <MapPanel
        footer={
          <Button
            label={t('targets.map.usePin')}
            isDisabled={pin === null}
            onPress={() =>
              pin && choosePlace('map', { ...pin, name: suggestPlaceName(pin, localization) })
            }
          />
        }
      >
        <PinSummary pin={pin} />
      </MapPanel>
    </>
  );
}

const styles = StyleSheet.create({ texts: { gap: 3 } });
