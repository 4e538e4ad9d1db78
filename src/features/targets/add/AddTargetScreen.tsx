import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAXIMUM_PIN_COUNT } from '../../../core/compass/pinMetrics';
import { selectNearestLegs } from '../../../runtime/destinations/Leg';
import type { PositionState } from '../../../runtime/position/PositionState';
import { addTarget, type Target, type TargetColour } from '../../../store/targets';
import { Button } from '../../../ui/components/Button';
import { IconButton } from '../../../ui/components/IconButton';
import { TabPanel, TopTabs } from '../../../ui/components/TopTabs';
import { DiscardGuard } from '../../../ui/forms/DiscardGuard';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { useLocationText } from '../form/CoordinateField';
import { TargetFields } from '../form/TargetFields';
import type { ChosenPlace } from './ChosenPlace';
import { ChosenPlaceSummary } from './ChosenPlaceSummary';
import { CoordinateSource } from './CoordinateSource';
import { LibraryTab } from './LibraryTab';
import { MapTab } from './MapTab';
import { NoteTab } from './note/NoteTab';
import { PhotoTab } from './PhotoTab';
import { ProjectionSource } from './projection/ProjectionSource';
import { useProjection } from './projection/useProjection';
import { QrTab } from './QrTab';
import { SearchSource } from './SearchSource';
import { useSourceOptions } from './SourceGrid';
import { usePlaceForm } from './usePlaceForm';
import {
  getPlaceSource,
  type SourceInputs,
  type SourceTab,
  type SourceTabProps,
  useSourceInputs,
} from './useSourceInputs';

/** The dial shows only the nearest of `targets`, and none without a position. */
function isTargetOnDial(
  targetId: string,
  targets: readonly Target[],
  positionState: PositionState,
): boolean {
  const shownTargets = targets.filter(({ showOnCompass }) => showOnCompass);
  const legs = selectNearestLegs(positionState, shownTargets, MAXIMUM_PIN_COUNT);
  return legs.some(({ destination }) => destination.id === targetId);
}

function hasUnsavedInput({ coordinateText, noteText, pin, places }: SourceInputs): boolean {
  return coordinateText !== '' || noteText !== '' || pin !== null || places.qr !== undefined;
}

/** The view of a tab that has no place yet. The tabs with typed input share the form's view. */
function SourceView({
  pinColour,
  ...sources
}: SourceTabProps & { readonly pinColour: TargetColour }): ReactElement | null {
  switch (sources.inputs.tab) {
    case 'map':
      return <MapTab {...sources} pinColour={pinColour} />;
    case 'photo':
      return <PhotoTab {...sources} />;
    case 'qr':
      return <QrTab {...sources} />;
    case 'note':
      return <NoteTab {...sources} />;
    case 'library':
      return <LibraryTab {...sources} />;
    case 'search':
    case 'coords':
    case 'projection':
      return null;
  }
}

export function AddTargetScreen({
  navigation,
  route,
}: StackScreenProps<'AddTarget'>): ReactElement {
  const { feedback, photos, store } = useRuntime();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const [isSaving, setIsSaving] = useState(false);

  const sources = useSourceInputs(route.params);
  const sourceOptions = useSourceOptions();
  const { inputs, changeInputs } = sources;
  const { tab } = inputs;
  const positionState = usePositionState();
  const { position } = positionState;
  const textResult = useLocationText(
    tab === 'search' ? inputs.searchText : inputs.coordinateText,
    position,
  );
  const typedPlace = 'location' in textResult ? textResult.location : null;
  const chosenPlace = inputs.places[tab];
  const projection = useProjection(positionState, route.params?.originTargetId ?? null);
  const derivedPlaces: Partial<Record<SourceTab, ChosenPlace | null>> = {
    search: typedPlace,
    coords: typedPlace,
    projection: projection.place,
  };
  const place = chosenPlace ?? derivedPlaces[tab] ?? null;
  const isFormVisible = tab === 'coords' || tab === 'projection' || place !== null;

  const form = usePlaceForm(place);

  function showSavedToast({ id: targetId, name }: Target): void {
    const openTarget = (): void => navigation.navigate('TargetDetail', { targetId });
    feedback.confirmSave({
      message: t('targets.form.saved', { name }),
      actions: [{ label: t('targets.form.view'), onPress: openTarget }],
    });
  }

  async function saveTarget(): Promise<void> {
    const values = form.submitValues();
    if (place === null || values === null) {
      return;
    }
    setIsSaving(true);
    try {
      const photo = inputs.photos[tab];
      const photoUri = photo ? await photos.storePhoto(photo.path, photo.fileType) : null;
      const target = addTarget(store, {
        ...place,
        ...values,
        photoUri,
        source: getPlaceSource(tab, place),
      });
      navigation.popTo('Tabs', { screen: 'Compass' });
      if (!isTargetOnDial(target.id, store.targets.getValue(), positionState)) {
        showSavedToast(target);
      }
    } catch (error) {
      setIsSaving(false);
      showFailure(error);
    }
  }

  return (
    <Screen
      bottomInsetColor={tab === 'map' && !isFormVisible ? 'surface' : undefined}
      footer={
        isFormVisible && (
          <Button
            label={t('targets.form.save')}
            isDisabled={place === null || isSaving}
            onPress={() => void saveTarget()}
          />
        )
      }
    >
      <AppBar title={t('targets.add')} navigationIcon="close">
        {tab !== 'search' && (
          <IconButton
            icon="magnify"
            label={t('targets.search.back')}
            onPress={() => changeInputs({ tab: 'search' })}
          />
        )}
      </AppBar>
      {tab !== 'search' && (
        <TopTabs
          options={sourceOptions}
          selectedValue={tab}
          onSelect={(newTab) => changeInputs({ tab: newTab })}
        />
      )}
      <TabPanel key={tab}>
        {isFormVisible || tab === 'search' ? (
          <ScreenContent style={[styles.content, tab === 'search' && styles.searchContent]}>
            {tab === 'coords' && (
              <CoordinateSource {...sources} result={textResult} colour={form.values.colour} />
            )}
            {tab === 'projection' && (
              <ProjectionSource projection={projection} colour={form.values.colour} />
            )}
            {tab === 'search' && !chosenPlace && (
              <SearchSource {...sources} result={textResult} colour={form.values.colour} />
            )}
            {chosenPlace && <ChosenPlaceSummary {...sources} place={chosenPlace} form={form} />}
            {isFormVisible && <TargetFields form={form} />}
          </ScreenContent>
        ) : (
          <SourceView {...sources} pinColour={form.values.colour} />
        )}
      </TabPanel>
      <DiscardGuard
        hasUnsavedInput={
          hasUnsavedInput(inputs) ||
          typedPlace !== null ||
          projection.form.isEdited ||
          form.isEdited
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingTop: 20 },
  searchContent: { paddingTop: 8 },
});
