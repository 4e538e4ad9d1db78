import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isLocationOff } from '../../runtime/position/PositionState';
import type { PlacePurpose, SkyPlace } from '../../store/storedPositions';
import { AnnouncedText } from '../../ui/components/AppText';
import { ListRow } from '../../ui/components/ListRow';
import { LocationBanner } from '../../ui/components/LocationBanner';
import { SearchField } from '../../ui/forms/SearchField';
import { useDebouncedText } from '../../ui/hooks/useDebouncedText';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { BottomSheet } from '../../ui/overlays/BottomSheet';
import { describeLocationError } from '../targets/locationTexts';
import { listSuggestedPlaces, searchPlaceOptions } from './model/searchPlaceOptions';

interface PlaceChooserProps {
  readonly purpose: PlacePurpose;
  readonly onDismiss: () => void;
}

/** A sheet that stores a library place or typed coordinates as the observer, or clears the choice. */
export function PlaceChooser({ purpose, onDismiss }: PlaceChooserProps): ReactElement {
  const { services, store } = useRuntime();
  const localization = useLocalization();
  const { t } = localization;
  const { height } = useWindowDimensions();
  const positionState = usePositionState();
  const chosenPlace = useObservable(store.skyPlace);
  const [text, setText] = useState('');
  const query = useDebouncedText(text);
  const timeZone = services.deviceLocale.getTimeZone();
  const { options, coordinateError } = useMemo(
    () =>
      query.trim() === ''
        ? listSuggestedPlaces(timeZone, localization)
        : searchPlaceOptions(query, localization),
    [query, timeZone, localization],
  );

  function storePlace(place: Omit<SkyPlace, 'unixTimeMs'> | null): void {
    const unixTimeMs = services.clock.getUnixTimeMs();
    store.skyPlace.setValue(place && { ...place, purpose, unixTimeMs, deviceTimeZone: timeZone });
    onDismiss();
  }

  return (
    <BottomSheet
      title={t('skyObjects.observer.choose')}
      subtitle={t(`skyObjects.observer.purposes.${purpose}`)}
      onDismiss={onDismiss}
    >
      <SearchField
        placeholder={t('skyObjects.observer.search')}
        value={text}
        onChangeText={setText}
      />
      {text === '' && isLocationOff(positionState.status) && (
        <LocationBanner state={positionState} message={t('skyObjects.observer.locationBenefit')} />
      )}
      {/* At its full height, the sheet does not move the field when the results change. */}
      <View style={{ minHeight: height }}>
        {text === '' && chosenPlace !== null && (
          <ListRow
            icon="crosshairs-gps"
            title={t('skyObjects.observer.useLocation')}
            onPress={() => storePlace(null)}
          />
        )}
        {options.map(({ id, title, subtitle, place }) => (
          <ListRow
            key={id}
            icon="map-marker-outline"
            title={title}
            subtitle={subtitle}
            onPress={() => storePlace(place)}
          />
        ))}
        {options.length === 0 && (
          <AnnouncedText
            color={coordinateError ? 'error' : 'onSurfaceVariant'}
            align="center"
            style={styles.message}
          >
            {coordinateError
              ? describeLocationError(coordinateError, localization)
              : t('skyObjects.observer.noMatch')}
          </AnnouncedText>
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { padding: 24 },
});
