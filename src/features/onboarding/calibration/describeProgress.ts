import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';

const MINIMUM_END_PHASE_PROGRESS = 0.6;

interface ProgressDescription {
  readonly percentage: Omit<Quantity, 'text'>;
  readonly hint: string;
}

function selectPhase(progress: number): 'start' | 'middle' | 'end' | 'complete' {
  if (progress === 0) {
    return 'start';
  }
  if (progress === 1) {
    return 'complete';
  }
  return progress < MINIMUM_END_PHASE_PROGRESS ? 'middle' : 'end';
}

/** `progress` is in [0, 1]. It is rounded down, so that only a finished calibration reads 100%. */
export function describeProgress(
  progress: number,
  { t, formatter }: Localization,
): ProgressDescription {
  const value = formatter.formatNumber(Math.floor(progress * 100));
  return {
    percentage: {
      value,
      unit: t('onboarding.calibration.percentSign'),
      spokenText: t('onboarding.calibration.spokenPercent', { value }),
    },
    hint: t(`onboarding.calibration.hints.${selectPhase(progress)}`),
  };
}
