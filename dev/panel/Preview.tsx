import { type ReactElement, useEffect, useRef, useState } from 'react';

import { PREVIEW_SETUP } from '../AppSetup';
import { createPhoneUrl, type LaunchParameters } from '../browser/launchParameters';
import type { PreviewHandle } from '../browser/PreviewHandle';
import { PhoneFrame } from './PhoneFrame';
import { SimulatorPanel } from './SimulatorPanel';
import { WatchFrame } from './watch/WatchFrame';

const POLL_INTERVAL_MS = 100;

export function Preview({ phoneName, setup }: LaunchParameters): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [preview, setPreview] = useState<PreviewHandle>();

  // Each app restart replaces the handle. The previous one stays in use until then, so the panel
  // does not flicker.
  useEffect(() => {
    const intervalId = setInterval(
      () => setPreview((previous) => frameRef.current?.contentWindow?.preview ?? previous),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  function resetPhone(): void {
    if (confirm('Erase the app’s data and the simulator’s settings on this phone?')) {
      const url = createPhoneUrl({ phoneName, setup: PREVIEW_SETUP });
      frameRef.current?.contentWindow?.location.replace(url);
    }
  }

  return (
    <main className="preview">
      <PhoneFrame frameRef={frameRef} url={createPhoneUrl({ phoneName, setup })} />
      {preview && <WatchFrame simulator={preview.simulator} />}
      <aside className="panel" aria-label="Simulator">
        {preview ? (
          <SimulatorPanel preview={preview} phoneName={phoneName} onReset={resetPhone} />
        ) : (
          <p className="hint panel-loading">Starting the phone…</p>
        )}
      </aside>
    </main>
  );
}
