import { useState } from 'react';

export interface FollowMode {
  /** False once the user has moved the view. */
  readonly isFollowing: boolean;
  /** Also while the view is not following, so that recentring restores it. */
  readonly isHeadingUp: boolean;
  /** The zoom that the user chose while following, in the unit of the view's camera. */
  readonly chosenZoom: number | null;
}

/** A change of `startsHeadingUp`, such as the start of guidance, discards the user's adjustments. */
export function useFollowMode(
  startsHeadingUp: boolean,
  startsFollowing = true,
): [FollowMode, (changes: Partial<FollowMode>) => void] {
  const defaultMode = { isFollowing: true, isHeadingUp: startsHeadingUp, chosenZoom: null };
  const [mode, setMode] = useState<FollowMode>({ ...defaultMode, isFollowing: startsFollowing });
  const [previousDefault, setPreviousDefault] = useState(startsHeadingUp);
  if (startsHeadingUp !== previousDefault) {
    setPreviousDefault(startsHeadingUp);
    setMode(defaultMode);
  }
  return [mode, (changes) => setMode((currentMode) => ({ ...currentMode, ...changes }))];
}
