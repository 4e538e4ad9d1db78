import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatCoordinates } from '../../../core/coordinates/formatCoordinates';
import { type Target, updateTarget } from '../../../store/targets';
import { Chip } from '../../../ui/components/Chip';
import { CoordinateText } from '../../../ui/components/CoordinateText';
import { IconButton } from '../../../ui/components/IconButton';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { ReadingRow } from '../../../ui/components/ReadingRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useSettings } from '../../../ui/hooks/useSettings';
import { useWatchToggle } from '../useWatchToggle';

/** In a narrower window, a row of two chips leaves no room for the title. */
const MINIMUM_CHIP_ROW_WINDOW_WIDTH = 385;

export function TargetProperties({ target }: { readonly target: Target }): ReactElement {
  const { feedback, services, store } = useRuntime();
  const { t, formatter } = useLocalization();
  const { coordinateFormat } = useSettings();
  const toggleWatch = useWatchToggle();
  const isNarrow = useWindowDimensions().width < MINIMUM_CHIP_ROW_WINDOW_WIDTH;
  const { accuracyM, alt, fixType, readingCount = null, poleHeightM = null } = target;

  function copyCoordinates(): void {
    services.clipboard.writeText(formatCoordinates(target, coordinateFormat));
    feedback.showToast({ message: t('common.copied') });
  }

  return (
    <ListGroup>
      <ListRow
        icon="crosshairs-gps"
        title={<CoordinateText position={target} variant="titleMedium" />}
        subtitle={
          <CoordinateText
            position={target}
            format={coordinateFormat === 'decimal' ? 'dms' : 'decimal'}
            variant="bodyMedium"
            color="onSurfaceVariant"
          />
        }
        trailing={
          <View style={styles.copyButton}>
            <IconButton
              icon="content-copy"
              color="onSurfaceVariant"
              label={t('targets.detail.copyCoordinates')}
              onPress={copyCoordinates}
            />
          </View>
        }
      />
      {(accuracyM !== null || fixType !== null) && (
        <ReadingRow
          label={t('gnss.accuracy')}
          caption={fixType ? t('gnss.fix.label', { name: t(`gnss.fix.${fixType}`) }) : undefined}
          value={accuracyM === null ? null : formatter.formatPreciseAccuracy(accuracyM)}
        />
      )}
      {alt !== null && (
        <ReadingRow
          label={t('compass.readings.altitude')}
          value={formatter.formatLength(alt, { fractionDigitCount: fixType === 'fixed' ? 2 : 0 })}
        />
      )}
      {readingCount !== null && (
        <ReadingRow
          label={t('survey.point.samples')}
          value={formatter.formatNumber(readingCount)}
          caption={
            target.measuredAt
              ? formatter.formatDayAndTime(Date.parse(target.measuredAt))
              : undefined
          }
        />
      )}
      {poleHeightM !== null && poleHeightM > 0 && (
        <ReadingRow
          label={t('survey.point.poleHeight')}
          value={formatter.formatLength(poleHeightM, { fractionDigitCount: 2 })}
        />
      )}
      {target.note !== '' && (
        <ListRow
          icon="note-text-outline"
          title={target.note}
          subtitle={t('targets.detail.yourNote')}
        />
      )}
      <ListRow
        icon="eye-outline"
        title={t('targets.detail.showOn')}
        stacksTrailing
        trailing={
          <View style={isNarrow ? styles.chipColumn : styles.chipRow}>
            <Chip
              label={t('common.tabs.compass')}
              tone="neutral"
              isSelected={target.showOnCompass}
              onPress={() =>
                updateTarget(store, target.id, { showOnCompass: !target.showOnCompass })
              }
            />
            <Chip
              label={t('watch.title')}
              tone="neutral"
              isSelected={target.showOnWatch}
              onPress={() => toggleWatch(target)}
            />
          </View>
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  copyButton: { marginHorizontal: -12 },
  chipColumn: { alignItems: 'flex-start', gap: 12, paddingVertical: 10 },
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
