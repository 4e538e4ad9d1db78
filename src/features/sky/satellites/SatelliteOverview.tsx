import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { summarizeElements } from '../../../core/astronomy/satellites/elementAge';
import {
  type SatellitePass,
  selectLeadingPass,
} from '../../../core/astronomy/satellites/PassPredictor';
import type { Satellite } from '../../../core/astronomy/satellites/Satellite';
import { AppText } from '../../../ui/components/AppText';
import { Banner } from '../../../ui/components/Banner';
import { ListGroup, ListGroupItem } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { StateView } from '../../../ui/components/StateView';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { ScreenContent } from '../../../ui/layout/Screen';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { ToastAnchor } from '../../../ui/overlays/ToastHost';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { ObserverBanner } from '../../observer/ObserverBanner';
import { formatSkyObjectName } from '../model/skyNames';
import type { SkyViewProps } from '../ObserverGate';
import { skyStyles } from '../skyStyles';
import { useSkyFormatter } from '../useSkyFormatter';
import { describeElementAge } from './describeElementAge';
import { describeElementWarning, ElementBanners } from './ElementBanners';
import { NextPass } from './NextPass';
import { PassActions } from './PassActions';
import { PassIllustration } from './PassIllustration';
import { PassRow } from './PassRow';
import { PassSheet } from './PassSheet';
import type { ElementActions } from './useElementActions';
import { MAXIMUM_SEARCHED_SATELLITE_COUNT, useVisiblePasses } from './useVisiblePasses';

interface SatelliteOverviewProps extends SkyViewProps {
  readonly satellites: readonly Satellite[];
  /** The screen shows their banner. */
  readonly actions: ElementActions;
}

function EmptyPassList({ progress }: { readonly progress: number | null }): ReactElement {
  const { t } = useLocalization();
  return progress === null ? (
    <Banner
      icon="eye-off-outline"
      title={t('skySatellites.passes.none')}
      message={t('skySatellites.passes.explanation')}
    />
  ) : (
    <Banner
      icon="pending"
      title={t('skySatellites.passes.searching')}
      message={t('sky.percent', { percent: Math.round(100 * progress) })}
    />
  );
}

function ExpiredElementsView({ actions }: Pick<SatelliteOverviewProps, 'actions'>): ReactElement {
  const { t } = useLocalization();
  const isOffline = useLiveValue(useRuntime().network)?.isOnline === false;
  const importAction = { label: t('skySatellites.import'), onPress: actions.importFile };
  return (
    <ScreenContent>
      {isOffline ? (
        <StateView
          icon="cloud-off-outline"
          tone="neutral"
          title={t('skySatellites.expired.title')}
          message={`${t('skySatellites.offline.title')}. ${t('skySatellites.offline.message')}`}
          primaryAction={importAction}
        />
      ) : (
        <StateView
          illustration={<PassIllustration />}
          title={t('skySatellites.introduction.title')}
          message={`${t('skySatellites.introduction.message')} ${t('skySatellites.privacy')}`}
          primaryAction={
            actions.isBusy
              ? undefined
              : { label: t('skySatellites.update'), onPress: actions.downloadUpdate }
          }
          secondaryAction={importAction}
        />
      )}
    </ScreenContent>
  );
}

/** The next pass, then every other visible pass of the next 24 hours. */
export function SatelliteOverview({
  satellites,
  actions,
  observer,
  nowMs,
}: SatelliteOverviewProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const navigation = useAppNavigation();
  const { formatNearTime } = useSkyFormatter(observer);
  const isLargeText = useIsLargeText();
  const search = useVisiblePasses(satellites, 1, { observer, nowMs });
  const [selectedPass, setSelectedPass] = useState<SatellitePass | null>(null);
  const nextPass = selectLeadingPass(search.passes ?? []);
  const passes = search.passes?.filter((pass) => pass !== nextPass) ?? [];
  const summary = summarizeElements(satellites, nowMs);
  const { usableCount } = summary;
  const maximum = MAXIMUM_SEARCHED_SATELLITE_COUNT;

  if (usableCount === 0) {
    return <ExpiredElementsView actions={actions} />;
  }
  const passActions = nextPass && <PassActions pass={nextPass} observer={observer} nowMs={nowMs} />;
  const header = (
    <>
      <ElementBanners
        warning={describeElementWarning(summary, nowMs, localization)}
        actions={{ ...actions, banner: null }}
      />
      <ObserverBanner observer={observer} style={skyStyles.block} />
      {nextPass ? (
        <NextPass pass={nextPass} observer={observer} />
      ) : (
        <View style={skyStyles.block}>
          <EmptyPassList progress={search.progress} />
        </View>
      )}
      {isLargeText && passActions && <View style={skyStyles.block}>{passActions}</View>}
      <ListGroup style={skyStyles.block}>
        <ListRow
          title={t('skySatellites.all')}
          value={formatter.formatNumber(usableCount)}
          hasChevron
          onPress={() => navigation.navigate('SkySearch', { kind: 'satellite' })}
        />
      </ListGroup>
      {passes.length > 0 && (
        <SectionHeader
          title={t('skySatellites.passes.day')}
          detail={
            usableCount > maximum ? t('skySatellites.passes.limited', { maximum }) : undefined
          }
        />
      )}
    </>
  );
  const footer = (
    <AppText variant="bodyMedium" color="onSurfaceVariant" style={styles.note}>
      {`${describeElementAge(summary.epochTimeMs, nowMs, localization)}. ${t('skySatellites.fresh.message')} ${t('skySatellites.privacy')}`}
      {summary.expiredCount > 0 &&
        ` ${t('skySatellites.omitted', { value: formatter.formatNumber(summary.expiredCount) })}`}
    </AppText>
  );
  return (
    <>
      <FlatList
        data={passes}
        keyExtractor={({ satellite, start }) => `${satellite.id} ${start.timeMs}`}
        windowSize={3}
        contentContainerStyle={skyStyles.list}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === passes.length - 1}>
            <PassRow
              pass={item}
              observer={observer}
              title={formatSkyObjectName(item.satellite, localization)}
              timeText={formatNearTime(item.start.timeMs, nowMs)}
              onPress={() => setSelectedPass(item)}
            />
          </ListGroupItem>
        )}
      />
      {!isLargeText && passActions && (
        <ToastAnchor style={styles.actions}>{passActions}</ToastAnchor>
      )}
      {selectedPass && (
        <PassSheet
          pass={selectedPass}
          observer={observer}
          onDismiss={() => setSelectedPass(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4, paddingTop: 16 },
  actions: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 8 },
});
