import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { convertToSeaLevelAltitudeM } from '../../../core/geodesy/geoid';
import {
  addTarget,
  MAXIMUM_TARGET_NAME_LENGTH,
  type Target,
  targetNameSchema,
} from '../../../store/targets';
import { Banner } from '../../../ui/components/Banner';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { DiscardGuard } from '../../../ui/forms/DiscardGuard';
import { TextField } from '../../../ui/forms/TextField';
import { useForm } from '../../../ui/forms/useForm';
import { useScreenWakeLock } from '../../../ui/hooks/screenActivity';
import { useAnnouncement } from '../../../ui/hooks/useAnnouncement';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { observeAveragedPoint } from '../model/observeAveragedPoint';
import { useGnssReceiver } from '../useGnssReceiver';
import { PointSummary } from './PointSummary';

/** Leaving asks for confirmation once this many seconds of averaging would be lost. */
const GUARDED_SAMPLE_COUNT = 30;

const formSchema = object({ name: targetNameSchema });

function findUnusedName(targets: readonly Target[], formatName: (index: number) => string): string {
  const usedNames = new Set(targets.map(({ name }) => name));
  let index = 1;
  while (usedNames.has(formatName(index))) {
    index += 1;
  }
  return formatName(index);
}

export function AveragePointScreen({ navigation }: StackScreenProps<'AveragePoint'>): ReactElement {
  const { feedback, store } = useRuntime();
  const gnss = useGnssReceiver();
  const { t } = useLocalization();
  const [averagedPoint, setAveragedPoint] = useState(() => observeAveragedPoint(gnss.state));
  const [defaultName] = useState(() =>
    findUnusedName(store.targets.getValue(), (index) =>
      t('gnss.point.defaultName', { index: String(index) }),
    ),
  );
  const form = useForm({ schema: formSchema, initialValues: { name: defaultName } });
  const point = useLiveValue(averagedPoint);
  const { solution } = useLiveValue(gnss.state);
  const isAveraging = solution !== null && (point === null || solution.fixType === point.fixType);
  useAnnouncement(t(`gnss.point.${isAveraging ? 'averaging' : 'paused'}.message`));
  useScreenWakeLock();

  function savePoint(): void {
    const values = form.submitValues();
    if (point === null || values === null) {
      return;
    }
    const { position, accuracyM, fixType } = point;
    const target = addTarget(store, {
      name: values.name,
      lat: position.lat,
      lon: position.lon,
      alt: convertToSeaLevelAltitudeM(position, position.ellipsoidHeightM),
      accuracyM,
      fixType,
      source: 'gnss',
      icon: 'flag',
    });
    feedback.confirmSave(
      {
        message: t('gnss.point.saved', { name: target.name }),
        actions: [
          {
            label: t('gnss.point.view'),
            onPress: () => navigation.navigate('TargetDetail', { targetId: target.id }),
          },
        ],
      },
      'pulse',
    );
    navigation.popTo('PrecisePosition');
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="tonal"
        icon="restart"
        label={t('gnss.point.restart')}
        onPress={() => setAveragedPoint(observeAveragedPoint(gnss.state))}
      />
      <Button
        icon="check"
        label={t('gnss.point.save')}
        isDisabled={point === null}
        onPress={savePoint}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <AppBar title={t('gnss.point.title')} navigationIcon="close" />
      <ScreenContent style={styles.content}>
        {isAveraging ? (
          <Banner
            icon="pending"
            title={t('gnss.point.averaging.title')}
            message={t('gnss.point.averaging.message')}
          />
        ) : (
          <Banner
            tone="warning"
            icon="pause-circle-outline"
            title={t('gnss.point.paused.title')}
            message={t('gnss.point.paused.message')}
          />
        )}
        <PointSummary point={point} />
        <TextField
          {...form.getFieldProps('name')}
          label={t('common.name')}
          characterLimit={MAXIMUM_TARGET_NAME_LENGTH}
          selectTextOnFocus
        />
      </ScreenContent>
      <DiscardGuard
        hasUnsavedInput={form.isEdited || (point?.sampleCount ?? 0) >= GUARDED_SAMPLE_COUNT}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4, gap: 12 },
});
