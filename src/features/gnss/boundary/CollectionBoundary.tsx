import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { measureCorners } from '../../../core/survey/boundary';
import type { Target } from '../../../store/targets';
import { AppText } from '../../../ui/components/AppText';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { ListGroupItem } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useEntity, useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useTask } from '../../../ui/hooks/useTask';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { ActionSheet } from '../../../ui/overlays/ActionSheet';
import { getPinColors, useAppTheme } from '../../../ui/theme/AppTheme';
import { NIGHT_OUTLINE_WIDTH, RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { formatTargetCount } from '../../targets/formatTargetCount';
import { useExportActions } from '../../targets/useExportActions';
import { listCollectionPoints } from '../model/surveyPoints';
import { BoundaryView, SaveBoundaryButton } from './BoundaryView';

/** Null if any point's accuracy is unknown. */
function findWorstAccuracyM(points: readonly Target[]): number | null {
  const worstM = points.reduce(
    (maximumM, { accuracyM }) => Math.max(maximumM, accuracyM ?? Infinity),
    0,
  );
  return Number.isFinite(worstM) ? worstM : null;
}

/** Matches the numbered corner of the plan. */
function CornerBadge({ cornerNumber }: { readonly cornerNumber: number }): ReactElement {
  const { fill, outline, glyph } = getPinColors('orange', useAppTheme());
  return (
    <View style={[styles.badge, { backgroundColor: fill, borderColor: outline }]}>
      <AppText
        variant="labelLarge"
        weight={600}
        script="latin"
        allowFontScaling={false}
        style={{ color: glyph }}
      >
        {cornerNumber}
      </AppText>
    </View>
  );
}

/** A tap stakes a point out. */
function PointList({ points }: { readonly points: readonly Target[] }): ReactElement {
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();

  function describeQuality({ fixType, accuracyM }: Target): string | undefined {
    const parts = [
      fixType && t(`gnss.fix.${fixType}`),
      accuracyM !== null && formatter.formatPreciseAccuracy(accuracyM).text,
    ];
    return parts.filter(Boolean).join(' · ') || undefined;
  }

  return (
    <FlatList
      data={points}
      contentContainerStyle={styles.inset}
      renderItem={({ item: point, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === points.length - 1}>
          <ListRow
            leading={<CornerBadge cornerNumber={index + 1} />}
            title={point.name}
            subtitle={describeQuality(point)}
            value={t('survey.stakeOut.action')}
            hasChevron
            onPress={() => navigation.navigate('StakeOut', { targetId: point.id })}
          />
        </ListGroupItem>
      )}
    />
  );
}

export function CollectionBoundary({
  collectionId,
}: {
  readonly collectionId: string;
}): ReactElement {
  const { store } = useRuntime();
  const localization = useLocalization();
  const { t, formatter } = localization;
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<'points' | 'boundary'>('boundary');
  const [isExporting, setIsExporting] = useState(false);
  const name = useEntity(store.collections, collectionId)?.name ?? '';
  const targets = useObservable(store.targets);
  const points = useMemo(
    () => listCollectionPoints(targets, collectionId),
    [targets, collectionId],
  );
  const { result: boundary } = useTask(useCallback(() => measureCorners(points), [points]));
  const exportActions = useExportActions(name, points);

  const footer = (
    <ButtonRow>
      <Button
        variant="tonal"
        icon="tray-arrow-up"
        label={t('survey.boundary.export')}
        isDisabled={points.length === 0}
        onPress={() => setIsExporting(true)}
      />
      <Button
        icon="plus"
        label={t('survey.point.action')}
        onPress={() => navigation.navigate('AveragePoint', { collectionId })}
      />
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <AppBar title={name}>
        <SaveBoundaryButton
          name={name}
          boundary={tab === 'boundary' ? boundary : null}
          accuracyM={findWorstAccuracyM(points)}
        />
      </AppBar>
      <View style={styles.inset}>
        <SegmentedControl
          options={[
            {
              value: 'points',
              label: `${t('survey.boundary.points')} · ${formatter.formatNumber(points.length)}`,
            },
            { value: 'boundary', label: t('survey.boundary.title') },
          ]}
          disabledValues={points.length === 0 ? ['points'] : []}
          selectedValue={tab}
          onSelect={setTab}
        />
      </View>
      {tab === 'points' && <PointList points={points} />}
      {tab === 'boundary' && boundary && (
        <BoundaryView
          boundary={boundary}
          source="collection"
          accuracyM={findWorstAccuracyM(points)}
        />
      )}
      {isExporting && (
        <ActionSheet
          title={name}
          subtitle={formatTargetCount(points.length, localization)}
          actions={exportActions}
          onDismiss={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  badge: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: 6,
    borderRadius: RADII.full,
    borderWidth: NIGHT_OUTLINE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
