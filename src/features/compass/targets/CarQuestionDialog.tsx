import type { ReactElement } from 'react';

import { AppText } from '../../../ui/components/AppText';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { Dialog } from '../../../ui/overlays/Dialog';

interface CarQuestionDialogProps {
  readonly markName: string;
  /** Dismissing the dialog answers false. */
  readonly onAnswer: (isCar: boolean) => void;
}

/** Asks after a ride whether a new mark is the user's car. Unlike a toast, it waits for the answer. */
export function CarQuestionDialog({ markName, onAnswer }: CarQuestionDialogProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Dialog
      icon="car"
      title={t('compass.mark.carQuestion.title', { name: markName })}
      onDismiss={() => onAnswer(false)}
    >
      <AppText color="onSurfaceVariant" align="center">
        {t('compass.mark.carQuestion.message')}
      </AppText>
      <ButtonRow>
        <Button
          variant="tonal"
          label={t('compass.mark.carQuestion.no')}
          onPress={() => onAnswer(false)}
        />
        <Button label={t('compass.mark.carQuestion.yes')} onPress={() => onAnswer(true)} />
      </ButtonRow>
    </Dialog>
  );
}
