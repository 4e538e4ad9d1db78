import { useUnixTimeMs } from '../../../../ui/hooks/useUnixTimeMs';

/** `chosenTimeMs`, or while that is null the wall-clock time at `resolutionMs`. */
export function useMapTimeMs(chosenTimeMs: number | null, resolutionMs: number): number {
  const unixTimeMs = useUnixTimeMs(resolutionMs);
  return chosenTimeMs ?? unixTimeMs;
}
