import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { string } from 'yup';

import { parseAltitudeCell } from '../../../core/geo-files/csv/parseCells';
import { roundToDecimals } from '../../../core/math/numbers';
import { METRES_PER_FOOT, type UnitSystem } from '../../../core/units/length';
import {
  MAXIMUM_TARGET_NAME_LENGTH,
  type Target,
  targetNoteSchema,
  targetSchema,
} from '../../../store/targets';
import { TextField } from '../../../ui/forms/TextField';
import { type Form, useForm } from '../../../ui/forms/useForm';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { CollectionField } from './CollectionField';
import { PinFields } from './PinFields';

const ALTITUDE_DECIMAL_COUNT = 2;

export type TargetFormValues = Pick<
  Target,
  'name' | 'collectionId' | 'colour' | 'icon' | 'alt' | 'note'
>;
export type TargetForm = Form<
  Omit<TargetFormValues, 'alt'> & { altitudeText: string },
  TargetFormValues
>;

/** Null for blank `text`; NaN unless it is one unambiguous number, with or without a unit. */
function parseAltitudeM(text: string, units: UnitSystem): number | null {
  return text.trim() === ''
    ? null
    : parseAltitudeCell(text, { isInFeet: units === 'imperial', decimalMark: null });
}

function formatAltitudeText(altitudeM: number | null, units: UnitSystem): string {
  if (altitudeM === null) {
    return '';
  }
  const altitude = units === 'imperial' ? altitudeM / METRES_PER_FOOT : altitudeM;
  return String(roundToDecimals(altitude, ALTITUDE_DECIMAL_COUNT));
}

const formSchema = targetSchema.pick(['name', 'collectionId', 'colour', 'icon']).shape({
  altitudeText: string()
    .defined()
    .test((text) => Number.isFinite(parseAltitudeM(text, 'metric') ?? 0)),
  note: targetNoteSchema.trim(),
});

export function useTargetForm({ alt, ...initialValues }: TargetFormValues): TargetForm {
  const { t, units } = useLocalization();
  const initialAltitudeText = formatAltitudeText(alt, units);
  const form = useForm({
    schema: formSchema,
    initialValues: { ...initialValues, altitudeText: initialAltitudeText },
    fieldsValidatedOnBlur: ['altitudeText'],
    describeError: ({ path }) =>
      path === 'altitudeText' ? t('targets.errors.altitude') : undefined,
  });

  function submitValues(): TargetFormValues | null {
    const values = form.submitValues();
    if (values === null) {
      return null;
    }
    const { altitudeText, ...fields } = values;
    // The text is rounded, so unchanged text keeps the exact altitude.
    return {
      ...fields,
      alt: altitudeText === initialAltitudeText ? alt : parseAltitudeM(altitudeText, units),
    };
  }

  return { ...form, submitValues };
}

/** The fields that every source of a target shares. */
export function TargetFields({ form }: { readonly form: TargetForm }): ReactElement {
  const { t, units } = useLocalization();
  const { values, changeValues, getFieldProps } = form;
  return (
    <>
      <TextField
        {...getFieldProps('name')}
        label={t('common.name')}
        selectTextOnFocus
        characterLimit={MAXIMUM_TARGET_NAME_LENGTH}
      />
      <PinFields pin={values} onChange={changeValues} />
      <CollectionField
        collectionId={values.collectionId}
        onChange={(collectionId) => changeValues({ collectionId })}
      />
      <TextField
        {...getFieldProps('altitudeText')}
        label={t(`targets.form.altitude.${units}`)}
        script="latin"
        // The decimal keypad of iOS has no minus sign.
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
      />
      <TextField {...getFieldProps('note')} label={t('targets.form.note')} multiline />
    </>
  );
}
