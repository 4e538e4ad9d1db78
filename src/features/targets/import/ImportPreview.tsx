import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { GeoFileFormat, ParsedWaypoint, SkippedEntry } from '../../../core/geo-files/GeoFile';
import { MAXIMUM_NOTE_LENGTH } from '../../../store/targets';
import type { StoredTrack } from '../../../store/tracks';
import { AppText } from '../../../ui/components/AppText';
import { Banner } from '../../../ui/components/Banner';
import { Button } from '../../../ui/components/Button';
import { CoordinateText } from '../../../ui/components/CoordinateText';
import { IconTile } from '../../../ui/components/IconTile';
import { ListGroupItem } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { TrackThumbnail } from '../../track/history/TrackThumbnail';
import { CollectionField } from '../form/CollectionField';
import { commitImport, getDefaultCollectionName } from '../model/commitImport';
import type { ImportPlan } from '../model/planImport';
import { PlaceRow } from '../PlaceRow';
import { ColumnUses, ImportSummary } from './ImportSummary';
import { describeImport } from './importTexts';

/** The option value for the file's own groups. No collection ID has a space. */
const FILE_GROUPS = 'file groups';
const ENTRY_KINDS = {
  gpx: 'line',
  kml: 'line',
  kmz: 'line',
  csv: 'row',
  geojson: 'item',
  tcx: 'line',
  fit: 'item',
} as const;

type PreviewItem = ParsedWaypoint | SkippedEntry | StoredTrack;

function TrackRow({ metadata }: Pick<StoredTrack, 'metadata'>): ReactElement {
  const { t, formatter } = useLocalization();
  return (
    <ListRow
      stacksTrailing
      leading={<TrackThumbnail thumbnail={metadata.thumbnail} />}
      title={metadata.name}
      subtitle={t('track.import.detail')}
      trailing={
        <AppText variant="titleMedium">{formatter.formatDistance(metadata.distanceM).text}</AppText>
      }
    />
  );
}

interface EntryRowProps {
  readonly entry: ParsedWaypoint | SkippedEntry;
  readonly format: GeoFileFormat;
  readonly isIsolated: boolean;
}

function EntryRow({ entry, format, isIsolated }: EntryRowProps): ReactElement {
  const { t, formatter } = useLocalization();
  const reference = t(`targetImport.entries.${ENTRY_KINDS[format]}`, {
    number: entry.entryNumber,
  });
  const referenceAndName = entry.name === '' ? reference : `${reference} · ${entry.name}`;
  if (!('reason' in entry)) {
    return (
      <PlaceRow
        icon={isIsolated ? 'map-marker-question-outline' : 'map-marker-outline'}
        tone={isIsolated ? 'warning' : undefined}
        position={entry}
        title={isIsolated ? referenceAndName : entry.name}
        subtitle={<CoordinateText position={entry} variant="bodyMedium" color="onSurfaceVariant" />}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon="alert-outline" tone="warning" />}
      title={referenceAndName}
      subtitle={t(`targetImport.reasons.${entry.reason}`, {
        maximum: formatter.formatNumber(MAXIMUM_NOTE_LENGTH),
      })}
      maximumLineCount={4}
    />
  );
}

interface ImportPreviewProps {
  readonly fileName: string;
  readonly plan: ImportPlan;
  readonly onChooseAnother: () => void;
}

export function ImportPreview({
  fileName,
  plan,
  onChooseAnother,
}: ImportPreviewProps): ReactElement {
  const { feedback, isForeground, store } = useRuntime();
  const localization = useLocalization();
  const { t, formatter } = localization;
  const navigation = useAppNavigation();
  const showFailure = useFailureToast();
  const [collectionId, setCollectionId] = useState<string | null>(FILE_GROUPS);
  const [isSaving, setIsSaving] = useState(false);

  const { newWaypoints, skippedEntries, soleTrackId } = plan;
  const isEmpty = newWaypoints.length === 0 && plan.newTracks.length === 0;
  const { confirmLabel, doneMessage } = describeImport(plan, localization);
  const defaultName = getDefaultCollectionName(plan, fileName);
  const hasGroups = newWaypoints.some(({ group }) => group !== '');
  const fileGroupsLabel =
    hasGroups || defaultName === '' ? t('targetImport.fileGroups') : defaultName;
  const sections: {
    key: string;
    title: string;
    data: readonly PreviewItem[];
  }[] = [
    { key: 'isolated', title: t('targetImport.isolated'), data: plan.isolatedWaypoints },
    { key: 'skipped', title: t('targetImport.skipped'), data: skippedEntries },
    { key: 'tracks', title: t('targetImport.tracks'), data: plan.newTracks },
    { key: 'new', title: t('targetImport.new'), data: newWaypoints },
  ];

  /** A single route opens ready to follow. */
  function showContent(): void {
    if (soleTrackId === null) {
      navigation.popTo('Tabs', { screen: newWaypoints.length > 0 ? 'Targets' : 'Track' });
    } else {
      navigation.replace('TrackDetail', { trackId: soleTrackId });
    }
  }

  async function saveImport(): Promise<void> {
    setIsSaving(true);
    await commitImport(
      { isForeground, store },
      plan,
      collectionId === FILE_GROUPS
        ? { kind: 'fileGroups', defaultName }
        : { kind: 'collection', collectionId },
    );
    // The user can close the screen during a long import.
    if (navigation.isFocused()) {
      showContent();
    }
    // The app's storage banner reports a failed write.
    if (await store.flushChanges()) {
      feedback.showToast({ tone: 'success', message: doneMessage });
    }
  }

  const emptyAction =
    soleTrackId === null
      ? { label: t('targetImport.chooseAnother'), onPress: onChooseAnother }
      : { label: t('targetImport.openRoute'), onPress: showContent };
  return (
    <Screen
      footer={
        isEmpty ? (
          <Button {...emptyAction} />
        ) : (
          <Button
            label={isSaving ? t('targetImport.saving') : confirmLabel}
            isDisabled={isSaving}
            onPress={() => void saveImport().catch(showFailure)}
          />
        )
      }
    >
      <AppBar title={t('targetImport.title')} navigationIcon="close" />
      <SectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <View style={styles.header}>
              <ImportSummary fileName={fileName} plan={plan} />
              {plan.isTruncated && (
                <Banner
                  icon="file-alert-outline"
                  tone="warning"
                  title={t('targetImport.truncated')}
                  message={t('targetImport.truncatedDetail')}
                />
              )}
              {isEmpty && (
                <Banner icon="information-outline" title={t('targetImport.nothingNew')} />
              )}
              {newWaypoints.length > 0 && (
                <CollectionField
                  collectionId={collectionId}
                  extraOption={{ value: FILE_GROUPS, label: fileGroupsLabel }}
                  onChange={setCollectionId}
                />
              )}
            </View>
            {plan.columns.length > 0 && <ColumnUses columns={plan.columns} />}
          </>
        }
        renderSectionHeader={({ section }) => (
          <SectionHeader
            title={section.title}
            detail={formatter.formatNumber(section.data.length)}
          />
        )}
        renderItem={({ item, index, section }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            {'metadata' in item ? (
              <TrackRow metadata={item.metadata} />
            ) : (
              <EntryRow entry={item} format={plan.format} isIsolated={section.key === 'isolated'} />
            )}
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  header: { gap: 16 },
});
