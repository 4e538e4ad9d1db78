import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { truncateText } from '../../core/text/unicode';
import { formatTargetDestinationId, parseTargetId } from '../../runtime/destinations/Destination';
import { computeLeg, formatLegDistance } from '../../runtime/destinations/Leg';
import { addTarget, MAXIMUM_TARGET_NAME_LENGTH, TARGET_COLOURS } from '../../store/targets';
import { AppText } from '../../ui/components/AppText';
import { Button, ButtonRow } from '../../ui/components/Button';
import { CoordinateText } from '../../ui/components/CoordinateText';
import { IconButton } from '../../ui/components/IconButton';
import { Reading } from '../../ui/components/Reading';
import { getLegColor } from '../../ui/guidance/Guidance';
import { useAnnouncement } from '../../ui/hooks/useAnnouncement';
import { useBearingFormat } from '../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useTask } from '../../ui/hooks/useTask';
import { useAppNavigation } from '../../ui/navigation/routes';
import { MapPanel } from '../map/MapPanel';
import { setUnsavedDestination, UNSAVED_DESTINATION_ID } from '../map/model/unsavedDestination';
import { useMapModel } from '../map/useMapModel';
import { suggestPlaceName } from '../targets/add/ChosenPlace';
import type { MapSelection } from './MapSelection';

/** A smaller difference is within the errors of the terrain and of the phone's altitude. */
const MINIMUM_HEIGHT_DIFFERENCE_M = 20;

interface SelectionPanelProps {
  readonly selection: MapSelection;
  readonly onSave: (destinationId: string) => void;
  readonly onClose: () => void;
}

/** The height that `selection` states, or else that of the terrain. */
function useAltitudeM({ lat, lon, altitudeM }: MapSelection): number | null {
  const { terrain } = useMapModel();
  const task = useCallback(
    async () => ({ lat, lon, heightM: await terrain.readHeightM({ lat, lon }) }),
    [lat, lon, terrain],
  );
  const { result } = useTask(task);
  const terrainHeightM = result?.lat === lat && result.lon === lon ? result.heightM : null;
  return altitudeM ?? (terrainHeightM === null ? null : Math.round(terrainHeightM));
}

function SelectionButtons({
  selection,
  onSave,
}: Omit<SelectionPanelProps, 'onClose'>): ReactElement {
  const { feedback, store } = useRuntime();
  const navigation = useAppNavigation();
  const localization = useLocalization();
  const { t } = localization;
  const targetId = parseTargetId(selection.id ?? '');

  function saveTarget(): void {
    const { lat, lon, altitudeM, icon } = selection;
    const isDroppedPin = selection.caption === undefined;
    const name = isDroppedPin ? suggestPlaceName(selection, localization) : selection.name;
    const target = addTarget(store, {
      lat,
      lon,
      icon,
      alt: altitudeM,
      name: truncateText(name, MAXIMUM_TARGET_NAME_LENGTH),
      source: 'map',
      colour: TARGET_COLOURS[store.targets.getValue().length % TARGET_COLOURS.length],
    });
    feedback.confirmSave({ message: t('targets.form.saved', { name: target.name }) }, 'pulse');
    onSave(formatTargetDestinationId(target.id));
  }

  function startNavigation(): void {
    if (selection.id === undefined) {
      setUnsavedDestination(store, selection);
    }
    navigation.navigate('Navigate', { destinationId: selection.id ?? UNSAVED_DESTINATION_ID });
  }

  return (
    <ButtonRow>
      {selection.id === undefined && (
        <Button
          variant="tonal"
          icon="map-marker-plus-outline"
          label={t('common.actions.save')}
          onPress={saveTarget}
        />
      )}
      {targetId !== null && (
        <Button
          variant="tonal"
          icon="map-marker-check"
          label={t('map.panel.openTarget')}
          onPress={() => navigation.navigate('TargetDetail', { targetId })}
        />
      )}
      <Button icon="navigation" label={t('map.panel.navigate')} onPress={startNavigation} />
    </ButtonRow>
  );
}

export function SelectionPanel({ selection, onSave, onClose }: SelectionPanelProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const formatBearing = useBearingFormat();
  const altitudeM = useAltitudeM(selection);
  const place = { ...selection, altitudeM };
  const leg = computeLeg(usePositionState(), place);
  const distance = leg && formatLegDistance(leg, localization);
  const differenceM = leg?.heightDifferenceM ?? 0;
  const differenceText =
    Math.abs(differenceM) >= MINIMUM_HEIGHT_DIFFERENCE_M &&
    t(differenceM > 0 ? 'map.panel.above' : 'map.panel.below', {
      height: formatter.formatLength(Math.abs(differenceM)).text,
    });
  useAnnouncement(selection.name);
  return (
    <MapPanel footer={<SelectionButtons selection={place} onSave={onSave} />}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText role="heading" variant="headlineMedium">
            {selection.name}
          </AppText>
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {selection.caption ?? (
              <CoordinateText position={selection} variant="bodyMedium" color="onSurfaceVariant" />
            )}
            {differenceText && ` · ${differenceText}`}
          </AppText>
          {selection.warnings?.map((warning) => (
            <AppText key={warning} variant="bodyMedium" color="warning">
              {warning}
            </AppText>
          ))}
        </View>
        <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
      </View>
      <View style={styles.readings}>
        {altitudeM !== null && (
          <Reading
            size="large"
            label={t('map.panel.height')}
            quantity={formatter.formatLength(altitudeM)}
          />
        )}
        <Reading
          size={altitudeM === null ? 'large' : 'small'}
          label={t('map.panel.distance')}
          color={getLegColor(leg)}
          quantity={distance}
        />
        <Reading
          size="small"
          label={t('map.panel.direction')}
          color={getLegColor(leg)}
          quantity={
            leg && leg.bearingCertainty !== 'unknown' ? formatBearing(leg.trueBearingDeg) : null
          }
        />
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  titles: { flex: 1 },
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
