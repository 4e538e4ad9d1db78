import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CsvColumn } from '../../../core/geo-files/GeoFile';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { IconTile } from '../../../ui/components/IconTile';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { MAXIMUM_IMPORTED_TRACK_COUNT } from '../../track/model/planTrackImport';
import type { ImportPlan } from '../model/planImport';

function EntryCount({ count }: { readonly count: number }): ReactElement {
  return <AppText variant="reading">{useLocalization().formatter.formatNumber(count)}</AppText>;
}

interface ImportSummaryProps {
  readonly fileName: string;
  readonly plan: ImportPlan;
}

export function ImportSummary({ fileName, plan }: ImportSummaryProps): ReactElement {
  const { t, formatter } = useLocalization();
  const placeCount = plan.newWaypoints.length + plan.duplicateCount;
  const duplicateCount = plan.duplicateCount + plan.duplicateTrackCount;
  const hasTracks = plan.newTracks.length + plan.duplicateTrackCount > 0;
  const placeCountText = t('targets.library.count', {
    count: placeCount,
    value: formatter.formatNumber(placeCount),
  });
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="file-marker-outline" tone="primary" />}
        title={fileName || plan.format.toUpperCase()}
        subtitle={placeCount === 0 && hasTracks ? plan.format.toUpperCase() : placeCountText}
        maximumLineCount={2}
      />
      {duplicateCount > 0 && (
        <ListRow
          leading={<IconTile icon="check-all" />}
          title={t('targetImport.duplicates')}
          subtitle={t('targetImport.duplicatesDetail')}
          trailing={<EntryCount count={duplicateCount} />}
        />
      )}
      {plan.excessTrackCount > 0 && (
        <ListRow
          leading={<IconTile icon="alert-outline" tone="warning" />}
          title={t('track.import.excess')}
          subtitle={t('track.import.excessDetail', {
            maximum: formatter.formatNumber(MAXIMUM_IMPORTED_TRACK_COUNT),
          })}
          trailing={<EntryCount count={plan.excessTrackCount} />}
        />
      )}
    </ListGroup>
  );
}

/** One line for each use, with the headers of its columns. */
export function ColumnUses({ columns }: { readonly columns: readonly CsvColumn[] }): ReactElement {
  const { t } = useLocalization();
  const uses = new Set(columns.map(({ use }) => use));
  return (
    <View>
      <SectionHeader title={t('targetImport.columns')} />
      <Card style={styles.columnCard}>
        {Array.from(uses, (use) => (
          <View key={use} accessible style={styles.columnRow}>
            <AppText variant="bodyMedium" color="onSurfaceVariant" style={styles.use}>
              {t(`targetImport.uses.${use}`)}
            </AppText>
            <AppText variant="bodyMedium" style={styles.headers}>
              {columns
                .filter((column) => column.use === use)
                .map(({ header }) => header)
                .join(' · ')}
            </AppText>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  columnCard: { gap: 8, padding: 16 },
  columnRow: { flexDirection: 'row', gap: 12 },
  use: { flex: 2 },
  headers: { flex: 3 },
});
