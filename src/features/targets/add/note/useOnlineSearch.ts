import { useState } from 'react';

import {
  type GeocodedPlace,
  MAXIMUM_GEOCODER_QUERY_LENGTH,
} from '../../../../services/network/Geocoder';
import { useLiveValue } from '../../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../../ui/hooks/useRuntime';
import { extractNoteQuery, searchNote } from '../../model/searchNote';

/** `unconfigured`: the build has no geocoder address. `failed`: any `GeocoderFailure`. */
export type SearchProblem = 'unconfigured' | 'offline' | 'too_long' | 'failed' | 'no_result';

export type OnlineSearchState =
  | { readonly status: 'idle' | 'searching' }
  | { readonly status: 'found'; readonly places: readonly GeocodedPlace[] }
  | { readonly status: 'problem'; readonly problem: SearchProblem };

interface OnlineSearch {
  readonly state: OnlineSearchState;
  /** Null while no search is possible. */
  readonly startSearch: (() => Promise<void>) | null;
}

/** Sends `noteText` to the geocoder only on request. A result applies until the text changes. */
export function useOnlineSearch(noteText: string): OnlineSearch {
  const { network, services } = useRuntime();
  const { language } = useLocalization();
  const isOffline = useLiveValue(network)?.isOnline === false;
  const [statesByText, setStatesByText] = useState(new Map<string, OnlineSearchState>());
  const state = statesByText.get(noteText) ?? { status: 'idle' };
  const { geocoder } = services;

  if (geocoder === null) {
    return { state: { status: 'problem', problem: 'unconfigured' }, startSearch: null };
  }
  if (isOffline && state.status !== 'found') {
    return { state: { status: 'problem', problem: 'offline' }, startSearch: null };
  }

  const setState = (newState: OnlineSearchState): void =>
    setStatesByText((states) => new Map(states).set(noteText, newState));

  const startSearch = async (): Promise<void> => {
    if (extractNoteQuery(noteText).length > MAXIMUM_GEOCODER_QUERY_LENGTH) {
      setState({ status: 'problem', problem: 'too_long' });
      return;
    }
    setState({ status: 'searching' });
    try {
      const places = await searchNote(geocoder, noteText, language);
      setState(
        places.length > 0
          ? { status: 'found', places }
          : { status: 'problem', problem: 'no_result' },
      );
    } catch {
      setState({ status: 'problem', problem: 'failed' });
    }
  };
  return { state, startSearch };
}
