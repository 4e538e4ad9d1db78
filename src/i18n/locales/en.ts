import { en as backup } from './backup/en';
import { en as camera } from './camera/en';
import { en as cameraOverlay } from './cameraOverlay/en';
import { en as common } from './common/en';
import { en as compass } from './compass/en';
import { en as gnss } from './gnss/en';
import { en as guidance } from './guidance/en';
import { en as incoming } from './incoming/en';
import { en as link } from './link/en';
import { en as map } from './map/en';
import { en as measure } from './measure/en';
import { en as navigate } from './navigate/en';
import { en as onboarding } from './onboarding/en';
import { en as qibla } from './qibla/en';
import { en as settings } from './settings/en';
import { en as sky } from './sky/en';
import { en as skyEvents } from './skyEvents/en';
import { en as skyMap } from './skyMap/en';
import { en as skyObjects } from './skyObjects/en';
import { en as skySatellites } from './skySatellites/en';
import { en as survey } from './survey/en';
import { en as targetImport } from './targetImport/en';
import { en as targets } from './targets/en';
import { en as tools } from './tools/en';
import { en as track } from './track/en';
import { en as trip } from './trip/en';
import { en as units } from './units/en';
import { en as watch } from './watch/en';

export const en = {
  backup,
  camera,
  cameraOverlay,
  common,
  compass,
  gnss,
  guidance,
  incoming,
  link,
  map,
  measure,
  navigate,
  onboarding,
  qibla,
  settings,
  sky,
  skyEvents,
  skyMap,
  skyObjects,
  skySatellites,
  targetImport,
  survey,
  targets,
  tools,
  track,
  trip,
  units,
  watch,
};
