import type { NoiseGenerator } from '../../../../dev/simulator/NoiseGenerator';
import { CARRY_MODES, type CarryMode } from '../../../../dev/simulator/state/motionState';

/**
 * - `watching`: keeps the screen in view.
 * - `glancing`: reads the screen, then walks with the phone locked and put away.
 * - `listening`: hears the screen reader and never looks. The phone stays unlocked.
 * - `pocket`: has only sound and vibration from a locked phone in a pocket; see `moveToPocket`.
 */
export type Attention = 'watching' | 'glancing' | 'listening' | 'pocket';

export interface UserTraits {
  readonly attention: Attention;
  /** Where the phone is while the user does not look at it. */
  readonly carryMode: CarryMode;
  readonly reactionDelayMs: number;
  /** The time from the start of a turn until the user accepts the next one. */
  readonly turnIntervalMs: number;
  /** How long the user walks on after the app has stopped guiding. */
  readonly overrunDurationMs: number;
}

/** The tag of a scenario's user. */
export function describeAttention({ attention, carryMode }: UserTraits): string {
  return attention === 'listening' && carryMode !== 'in_view' ? 'listening_carried' : attention;
}

export function generateUserTraits(random: NoiseGenerator): UserTraits {
  const attention = random.chooseElement(['watching', 'glancing', 'listening']);
  const carryMode = random.chooseElement(CARRY_MODES);
  const pointsPhoneForward = random.generateBoolean(0.4) && attention === 'listening';
  return {
    attention,
    carryMode: pointsPhoneForward ? 'in_view' : carryMode,
    reactionDelayMs: random.generateInRange([500, 1500]),
    turnIntervalMs: random.generateInRange([2000, 4000]),
    overrunDurationMs: random.generateInRange([0, 20_000]),
  };
}
