export type HapticPattern = 'tick' | 'pulse' | 'doublePulse' | 'longPulse';

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}
