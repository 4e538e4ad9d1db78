import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { normalizeSearchText } from '../../../core/text/normalizeSearchText';
import { ListGroupItem } from '../../../ui/components/ListGroup';
import { LocationBanner } from '../../../ui/components/LocationBanner';
import { StateView } from '../../../ui/components/StateView';
import { useAnimatedTrueHeading } from '../../../ui/hooks/useAnimatedAngle';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { ActionMenu } from '../../../ui/overlays/ActionMenu';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useParkedCar } from '../../track/car/carHooks';
import { CarRow } from '../../track/car/CarRow';
import { useTargetActions } from '../useTargetActions';
import { CollectionHeader } from './CollectionHeader';
import { type TargetMenuRequest, TargetRow } from './TargetRow';
import { useTargetSections } from './useTargetSections';

/** Lets the last row scroll clear of the floating button. */
const FLOATING_BUTTON_CLEARANCE = 96;
/** In screen heights. Each mounted row animates its arrow, so the default of 21 is too many. */
const WINDOW_SIZE = 7;

export function TargetList({ query }: { readonly query: string }): ReactElement {
  const { t } = useLocalization();
  const positionState = usePositionState();
  const trueHeadingDeg = useAnimatedTrueHeading();
  const { sections, toggleSection } = useTargetSections(query);
  const { listActions, dialog } = useTargetActions();
  const [menu, setMenu] = useState<TargetMenuRequest | null>(null);
  const car = useParkedCar();
  const hasCarRow =
    car !== undefined && normalizeSearchText(car.name).includes(normalizeSearchText(query));
  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={(target) => target.id}
        stickySectionHeadersEnabled={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <LocationBanner state={positionState} style={styles.banner} />
            {hasCarRow && (
              <CarRow car={car} positionState={positionState} trueHeadingDeg={trueHeadingDeg} />
            )}
          </>
        }
        ListEmptyComponent={
          hasCarRow ? undefined : (
            <StateView
              icon="magnify"
              tone="neutral"
              title={t('targets.list.noMatchTitle')}
              message={t('targets.list.noMatchMessage')}
            />
          )
        }
        renderSectionHeader={({ section }) => (
          <CollectionHeader
            name={section.collection?.name ?? t('targets.noCollection')}
            targetCount={section.targets.length}
            isCollapsed={section.data.length === 0}
            onPress={() => toggleSection(section.key)}
          />
        )}
        renderItem={({ item, index, section }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <TargetRow
              target={item}
              positionState={positionState}
              trueHeadingDeg={trueHeadingDeg}
              hasOpenMenu={item === menu?.target}
              onOpenMenu={setMenu}
            />
          </ListGroupItem>
        )}
      />
      {menu && (
        <ActionMenu
          label={menu.target.name}
          actions={listActions(menu.target)}
          anchorY={menu.anchorY}
          onDismiss={() => setMenu(null)}
        />
      )}
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  banner: { marginTop: 8 },
});
