import type { ReactElement } from 'react';

import { MAXIMUM_TARGET_NAME_LENGTH, TARGET_ICONS } from '../../../store/targets';
import { Icon } from '../../../ui/components/Icon';
import { TARGET_ICON_NAMES } from '../../../ui/components/targetIconNames';
import { TextField } from '../../../ui/forms/TextField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { CollectionField } from './CollectionField';
import { ColourField } from './ColourField';
import { SwatchPicker } from './SwatchPicker';
import type { TargetForm } from './useTargetForm';

/** The fields that every source of a target shares. */
export function TargetFields({ form }: { readonly form: TargetForm }): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const { values, errors, nameInputRef, changeValues } = form;
  return (
    <>
      <TextField
        ref={nameInputRef}
        label={t('common.name')}
        value={values.name}
        selectTextOnFocus
        errorText={errors.name}
        characterLimit={MAXIMUM_TARGET_NAME_LENGTH}
        onChangeText={(name) => changeValues({ name })}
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
      <TextField
        label={t('targets.form.note')}
        multiline
        value={values.note}
        errorText={errors.note}
        onChangeText={(note) => changeValues({ note })}
      />
    </>
  );
}
