import { type ReactElement, useState } from 'react';

import { MAXIMUM_TARGET_NAME_LENGTH, targetNameSchema, updateTarget } from '../../../store/targets';
import { Button } from '../../../ui/components/Button';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { TextPromptDialog } from '../../../ui/overlays/TextPromptDialog';
import { PositionMarker } from '../model/PositionMarker';
import { CarQuestionDialog } from './CarQuestionDialog';
import { NoFixDialog } from './NoFixDialog';

/** The questions of `marker`, and its rename dialog. */
export function MarkDialogs({ marker }: { readonly marker: PositionMarker }): ReactElement {
  const runtime = useRuntime();
  const { t, formatter } = useLocalization();
  const state = useObservable(marker.state);
  const resetState = (): void => marker.resetState();

  return (
    <>
      {state.phase === 'noPosition' && (
        <NoFixDialog
          title={t('track.offer.title')}
          message={t('track.offer.message')}
          onDismiss={resetState}
        />
      )}
      {(state.phase === 'stale' || state.phase === 'inaccurate') && (
        <NoFixDialog
          title={t(`compass.mark.${state.phase}.title`)}
          message={t(`compass.mark.${state.phase}.message`, {
            age: formatter.formatAge(state.ageMs),
            distance: formatter.formatDistance(state.position.accuracyM).text,
          })}
          onSaveAnyway={() => marker.savePosition(state.position)}
          onDismiss={resetState}
        />
      )}
      {state.phase === 'marked' && state.asksAboutCar && (
        <CarQuestionDialog
          markName={state.target.name}
          onAnswer={(isCar) => marker.answerCarQuestion(isCar)}
        />
      )}
      {state.phase === 'renaming' && (
        <TextPromptDialog
          title={t('compass.mark.renameTitle')}
          label={t('common.name')}
          initialText={state.target.name}
          schema={targetNameSchema}
          characterLimit={MAXIMUM_TARGET_NAME_LENGTH}
          onSubmit={(name) => updateTarget(runtime.store, state.target.id, { name })}
          onDismiss={resetState}
        />
      )}
    </>
  );
}

/** Saves the current position in one tap. Without a usable fix, it offers a track instead. */
export function MarkHereButton(): ReactElement {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const [marker] = useState(() => new PositionMarker(runtime));
  const isLocating = useObservable(marker.state).phase === 'locating';
  return (
    <>
      <Button
        variant="tonal"
        icon={isLocating ? 'crosshairs-gps' : 'flag'}
        label={t(isLocating ? 'compass.mark.locating' : 'compass.mark.action')}
        onPress={() => marker.markPosition()}
      />
      <MarkDialogs marker={marker} />
    </>
  );
}
