import { useState } from 'react';

import {
  MAXIMUM_LOCATION_TEXT_LENGTH,
  parseLocation,
} from '../../../core/coordinates/parseLocation';
import type { LatLon } from '../../../core/geodesy/LatLon';
import type { LibraryCategory } from '../../../core/library/LibraryPlace';
import type { Localization } from '../../../i18n/Localization';
import type { PickedPhoto } from '../../../runtime/pickPhoto';
import type { TargetSource } from '../../../store/targets';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { StackRoutes } from '../../../ui/navigation/routes';
import { type ChosenPlace, convertPhoto } from './ChosenPlace';

export const SOURCE_TABS = [
  'map',
  'coords',
  'photo',
  'qr',
  'note',
  'library',
  'projection',
] as const;
/** `search` is the opening view, which leads to the others. */
export type SourceTab = (typeof SOURCE_TABS)[number] | 'search';

/** What the user has entered on every tab. It is kept here, so that changing tabs loses nothing. */
export interface SourceInputs {
  readonly tab: SourceTab;
  readonly searchText: string;
  readonly coordinateText: string;
  readonly noteText: string;
  readonly libraryQuery: string;
  readonly libraryCategory: LibraryCategory | null;
  readonly pin: LatLon | null;
  /** The photo that is saved with the target, by tab. */
  readonly photos: Partial<Record<SourceTab, PickedPhoto>>;
  /** A tab that has a place shows the form. */
  readonly places: Partial<Record<SourceTab, ChosenPlace>>;
}

export interface SourceTabProps {
  readonly inputs: SourceInputs;
  readonly changeInputs: (changes: Partial<SourceInputs>) => void;
  /** With no `place`, `tab` shows its source again. */
  readonly choosePlace: (tab: SourceTab, place?: ChosenPlace) => void;
  /** With no `photo`, `tab` has none. */
  readonly attachPhoto: (tab: SourceTab, photo?: PickedPhoto) => void;
}

export function getPlaceSource(
  tab: SourceTab,
  place: ChosenPlace,
): Extract<SourceTab, TargetSource> {
  return tab === 'search' || tab === 'projection' ? (place.source ?? 'coords') : tab;
}

/** Opens the Note tab with `address` above the text that the note already has. */
export function routeAddress(address: string, noteText: string): Partial<SourceInputs> {
  const combinedText = noteText.includes(address) ? noteText : `${address}\n${noteText}`.trim();
  return { tab: 'note', noteText: combinedText };
}

/** Routes `text` to the Note tab if it has an address to look up, and otherwise to Coordinates. */
export function routeLocationText(text: string, noteText = ''): Partial<SourceInputs> {
  const result = parseLocation(text);
  return 'error' in result && result.query !== undefined && !result.shortPlusCode
    ? routeAddress(result.suggestion ? text : result.query, noteText)
    : { tab: 'coords', coordinateText: text };
}

function routeIncomingContent(
  { photo, text }: StackRoutes['AddTarget'] = {},
  localization: Localization,
): Partial<SourceInputs> {
  if (photo !== undefined) {
    return {
      tab: 'photo',
      photos: { photo },
      places: { photo: convertPhoto(photo, localization) },
    };
  }
  if (text === undefined) {
    return {};
  }
  // The Note tab finds the places that a shared message mentions.
  const result = parseLocation(text);
  const isProse = 'error' in result && result.error === 'no_location';
  return isProse && text.length <= MAXIMUM_LOCATION_TEXT_LENGTH
    ? routeAddress(text, '')
    : routeLocationText(text);
}

export function useSourceInputs(routeParams: StackRoutes['AddTarget']): SourceTabProps {
  const localization = useLocalization();
  const [inputs, setInputs] = useState<SourceInputs>(() => ({
    tab: routeParams?.tab ?? 'search',
    searchText: '',
    coordinateText: '',
    noteText: '',
    libraryQuery: '',
    libraryCategory: null,
    pin: null,
    photos: {},
    places: {},
    ...routeIncomingContent(routeParams, localization),
  }));
  return {
    inputs,
    changeInputs: (changes) => setInputs((previous) => ({ ...previous, ...changes })),
    choosePlace: (tab, place) =>
      setInputs((previous) => ({ ...previous, places: { ...previous.places, [tab]: place } })),
    attachPhoto: (tab, photo) =>
      setInputs((previous) => ({ ...previous, photos: { ...previous.photos, [tab]: photo } })),
  };
}
