import { type Destination, parseTargetId } from '../../../runtime/destinations/Destination';
import { useAppNavigation } from '../../../ui/navigation/routes';

/** A target opens its details. Any other destination has none, so it starts the guidance. */
export function useOpenDestination(): (destination: Destination) => void {
  const navigation = useAppNavigation();
  return ({ id }) => {
    const targetId = parseTargetId(id);
    return targetId === null
      ? navigation.navigate('Navigate', { destinationId: id })
      : navigation.navigate('TargetDetail', { targetId });
  };
}
