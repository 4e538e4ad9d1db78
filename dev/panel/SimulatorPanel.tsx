import { type ReactElement, useState } from 'react';

import { Icon } from '../browser/Icon';
import { DEFAULT_PHONE_NAME } from '../browser/launchParameters';
import type { PreviewHandle } from '../browser/PreviewHandle';
import { useSimulatorUpdates } from '../browser/useSimulatorUpdates';
import { loadSampleData, SAMPLE_DATA_NAMES } from '../sample-data/loadSampleData';
import { Button } from './controls/Button';
import { EventFeed } from './EventFeed';
import { PANEL_SECTIONS } from './panelSections';
import { useSensorRestartOnReplay } from './useSensorRestartOnReplay';

interface SimulatorPanelProps {
  readonly preview: PreviewHandle;
  readonly phoneName: string;
  readonly onReset: () => void;
}

export function SimulatorPanel({ preview, phoneName, onReset }: SimulatorPanelProps): ReactElement {
  const { simulator, runtime } = preview;
  const [selectedSection, setSelectedSection] = useState(PANEL_SECTIONS[0]);
  useSimulatorUpdates(simulator);
  useSensorRestartOnReplay(simulator);

  return (
    <>
      <header>
        <h1>Simulator {phoneName !== DEFAULT_PHONE_NAME && <small>{phoneName}</small>}</h1>
        <Button
          icon="database-plus-outline"
          label="Load sample data"
          onClick={() => void loadSampleData(runtime, SAMPLE_DATA_NAMES)}
        />
        <Button icon="restart" label="Restart app" onClick={() => simulator.host.restartApp()} />
        <Button icon="delete-outline" label="Reset to fresh install" onClick={onReset} />
      </header>
      <div role="tablist">
        {PANEL_SECTIONS.map((section) => (
          <button
            key={section.title}
            role="tab"
            aria-selected={section === selectedSection}
            onClick={() => setSelectedSection(section)}
          >
            <Icon name={section.icon} />
            {section.title}
          </button>
        ))}
      </div>
      <div role="tabpanel" aria-label={selectedSection.title}>
        <div className="cards">
          <selectedSection.Component {...preview} />
        </div>
      </div>
      <EventFeed simulator={simulator} />
    </>
  );
}
