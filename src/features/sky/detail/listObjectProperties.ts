import {
  computeMagnitude,
  findConstellation,
  selectOpticalAid,
} from '../../../core/astronomy/appearance';
import { computeGeocentricPositionKm, type NaturalObject } from '../../../core/astronomy/ephemeris';
import { computeMoonPhase } from '../../../core/astronomy/moonPhase';
import type { SolarSystemBody } from '../../../core/astronomy/SkyObject';
import { computeNorm } from '../../../core/math/vector3';
import { METRES_PER_KILOMETRE } from '../../../core/units/length';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';

interface ObjectProperty {
  readonly key:
    'illumination' | 'magnitude' | 'opticalAid' | 'constellation' | 'distance' | 'designation';
  readonly value: Quantity | string;
}

function formatBodyDistance(
  body: SolarSystemBody,
  nowMs: number,
  { t, formatter }: Localization,
): Quantity | string {
  const distanceM = computeNorm(computeGeocentricPositionKm(body, nowMs)) * METRES_PER_KILOMETRE;
  if (body.id === 'moon') {
    return formatter.formatDistance(distanceM);
  }
  const { value, unit } = formatter.formatDistance(distanceM / 1e6);
  return t('sky.detail.millions', { value, unit });
}

/** The properties that apply to `object`, in display order. */
export function listObjectProperties(
  object: NaturalObject,
  nowMs: number,
  localization: Localization,
): ObjectProperty[] {
  const { t, formatter, language } = localization;
  const magnitude = computeMagnitude(object, nowMs);
  const constellation = findConstellation(object, nowMs);
  const properties: ObjectProperty[] = [];

  if (object.id === 'moon') {
    const percent = Math.round(100 * computeMoonPhase(nowMs).illuminatedFraction);
    properties.push({ key: 'illumination', value: t('sky.percent', { percent }) });
  }
  if (constellation !== null) {
    properties.push({ key: 'constellation', value: constellation.names[language] });
  }
  if (magnitude !== null) {
    properties.push({ key: 'magnitude', value: formatter.formatNumber(magnitude, 1) });
    if (object.id !== 'sun' && object.id !== 'moon') {
      properties.push({
        key: 'opticalAid',
        value: t(`sky.detail.aids.${selectOpticalAid(magnitude)}`),
      });
    }
  }
  if (object.kind === 'body') {
    properties.push({ key: 'distance', value: formatBodyDistance(object, nowMs, localization) });
  } else {
    const designations = [
      object.designation,
      object.kind === 'deepSky' && object.alternateDesignation,
    ];
    properties.push({
      key: 'designation',
      value: formatter.isolateText(designations.filter(Boolean).join(' · ')),
    });
  }
  return properties;
}
