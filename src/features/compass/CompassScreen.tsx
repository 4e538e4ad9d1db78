import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { observeCompassState } from '../../runtime/orientation/observeCompassState';
import { isLocationOff } from '../../runtime/position/PositionState';
import { Button, ButtonRow } from '../../ui/components/Button';
import { useIsLargeText } from '../../ui/hooks/layoutHooks';
import { useLiveValue } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { useAppNavigation } from '../../ui/navigation/routes';
import { AccuracyChip } from '../../ui/orientation/AccuracyChip';
import { MINIMUM_TOUCH_SIZE } from '../../ui/theme/metrics';
import { CompassDetails } from './CompassDetails';
import { CompassDial } from './CompassDial';
import { HeadingReading } from './heading/HeadingReading';
import { NorthReferenceChip } from './heading/NorthReferenceChip';
import { useNorthHaptic } from './heading/useNorthHaptic';
import { MarkHereButton } from './targets/MarkHereButton';
import { useCompassTargets } from './targets/useCompassTargets';
import { useCompassLayout } from './useCompassLayout';

/** Renders once per fix. The parts that show the heading subscribe to `compass` themselves. */
export function CompassScreen(): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  const { dialRadius, isCompact } = useCompassLayout();
  const compass = useMemo(() => observeCompassState(runtime), [runtime]);
  const positionState = usePositionState();
  const lastMagneticField = useLiveValue(runtime.magneticField);
  const magneticField = isLocationOff(positionState.status) ? null : lastMagneticField;
  const targets = useCompassTargets(positionState);
  useNorthHaptic();

  const buttons = (
    <ButtonRow>
      <MarkHereButton positionState={positionState} />
      <Button
        icon="plus"
        label={t('compass.addTarget')}
        onPress={() => navigation.navigate('AddTarget')}
      />
    </ButtonRow>
  );
  // On a screen that scrolls, fixed buttons would hide the banner that turns the location on. At a
  // large text size they would hide everything below the dial.
  const areButtonsFixed = !(isCompact && (isLargeText || isLocationOff(positionState.status)));

  return (
    <Screen footer={areButtonsFixed && buttons}>
      <ScreenContent style={styles.content}>
        <View style={[styles.chips, isLargeText && styles.stackedChips]}>
          <NorthReferenceChip magneticField={magneticField} />
          <AccuracyChip compass={compass} />
        </View>
        <HeadingReading compass={compass} isCompact={isCompact} />
        <CompassDial
          compass={compass}
          radius={dialRadius}
          declinationDeg={magneticField?.declinationDeg ?? null}
          targets={targets}
        />
        <CompassDetails
          compass={compass}
          positionState={positionState}
          magneticField={magneticField}
          targets={targets}
        />
        {!areButtonsFixed && <View style={styles.scrollingButtons}>{buttons}</View>}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  chips: {
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 8,
  },
  stackedChips: { flexDirection: 'column', alignItems: 'center' },
  scrollingButtons: { paddingVertical: 12 },
});
