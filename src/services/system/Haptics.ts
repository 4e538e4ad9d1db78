export type HapticPattern =
  'tick' | 'pulse' | 'doublePulse' | 'longPulse' | 'turnLeft' | 'turnRight';

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}
