import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/components/Button';
import { ListGroup } from '../../ui/components/ListGroup';
import { ListRow } from '../../ui/components/ListRow';
import { Spinner } from '../../ui/components/progressIndicators';
import { SkeletonList } from '../../ui/components/SkeletonList';
import { StateView } from '../../ui/components/StateView';
import { useEnableLocation } from '../../ui/hooks/useEnableLocation';
import { useIsRationaleNeutral } from '../../ui/hooks/useIsRationaleNeutral';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { ScreenContent } from '../../ui/layout/Screen';

interface NoObserverViewProps {
  /** Opens a `PlaceChooser`, which the caller owns so that it stays open when a fix arrives. */
  readonly onChoosePlace: () => void;
  /** True when a list will follow, whose skeleton then shows during the search. */
  readonly hasListSkeleton?: boolean;
}

/** Fills a screen while `useObserver` returns null: the receiver is searching or location is off. */
export function NoObserverView({
  onChoosePlace,
  hasListSkeleton = false,
}: NoObserverViewProps): ReactElement {
  const { t } = useLocalization();
  const { status } = usePositionState();
  const enableLocation = useEnableLocation(status);
  const isNeutral = useIsRationaleNeutral(status);
  const requestLabel = t(isNeutral ? 'common.actions.continue' : 'skyObjects.observer.allow');
  const chooseAction = { label: t('skyObjects.observer.chooseInstead'), onPress: onChoosePlace };

  if (status === 'denied' || status === 'blocked' || status === 'disabled') {
    return (
      <ScreenContent>
        <StateView
          icon="map-marker-off-outline"
          tone="warning"
          title={t(`common.location.${status}.title`)}
          message={t('skyObjects.observer.locationNeeded')}
          primaryAction={{
            label: status === 'denied' ? requestLabel : t('common.actions.openSettings'),
            onPress: enableLocation,
          }}
          secondaryAction={isNeutral ? undefined : chooseAction}
        />
      </ScreenContent>
    );
  }
  if (!hasListSkeleton) {
    return (
      <ScreenContent>
        <StateView
          icon="crosshairs-gps"
          tone="neutral"
          title={t('common.location.searching.title')}
          message={t('common.location.searching.message')}
          secondaryAction={chooseAction}
        />
      </ScreenContent>
    );
  }
  return (
    <ScreenContent style={styles.content}>
      <ListGroup>
        <ListRow
          leading={<Spinner size={32} />}
          title={t('common.location.searching.title')}
          subtitle={t('common.location.searching.message')}
        />
        <Button variant="text" {...chooseAction} />
      </ListGroup>
      <SkeletonList rowCount={5} />
      <SkeletonList rowCount={1} />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 12, gap: 32 },
});
