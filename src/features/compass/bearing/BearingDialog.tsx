import type { ReactElement } from 'react';
import { number } from 'yup';

import { parseBearingDeg } from '../../../core/compass/parseBearingDeg';
import { normalizeDegrees } from '../../../core/math/angles';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { TextPromptDialog } from '../../../ui/overlays/TextPromptDialog';
import { useBearingLock } from '../useBearingLock';

const bearingSchema = number()
  .transform((_value, text: string) => parseBearingDeg(text))
  .required();

/** Asks for the bearing to lock, from the north reference of the dial. */
export function BearingDialog({ onDismiss }: { readonly onDismiss: () => void }): ReactElement {
  const bearingLock = useBearingLock();
  const { t } = useLocalization();
  const { northRef, offsetDeg } = bearingLock.getDialReference();
  const guidance = bearingLock.guidance.getValue();
  const bearingDeg =
    guidance && normalizeDegrees(Math.round(guidance.magneticBearingDeg + offsetDeg));
  return (
    <TextPromptDialog
      title={t('compass.bearing.type')}
      label={t('guidance.bearingField.label')}
      helperText={t(`compass.north.${northRef}`)}
      inputMode="decimal"
      initialText={String(bearingDeg ?? '')}
      schema={bearingSchema}
      invalidMessage={t('guidance.bearingField.error')}
      onSubmit={(typedDeg) => bearingLock.lockBearing(typedDeg - offsetDeg)}
      onDismiss={onDismiss}
    />
  );
}
