import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampToRange } from '../../../core/math/numbers';
import { MM_PER_METRE } from '../../../core/units/length';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { Chip } from '../../../ui/components/Chip';
import { Reading } from '../../../ui/components/Reading';
import { useTallestViewSize, useViewSize } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { formatRulerLength } from '../formatMeasurement';
import { TabFooter } from '../TabFooter';
import { useSaveMeasurement } from '../useSaveMeasurement';
import { Caliper, MARKER_BAND_HEIGHT_DP, ZERO_OFFSET_DP } from './Caliper';
import { RulerScales } from './RulerScales';
import { useRulerScale } from './useRulerScale';

const INITIAL_LENGTH_MM = 50;
const HANDLE_CLEARANCE_DP = MARKER_BAND_HEIGHT_DP / 2 - 12;

/** The readout is centred in the span, or follows below the marker when the span is too short. */
function computeReadoutOffsetDp(spanDp: number, readoutHeightDp: number): number {
  const marginDp = (spanDp - readoutHeightDp) / 2;
  return marginDp >= HANDLE_CLEARANCE_DP ? marginDp : spanDp + HANDLE_CLEARANCE_DP;
}

export function RulerTab(): ReactElement {
  const { t, formatter, units } = useLocalization();
  const navigation = useAppNavigation();
  const saveMeasurement = useSaveMeasurement();
  const { dpPerMm, isCalibrated } = useRulerScale();
  // A toast shortens the view, which must not move the marker.
  const [viewSize, handleLayout] = useTallestViewSize();
  const [readoutSize, handleReadoutLayout] = useViewSize();
  const [requestedLengthMm, setRequestedLengthMm] = useState(INITIAL_LENGTH_MM);

  const maximumSpanDp = (viewSize?.height ?? Infinity) - ZERO_OFFSET_DP - HANDLE_CLEARANCE_DP;
  const limitLength = (valueMm: number): number =>
    clampToRange(valueMm, 0, maximumSpanDp / dpPerMm);
  const lengthMm = limitLength(requestedLengthMm);
  const spanDp = lengthMm * dpPerMm;
  const length = formatRulerLength(lengthMm, units, formatter);
  const otherUnits = units === 'metric' ? 'imperial' : 'metric';
  const readoutOffsetDp = computeReadoutOffsetDp(spanDp, readoutSize?.height ?? 0);

  function moveMarker(changeMm: number): void {
    setRequestedLengthMm((previousMm) => limitLength(limitLength(previousMm) + changeMm));
  }

  return (
    <>
      <View style={styles.ruler} onLayout={handleLayout}>
        {viewSize && (
          <Caliper
            spanDp={spanDp}
            label={t('measure.ruler.marker')}
            valueText={length.spokenText}
            onDrag={(changeDp) => moveMarker(changeDp / dpPerMm)}
            onStep={moveMarker}
          >
            <RulerScales dpPerMm={dpPerMm} viewSize={viewSize} />
            <View
              style={[styles.readout, { transform: [{ translateY: readoutOffsetDp }] }]}
              onLayout={handleReadoutLayout}
            >
              <Reading size="hero" align="center" quantity={length} />
              <AppText variant="titleLarge" weight={400} color="onSurfaceVariant">
                {formatRulerLength(lengthMm, otherUnits, formatter).text}
              </AppText>
              {!isCalibrated && (
                <View style={styles.notice}>
                  <Chip
                    tone="warning"
                    icon="alert-outline"
                    label={t('measure.ruler.uncalibrated')}
                  />
                </View>
              )}
            </View>
          </Caliper>
        )}
      </View>
      <TabFooter>
        <Button
          variant="tonal"
          icon="credit-card-outline"
          label={t('measure.ruler.calibrate')}
          onPress={() => navigation.navigate('RulerCalibration')}
        />
        <Button
          icon="check"
          label={t('common.actions.save')}
          isDisabled={lengthMm === 0}
          onPress={() => saveMeasurement({ kind: 'distance', value: lengthMm / MM_PER_METRE })}
        />
      </TabFooter>
    </>
  );
}

const styles = StyleSheet.create({
  ruler: { flex: 1, overflow: 'hidden' },
  readout: { marginTop: ZERO_OFFSET_DP, marginHorizontal: 72, alignItems: 'center' },
  notice: { marginTop: 12, maxWidth: '100%' },
});
