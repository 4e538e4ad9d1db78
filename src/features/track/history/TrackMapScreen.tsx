import type { ReactElement } from 'react';

import { useEntity } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { SavedTrail, useSavedTrack } from './SavedTrail';

/** A saved track at full size, where it can be moved and zoomed. */
export function TrackMapScreen({ route }: StackScreenProps<'TrackMap'>): ReactElement {
  const { trackId } = route.params;
  const metadata = useEntity(useRuntime().store.tracks, trackId);
  const savedTrack = useSavedTrack(trackId);
  return (
    <Screen>
      <AppBar title={metadata?.name} />
      {metadata && <SavedTrail {...savedTrack} metadata={metadata} />}
    </Screen>
  );
}
