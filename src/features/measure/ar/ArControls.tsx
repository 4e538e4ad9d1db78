import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { canCloseOutline, type Outline } from '../../../core/measure/outline';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { IconButton } from '../../../ui/components/IconButton';
import { Reading } from '../../../ui/components/Reading';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { ArReading } from './describeArReading';

const MINIMUM_REGULAR_WIDTH_DP = 360;

interface ArControlsProps {
  readonly outline: Outline;
  readonly reading: ArReading;
  readonly onAddPoint: () => void;
  readonly onUndo: () => void;
  readonly onChangeClosed: (isClosed: boolean) => void;
  readonly onSave: () => void;
}

/** Its height does not depend on `reading`, so the buttons stay in position while the user aims. */
export function ArControls({
  outline,
  reading,
  onAddPoint,
  onUndo,
  onChangeClosed,
  onSave,
}: ArControlsProps): ReactElement {
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MINIMUM_REGULAR_WIDTH_DP;
  const isValueLong = (reading.quantity?.value.length ?? 0) > (isNarrow || isLargeText ? 4 : 5);
  const isClosing = reading.pointAction === 'close';
  return (
<View style={styles.controls}>
        <AppText
          variant="labelMedium"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.caption}
        >
          {reading.caption}
        </AppText>
        <View style={styles.row}>
          <View style={styles.reading}>
            <Reading size={isValueLong ? 'medium' : 'large'} quantity={reading.quantity} />
          </View>
          <View style={styles.modes}>
            <SegmentedControl
              options={[
                { value: false, label: t('measure.kinds.distance') },
                { value: true, label: t('measure.kinds.area') },
              ]}
              fitsLabels
              disabledValues={canCloseOutline(outline) ? [] : [true]}
              selectedValue={outline.isClosed}
              onSelect={onChangeClosed}
            />
          </View>
        </View>
        <View style={[styles.row, styles.buttons]}>
          <IconButton
            variant="tonal"
            icon="undo"
            label={t('common.actions.undo')}
            isDisabled={outline.anchors.length === 0}
            onPress={onUndo}
          />
          <Button
            icon={isClosing ? 'vector-square' : 'plus'}
            label={t(isClosing ? 'measure.ar.closeShape' : 'measure.ar.addPoint')}
            isDisabled={reading.pointAction === null}
            onPress={onAddPoint}
            style={[styles.addButton, isLargeText && styles.wideAddButton]}
          />
          <Button
            variant="tonal"
            label={t('common.actions.save')}
            isDisabled={!reading.canSave}
            onPress={onSave}
            style={styles.saveButton}
          />
        </View>
</View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 2 },
  caption: { paddingStart: 4 },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12 },
  reading: { flex: 1, paddingStart: 4 },
  modes: { width: '52%', minWidth: 164 },
  buttons: { marginTop: 14, flexWrap: 'wrap' },
  addButton: { flexGrow: 3, minWidth: '34%' },
  wideAddButton: { flexBasis: '70%' },
  saveButton: { flexGrow: 1 },
});
