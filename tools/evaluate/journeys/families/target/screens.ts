import { combineSubscriptions } from '../../../../../src/core/state/EventStream';
import { describeGuidance } from '../../../../../src/features/navigate/model/describeGuidance';
import type { Guidance } from '../../../../../src/features/navigate/model/Guidance';
import type { Localization } from '../../../../../src/i18n/Localization';
import type { Journey } from '../../Journey';
import { type Cue, type CueListener, parseSentence, subscribeToSpokenCues } from '../../user/Cue';

/** Holds the sensors that the Compass screen does. */
export function openCompassScreen(journey: Journey): void {
  const { heading, position } = journey.runtime;
  journey.openScreen(() =>
    combineSubscriptions(position.state.retainSource(), heading.retainSource()),
  );
}

/** Reads only what Navigate draws: the phase, the arrow, the distance and the arrival's text. */
function readShownCue(guidance: Guidance, localization: Localization): Cue | null {
  const { phase, turnDeg, leg } = guidance;
  if (phase === 'arrived') {
    return parseSentence(describeGuidance(guidance, localization));
  }
  if (turnDeg !== null) {
    return { kind: 'turn', turnDeg: Math.round(turnDeg), distanceM: leg?.distanceM ?? null };
  }
  return { kind: phase === 'bearing' && leg?.isCurrent ? 'walk' : 'wait' };
}

export function openNavigateScreen(
  journey: Journey,
  destinationId: string,
  onShownCue?: CueListener,
): void {
  const { runtime, simulator } = journey;
  const guide = runtime.guidanceSession.getGuide(destinationId);
  // The long vibration and a notification report an arrival while the phone is locked.
  subscribeToSpokenCues(simulator, (cue) => cue.kind === 'arrived' && onShownCue?.(cue));
  runtime.guidanceSession.startGuidance(guide);
  journey.openScreen(() =>
    guide.guidance.subscribe((guidance) => {
      const cue = guidance && readShownCue(guidance, runtime.localization.getValue());
      if (cue !== null) {
        onShownCue?.(cue);
      }
    }),
  );
}
