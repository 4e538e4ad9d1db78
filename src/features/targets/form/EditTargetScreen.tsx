import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatCoordinates } from '../../../core/coordinates/formatCoordinates';
import { NO_SURVEY, type Target, type TargetChanges, updateTarget } from '../../../store/targets';
import { Button } from '../../../ui/components/Button';
import { DiscardGuard } from '../../../ui/forms/DiscardGuard';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import { type StackScreenProps, useAppNavigation } from '../../../ui/navigation/routes';
import type { LocationTextResult } from '../model/resolveLocationText';
import { useRouteTarget } from '../useRouteTarget';
import { CoordinateField, useLocationText } from './CoordinateField';
import { LocationPreview } from './LocationPreview';
import { TargetFields, useTargetForm } from './TargetFields';

function haveSameLocation(first: LocationTextResult, second: LocationTextResult): boolean {
  return (
    'location' in first &&
    'location' in second &&
    first.location.lat === second.location.lat &&
    first.location.lon === second.location.lon &&
    first.location.alt === second.location.alt
  );
}

export function EditTargetScreen({ route }: StackScreenProps<'EditTarget'>): ReactElement | null {
  const target = useRouteTarget(route.params.targetId);
  return target === undefined ? null : <EditTargetForm target={target} />;
}

function EditTargetForm({ target }: { readonly target: Target }): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const { name, collectionId, colour, icon, note } = target;
  const { position } = usePositionState();
  const initialText = formatCoordinates(target, 'decimal');
  const [text, setText] = useState(initialText);
  const result = useLocationText(text, position);
  const location = 'location' in result ? result.location : null;
  // `initialText` is rounded and has no altitude, so equivalent text keeps the stored position.
  const isMoved = !haveSameLocation(result, useLocationText(initialText, null));
  const alt = location?.alt ?? target.alt;
  const form = useTargetForm({ name, collectionId, colour, icon, alt, note });

  function saveTarget(): void {
    const values = form.submitValues();
    if (location === null || values === null) {
      return;
    }
    const { lat, lon } = location;
    const positionChanges: TargetChanges = isMoved ? { lat, lon, ...NO_SURVEY } : {};
    updateTarget(store, target.id, { ...values, ...positionChanges });
    navigation.popTo('TargetDetail', { targetId: target.id });
  }

  return (
    <Screen
      footer={
        <Button
          label={t('targets.form.save')}
          isDisabled={location === null}
          onPress={saveTarget}
        />
      }
    >
      <AppBar title={t('targets.edit')} navigationIcon="close" />
      <ScreenContent style={styles.content}>
        <CoordinateField text={text} result={result} onChangeText={setText} />
        {isMoved && <LocationPreview location={location} colour={form.values.colour} />}
        <TargetFields form={form} />
      </ScreenContent>
      <DiscardGuard hasUnsavedInput={isMoved || form.isEdited} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingTop: 16 },
});
