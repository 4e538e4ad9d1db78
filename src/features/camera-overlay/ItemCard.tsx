import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quaternion } from '../../core/math/quaternion';
import { computeAim } from '../../core/projection/aim';
import type { MarkerLayout } from '../../core/projection/layoutMarkers';
import { computeViewAngles, type ViewAngles } from '../../core/projection/viewRotation';
import type { Observable } from '../../core/state/Observable';
import { truncateText } from '../../core/text/unicode';
import {
  formatTargetDestinationId,
  type LocatedDestination,
} from '../../runtime/destinations/Destination';
import { addTarget, MAXIMUM_TARGET_NAME_LENGTH } from '../../store/targets';
import type { Action } from '../../ui/components/Action';
import { AppText } from '../../ui/components/AppText';
import { Button } from '../../ui/components/Button';
import { IconTile } from '../../ui/components/IconTile';
import { useSpokenGuidance } from '../../ui/guidance/useSpokenGuidance';
import { useIsLargeText, useIsNarrowLayout } from '../../ui/hooks/layoutHooks';
import { useLiveReading } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../ui/navigation/routes';
import { describeItem } from './items/describeItem';
import { ItemBadge } from './items/ItemBadge';
import type { OverlayItem } from './items/overlayItems';

function findNearestToView(
  items: readonly OverlayItem[],
  view: ViewAngles,
): OverlayItem | undefined {
  const separationsDeg = items.map((item) => computeAim(view, item, false).separationDeg);
  return items[separationsDeg.indexOf(Math.min(...separationsDeg))];
}

interface ItemButtonProps {
  readonly item: OverlayItem;
  readonly onSelect: (itemId: string) => void;
}

function ItemButton({ item, onSelect }: ItemButtonProps): ReactElement {
  const { feedback, store } = useRuntime();
  const { t } = useLocalization();
  const navigation = useAppNavigation();

  function saveLandmark({ name, lat, lon, altitudeM, icon }: LocatedDestination): void {
    const target = addTarget(store, {
      name: truncateText(name, MAXIMUM_TARGET_NAME_LENGTH),
      lat,
      lon,
      alt: altitudeM,
      icon,
      source: item.kind === 'peak' ? 'map' : 'library',
    });
    onSelect(formatTargetDestinationId(target.id));
    feedback.confirmSave({
      message: t('cameraOverlay.saved', { name }),
      tone: 'success',
      actions: [
        { label: t('common.actions.undo'), onPress: () => store.targets.deleteEntity(target.id) },
      ],
    });
  }

  function selectAction(): Action {
    switch (item.kind) {
      case 'target':
      case 'link':
        return {
          label: t('targets.detail.navigate'),
          onPress: () => navigation.navigate('Navigate', { destinationId: item.id }, { pop: true }),
        };
      case 'landmark':
      case 'peak':
        return {
          label: t('common.actions.save'),
          onPress: () => saveLandmark(item.leg.destination),
        };
      case 'sky':
        return {
          label: t('compass.banners.details'),
          onPress: () => navigation.navigate('SkyObject', { objectId: item.object.id }),
        };
    }
  }

  return (
    <Button {...selectAction()} style={useIsLargeText() ? styles.stackedButton : styles.button} />
  );
}

interface ItemDescriptionProps {
  readonly item: OverlayItem;
  readonly viewAzimuthDeg: number;
}

/** Also announced to a screen reader as the phone turns. */
function ItemDescription({ item, viewAzimuthDeg }: ItemDescriptionProps): ReactElement {
  const { text, spokenText } = describeItem(item, viewAzimuthDeg, useLocalization());
  const label = `${item.name}, ${spokenText}`;
  useSpokenGuidance({
    stateKey: item.id,
    turnDeg: item.azimuthDeg - viewAzimuthDeg,
    formatText: () => label,
  });
  return (
    <View accessible role="group" aria-label={label} style={styles.texts}>
      <AppText variant="titleMedium" numberOfLines={1}>
        {item.name}
      </AppText>
      <AppText variant="bodyMedium" color="onSurfaceVariant">
        {text}
      </AppText>
    </View>
  );
}

interface ItemCardProps extends Pick<ItemButtonProps, 'onSelect'> {
  readonly items: readonly OverlayItem[];
  readonly selectedItem: OverlayItem | undefined;
  readonly rotation: Observable<Quaternion | null>;
  readonly layout: Observable<MarkerLayout>;
}

/** Shows `selectedItem`, or else the labelled one of `items` that is nearest to the line of sight. */
export function ItemCard({
  items,
  selectedItem,
  rotation,
  layout,
  onSelect,
}: ItemCardProps): ReactElement {
  const { t } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const view = useLiveReading(rotation, (value) => {
    const angles = value && computeViewAngles(value);
    return (
      angles && {
        azimuthDeg: Math.round(angles.azimuthDeg),
        altitudeDeg: Math.round(angles.altitudeDeg),
      }
    );
  });
  const labelledIds = useLiveReading(layout, ({ placedMarkers }) =>
    placedMarkers.map(({ request }) => request.id),
  );
  const labelledItems = items.filter(({ id }) => labelledIds.includes(id));
  const item = view && (selectedItem ?? findNearestToView(labelledItems, view));
  if (!item) {
    return (
      <View style={styles.card}>
        {!isNarrow && <IconTile icon="binoculars" />}
        <AppText variant="bodyMedium" color="onSurfaceVariant" style={styles.texts}>
          {t(items.length === 0 ? 'cameraOverlay.empty' : 'cameraOverlay.nothingInView')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.card}>
      {!isNarrow && <ItemBadge item={item} size={44} />}
      <ItemDescription item={item} viewAzimuthDeg={view.azimuthDeg} />
      <ItemButton item={item} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines of description fit, so that the panel keeps its height while the angles change.
  card: {
    minHeight: 62,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1 },
  button: { minWidth: 104 },
  stackedButton: { width: '100%' },
});
