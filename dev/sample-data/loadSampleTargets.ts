import type { AppRuntime } from '../../src/app/createRuntime';
import type { Collection } from '../../src/store/collections';
import { addTarget, type TargetDraft } from '../../src/store/targets';

const EVERYDAY: Collection = { id: 'everyday', name: 'Everyday', sortOrder: 0 };
const PARIS_WEEKEND: Collection = { id: 'paris-weekend', name: 'Paris weekend', sortOrder: 1 };

/** By ID. The comments give the distance and true bearing from the simulator's default position. */
const TARGET_DRAFTS: Record<string, TargetDraft> = {
  // 240 m, 62°
  'parked-car': {
    name: 'Parked car',
    lat: 48.854013,
    lon: 2.308396,
    alt: 35,
    source: 'here',
    collectionId: EVERYDAY.id,
    colour: 'blue',
    icon: 'car',
    accuracyM: 4,
  },
  // 650 m, 68°
  hotel: {
    name: 'Hotel',
    lat: 48.85519,
    lon: 2.313737,
    source: 'map',
    collectionId: EVERYDAY.id,
    colour: 'violet',
    note: 'Side door after 22:00',
  },
  // 1.0 km, 307°
  'eiffel-tower': {
    name: 'Eiffel Tower',
    lat: 48.8584,
    lon: 2.2945,
    alt: 33,
    source: 'coords',
    collectionId: PARIS_WEEKEND.id,
    colour: 'orange',
    icon: 'tower',
    note: 'South pillar',
  },
  // 2.5 km, 70°
  louvre: {
    name: 'Louvre',
    lat: 48.8606,
    lon: 2.3376,
    source: 'library',
    collectionId: PARIS_WEEKEND.id,
    colour: 'yellow',
    icon: 'landmark',
    showOnCompass: false,
  },
  // 3.3 km, 90°
  'notre-dame': {
    name: 'Notre-Dame',
    lat: 48.853,
    lon: 2.3499,
    source: 'library',
    collectionId: PARIS_WEEKEND.id,
    colour: 'gray',
    icon: 'holySite',
    showOnCompass: false,
  },
  // 4.7 km, 36°
  'sunset-spot': {
    name: 'Sunset spot',
    lat: 48.8868,
    lon: 2.3431,
    source: 'photo',
    collectionId: PARIS_WEEKEND.id,
    colour: 'pink',
    showOnCompass: false,
  },
};

export function loadSampleTargets({ store }: AppRuntime): void {
  store.runTransaction(() => {
    store.collections.putEntity(EVERYDAY);
    store.collections.putEntity(PARIS_WEEKEND);
    for (const [id, draft] of Object.entries(TARGET_DRAFTS)) {
      addTarget({ ...store, createId: () => id }, draft);
    }
  });
}
