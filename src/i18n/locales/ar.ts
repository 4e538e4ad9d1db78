import { ar as backup } from './backup/ar';
import { ar as camera } from './camera/ar';
import { ar as cameraOverlay } from './cameraOverlay/ar';
import { ar as common } from './common/ar';
import { ar as compass } from './compass/ar';
import { ar as gnss } from './gnss/ar';
import { ar as guidance } from './guidance/ar';
import { ar as incoming } from './incoming/ar';
import { ar as link } from './link/ar';
import { ar as map } from './map/ar';
import { ar as measure } from './measure/ar';
import { ar as navigate } from './navigate/ar';
import { ar as onboarding } from './onboarding/ar';
import { ar as qibla } from './qibla/ar';
import { ar as settings } from './settings/ar';
import { ar as sky } from './sky/ar';
import { ar as skyEvents } from './skyEvents/ar';
import { ar as skyMap } from './skyMap/ar';
import { ar as skyObjects } from './skyObjects/ar';
import { ar as skySatellites } from './skySatellites/ar';
import { ar as survey } from './survey/ar';
import { ar as targetImport } from './targetImport/ar';
import { ar as targets } from './targets/ar';
import { ar as tools } from './tools/ar';
import { ar as track } from './track/ar';
import { ar as trip } from './trip/ar';
import { ar as units } from './units/ar';
import { ar as watch } from './watch/ar';

export const ar = {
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
