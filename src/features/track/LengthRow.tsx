import { type ReactElement, useState } from 'react';
import { number } from 'yup';

import { clampToRange, roundToDecimals } from '../../core/math/numbers';
import { normalizeDigits } from '../../core/text/unicode';
import type { UnitSystem } from '../../core/units/length';
import type { UnitName } from '../../i18n/formatters/NumberFormatter';
import type { IconName } from '../../ui/components/Icon';
import { ListRow } from '../../ui/components/ListRow';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { TextPromptDialog } from '../../ui/overlays/TextPromptDialog';

interface InputUnit {
  readonly unitName: UnitName;
  readonly unitLengthM: number;
  readonly fractionDigitCount: number;
}

interface LengthRowProps {
  readonly icon: IconName;
  readonly title: string;
  readonly helperText: string;
  readonly inputUnits: Readonly<Record<UnitSystem, InputUnit>>;
  readonly lengthM: number;
  readonly minimumM: number;
  readonly maximumM: number;
  readonly onChange: (lengthM: number) => void;
}

/** Accepts a decimal comma, and Arabic digits and their separator. */
function parseDecimal(text: string): number {
  return Number(normalizeDigits(text).replace(/[,٫]/, '.'));
}

/** A row that shows a length in the user's units and opens a dialog to edit it. */
export function LengthRow(props: LengthRowProps): ReactElement {
  const { icon, title, helperText, inputUnits, lengthM, minimumM, maximumM, onChange } = props;
  const { t, formatter, units } = useLocalization();
  const [isEditing, setIsEditing] = useState(false);
  const { unitName, unitLengthM, fractionDigitCount } = inputUnits[units];
  const [value, minimum, maximum] = [lengthM, minimumM, maximumM].map((valueM) =>
    roundToDecimals(valueM / unitLengthM, fractionDigitCount),
  );
  const quantity = formatter.formatQuantity(value, unitName, { fractionDigitCount });
  const schema = number()
    .transform((_value, text: string) => parseDecimal(text))
    .required()
    .min(minimum)
    .max(maximum);

  return (
    <>
      <ListRow
        hasChevron
        icon={icon}
        title={title}
        value={quantity.text}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextPromptDialog
          title={title}
          label={`${title} (${quantity.unit})`}
          inputMode="decimal"
          initialText={quantity.value}
          helperText={helperText}
          schema={schema}
          invalidMessage={t('track.options.range', {
            minimum: formatter.formatNumber(minimum, fractionDigitCount),
            maximum: formatter.formatNumber(maximum, fractionDigitCount),
          })}
          onSubmit={(newValue) =>
            onChange(clampToRange(newValue * unitLengthM, minimumM, maximumM))
          }
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
