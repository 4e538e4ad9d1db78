import { type ReactElement, useState } from 'react';

import { TARGET_COLOURS, type TargetColour } from '../../../store/targets';
import { Icon } from '../../../ui/components/Icon';
import { SelectField } from '../../../ui/forms/SelectField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { SwatchPicker } from './SwatchPicker';

interface ColourFieldProps {
  readonly colour: TargetColour;
  readonly onChange: (colour: TargetColour) => void;
}

/** The night theme draws only red, so it lists the colours by name instead of as swatches. */
export function ColourField({ colour, onChange }: ColourFieldProps): ReactElement {
  const { t } = useLocalization();
  const { isNight, targetColors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('targets.form.colour');
  const selectionProps = {
    options: TARGET_COLOURS.map((value) => ({ value, label: t(`targets.colours.${value}`) })),
    selectedValue: colour,
    onSelect: onChange,
  };

  if (!isNight) {
    return (
      <SwatchPicker
        {...selectionProps}
        label={label}
        getFillColor={(value) => targetColors[value]}
        renderGlyph={(_value, isSelected) =>
          isSelected && <Icon name="check" size={20} color="background" />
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
