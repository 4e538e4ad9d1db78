import type { TargetIcon } from '../../store/targets';
import type { IconName } from './Icon';

export const TARGET_ICON_NAMES = {
  car: 'car',
  home: 'home',
  bed: 'bed',
  tent: 'tent',
  food: 'silverware-fork-knife',
  water: 'water',
  flag: 'flag',
  people: 'account-multiple',
  tower: 'eiffel-tower',
  landmark: 'bank',
  city: 'city-variant-outline',
  mountain: 'image-filter-hdr',
  holySite: 'star-four-points-outline',
} as const satisfies Record<TargetIcon, IconName>;
