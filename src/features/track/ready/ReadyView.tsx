import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ANCHOR_ACCURACY_LIMIT_M } from '../../../core/track/positionError';
import { selectHistory } from '../../../store/tracks';
import { Banner } from '../../../ui/components/Banner';
import { Button } from '../../../ui/components/Button';
import { ListGroupItem } from '../../../ui/components/ListGroup';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { Screen } from '../../../ui/layout/Screen';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { HistoryRow } from '../history/HistoryRow';
import { SourceChip } from '../SourceChip';
import { TitleBar } from '../TitleBar';
import { StartCard } from './StartCard';

function ExpectedSourceChip(): ReactElement {
  const { status, position } = usePositionState();
  const hasUsableFix =
    status === 'active' && position !== null && position.accuracyM < ANCHOR_ACCURACY_LIMIT_M;
  return hasUsableFix ? (
    <SourceChip source="gnss" accuracyM={position.accuracyM} />
  ) : (
    <SourceChip source="dr" accuracyM={null} />
  );
}

export function ReadyView(): ReactElement {
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  const tracks = useObservable(useRuntime().store.tracks);
  const history = useMemo(() => selectHistory(tracks), [tracks]);
  const count = history.length;
  return (
    <Screen>
      <TitleBar title={t('common.tabs.track')}>
        <ExpectedSourceChip />
      </TitleBar>
      <FlatList
        data={history}
        keyExtractor={({ id }) => id}
        windowSize={7}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <StartCard />
            <SectionHeader
              title={t('track.history.title')}
              detail={
                count === 0
                  ? undefined
                  : t('track.history.count', { count, value: formatter.formatNumber(count) })
              }
            />
          </View>
        }
        ListEmptyComponent={
          <Banner
            icon="history"
            title={t('track.history.emptyTitle')}
            message={t('track.history.emptyMessage')}
            action={{
              label: t('track.history.import'),
              onPress: () => navigation.navigate('ImportTargets'),
            }}
          />
        }
        ListFooterComponent={
          count === 0 ? undefined : (
            <Button
              variant="text"
              icon="tray-arrow-down"
              label={t('targets.import.title')}
              onPress={() => navigation.navigate('ImportTargets')}
              style={styles.footer}
            />
          )
        }
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === count - 1}>
            <HistoryRow metadata={item} />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  header: { gap: 12 },
  footer: { marginTop: 8 },
});
