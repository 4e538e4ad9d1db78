import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { parseLocation } from '../../../core/coordinates/parseLocation';
import { addTarget, TARGET_COLOURS } from '../../../store/targets';
import { Button } from '../../../ui/components/Button';
import { DiscardGuard } from '../../../ui/forms/DiscardGuard';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { CoordinateField } from '../form/CoordinateField';
import { LocationPreview } from '../form/LocationPreview';
import { TargetFields } from '../form/TargetFields';
import { useTargetForm } from '../form/useTargetForm';

export function AddTargetScreen({ navigation }: StackScreenProps<'AddTarget'>): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const { position } = usePositionState();
  const [text, setText] = useState('');
  const parseResult = useMemo(() => parseLocation(text, position ?? undefined), [text, position]);
  const location = 'location' in parseResult ? parseResult.location : null;
  // Consecutive targets get different colours.
  const [colour] = useState(
    TARGET_COLOURS[store.targets.getValue().length % TARGET_COLOURS.length],
  );
  const form = useTargetForm({
    name: location?.name ?? '',
    collectionId: null,
    colour,
    icon: null,
    note: '',
  });

  function saveTarget(): void {
    const values = form.submitValues();
    if (location !== null && values !== null) {
      addTarget(store, { ...location, ...values, source: 'coords' });
      navigation.popTo('Tabs', { screen: 'Compass' });
    }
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
      <AppBar title={t('targets.add')} navigationIcon="close" />
      <ScreenContent style={styles.content}>
        <CoordinateField text={text} parseResult={parseResult} onChangeText={setText} />
        <LocationPreview location={location} colour={form.values.colour} />
        <TargetFields form={form} />
      </ScreenContent>
      <DiscardGuard hasUnsavedInput={text !== '' || form.isEdited} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingTop: 16 },
});
