import { type ReactElement, useState } from 'react';

import { classifyFixQuality, type FixQuality } from '../../../core/position/fixQuality';
import type { Position, PositionState } from '../../../runtime/position/PositionState';
import type { AppStore } from '../../../store/AppStore';
import {
  addTarget,
  MAXIMUM_TARGET_NAME_LENGTH,
  type Target,
  TARGET_COLOURS,
  targetNameSchema,
  updateTarget,
} from '../../../store/targets';
import { Button } from '../../../ui/components/Button';
import { useDoubleTapGuard } from '../../../ui/hooks/useDoubleTapGuard';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { TextPromptDialog } from '../../../ui/overlays/TextPromptDialog';
import { NoFixDialog } from './NoFixDialog';

interface UnconfirmedMark {
  readonly position: Position;
  readonly quality: Exclude<FixQuality, 'good'>;
  readonly ageMs: number;
}

/** Saves `position` as `baseName`, or as "`baseName` 2" and so on, each in the next colour. */
function saveMarkedPosition(store: AppStore, position: Position, baseName: string): Target {
  const usedNames = new Set(store.targets.getValue().map((target) => target.name));
  let name = baseName;
  let duplicateCount = 0;
  while (usedNames.has(name)) {
    duplicateCount += 1;
    name = `${baseName} ${duplicateCount + 1}`;
  }
  return addTarget(store, {
    name,
    lat: position.lat,
    lon: position.lon,
    alt: position.altitudeM,
    accuracyM: position.accuracyM,
    source: 'here',
    icon: 'car',
    colour: TARGET_COLOURS[duplicateCount % TARGET_COLOURS.length],
  });
}

/** Saves the current position in one tap. Without a usable fix, it offers a track instead. */
export function MarkHereButton({
  positionState,
}: {
  readonly positionState: PositionState;
}): ReactElement {
  const { feedback, services, store } = useRuntime();
  const { t, formatter } = useLocalization();
  const [unconfirmedMark, setUnconfirmedMark] = useState<UnconfirmedMark | null>(null);
  const [isPositionMissing, setIsPositionMissing] = useState(false);
  const [targetToRename, setTargetToRename] = useState<Target | null>(null);

  function savePosition(position: Position): void {
    const target = saveMarkedPosition(store, position, t('compass.mark.defaultName'));
    feedback.playHaptic('pulse');
    feedback.showToast({
      message: t('compass.mark.saved', { name: target.name }),
      actions: [
        { label: t('common.actions.rename'), onPress: () => setTargetToRename(target) },
        { label: t('common.actions.undo'), onPress: () => store.targets.deleteEntity(target.id) },
      ],
    });
  }

  function markPosition(): void {
    const { status, position } = positionState;
    if (position === null) {
      setIsPositionMissing(true);
      return;
    }
    const ageMs = services.clock.getMonotonicTimeMs() - position.timestampMs;
    const quality = status === 'active' ? classifyFixQuality(position, ageMs) : 'stale';
    if (quality === 'good') {
      savePosition(position);
    } else {
      setUnconfirmedMark({ position, quality, ageMs });
    }
  }

  const markOnce = useDoubleTapGuard(markPosition);

  return (
    <>
      <Button variant="tonal" icon="car" label={t('compass.mark.action')} onPress={markOnce} />
      {isPositionMissing && (
        <NoFixDialog
          title={t('track.offer.title')}
          message={t('track.offer.message')}
          onDismiss={() => setIsPositionMissing(false)}
        />
      )}
      {unconfirmedMark && (
        <NoFixDialog
          title={t(`compass.mark.${unconfirmedMark.quality}.title`)}
          message={t(`compass.mark.${unconfirmedMark.quality}.message`, {
            age: formatter.formatAge(unconfirmedMark.ageMs),
            distance: formatter.formatDistance(unconfirmedMark.position.accuracyM).text,
          })}
          onSaveAnyway={() => savePosition(unconfirmedMark.position)}
          onDismiss={() => setUnconfirmedMark(null)}
        />
      )}
      {targetToRename && (
        <TextPromptDialog
          title={t('compass.mark.renameTitle')}
          label={t('common.name')}
          initialText={targetToRename.name}
          schema={targetNameSchema}
          characterLimit={MAXIMUM_TARGET_NAME_LENGTH}
          onSubmit={(name) => updateTarget(store, targetToRename.id, { name })}
          onDismiss={() => setTargetToRename(null)}
        />
      )}
    </>
  );
}
