import type { Language } from '../core/locale/Language';
import { backup } from './locales/backup';
import { camera } from './locales/camera';
import { cameraOverlay } from './locales/cameraOverlay';
import { common } from './locales/common';
import { compass } from './locales/compass';
import { gnss } from './locales/gnss';
import { guidance } from './locales/guidance';
import { link } from './locales/link';
import { map } from './locales/map';
import { measure } from './locales/measure';
import { navigate } from './locales/navigate';
import { onboarding } from './locales/onboarding';
import { qibla } from './locales/qibla';
import { settings } from './locales/settings';
import { sky } from './locales/sky';
import { skyMap } from './locales/skyMap';
import { skyObjects } from './locales/skyObjects';
import { targets } from './locales/targets';
import { tools } from './locales/tools';
import { track } from './locales/track';
import { units } from './locales/units';
import { watch } from './locales/watch';

/** Each key is the first segment of its feature's translation keys. */
const FEATURE_RESOURCES = {
  backup,
  camera,
  cameraOverlay,
  common,
  compass,
  gnss,
  guidance,
  link,
  map,
  measure,
  navigate,
  onboarding,
  targets,
  qibla,
  settings,
  sky,
  skyMap,
  skyObjects,
  tools,
  track,
  units,
  watch,
};

type FeatureResources = typeof FEATURE_RESOURCES;

export type EnglishResources = {
  [Feature in keyof FeatureResources]: FeatureResources[Feature]['en'];
};

export function getLanguageResources(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(FEATURE_RESOURCES).map(([feature, resources]) => [feature, resources[language]]),
  );
}
