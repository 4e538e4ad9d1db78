import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { targetNameSchema } from '../../../store/targets';
import { AppText } from '../../../ui/components/AppText';
import { AnnouncedBanner } from '../../../ui/components/Banner';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { DiscardGuard } from '../../../ui/forms/DiscardGuard';
import { TextField } from '../../../ui/forms/TextField';
import { useForm } from '../../../ui/forms/useForm';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useScreenWakeLock } from '../../../ui/hooks/screenActivity';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useEntity } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { CollectionField } from '../../targets/form/CollectionField';
import { type Average, observeAverage } from '../model/observeAverage';
import { saveAveragedPoint, suggestPointName } from '../model/surveyPoints';
import { AssumedAccuracyBanner, FixChip, NoFixBanner } from '../status/fixDisplay';
import { useSurveyFixSource } from '../useGnssReceiver';
import { PointSummary } from './PointSummary';
import { usePoleHeight } from './usePoleHeight';

/** Leaving asks for confirmation once this many samples would be lost. */
const GUARDED_SAMPLE_COUNT = 30;

function AverageBanner({
  average: { status, fix },
}: {
  readonly average: Average;
}): ReactElement | null {
  const { t } = useLocalization();
  if (status === 'degraded' || status === 'departed') {
    return (
      <AnnouncedBanner
        isCollapsible
        tone="warning"
        icon={status === 'departed' ? 'walk' : 'pause-circle-outline'}
        title={t(`survey.point.${status}.title`)}
        message={t(`survey.point.${status}.message`)}
      />
    );
  }
  if (fix === null) {
    return <NoFixBanner />;
  }
  return fix.isAccuracyAssumed ? <AssumedAccuracyBanner /> : null;
}

export function AveragePointScreen({
  navigation,
  route,
}: StackScreenProps<'AveragePoint'>): ReactElement {
  const { feedback, store } = useRuntime();
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  const fixSource = useSurveyFixSource();
  const [averageSource, setAverageSource] = useState(() => observeAverage(fixSource));
  const average = useLiveValue(averageSource);
  const [chosenId, setChosenId] = useState(
    route.params?.collectionId ?? store.surveyCollectionId.getValue(),
  );
  const collectionId = useEntity(store.collections, chosenId)?.id ?? null;
  const suggestedName = useMemo(
    () => suggestPointName(store.targets.getValue(), collectionId, t('survey.point.firstName')),
    [store, collectionId, t],
  );
  const pole = usePoleHeight();
  const form = useForm({
    schema: object({ name: targetNameSchema, poleHeightM: pole.schema }),
    initialValues: { name: suggestedName, poleHeightM: pole.text },
    describeError: ({ path }) => (path === 'poleHeightM' ? pole.invalidMessage : undefined),
  });
  const poleText = form.values.poleHeightM;
  const { point } = average;
  useScreenWakeLock();

  function savePoint(): void {
    const values = form.submitValues();
    if (point === null || values === null) {
      return;
    }
    const target = saveAveragedPoint(store, point, { ...values, collectionId });
    const openTarget = (): void => navigation.navigate('TargetDetail', { targetId: target.id });
    feedback.confirmSave(
      {
        message: t('survey.point.saved', { name: target.name }),
        actions: [{ label: t('survey.point.view'), onPress: openTarget }],
      },
      'pulse',
    );
    if (route.params === undefined) {
      navigation.popTo('PrecisePosition');
    } else {
      navigation.popTo('Boundary', route.params);
    }
  }

  const fields = (
    <>
      <View style={isLargeText ? styles.content : styles.fieldRow}>
        <View style={!isLargeText && styles.name}>
          <TextField {...form.getFieldProps('name')} label={t('common.name')} selectTextOnFocus />
        </View>
        <View style={!isLargeText && styles.poleHeight}>
          <TextField
            {...form.getFieldProps('poleHeightM')}
            label={t('survey.point.poleHeight')}
            script="latin"
            inputMode="decimal"
            selectTextOnFocus
            trailing={
              <AppText color="onSurfaceVariant" style={styles.unit}>
                {pole.unit}
              </AppText>
            }
          />
        </View>
      </View>
      <CollectionField collectionId={collectionId} onChange={setChosenId} />
    </>
  );
  const footer = (
    <ButtonRow>
      <Button
        variant="tonal"
        icon="restart"
        label={t('survey.point.restart')}
        onPress={() => setAverageSource(observeAverage(fixSource))}
      />
      <Button
        icon="check"
        label={t('survey.point.save')}
        isDisabled={point === null}
        onPress={savePoint}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <AppBar title={t('survey.point.title')} navigationIcon="close">
        <FixChip fix={average.fix} />
      </AppBar>
      <ScreenContent style={styles.content}>
        <AverageBanner average={average} />
        <PointSummary
          fields={fields}
          average={average}
          poleHeightM={pole.schema.isValidSync(poleText) ? pole.schema.cast(poleText) : null}
        />
      </ScreenContent>
      <DiscardGuard
        hasUnsavedInput={form.isEdited || (point?.sampleCount ?? 0) >= GUARDED_SAMPLE_COUNT}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  fieldRow: { flexDirection: 'row', gap: 12 },
  name: { flex: 1 },
  poleHeight: { width: 140 },
  unit: { marginEnd: 16 },
});
