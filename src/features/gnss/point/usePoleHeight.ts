import { useMemo } from 'react';
import { number, type Schema } from 'yup';

import { parseDecimal } from '../../../core/geo-files/pointFields';
import { roundToDecimals } from '../../../core/math/numbers';
import { normalizeDigits } from '../../../core/text/unicode';
import { METRES_PER_FOOT } from '../../../core/units/length';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';

const MAXIMUM_POLE_HEIGHT_M = 10;
const DECIMAL_COUNT = 3;

interface PoleHeight {
  readonly poleHeightM: number;
  /** `poleHeightM` in the user's unit, for a text field. */
  readonly text: string;
  /** Casts such text to metres. Empty text is 0. */
  readonly schema: Schema<number>;
  readonly unit: string;
  readonly invalidMessage: string;
}

/** The stored pole height, and what a field needs to edit it. */
export function usePoleHeight(): PoleHeight {
  const { t, formatter, units } = useLocalization();
  const poleHeightM = useObservable(useRuntime().store.poleHeightM);
  const metresPerUnit = units === 'metric' ? 1 : METRES_PER_FOOT;
  const schema = useMemo(
    () =>
      number()
        .transform(
          (_value, text: string) =>
            parseDecimal(normalizeDigits(text).trim() || '0') * metresPerUnit,
        )
        .required()
        .min(0)
        .max(MAXIMUM_POLE_HEIGHT_M),
    [metresPerUnit],
  );
  const maximum = formatter.formatLength(
    Math.floor(MAXIMUM_POLE_HEIGHT_M / metresPerUnit) * metresPerUnit,
  );
  return {
    poleHeightM,
    text: String(roundToDecimals(poleHeightM / metresPerUnit, DECIMAL_COUNT)),
    schema,
    unit: maximum.unit,
    invalidMessage: t('survey.point.invalidPoleHeight', { maximum: maximum.text }),
  };
}
