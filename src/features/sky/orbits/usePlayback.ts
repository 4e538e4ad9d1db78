import { useEffect, useState } from 'react';

import type { TimeInterval } from '../../../core/astronomy/timeSearch';
import { clampToRange } from '../../../core/math/numbers';
import { createObservable, type Observable } from '../../../core/state/Observable';
import { MS_PER_DAY, MS_PER_SECOND } from '../../../core/units/time';
import { useIsScreenActive } from '../../../ui/hooks/screenActivity';
import { useRuntime } from '../../../ui/hooks/useRuntime';

export const FIRST_YEAR = 2000;
export const LAST_YEAR = 2060;
/** Noon UTC has the same date in nearly every time zone. */
export const PLAYBACK_INTERVAL: TimeInterval = {
  startTimeMs: Date.UTC(FIRST_YEAR, 0, 1, 12),
  endTimeMs: Date.UTC(LAST_YEAR, 11, 31, 12),
};

export const DAYS_PER_SECOND = { day: 1, week: 7, month: 30.44, year: 365.25 };
export type PlaybackSpeed = keyof typeof DAYS_PER_SECOND;

export interface Playback {
  readonly timeMs: Observable<number>;
  readonly isPlaying: boolean;
  readonly speed: PlaybackSpeed;
  readonly isReversed: boolean;
  readonly togglePlaying: () => void;
  readonly setSpeed: (speed: PlaybackSpeed) => void;
  readonly setIsReversed: (isReversed: boolean) => void;
  /** Pauses at `unixTimeMs`, or at the nearer end of the range. */
  readonly seekTime: (unixTimeMs: number) => void;
}

function clampTime(unixTimeMs: number): number {
  return clampToRange(unixTimeMs, PLAYBACK_INTERVAL.startTimeMs, PLAYBACK_INTERVAL.endTimeMs);
}

/** The orrery's clock. It starts paused at the current time, and pauses at each end of its range. */
export function usePlayback(): Playback {
  const { clock } = useRuntime().services;
  const isScreenActive = useIsScreenActive();
  const [timeMs] = useState(() => createObservable(clampTime(clock.getUnixTimeMs())));
  const [isPlaying, setIsPlaying] = useState(false);
  const [speed, setSpeed] = useState<PlaybackSpeed>('month');
  const [isReversed, setIsReversed] = useState(false);
  const rate = ((isReversed ? -1 : 1) * DAYS_PER_SECOND[speed] * MS_PER_DAY) / MS_PER_SECOND;
  const { startTimeMs, endTimeMs } = PLAYBACK_INTERVAL;
  const [firstTimeMs, lastTimeMs] = isReversed
    ? [endTimeMs, startTimeMs]
    : [startTimeMs, endTimeMs];

  useEffect(() => {
    if (!isPlaying || !isScreenActive) {
      return undefined;
    }
    let previousFrameMs: number | null = null;
    let frameId = requestAnimationFrame(function advanceTime(frameMs) {
      timeMs.setValue(
        clampTime(timeMs.getValue() + rate * (frameMs - (previousFrameMs ?? frameMs))),
      );
      previousFrameMs = frameMs;
      if (timeMs.getValue() === lastTimeMs) {
        setIsPlaying(false);
      } else {
        frameId = requestAnimationFrame(advanceTime);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, isScreenActive, rate, lastTimeMs, timeMs]);

  return {
    timeMs,
    isPlaying,
    speed,
    isReversed,
    setSpeed,
    setIsReversed,
    togglePlaying() {
      if (!isPlaying && timeMs.getValue() === lastTimeMs) {
        timeMs.setValue(firstTimeMs);
      }
      setIsPlaying(!isPlaying);
    },
    seekTime(unixTimeMs) {
      setIsPlaying(false);
      timeMs.setValue(clampTime(unixTimeMs));
    },
  };
}
