import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeLeg } from '../../../runtime/destinations/Leg';
import { AppText } from '../../../ui/components/AppText';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { IconButton } from '../../../ui/components/IconButton';
import { LocationBanner } from '../../../ui/components/LocationBanner';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useEntity } from '../../../ui/hooks/useObservable';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { OverflowMenu } from '../../../ui/overlays/ActionMenu';
import { ExpandButton } from '../../map/canvas/ExpandButton';
import { createTargetDestination } from '../model/targetDestinations';
import { TargetPhoto } from '../TargetPhoto';
import { useRouteTarget } from '../useRouteTarget';
import { useTargetActions } from '../useTargetActions';
import { ShareTargetSheet } from './ShareTargetSheet';
import { TargetMap } from './TargetMap';
import { TargetMeasurements } from './TargetMeasurements';
import { TargetProperties } from './TargetProperties';
import { TargetReadings } from './TargetReadings';

export function TargetDetailScreen({
  navigation,
  route,
}: StackScreenProps<'TargetDetail'>): ReactElement | null {
  const { targetId } = route.params;
  const { t } = useLocalization();
  const target = useRouteTarget(targetId);
  const collection = useEntity(useRuntime().store.collections, target?.collectionId ?? null);
  const positionState = usePositionState();
  const { listActions, dialog } = useTargetActions();
  const [isSharing, setIsSharing] = useState(false);

  if (target === undefined) {
    return null;
  }
  const destination = createTargetDestination(target);
  return (
    <Screen
      footer={
        <Button
          icon="navigation"
          label={t('targets.detail.navigate')}
          onPress={() => navigation.navigate('Navigate', { destinationId: destination.id })}
        />
      }
    >
      <AppBar>
        <IconButton
          icon="pencil-outline"
          label={t('targets.edit')}
          onPress={() => navigation.navigate('EditTarget', { targetId })}
        />
        <OverflowMenu actions={listActions(target)} />
      </AppBar>
      <ScreenContent style={styles.content}>
        <View style={styles.header}>
          <DestinationBadge destination={target} size={52} />
          <View style={styles.titles}>
            <AppText role="heading" variant="headlineMedium">
              {target.name}
            </AppText>
            {collection && (
              <AppText variant="bodyMedium" color="onSurfaceVariant">
                {collection.name}
              </AppText>
            )}
          </View>
        </View>
        <TargetMap target={target} isStatic>
          <ExpandButton onPress={() => navigation.navigate('TargetMap', { targetId })} />
        </TargetMap>
        <LocationBanner state={positionState} />
        <TargetReadings leg={computeLeg(positionState, destination)} />
        {target.photoUri !== null && <TargetPhoto path={target.photoUri} height={200} />}
        <TargetProperties target={target} />
        <ButtonRow>
          <Button
            variant="tonal"
            icon="camera-outline"
            label={t('cameraOverlay.title')}
            onPress={() => navigation.navigate('CameraOverlay', { destinationId: destination.id })}
          />
          <Button
            variant="tonal"
            icon="qrcode"
            label={t('targets.share.action')}
            onPress={() => setIsSharing(true)}
          />
        </ButtonRow>
        <TargetMeasurements target={target} />
      </ScreenContent>
      {dialog}
      {isSharing && <ShareTargetSheet target={target} onDismiss={() => setIsSharing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: 4 },
  titles: { flex: 1 },
});
