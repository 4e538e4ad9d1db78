import {
  formatTargetDestinationId,
  type LocatedDestination,
} from '../../../runtime/destinations/Destination';
import type { Runtime } from '../../../runtime/Runtime';
import type { Target } from '../../../store/targets';

export function createTargetDestination(target: Target): LocatedDestination {
  return {
    id: formatTargetDestinationId(target.id),
    kind: 'target',
    name: target.name,
    colour: target.colour,
    icon: target.icon,
    showOnCompass: target.showOnCompass,
    showOnWatch: target.showOnWatch,
    lat: target.lat,
    lon: target.lon,
    altitudeM: target.alt,
    accuracyM: target.accuracyM,
  };
}

export function registerTargetDestinations({ destinations, store }: Runtime): void {
  destinations.registerSource(store.targets, (targets) => targets.map(createTargetDestination));
}
