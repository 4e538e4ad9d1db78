import type { ReactElement } from 'react';

import {
  MAXIMUM_STEP_LENGTH_M,
  MINIMUM_STEP_LENGTH_M,
} from '../../core/dead-reckoning/StepLengthLearner';
import { METRES_PER_INCH } from '../../core/units/length';
import { RowDivider } from '../../ui/components/ListGroup';
import { SwitchRow } from '../../ui/components/SwitchRow';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useSettings } from '../../ui/hooks/useSettings';
import { LengthRow } from './LengthRow';

const INPUT_UNITS = {
  metric: { unitName: 'centimetre', unitLengthM: 0.01, fractionDigitCount: 0 },
  imperial: { unitName: 'inch', unitLengthM: METRES_PER_INCH, fractionDigitCount: 1 },
} as const;

/** Two rows for a `ListGroup`. Entering a length turns the learning off. */
export function StepLengthRows(): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const settings = useSettings();
  return (
    <>
      <LengthRow
        icon="shoe-print"
        title={t('track.options.stepLength')}
        helperText={t('track.options.stepLengthHelp')}
        inputUnits={INPUT_UNITS}
        lengthM={settings.stepLengthM}
        minimumM={MINIMUM_STEP_LENGTH_M}
        maximumM={MAXIMUM_STEP_LENGTH_M}
        onChange={(stepLengthM) => store.updateSettings({ stepLengthM, learnsStepLength: false })}
      />
      <RowDivider />
      <SwitchRow
        icon="satellite-variant"
        title={t('track.options.learnStepLength')}
        subtitle={t('track.options.learnStepLengthDetail')}
        isOn={settings.learnsStepLength}
        onChange={(learnsStepLength) => store.updateSettings({ learnsStepLength })}
      />
    </>
  );
}
