import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCoordinates } from '../../../core/coordinates/formatCoordinates';
import type { TargetColour } from '../../../store/targets';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { CoordinateText } from '../../../ui/components/CoordinateText';
import { useAnnouncement } from '../../../ui/hooks/useAnnouncement';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { MapCanvas } from '../../map/canvas/MapCanvas';
import { DistanceAndBearingText } from '../form/DistanceAndBearingText';
import { suggestPlaceName } from './ChosenPlace';
import type { SourceTabProps } from './useSourceInputs';

interface MapTabProps extends SourceTabProps {
  readonly pinColour: TargetColour;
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
        targets={targets}
        pin={pin}
        pinColour={pinColour}
        onDropPin={(position) => changeInputs({ pin: position })}
      />
      <Card style={styles.panel}>
        <View style={styles.texts}>
          <AppText variant="labelMedium" color="onSurfaceVariant">
            {t('map.droppedPin')}
          </AppText>
          {pin ? (
            <>
              <CoordinateText position={pin} variant="titleLarge" weight={400} />
              <DistanceAndBearingText destination={pin} />
            </>
          ) : (
            <>
              <AppText variant="titleLarge" weight={400}>
                {t('targets.map.noPin')}
              </AppText>
              <AppText variant="bodyMedium" color="onSurfaceVariant">
                {t('map.pinHint')}
              </AppText>
            </>
          )}
        </View>
        <Button
          label={t('targets.map.usePin')}
          isDisabled={pin === null}
          onPress={() =>
            pin && choosePlace('map', { ...pin, name: suggestPlaceName(pin, localization) })
          }
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 16,
    padding: SCREEN_MARGIN,
    paddingBottom: 8,
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderBottomWidth: 0,
  },
  texts: { gap: 3, paddingHorizontal: 4, paddingTop: 4 },
});
