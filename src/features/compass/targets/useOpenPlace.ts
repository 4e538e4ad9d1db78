import { useAppNavigation } from '../../../ui/navigation/routes';
import type { CompassPlace } from './CompassPlace';

/** A target opens its details. A peer or a meeting point has none, so it starts the guidance. */
export function useOpenPlace(): (place: CompassPlace) => void {
  const navigation = useAppNavigation();
  return ({ source }) => {
    switch (source.type) {
      case 'target':
        return navigation.navigate('TargetDetail', { targetId: source.target.id });
      case 'peer':
        return navigation.navigate('Navigate', { peerId: source.peer.id });
      case 'meeting-point':
        return navigation.navigate('Navigate', { isMeetingPoint: true });
    }
  };
}
