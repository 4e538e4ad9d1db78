import { addMeasurement, type Measurement, type MeasurementDraft } from '../../store/measurements';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../ui/navigation/routes';
import { formatMeasurement } from './formatMeasurement';

/** The default name is that of the kind. */
type SaveRequest = Omit<MeasurementDraft, 'name'> & { readonly name?: string };

/** Returns a function that saves a measurement and shows a toast that opens the result. */
export function useSaveMeasurement(): (draft: SaveRequest) => Measurement {
  const { store, feedback } = useRuntime();
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const { t } = localization;

  return (draft) => {
    const measurement = addMeasurement(store, { name: t(`measure.kinds.${draft.kind}`), ...draft });
    feedback.confirmSave({
      message: t('measure.saved', { value: formatMeasurement(measurement, localization).text }),
      actions: [
        {
          label: t('measure.view'),
          onPress: () =>
            navigation.navigate('MeasurementDetail', { measurementId: measurement.id }),
        },
      ],
    });
    return measurement;
  };
}
