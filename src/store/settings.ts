import { boolean, number, object, type ObjectSchema, string } from 'yup';

import { COORDINATE_FORMATS, type CoordinateFormat } from '../core/coordinates/formatCoordinates';
import {
  DEFAULT_STEP_LENGTH_M,
  MAXIMUM_STEP_LENGTH_M,
  MINIMUM_STEP_LENGTH_M,
} from '../core/dead-reckoning/StepLengthLearner';
import { isLanguage, type Language, LANGUAGES } from '../core/locale/Language';
import { UNIT_SYSTEMS, type UnitSystem } from '../core/units/length';
import type { DeviceLocale } from '../services/system/locale';

/** `system` selects the light or the dark theme, whichever the phone uses. */
export const THEME_SETTINGS = ['system', 'dark', 'light', 'night'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];
export type ThemeName = Exclude<ThemeSetting, 'system'>;

export const NORTH_REFERENCES = ['true', 'magnetic'] as const;
export type NorthReference = (typeof NORTH_REFERENCES)[number];

const REFRESH_MODES = ['auto', 'fixed'] as const;
export type RefreshMode = (typeof REFRESH_MODES)[number];

export const MINIMUM_FIXED_INTERVAL_S = 1;
export const MAXIMUM_FIXED_INTERVAL_S = 300;

export interface Settings {
  readonly language: Language;
  readonly units: UnitSystem;
  readonly theme: ThemeSetting;
  readonly northRef: NorthReference;
  readonly coordinateFormat: CoordinateFormat;
  readonly haptics: boolean;
  readonly speaksDirections: boolean;
  readonly playsDirectionTone: boolean;
  readonly refreshMode: RefreshMode;
  readonly fixedIntervalS: number;
  readonly stepLengthM: number;
  /** Whether a recording with satellite fixes adjusts `stepLengthM`. */
  readonly learnsStepLength: boolean;
}

export const fixedIntervalSchema = number()
  .required()
  .integer()
  .min(MINIMUM_FIXED_INTERVAL_S)
  .max(MAXIMUM_FIXED_INTERVAL_S);

export const settingsSchema: ObjectSchema<Settings> = object({
  language: string().required().oneOf(LANGUAGES),
  units: string().required().oneOf(UNIT_SYSTEMS),
  theme: string().required().oneOf(THEME_SETTINGS),
  northRef: string().required().oneOf(NORTH_REFERENCES),
  coordinateFormat: string().required().oneOf(COORDINATE_FORMATS),
  haptics: boolean().required(),
  speaksDirections: boolean().required(),
  playsDirectionTone: boolean().required(),
  refreshMode: string().required().oneOf(REFRESH_MODES),
  fixedIntervalS: fixedIntervalSchema,
  stepLengthM: number().required().min(MINIMUM_STEP_LENGTH_M).max(MAXIMUM_STEP_LENGTH_M),
  learnsStepLength: boolean().required(),
});

export function createDefaultSettings(deviceLocale: DeviceLocale): Settings {
  return {
    language: deviceLocale.getPreferredLanguages().find(isLanguage) ?? 'en',
    units: deviceLocale.isMetric() ? 'metric' : 'imperial',
    theme: 'dark',
    northRef: 'true',
    coordinateFormat: 'decimal',
    haptics: true,
    speaksDirections: false,
    playsDirectionTone: false,
    refreshMode: 'auto',
    fixedIntervalS: 5,
    stepLengthM: DEFAULT_STEP_LENGTH_M,
    learnsStepLength: true,
  };
}
