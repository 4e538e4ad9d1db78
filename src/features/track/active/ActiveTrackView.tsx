import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useArAvailability } from '../../../ui/ar/useArAvailability';
import type { Action } from '../../../ui/components/Action';
import { ListGroup } from '../../../ui/components/ListGroup';
import { SwitchRow } from '../../../ui/components/SwitchRow';
import { GuidanceOutputSettings } from '../../../ui/guidance/GuidanceOutputSettings';
import { useScreenWakeLock } from '../../../ui/hooks/screenActivity';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { Screen } from '../../../ui/layout/Screen';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { dismissAndRun } from '../../../ui/overlays/overlayState';
import { ToastAnchor } from '../../../ui/overlays/ToastHost';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { MapButton } from '../../map/canvas/MapButton';
import { CheckpointList } from '../CheckpointList';
import { GuidanceCard } from '../guidance/GuidanceCard';
import { ReturnButtons } from '../guidance/ReturnButtons';
import { ReturnHeader } from '../guidance/ReturnHeader';
import { RouteProgress } from '../guidance/RouteProgress';
import type { ActiveTrack } from '../model/ActiveTrack';
import type { TrackPhase } from '../model/TrackRecorder';
import { LiveSourceChip } from '../SourceChip';
import { StepLengthRows } from '../StepLengthRows';
import { BackdropControl, FloorHeightRow } from '../trackOptions';
import { CameraAid } from './CameraAid';
import { LiveReadings } from './LiveReadings';
import { LiveTrail } from './LiveTrail';
import { RecordingButtons } from './RecordingButtons';
import { RecordingHeader } from './RecordingHeader';
import { TrackNotice } from './TrackNotice';

interface TrackOptionsSheetProps {
  readonly track: ActiveTrack;
  readonly usesCamera: boolean;
  readonly onCameraChange: (usesCamera: boolean) => void;
  readonly onDismiss: () => void;
}

function TrackOptionsSheet({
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
      <GuidanceOutputSettings />
      <CheckpointList trackId={track.getMetadata().id} />
    </BottomSheet>
  );
}

interface ActiveTrackViewProps {
  readonly track: ActiveTrack;
  readonly phase: Exclude<TrackPhase, 'inactive' | 'opening'>;
}

/** One layout for all phases, so that the drawing and the camera persist across them. */
export function ActiveTrackView({ track, phase }: ActiveTrackViewProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const [usesCamera, setUsesCamera] = useState(false);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const [showsWholeRoute, setShowsWholeRoute] = useState(false);
  const isReturning = phase === 'returning';
  const isSensing = isReturning || phase === 'recording';
  const panelColors = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  useScreenWakeLock(isReturning);

  const optionsAction: Required<Action> = {
    icon: 'tune-variant',
    label: t('track.options.title'),
    onPress: () => setAreOptionsOpen(true),
  };
  const recordingToolbar = (
    <>
      <LiveSourceChip track={track} />
      <MapButton {...optionsAction} />
    </>
  );
  return (
    <Screen>
      {isReturning ? (
        <ReturnHeader track={track} optionsAction={optionsAction} />
      ) : (
        <RecordingHeader track={track} phase={phase} />
      )}
      {usesCamera && isSensing && (
        <CameraAid track={track} onTurnOff={() => setUsesCamera(false)} />
      )}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {isReturning && <GuidanceCard track={track} />}
        {isSensing && <TrackNotice />}
        <LiveTrail
          track={track}
          showsWholeRoute={isReturning && showsWholeRoute}
          toolbar={isReturning ? undefined : recordingToolbar}
        />
        <View style={[styles.panel, panelColors]}>
          {isReturning ? <RouteProgress track={track} /> : <LiveReadings track={track} />}
        </View>
      </ScrollView>
      <ToastAnchor style={[styles.buttons, panelColors]}>
        {isReturning ? (
          <ReturnButtons
            track={track}
            showsWholeRoute={showsWholeRoute}
            onWholeRouteChange={setShowsWholeRoute}
          />
        ) : (
          <RecordingButtons track={track} isRecording={phase === 'recording'} />
        )}
      </ToastAnchor>
      {areOptionsOpen && (
        <TrackOptionsSheet
          track={track}
          usesCamera={usesCamera}
          onCameraChange={setUsesCamera}
          onDismiss={() => setAreOptionsOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  panel: {
    minHeight: RADII.sheet,
    marginHorizontal: -1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 16,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  buttons: { padding: SCREEN_MARGIN, paddingTop: 12 },
});
