import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { canCloseOutline, type Outline } from '../../../core/measure/outline';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { IconButton } from '../../../ui/components/IconButton';
import { Reading } from '../../../ui/components/Reading';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { useIsLargeText, useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { ArReading } from './describeArReading';

/** The largest size at which `value`, such as "17 ft 8.6 in", fits beside the mode control. */
function selectReadingSize(value: string, isNarrow: boolean): 'small' | 'medium' | 'large' {
  if (value.length > (isNarrow ? 7 : 12)) {
    return 'small';
  }
  return value.length > (isNarrow ? 4 : 5) ? 'medium' : 'large';
}

interface ArControlsProps {
  readonly outline: Outline;
  readonly reading: ArReading;
  readonly onAddPoint: () => void;
  readonly onUndo: () => void;
  readonly onChangeClosed: (isClosed: boolean) => void;
  readonly onSave: () => void;
}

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
  const readingSize = selectReadingSize(reading.quantity?.value ?? '', useIsNarrowLayout());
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
          <Reading size={readingSize} quantity={reading.quantity} />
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
  row: { minHeight: 52, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  reading: { flexGrow: 1, paddingStart: 4 },
  modes: { width: '52%', minWidth: 164 },
  buttons: { marginTop: 14, gap: 12 },
  addButton: { flexGrow: 3, minWidth: '34%' },
  wideAddButton: { flexBasis: '70%' },
  saveButton: { flexGrow: 1 },
});
