import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ActiveTrack } from '../../../runtime/track/ActiveTrack';
import type { Action } from '../../../ui/components/Action';
import { Button } from '../../../ui/components/Button';
import { ButtonRow } from '../../../ui/components/ButtonRow';
import { IconButton } from '../../../ui/components/IconButton';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';

export function ReturnButtons({ track }: { readonly track: ActiveTrack }): ReactElement {
  const { track: recorder } = useRuntime();
  const { t } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const { hasArrived, hasCheckpoint } = useLiveReading(recorder.guidance, (guidance) => ({
    hasArrived: guidance?.status === 'arrived',
    hasCheckpoint: Boolean(guidance?.nextCheckpoint),
  }));

  function selectOtherAction(): Required<Action> | null {
    if (hasCheckpoint) {
      return {
        icon: 'skip-next',
        label: t('track.actions.skip'),
        onPress: () => recorder.skipCheckpoint(),
      };
    }
    if (track.getSession().copiedPart !== null) {
      return null;
    }
    return {
      icon: 'record-circle-outline',
      label: t('track.actions.keepRecording'),
      onPress: () => recorder.cancelReturn(),
    };
  }

  const otherAction = selectOtherAction();
  const stopAction: Required<Action> = {
    icon: hasArrived ? 'check' : 'stop',
    label: t(hasArrived ? 'common.actions.done' : 'track.actions.stop'),
    onPress: () => recorder.stopTrack(),
  };
  const variant = hasArrived ? 'filled' : 'tonal';
  if (isNarrow && otherAction !== null) {
    // Two stacked buttons would cover the drawing.
    const { label, onPress } = hasArrived ? stopAction : otherAction;
    return (
      <View style={styles.narrowRow}>
        <Button variant={variant} label={label} onPress={onPress} style={styles.wideButton} />
        <IconButton variant="tonal" {...(hasArrived ? otherAction : stopAction)} />
      </View>
    );
  }
  return (
    <ButtonRow>
      {otherAction && <Button variant="tonal" {...otherAction} />}
      <Button variant={variant} {...stopAction} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  narrowRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  wideButton: { flex: 1 },
});
