import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeViewAngles } from '../../../core/projection/viewRotation';
import type { Action } from '../../../ui/components/Action';
import { Chip } from '../../../ui/components/Chip';
import { IconButton } from '../../../ui/components/IconButton';
import { useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { SkyView } from './SkyView';

const ZOOM_STEP_FACTOR = 1.5;
/** The rear camera of a phone that is held for reading points lower than this. */
const READING_ALTITUDE_DEG = -45;

interface ViewControlsProps {
  readonly view: SkyView;
  readonly hasSelection: boolean;
  /** Absent while a time is chosen. */
  readonly onChooseTime?: () => void;
}

/** In a narrow layout, a label does not fit beside the other buttons. */
function FollowPhoneButton({ view }: Pick<ViewControlsProps, 'view'>): ReactElement {
  const { t } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const action: Required<Action> = {
    icon: 'compass-outline',
    label: t('skyMap.followPhone'),
    onPress: () => view.followPhone(),
  };
  return isNarrow ? (
    <IconButton variant="tonal" color="primary" {...action} />
  ) : (
    <Chip tone="primary" {...action} />
  );
}

/** The time button, with the buttons of the manual mode or a hint while the phone points down. */
export function ViewControls({
  view,
  hasSelection,
  onChooseTime,
}: ViewControlsProps): ReactElement | null {
  const { t } = useLocalization();
  const hasMagnetometer = useRuntime().services.motionSensors.hasSensor('magnetometer');
  const isFollowingPhone = useObservable(view.isFollowingPhone);
  const isPointingDown = useLiveReading(
    view.rotation,
    (rotation) =>
      rotation !== null && computeViewAngles(rotation).altitudeDeg < READING_ALTITUDE_DEG,
  );
  // Guidance needs all the height that the panel leaves.
  if (isFollowingPhone && hasSelection) {
    return null;
  }
  return (
    <View style={styles.row}>
      <View style={styles.mode}>
        {isFollowingPhone && isPointingDown && (
          <Chip tone="neutral" icon="cellphone" label={t('skyMap.raiseHint')} />
        )}
        {!isFollowingPhone && hasMagnetometer && <FollowPhoneButton view={view} />}
      </View>
      {!isFollowingPhone && (
        <>
          <IconButton
            variant="tonal"
            icon="minus"
            label={t('skyMap.zoomOut')}
            onPress={() => view.zoomBy(1 / ZOOM_STEP_FACTOR)}
          />
          <IconButton
            variant="tonal"
            icon="plus"
            label={t('skyMap.zoomIn')}
            onPress={() => view.zoomBy(ZOOM_STEP_FACTOR)}
          />
        </>
      )}
      {onChooseTime && (
        <IconButton
          variant="tonal"
          icon="clock-outline"
          label={t('skyMap.time.choose')}
          onPress={onChooseTime}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 12,
    pointerEvents: 'box-none',
  },
  mode: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
});
