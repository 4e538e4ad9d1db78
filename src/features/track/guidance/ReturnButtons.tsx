import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRouteKind } from '../../../core/track/guidance/GuideState';
import type { Action } from '../../../ui/components/Action';
import { Button, ButtonRow, DenseButtonContext } from '../../../ui/components/Button';
import { IconButton } from '../../../ui/components/IconButton';
import { useIsLargeText, useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useOpenOnWatch } from '../../watch/OpenOnWatchButton';
import type { ActiveTrack } from '../model/ActiveTrack';
import { TRAIL_DESTINATION_ID } from '../model/guidance/trailDestination';
import { isHike } from '../model/hike';
import { useTrackRecorder } from '../useTrackRecorder';
import { useShortcutToast } from './useShortcutToast';

interface CompactButtonRowProps {
  readonly labelledAction: Action;
  readonly variant: 'filled' | 'tonal';
  readonly iconActions: readonly Required<Action>[];
}

/** One labelled button and icon buttons. Unlike `ButtonRow`, it never stacks over the drawing. */
function CompactButtonRow({
  labelledAction,
  variant,
  iconActions,
}: CompactButtonRowProps): ReactElement {
  return (
    <DenseButtonContext value={useIsNarrowLayout()}>
      <View style={styles.compactRow}>
        <Button variant={variant} {...labelledAction} style={styles.labelledButton} />
        {iconActions.map((action) => (
          <IconButton key={action.icon} variant="tonal" {...action} />
        ))}
      </View>
    </DenseButtonContext>
  );
}

interface ReturnButtonsProps {
  readonly track: ActiveTrack;
  readonly showsWholeRoute: boolean;
  readonly onWholeRouteChange: (showsWholeRoute: boolean) => void;
}

export function ReturnButtons({
  track,
  showsWholeRoute,
  onWholeRouteChange,
}: ReturnButtonsProps): ReactElement {
  const recorder = useTrackRecorder();
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  const watchAction = useOpenOnWatch(TRAIL_DESTINATION_ID);
  const metadata = track.getMetadata();
  const { hasArrived, hasCheckpoint, isApproaching, isHiking } = useLiveReading(
    recorder.guidance,
    (guidance) => ({
      hasArrived: guidance?.status === 'arrived',
      hasCheckpoint: Boolean(guidance?.nextCheckpoint),
      isApproaching: guidance?.status === 'approaching',
      isHiking: guidance !== null && isHike(metadata, guidance.route.getLengthM()),
    }),
  );
  useShortcutToast();

  function selectRouteAction(): Required<Action> | null {
    if (isApproaching) {
      return {
        icon: 'check',
        label: t(isNarrow ? 'track.uncertain.action' : 'track.car.atEntrance'),
        onPress: () => recorder.confirmPosition(),
      };
    }
    // A full route keeps its loops, so skipping a checkpoint would not shorten it.
    const isFullRoute =
      metadata.guideState !== null && getRouteKind(metadata.guideState) === 'full';
    if (hasCheckpoint && !(isHiking && isFullRoute)) {
      return {
        icon: 'skip-next',
        label: t(isLargeText ? 'track.actions.skipShort' : 'track.actions.skip'),
        onPress: () => recorder.skipCheckpoint(),
      };
    }
    if (metadata.copiedPart !== null) {
      return null;
    }
    return {
      icon: 'record-circle-outline',
      label: t('track.actions.keepRecording'),
      onPress: () => recorder.cancelReturn(),
    };
  }

  const stopAction: Required<Action> = {
    icon: hasArrived ? 'check' : 'stop',
    label: t(hasArrived ? 'common.actions.done' : 'track.actions.stop'),
    onPress: () => recorder.stopTrack(),
  };
  const viewAction: Required<Action> = {
    icon: showsWholeRoute ? 'navigation-variant-outline' : 'map-marker-path',
    label: t(showsWholeRoute ? 'track.hike.followMe' : 'track.hike.wholeRoute'),
    onPress: () => onWholeRouteChange(!showsWholeRoute),
  };
  const underwayActions = hasArrived ? [] : [isHiking ? viewAction : null, watchAction];
  const otherActions = [selectRouteAction(), ...underwayActions].filter(
    (action) => action !== null,
  );
  const hasRoomForLabels = otherActions.length <= (isNarrow ? 0 : 1);
  if (hasRoomForLabels) {
    return (
      <ButtonRow>
        {otherActions.length > 0 && <Button variant="tonal" {...otherActions[0]} />}
        <Button variant={hasArrived ? 'filled' : 'tonal'} {...stopAction} />
      </ButtonRow>
    );
  }
  if (hasArrived || otherActions[0] === watchAction) {
    return (
      <CompactButtonRow
        variant={hasArrived ? 'filled' : 'tonal'}
        labelledAction={stopAction}
        iconActions={otherActions}
      />
    );
  }
  const [labelledAction, ...iconActions] = [...otherActions, stopAction];
  return (
    <CompactButtonRow variant="tonal" labelledAction={labelledAction} iconActions={iconActions} />
  );
}

const styles = StyleSheet.create({
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  labelledButton: { flex: 1 },
});
