import { es as backup } from './backup/es';
import { es as camera } from './camera/es';
import { es as cameraOverlay } from './cameraOverlay/es';
import { es as common } from './common/es';
import { es as compass } from './compass/es';
import { es as gnss } from './gnss/es';
import { es as guidance } from './guidance/es';
import { es as incoming } from './incoming/es';
import { es as link } from './link/es';
import { es as map } from './map/es';
import { es as measure } from './measure/es';
import { es as navigate } from './navigate/es';
import { es as onboarding } from './onboarding/es';
import { es as qibla } from './qibla/es';
import { es as settings } from './settings/es';
import { es as sky } from './sky/es';
import { es as skyEvents } from './skyEvents/es';
import { es as skyMap } from './skyMap/es';
import { es as skyObjects } from './skyObjects/es';
import { es as skySatellites } from './skySatellites/es';
import { es as survey } from './survey/es';
import { es as targetImport } from './targetImport/es';
import { es as targets } from './targets/es';
import { es as tools } from './tools/es';
import { es as track } from './track/es';
import { es as trip } from './trip/es';
import { es as units } from './units/es';
import { es as watch } from './watch/es';

export const es = {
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
