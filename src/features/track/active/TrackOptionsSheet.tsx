import type { ReactElement } from 'react';

import { useArAvailability } from '../../../ui/ar/useArAvailability';
import { ListGroup } from '../../../ui/components/ListGroup';
import { SwitchRow } from '../../../ui/components/SwitchRow';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { dismissAndRun } from '../../../ui/overlays/overlayState';
import { CheckpointList } from '../CheckpointList';
import type { ActiveTrack } from '../model/ActiveTrack';
import { StepLengthRows } from '../StepLengthRows';
import { BackdropControl, FloorHeightRow } from '../trackOptions';

interface TrackOptionsSheetProps {
  readonly track: ActiveTrack;
  readonly usesCamera: boolean;
  readonly onCameraChange: (usesCamera: boolean) => void;
  readonly onDismiss: () => void;
}

export function TrackOptionsSheet({
  track,
  usesCamera,
  onCameraChange,
  onDismiss,
}: TrackOptionsSheetProps): ReactElement {
  const { t } = useLocalization();
  const { availability } = useArAvailability();
  const { floorHeightM, hasCoordinates } = useLiveReading(track.status, ({ state }) => ({
    floorHeightM: state.altimeter && state.floorHeightM,
    hasCoordinates: state.origin !== null,
  }));
  return (
    <BottomSheet title={t('track.options.title')} onDismiss={onDismiss}>
      <BackdropControl hasCoordinates={hasCoordinates} />
      <ListGroup>
        {floorHeightM !== null && (
          <FloorHeightRow
            floorHeightM={floorHeightM}
            onChange={(heightM) => track.setFloorHeight(heightM)}
          />
        )}
        <StepLengthRows />
        {availability !== 'unsupported' && (
          <SwitchRow
            icon="camera-outline"
            title={t('track.camera.title')}
            subtitle={t('track.camera.detail')}
            isOn={usesCamera}
            onChange={(isOn) => dismissAndRun(onDismiss, () => onCameraChange(isOn))}
          />
        )}
      </ListGroup>
      <CheckpointList trackId={track.getMetadata().id} />
    </BottomSheet>
  );
}
