import { normalizeSignedDegrees } from '../../core/math/angles';
import type { Localization } from '../../i18n/Localization';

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
