import type { ReactElement } from 'react';

import './watch.css';
import type { Language } from '../../../src/core/locale/Language';
import { Icon } from '../../browser/Icon';
import { useSimulatorUpdates } from '../../browser/useSimulatorUpdates';
import type { Simulator } from '../../simulator/Simulator';
import { Button } from '../controls/Button';
import { AmbientView, WatchFaceView } from './WatchFaceView';
import { WatchListView } from './WatchListView';
import { getWatchText } from './watchTexts';

function WatchScreen({
  simulator,
  language,
}: {
  simulator: Simulator;
  language: Language;
}): ReactElement {
  const { watchAppState, watchConnection } = simulator.getState();
  if (watchConnection === 'notInstalled') {
    return <p className="watch-face">App not installed</p>;
  }
  if (watchAppState === 'closed') {
    return (
      <button
        type="button"
        className="watch-launcher"
        onClick={() => simulator.setState({ watchAppState: 'active' })}
      >
        <Icon name="compass-rose" size={64} />
        {getWatchText(language, 'app_name')}
      </button>
    );
  }
  const face = simulator.watch.model.getFace();
  if (watchAppState === 'ambient') {
    return <AmbientView face={face} language={language} />;
  }
  return face === null || simulator.watch.model.hasOtherVersion ? (
    <WatchListView simulator={simulator} language={language} />
  ) : (
    <WatchFaceView face={face} language={language} />
  );
}

/** A round watch whose only input is the protocol's messages. */
export function WatchFrame({ simulator }: { simulator: Simulator }): ReactElement | null {
  useSimulatorUpdates(simulator);
  const { watchAppState, watchConnection, watchList } = simulator.getState();
  const language = watchList?.language ?? 'en';
  const isAmbient = watchAppState === 'ambient';

  function goBack(): void {
    if (simulator.watch.model.getFace() === null) {
      simulator.setState({ watchAppState: 'closed' });
    } else {
      simulator.watch.model.selectDestination(null);
    }
  }

  if (watchConnection === 'noWatch') {
    return null;
  }
  return (
    <div className="stage">
      <div className="watch">
        <section
          className="watch-screen"
          aria-label="Watch screen"
          lang={language}
          dir={language === 'ar' ? 'rtl' : 'ltr'}
        >
          <WatchScreen simulator={simulator} language={language} />
        </section>
      </div>
      <div className="buttons">
        <Button label="Swipe back" isDisabled={watchAppState !== 'active'} onClick={goBack} />
        <Button
          label={isAmbient ? 'Raise wrist' : 'Lower wrist'}
          isDisabled={watchAppState === 'closed'}
          onClick={() => simulator.setState({ watchAppState: isAmbient ? 'active' : 'ambient' })}
        />
      </div>
    </div>
  );
}
