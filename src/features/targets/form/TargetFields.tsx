import { type ReactElement, useState } from 'react';

import {
  MAXIMUM_TARGET_NAME_LENGTH,
  type Target,
  TARGET_COLOURS,
  TARGET_ICONS,
  type TargetColour,
  targetNoteSchema,
  targetSchema,
} from '../../../store/targets';
import { Icon } from '../../../ui/components/Icon';
import { TARGET_ICON_NAMES } from '../../../ui/components/targetIconNames';
import { SelectField } from '../../../ui/forms/SelectField';
import { TextField } from '../../../ui/forms/TextField';
import { type Form, useForm } from '../../../ui/forms/useForm';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';
import { getPinColors, useAppTheme } from '../../../ui/theme/AppTheme';
import { CollectionField } from './CollectionField';
import { SwatchPicker } from './SwatchPicker';

const formSchema = targetSchema
  .pick(['name', 'collectionId', 'colour', 'icon'])
  .shape({ note: targetNoteSchema.trim() });

export type TargetFormValues = Pick<Target, 'name' | 'collectionId' | 'colour' | 'icon' | 'note'>;
export type TargetForm = Form<TargetFormValues>;

interface ColourFieldProps {
  readonly colour: TargetColour;
  readonly onChange: (colour: TargetColour) => void;
}

/** The night theme draws only red, so it lists the colours by name instead of as swatches. */
function ColourField({ colour, onChange }: ColourFieldProps): ReactElement {
  const { t } = useLocalization();
  const theme = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('targets.form.colour');
  const selectionProps = {
    options: TARGET_COLOURS.map((value) => ({ value, label: t(`targets.colours.${value}`) })),
    selectedValue: colour,
    onSelect: onChange,
  };

  if (!theme.isNight) {
    return (
      <SwatchPicker
        {...selectionProps}
        label={label}
        getFillColor={(value) => getPinColors(value, theme).fill}
        renderGlyph={(value, isSelected) =>
          isSelected && <Icon name="check" size={20} tint={getPinColors(value, theme).glyph} />
        }
      />
    );
  }
  return (
    <>
      <SelectField
        label={label}
        value={t(`targets.colours.${colour}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet {...selectionProps} title={label} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}

export function useTargetForm(initialValues: TargetFormValues): TargetForm {
  return useForm({ schema: formSchema, initialValues });
}

/** The fields that every source of a target shares. */
export function TargetFields({ form }: { readonly form: TargetForm }): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const { values, changeValues, getFieldProps } = form;
  return (
    <>
      <TextField
        {...getFieldProps('name')}
        label={t('common.name')}
        selectTextOnFocus
        characterLimit={MAXIMUM_TARGET_NAME_LENGTH}
      />
      <CollectionField
        collectionId={values.collectionId}
        onChange={(collectionId) => changeValues({ collectionId })}
      />
      <ColourField colour={values.colour} onChange={(colour) => changeValues({ colour })} />
      <SwatchPicker
        label={t('targets.form.icon')}
        options={[null, ...TARGET_ICONS].map((value) => ({
          value,
          label: t(`targets.icons.${value ?? 'initial'}`),
        }))}
        selectedValue={values.icon}
        onSelect={(icon) => changeValues({ icon })}
        getFillColor={() => colors.surfaceVariant}
        renderGlyph={(icon) => (
          <Icon name={icon === null ? 'format-letter-case' : TARGET_ICON_NAMES[icon]} size={20} />
        )}
      />
      <TextField {...getFieldProps('note')} label={t('targets.form.note')} multiline />
    </>
  );
}
