import type { Steering } from '../../core/guidance/onCourse';
import { normalizeSignedDegrees } from '../../core/math/angles';
import type { Localization } from '../../i18n/Localization';

/** A walker does not estimate or perform a turn more precisely than this. */
const SPEECH_RESOLUTION_DEG = 5;

export interface Instruction {
  readonly direction: 'left' | 'right' | 'ahead';
  /** Such as "Turn right 48°". */
  readonly text: string;
  /** The end of a screen-reader sentence, such as "turn right 48 degrees". */
  readonly spokenText: string;
}

/** Positive `turnDeg` is to the right. Any angle is described as the shorter turn. */
export function describeTurn(turnDeg: number, { t, formatter }: Localization): Instruction {
  const roundedTurnDeg = Math.round(normalizeSignedDegrees(turnDeg));
  if (roundedTurnDeg === 0) {
    return {
      direction: 'ahead',
      text: t('guidance.turn.ahead'),
      spokenText: t('guidance.spokenTurn.ahead'),
    };
  }
  const direction = roundedTurnDeg > 0 ? 'right' : 'left';
  const angle = formatter.formatAngle(Math.abs(roundedTurnDeg));
  return {
    direction,
    text: t(`guidance.turn.${direction}`, { angle: angle.text }),
    spokenText: t(`guidance.spokenTurn.${direction}`, { angle: angle.spokenText }),
  };
}

/** The turn, "On course" or "Roughly this way". */
export function describeSteering(
  { alignment, turnDeg }: Steering,
  localization: Localization,
): Instruction {
  if (alignment === 'turn') {
    return describeTurn(turnDeg, localization);
  }
  const spokenKey = alignment === 'onCourse' ? 'spokenOnCourse' : 'spokenRoughlyOnCourse';
  return {
    direction: 'ahead',
    text: localization.t(`guidance.${alignment}`),
    spokenText: localization.t(`guidance.${spokenKey}`),
  };
}

/** The first sentence of the app's own voice. Without `steering`, it asks the user to walk. */
export function formatSteeringSpeech(
  steering: Steering | null,
  localization: Localization,
): string {
  if (steering === null) {
    return localization.t('guidance.carried.title');
  }
  const turnDeg = Math.round(steering.turnDeg / SPEECH_RESOLUTION_DEG) * SPEECH_RESOLUTION_DEG;
  return describeSteering({ ...steering, turnDeg }, localization).spokenText;
}
