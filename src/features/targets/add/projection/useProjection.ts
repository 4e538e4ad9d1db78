import { useState } from 'react';
import { object, string } from 'yup';

import { parseBearingDeg } from '../../../../core/compass/parseBearingDeg';
import { projectLocation } from '../../../../core/coordinates/offsets';
import { parseAltitudeCell } from '../../../../core/geo-files/csv/parseCells';
import { computeMagneticField } from '../../../../core/geodesy/magneticField';
import { classifyPosition } from '../../../../core/guidance/certainty';
import type { UnitSystem } from '../../../../core/units/length';
import type { Place } from '../../../../runtime/destinations/Destination';
import type { PositionState } from '../../../../runtime/position/PositionState';
import type { NorthReference } from '../../../../store/settings';
import type { Target } from '../../../../store/targets';
import { type Form, useForm } from '../../../../ui/forms/useForm';
import { useLocalization } from '../../../../ui/hooks/useLocalization';
import { useEntity } from '../../../../ui/hooks/useObservable';
import { useRuntime } from '../../../../ui/hooks/useRuntime';
import { useSettings } from '../../../../ui/hooks/useSettings';
import type { ChosenPlace } from '../ChosenPlace';

const MAXIMUM_DISTANCE_M = 1_000_000;

interface ProjectionTexts {
  readonly bearingText: string;
  readonly distanceText: string;
}

interface ProjectionValues extends ProjectionTexts {
  /** Null for the user's position. */
  readonly originTargetId: string | null;
  readonly northRef: NorthReference;
}

export interface Projection {
  readonly form: Form<ProjectionValues, ProjectionTexts>;
  readonly originTarget: Target | undefined;
  readonly hasOrigin: boolean;
  /** Null until the origin is known and both fields are valid. */
  readonly place: ChosenPlace | null;
}

/** NaN unless `text` is one unambiguous length in (0, `MAXIMUM_DISTANCE_M`]. */
function parseDistanceM(text: string, units: UnitSystem): number {
  const distanceM = parseAltitudeCell(text, { isInFeet: units === 'imperial', decimalMark: null });
  return distanceM > 0 && distanceM <= MAXIMUM_DISTANCE_M ? distanceM : NaN;
}

function selectExactPosition({ status, position }: PositionState): Place | null {
  return position && classifyPosition(position.accuracyM, status === 'active') === 'exact'
    ? position
    : null;
}

/** A place at a bearing and a distance from the user or from a target. */
export function useProjection(
  positionState: PositionState,
  originTargetId: string | null,
): Projection {
  const { services, store } = useRuntime();
  const { t, formatter, units } = useLocalization();
  const { northRef } = useSettings();
  const [unixTimeMs] = useState(() => services.clock.getUnixTimeMs());
  const form = useForm<ProjectionValues, ProjectionTexts>({
    schema: object({
      bearingText: string()
        .defined()
        .test((text) => !Number.isNaN(parseBearingDeg(text))),
      distanceText: string()
        .defined()
        .test((text) => !Number.isNaN(parseDistanceM(text, units))),
    }),
    initialValues: { originTargetId, northRef, bearingText: '', distanceText: '' },
    describeError: ({ path }) =>
      path === 'bearingText'
        ? t('guidance.bearingField.error')
        : t('targets.projection.distanceError', {
            maximum: formatter.formatDistance(MAXIMUM_DISTANCE_M).text,
          }),
  });
  const { values } = form;
  const originTarget = useEntity(store.targets, values.originTargetId);
  const origin = originTarget ?? selectExactPosition(positionState);

  function projectPlace(start: Place): ChosenPlace {
    const declinationDeg =
      values.northRef === 'magnetic'
        ? computeMagneticField(start, 0, unixTimeMs).declinationDeg
        : 0;
    const { lat, lon } = projectLocation(start, {
      distanceM: parseDistanceM(values.distanceText, units),
      trueBearingDeg: parseBearingDeg(values.bearingText) + declinationDeg,
    });
    return { lat, lon, accuracyM: start.accuracyM, source: 'coords' };
  }

  const place = origin !== null && form.isValid ? projectPlace(origin) : null;
  return { form, originTarget, hasOrigin: origin !== null, place };
}
