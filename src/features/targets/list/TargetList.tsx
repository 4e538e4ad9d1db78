import { type ReactElement, useMemo } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import type { Target } from '../../../store/targets';
import { ListGroupItem } from '../../../ui/components/ListGroupItem';
import { LocationBanner } from '../../../ui/components/LocationBanner';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useAnimatedTrueHeading } from '../../../ui/hooks/useAnimatedAngle';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { groupTargets } from './groupTargets';
import { TargetRow } from './TargetRow';

/** Lets the last row scroll clear of the floating button. */
const FLOATING_BUTTON_CLEARANCE = 96;

export function TargetList({ targets }: { readonly targets: readonly Target[] }): ReactElement {
  const { t, formatter } = useLocalization();
  const collections = useObservable(useRuntime().store.collections);
  const positionState = usePositionState();
  const trueHeadingDeg = useAnimatedTrueHeading();
  const sections = useMemo(() => groupTargets(targets, collections), [targets, collections]);
  return (
    <SectionList
      sections={sections}
      keyExtractor={(target) => target.id}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<LocationBanner state={positionState} />}
      renderSectionHeader={({ section }) => (
        <SectionHeader
          title={section.collection?.name ?? t('targets.noCollection')}
          detail={formatter.formatNumber(section.data.length)}
        />
      )}
      renderItem={({ item, index, section }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          <TargetRow target={item} positionState={positionState} trueHeadingDeg={trueHeadingDeg} />
        </ListGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
