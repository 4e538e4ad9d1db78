import { fr as backup } from './backup/fr';
import { fr as camera } from './camera/fr';
import { fr as cameraOverlay } from './cameraOverlay/fr';
import { fr as common } from './common/fr';
import { fr as compass } from './compass/fr';
import { fr as gnss } from './gnss/fr';
import { fr as guidance } from './guidance/fr';
import { fr as incoming } from './incoming/fr';
import { fr as link } from './link/fr';
import { fr as map } from './map/fr';
import { fr as measure } from './measure/fr';
import { fr as navigate } from './navigate/fr';
import { fr as onboarding } from './onboarding/fr';
import { fr as qibla } from './qibla/fr';
import { fr as settings } from './settings/fr';
import { fr as sky } from './sky/fr';
import { fr as skyEvents } from './skyEvents/fr';
import { fr as skyMap } from './skyMap/fr';
import { fr as skyObjects } from './skyObjects/fr';
import { fr as skySatellites } from './skySatellites/fr';
import { fr as survey } from './survey/fr';
import { fr as targetImport } from './targetImport/fr';
import { fr as targets } from './targets/fr';
import { fr as tools } from './tools/fr';
import { fr as track } from './track/fr';
import { fr as trip } from './trip/fr';
import { fr as units } from './units/fr';
import { fr as watch } from './watch/fr';

export const fr = {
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
