import { useEffect } from 'react';

import { MAXIMUM_LOCATION_TEXT_LENGTH } from '../../core/coordinates/parseLocation';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../ui/navigation/routes';

const GEO_SCHEME = /^geo:/i;

/** Stores each incoming `geo:` link. For the root navigator, which also runs during onboarding. */
export function useGeoLinkReceiver(): void {
  const { services, store } = useRuntime();
  useEffect(
    () =>
      services.incomingLinks.subscribeToLinks((url) => {
        if (GEO_SCHEME.test(url)) {
          // One character above the limit is enough for the form to report the length.
          store.pendingGeoLink.setValue(url.slice(0, MAXIMUM_LOCATION_TEXT_LENGTH + 1));
        }
      }),
    [services, store],
  );
}

/** Opens the stored link in Add target. For the tab navigator, which exists after onboarding. */
export function useGeoLinkOpener(): void {
  const { pendingGeoLink } = useRuntime().store;
  const navigation = useAppNavigation();
  const link = useObservable(pendingGeoLink);
  useEffect(() => {
    if (link === null) {
      return undefined;
    }
    // When onboarding ends, the stack replaces its state after this effect, which would undo a push.
    const timer = setTimeout(() => {
      pendingGeoLink.setValue(null);
      // `push` keeps a form that is already open, with its input.
      navigation.push('AddTarget', { text: link });
    }, 0);
    return () => clearTimeout(timer);
  }, [link, navigation, pendingGeoLink]);
}
