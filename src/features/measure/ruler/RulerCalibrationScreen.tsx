import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { clampToRange } from '../../../core/math/numbers';
import {
  computeRulerScale,
  createRulerCalibration,
  MAXIMUM_DP_PER_MM,
  MINIMUM_DP_PER_MM,
  REFERENCE_SIZES_MM,
  type ReferenceObject,
} from '../../../core/measure/rulerScale';
import { AppText } from '../../../ui/components/AppText';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { IconButton } from '../../../ui/components/IconButton';
import { SelectField } from '../../../ui/forms/SelectField';
import { useIsCompactLayout } from '../../../ui/hooks/layoutHooks';
import { useScreenWakeLock } from '../../../ui/hooks/screenActivity';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { Caliper, MARKER_BAND_HEIGHT_DP, ZERO_OFFSET_DP } from './Caliper';
import { ReferenceOutline } from './ReferenceOutline';
import { useRulerScale } from './useRulerScale';

const FINE_STEP_DP = 0.5;
const REFERENCE_OBJECTS = Object.keys(REFERENCE_SIZES_MM) as ReferenceObject[];

export function RulerCalibrationScreen({
  navigation,
}: StackScreenProps<'RulerCalibration'>): ReactElement {
  const { services, store, feedback } = useRuntime();
  const { t, formatter } = useLocalization();
  const savedScale = useRulerScale();
  const [dpPerMm, setDpPerMm] = useState(savedScale.dpPerMm);
  const [isReset, setIsReset] = useState(false);
  const [reference, setReference] = useState<ReferenceObject>('card');
  const [isChoosingReference, setIsChoosingReference] = useState(false);
  const isCompact = useIsCompactLayout();
  useScreenWakeLock();

  // A compact layout has no room for both the header and the two lines around a card.
  const hasHeader = !(isCompact && reference === 'card');
  const hint = t(`measure.calibration.${reference === 'card' ? 'cardHint' : 'coinHint'}`);
  const display = services.display.getMetrics();
  const defaultDpPerMm = computeRulerScale(display, null).dpPerMm;
  const spanDp = REFERENCE_SIZES_MM[reference] * dpPerMm;
  const scaleText = t('measure.calibration.scale', {
    percentage: formatter.formatNumber((100 * dpPerMm) / defaultDpPerMm, 1),
  });

  function moveMarker(changeDp: number): void {
    setIsReset(false);
    const change = changeDp / REFERENCE_SIZES_MM[reference];
    setDpPerMm((previous) => clampToRange(previous + change, MINIMUM_DP_PER_MM, MAXIMUM_DP_PER_MM));
  }

  function saveCalibration(): void {
    store.rulerCalibration.setValue(
      isReset ? null : createRulerCalibration(dpPerMm, display, store.createTimestamp()),
    );
    feedback.confirmSave({ message: t(`measure.calibration.${isReset ? 'cleared' : 'saved'}`) });
    navigation.goBack();
  }

  function resetCalibration(): void {
    setIsReset(true);
    setDpPerMm(defaultDpPerMm);
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="tonal"
        label={t('measure.reset')}
        isDisabled={isReset || (!savedScale.isCalibrated && dpPerMm === defaultDpPerMm)}
        onPress={resetCalibration}
      />
      <Button icon="check" label={t('common.actions.save')} onPress={saveCalibration} />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <AppBar title={t('measure.calibration.title')} navigationIcon="close">
        {!hasHeader && (
          <IconButton
            icon="circle-multiple-outline"
            label={t('measure.calibration.useCoin')}
            onPress={() => setIsChoosingReference(true)}
          />
        )}
      </AppBar>
      <ScrollView alwaysBounceVertical={false}>
        {hasHeader && (
          <View style={styles.header}>
            <SelectField
              label={t('measure.calibration.reference')}
              value={t(`measure.calibration.references.${reference}`)}
              onPress={() => setIsChoosingReference(true)}
            />
            <AppText variant="bodyMedium" color="onSurfaceVariant">
              {hint}
            </AppText>
          </View>
        )}
        <View
          style={[styles.caliper, { height: ZERO_OFFSET_DP + spanDp + MARKER_BAND_HEIGHT_DP / 2 }]}
        >
          <Caliper
            spanDp={spanDp}
            label={t('measure.calibration.marker')}
            valueText={scaleText}
            handleAlignment="flex-start"
            onDrag={moveMarker}
            onStep={(direction) => moveMarker(direction * FINE_STEP_DP)}
          >
            <ReferenceOutline
              reference={reference}
              heightDp={spanDp}
              hint={hasHeader ? undefined : hint}
            />
          </Caliper>
          <View style={styles.stepper}>
            <IconButton
              variant="tonal"
              icon="minus"
              label={t('measure.calibration.smaller')}
              onPress={() => moveMarker(-FINE_STEP_DP)}
            />
            <IconButton
              variant="tonal"
              icon="plus"
              label={t('measure.calibration.larger')}
              onPress={() => moveMarker(FINE_STEP_DP)}
            />
          </View>
        </View>
        <AppText variant="titleMedium" align="center">
          {scaleText}
        </AppText>
      </ScrollView>
      {isChoosingReference && (
        <OptionSheet
          title={t('measure.calibration.reference')}
          options={REFERENCE_OBJECTS.map((value) => ({
            value,
            label: t(`measure.calibration.references.${value}`),
          }))}
          selectedValue={reference}
          onSelect={setReference}
          onDismiss={() => setIsChoosingReference(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, gap: 12 },
  caliper: { overflow: 'hidden' },
  // Beside the object and above the handle.
  stepper: { position: 'absolute', top: ZERO_OFFSET_DP + 6, start: 12, gap: 6 },
});
