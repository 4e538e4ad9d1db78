import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listClockTimesMs } from '../../core/astronomy/civilTime';
import type { NaturalObject } from '../../core/astronomy/ephemeris';
import {
  computeIntervalFraction,
  containsTime,
  type TimeInterval,
} from '../../core/astronomy/timeSearch';
import { estimateCaptionSize, layoutLabels } from '../../core/projection/layoutLabels';
import {
  containsPoint,
  createCenteredRectangle,
  type ScreenPoint,
  type ScreenSize,
} from '../../core/projection/screenGeometry';
import { MS_PER_HOUR } from '../../core/units/time';
import { AppText } from '../../ui/components/AppText';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { SceneCaption } from './glyphs/SceneCaption';
import { formatSkyObjectName } from './model/skyNames';
import type { SkyViewProps } from './ObserverGate';
import { useSkyFormatter } from './useSkyFormatter';

const LABEL_OFFSETS = [-11, 12];
const CANDIDATE_SAMPLE_STEP = 4;
const MINIMUM_TICK_SPACING = 50;
/** The least distances from the centre of a time to the centre of "Now", and to an edge. */
const NOW_CLEARANCE = 42;
const EDGE_CLEARANCE = 12;

export interface AltitudeCurve {
  readonly object: NaturalObject;
  readonly color: string;
  readonly points: readonly ScreenPoint[];
}

interface CurveLabelsProps {
  readonly curves: readonly AltitudeCurve[];
  readonly size: ScreenSize;
  readonly nowX: number | null;
}

/** Positions beside `points`: those that cover the fewest `plottedPoints` first, then the highest. */
function listLabelCandidates(
  points: readonly ScreenPoint[],
  labelSize: ScreenSize,
  plottedPoints: readonly ScreenPoint[],
): ScreenPoint[] {
  return points
    .flatMap(({ x, y }) => LABEL_OFFSETS.map((offset) => ({ x, y: y + offset })))
    .map((center) => {
      const rectangle = createCenteredRectangle(center, labelSize);
      return {
        ...center,
        coveredCount: plottedPoints.filter((point) => containsPoint(rectangle, point)).length,
      };
    })
    .sort((first, second) => first.coveredCount - second.coveredCount || first.y - second.y);
}

/** The name of each curve in its colour, inside the chart's `Svg`. */
export function CurveLabels({ curves, size, nowX }: CurveLabelsProps): ReactElement {
  const localization = useLocalization();
  const bounds = { left: 0, top: 0, right: size.width, bottom: size.height };
  const pointsByCurve = curves.map(({ points }) =>
    points.filter(({ y }, index) => index % CANDIDATE_SAMPLE_STEP === 0 && y < size.height),
  );
  const requests = curves.map(({ object, color }, index) => {
    const text = formatSkyObjectName(object, localization);
    const labelSize = estimateCaptionSize(text);
    const candidates = listLabelCandidates(pointsByCurve[index], labelSize, pointsByCurve.flat());
    return { id: object.id, text, color, size: labelSize, candidates };
  });
  const obstacles = nowX === null ? [] : [{ ...bounds, left: nowX, right: nowX }];
  return (
    <>
      {layoutLabels(requests, { bounds, obstacles, previousLabels: [] }).map(
        ({ request, candidateIndex }) => (
          <SceneCaption
            key={request.id}
            text={request.text}
            color={request.color}
            center={request.candidates[candidateIndex]}
          />
        ),
      )}
    </>
  );
}

interface TimeAxisProps extends SkyViewProps {
  readonly interval: TimeInterval;
  readonly width: number;
}

/** Round local times and "Now", from left to right in every language. */
export function TimeAxis({ interval, width, observer, nowMs }: TimeAxisProps): ReactElement {
  const { t } = useLocalization();
  const { formatTime } = useSkyFormatter(observer);
  const computeOffset = (timeMs: number): number =>
    (computeIntervalFraction(interval, timeMs) - 0.5) * width;
  const hourWidth = (width * MS_PER_HOUR) / (interval.endTimeMs - interval.startTimeMs);
  const stepHours =
    [1, 2, 3, 4].find((hourCount) => hourCount * hourWidth >= MINIMUM_TICK_SPACING) ?? 6;
  const nowOffset = containsTime(interval, nowMs) ? computeOffset(nowMs) : null;
  const ticks = listClockTimesMs(interval, stepHours * MS_PER_HOUR, observer.timeZone)
    .map((timeMs) => ({ text: formatTime(timeMs), offset: computeOffset(timeMs), isNow: false }))
    .filter(({ offset }) => Math.abs(offset) < width / 2 - EDGE_CLEARANCE)
    .filter(({ offset }) => nowOffset === null || Math.abs(offset - nowOffset) > NOW_CLEARANCE);
  if (nowOffset !== null) {
    ticks.push({ text: t('sky.night.now'), offset: nowOffset, isNow: true });
  }
  return (
    <View style={styles.axis}>
      {ticks.map(({ text, offset, isNow }, index) => (
        <AppText
          key={index}
          variant="labelMedium"
          weight={isNow ? 600 : 400}
          color={isNow ? 'primary' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={1.15}
          style={[styles.tick, { transform: [{ translateX: offset }] }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 18, alignItems: 'center', justifyContent: 'center' },
  tick: { position: 'absolute' },
});
