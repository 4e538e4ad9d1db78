import { estimateSpeechDurationMs } from '../../../../dev/fakes/media/fakeAudioOutput';
import type { Simulator } from '../../../../dev/simulator/Simulator';
import type { SimulatorEvent } from '../../../../dev/simulator/SimulatorEvent';
import { combineSubscriptions } from '../../../../src/core/state/EventStream';
import type { Unsubscribe } from '../../../../src/services/Unsubscribe';
import { type Cue, type CueListener, parseSentence } from './Cue';

// The turns that the user assumes for a tone in one ear and for a vibration.
const FULL_PAN_TURN_DEG = 50;
const VIBRATION_TURNS_DEG: Partial<Record<string, number>> = { turnLeft: -30, turnRight: 30 };
/** The user does not notice a smaller difference between the ears. */
const MINIMUM_AUDIBLE_PAN = 0.2;

/** For this long, a sentence takes precedence over the tone, and the tone over a vibration. */
const PRECEDENCE_DURATION_MS = 7000;

/** The time until the end of the first sentences of `text` that have the meaning of `cue`. */
function computeListeningDurationMs(text: string, cue: Cue): number {
  const sentences = text.split(/(?<=\.) /);
  const prefixes = sentences.map((_, index) => sentences.slice(0, index + 1).join(' '));
  const prefix = prefixes.find((candidate) => parseSentence(candidate)?.kind === cue.kind);
  return estimateSpeechDurationMs(prefix ?? text);
}

function readTurnDeg({ type, detail }: SimulatorEvent): number | undefined {
  if (type === 'haptic') {
    return VIBRATION_TURNS_DEG[detail];
  }
  const pan = Number(detail.split('pan ')[1]);
  return Math.abs(pan) < MINIMUM_AUDIBLE_PAN ? undefined : Math.round(pan * FULL_PAN_TURN_DEG);
}

/**
 * The senses of a user whose locked phone is in a pocket: the app's own voice, the tone and the
 * vibration. A sentence takes time, and is lost if the next one interrupts it.
 */
export function subscribeToPocketCues(simulator: Simulator, listener: CueListener): Unsubscribe {
  let speechTimeMs = -Infinity;
  let soundTimeMs = -Infinity;
  let utterance: { readonly cue: Cue; readonly understoodTimeMs: number } | null = null;

  function handleSpeech(text: string): void {
    const cue = parseSentence(text);
    // An arrival is scored at the moment at which the app confirms it.
    const delayMs =
      cue === null || cue.kind === 'arrived' ? 0 : computeListeningDurationMs(text, cue);
    utterance = cue && { cue, understoodTimeMs: simulator.getMonotonicTimeMs() + delayMs };
  }

  function handleSignal(event: SimulatorEvent, betterCueTimeMs: number): void {
    const turnDeg = readTurnDeg(event);
    const isIgnored = simulator.getMonotonicTimeMs() - betterCueTimeMs < PRECEDENCE_DURATION_MS;
    if (turnDeg !== undefined && !isIgnored) {
      listener({ kind: 'turn', turnDeg, distanceM: null });
    }
  }

  function handleEvent(event: SimulatorEvent): void {
    if (event.type === 'speech') {
      speechTimeMs = simulator.getMonotonicTimeMs();
      soundTimeMs = speechTimeMs;
      handleSpeech(event.detail);
    } else if (event.type === 'tone') {
      soundTimeMs = simulator.getMonotonicTimeMs();
      handleSignal(event, speechTimeMs);
    } else if (event.type === 'haptic') {
      handleSignal(event, soundTimeMs);
    }
  }

  function handleTick(): void {
    if (utterance !== null && simulator.getMonotonicTimeMs() >= utterance.understoodTimeMs) {
      listener(utterance.cue);
      utterance = null;
    }
  }

  return combineSubscriptions(
    simulator.subscribeToEvents(handleEvent),
    simulator.subscribeToTicks(handleTick),
  );
}
