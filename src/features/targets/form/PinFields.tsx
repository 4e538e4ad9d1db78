import { type ReactElement, useState } from 'react';

import {
  type Target,
  TARGET_COLOURS,
  TARGET_ICONS,
  type TargetColour,
} from '../../../store/targets';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { Icon } from '../../../ui/components/Icon';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { TARGET_ICON_NAMES } from '../../../ui/components/targetIconNames';
import { SelectField } from '../../../ui/forms/SelectField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';
import { getPinColors, useAppTheme } from '../../../ui/theme/AppTheme';
import { SwatchPicker } from './SwatchPicker';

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

interface PinFieldsProps {
  readonly pin: Pick<Target, 'name' | 'colour' | 'icon'>;
  readonly onChange: (changes: Partial<Pick<Target, 'colour' | 'icon'>>) => void;
}

/** A preview of the pin, which expands to its colour and icon. */
export function PinFields({ pin, onChange }: PinFieldsProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const getIconLabel = (icon: Target['icon']): string => t(`targets.icons.${icon ?? 'initial'}`);
  return (
    <>
      <ListGroup>
        <ListRow
          aria-expanded={isExpanded}
          leading={<DestinationBadge destination={pin} />}
          title={t('targets.form.pin')}
          subtitle={`${t(`targets.colours.${pin.colour}`)} · ${getIconLabel(pin.icon)}`}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="onSurfaceVariant" />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListGroup>
      {isExpanded && (
        <>
          <ColourField colour={pin.colour} onChange={(colour) => onChange({ colour })} />
          <SwatchPicker
            label={t('targets.form.icon')}
            options={[null, ...TARGET_ICONS].map((value) => ({
              value,
              label: getIconLabel(value),
            }))}
            selectedValue={pin.icon}
            onSelect={(icon) => onChange({ icon })}
            getFillColor={() => colors.surfaceVariant}
            renderGlyph={(icon) => (
              <Icon
                name={icon === null ? 'format-letter-case' : TARGET_ICON_NAMES[icon]}
                size={20}
              />
            )}
          />
        </>
      )}
    </>
  );
}
