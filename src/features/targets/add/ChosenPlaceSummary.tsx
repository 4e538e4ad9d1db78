import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Geocoder } from '../../../services/network/Geocoder';
import { Chip } from '../../../ui/components/Chip';
import { IconButton } from '../../../ui/components/IconButton';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { LocationPreview } from '../form/LocationPreview';
import type { TargetForm } from '../form/TargetFields';
import { splitLabel } from '../model/searchNote';
import { TargetPhoto } from '../TargetPhoto';
import type { ChosenPlace } from './ChosenPlace';
import { getPlaceSource, type SourceTab, type SourceTabProps } from './useSourceInputs';

/** The sources whose places are named after a library place nearby. */
const UNNAMED_SOURCES: readonly SourceTab[] = ['map', 'photo', 'qr'];

interface NameLookupChipProps {
  readonly geocoder: Geocoder;
  readonly place: ChosenPlace;
  readonly onFound: (name: string) => void;
}

/** The position leaves the device only when the user taps this. */
function NameLookupChip({ geocoder, place, onFound }: NameLookupChipProps): ReactElement {
  const { feedback, network } = useRuntime();
  const { t, language } = useLocalization();
  const isOffline = useLiveValue(network)?.isOnline === false;
  const [isPending, setIsPending] = useState(false);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function lookUpName(): Promise<void> {
    setIsPending(true);
    try {
      const result = await geocoder.reverse(place.lat, place.lon, language);
      if (result === null) {
        feedback.showToast({ tone: 'warning', message: t('targets.place.noName') });
      } else if (isMountedRef.current) {
        // A late answer must not restore a place that the user has changed since.
        const { name } = splitLabel(result.label);
        onFound(name);
        feedback.announceEvent(name);
      }
    } catch {
      const message = t(isOffline ? 'targets.note.offline.title' : 'targets.place.lookupFailed');
      feedback.showToast({ tone: 'warning', message });
    }
    setIsPending(false);
  }

  return (
    <Chip
      tone="neutral"
      icon={isPending ? 'progress-clock' : 'cloud-search-outline'}
      label={t(isPending ? 'targets.note.searching' : 'targets.place.lookUpName')}
      onPress={isPending ? undefined : () => void lookUpName()}
    />
  );
}

interface ChosenPlaceSummaryProps extends SourceTabProps {
  readonly place: ChosenPlace;
  readonly form: TargetForm;
}

/** The place that a source found, above the shared fields. */
export function ChosenPlaceSummary({
  inputs,
  choosePlace,
  attachPhoto,
  place,
  form,
}: ChosenPlaceSummaryProps): ReactElement {
  const { geocoder } = useRuntime().services;
  const { t } = useLocalization();
  const { tab } = inputs;
  const photo = inputs.photos[tab];
  const canReplaceName = UNNAMED_SOURCES.includes(tab) && form.values.name === place.name;
  return (
    <View style={styles.summary}>
      {photo && (
        <View>
          <TargetPhoto path={photo.path} height={132} />
          <View style={styles.removeButton}>
            <IconButton
              variant="tonal"
              icon="image-remove-outline"
              label={t('targets.photo.remove')}
              onPress={() => attachPhoto(tab)}
            />
          </View>
        </View>
      )}
      <LocationPreview
        location={place}
        colour={form.values.colour}
        caption={t(`targets.sources.${getPlaceSource(tab, place)}`)}
      />
      <View style={styles.chips}>
        <Chip
          tone="neutral"
          icon="swap-horizontal"
          label={t('targets.place.change')}
          onPress={() => choosePlace(tab)}
        />
        {geocoder && canReplaceName && (
          <NameLookupChip
            geocoder={geocoder}
            place={place}
            onFound={(name) => choosePlace(tab, { ...place, name })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, marginTop: -4 },
  removeButton: { position: 'absolute', top: 8, end: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginBottom: -4 },
});
