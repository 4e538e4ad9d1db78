import type { Simulator } from '../../../../dev/simulator/Simulator';
import { METRES_PER_KILOMETRE } from '../../../../src/core/units/length';
import type { Unsubscribe } from '../../../../src/services/Unsubscribe';

/**
 * What a person understands from the screen or from speech.
 * - `turn`: turn by `turnDeg`, positive to the right, and walk.
 * - `walk`: there is no direction yet, and walking may give one.
 * - `change_floor`: go up by `floorCount`, or down if it is negative.
 * - `find_floor`: the app cannot count floors, and asks to be told when the user is on the right one.
 * - `wait`: the app cannot guide at present.
 */
export type Cue =
  | { readonly kind: 'turn'; readonly turnDeg: number; readonly distanceM: number | null }
  | { readonly kind: 'walk' | 'wait' | 'find_floor' }
  | { readonly kind: 'change_floor'; readonly floorCount: number }
  | { readonly kind: 'arrived'; readonly statedRadiusM: number };

export type CueListener = (cue: Cue) => void;

function parseDistanceM(text: string): number | null {
  const match = /(\d[\d,.]*) (kilo)?metres?/.exec(text);
  return match && Number(match[1].replaceAll(',', '')) * (match[2] ? METRES_PER_KILOMETRE : 1);
}

function parseTurnDeg(text: string): number | null {
  if (/(left|right|around|floors?) in \d/.test(text)) {
    // Until the announced maneuver, the way is straight.
    return 0;
  }
  const match = /turn (left|right)(?: (\d+) degree)?/i.exec(text);
  if (match !== null) {
    return Number(match[2] ?? 90) * (match[1] === 'left' ? -1 : 1);
  }
  if (/turn around/i.test(text)) {
    return 180;
  }
  return /on course|straight ahead|roughly this way/i.test(text) ? 0 : null;
}

/** Reads an English sentence of the app as a listener does. Null if it contains no guidance. */
export function parseSentence(text: string): Cue | null {
  const distanceM = parseDistanceM(text);
  if (/you’re here/i.test(text)) {
    // An arrival without a radius claims the exact spot.
    return { kind: 'arrived', statedRadiusM: distanceM ?? 0 };
  }
  const floorMatch = /go (up|down) (\d+) floors?\./i.exec(text);
  if (floorMatch !== null) {
    return {
      kind: 'change_floor',
      floorCount: Number(floorMatch[2]) * (floorMatch[1] === 'up' ? 1 : -1),
    };
  }
  if (/(find|check) your floor/i.test(text)) {
    return { kind: 'find_floor' };
  }
  const turnDeg = parseTurnDeg(text);
  if (turnDeg !== null) {
    return { kind: 'turn', turnDeg, distanceM };
  }
  if (/no signal|no position|in this area|last position|is uncertain/i.test(text)) {
    return { kind: 'wait' };
  }
  return /no direction|start walking/i.test(text) ? { kind: 'walk' } : null;
}

export function subscribeToSpokenCues(simulator: Simulator, listener: CueListener): Unsubscribe {
  return simulator.subscribeToEvents(({ type, detail }) => {
    const cue = type === 'announcement' ? parseSentence(detail) : null;
    if (cue !== null) {
      listener(cue);
    }
  });
}
