import type { ReactElement } from 'react';

import { Banner } from '../../ui/components/Banner';
import { useHasLoadingDelayElapsed } from '../../ui/hooks/useHasLoadingDelayElapsed';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { ActiveTrackView } from './active/ActiveTrackView';
import { ReadyView } from './ready/ReadyView';
import { TitleBar } from './TitleBar';
import { useActiveTrack, useTrackPhase } from './useTrackRecorder';

function OpeningView(): ReactElement {
  const { t } = useLocalization();
  const isVisible = useHasLoadingDelayElapsed();
  return (
    <Screen>
      <TitleBar title={t('common.tabs.track')} />
      <ScreenContent>
        {isVisible && <Banner icon="pending" title={t('track.opening')} />}
      </ScreenContent>
    </Screen>
  );
}

export function TrackScreen(): ReactElement {
  const phase = useTrackPhase();
  const track = useActiveTrack();
  if (phase === 'inactive') {
    return <ReadyView />;
  }
  if (phase === 'opening' || track === null) {
    return <OpeningView />;
  }
  return <ActiveTrackView key={track.getMetadata().id} track={track} phase={phase} />;
}
