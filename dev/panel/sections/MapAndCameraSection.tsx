import type { ReactElement } from 'react';

import type { PreviewHandle } from '../../browser/PreviewHandle';
import { Card } from '../controls/Card';
import { Field } from '../controls/Field';
import { StateSwitch } from '../controls/StateSwitch';

export function MapAndCameraSection({ simulator }: PreviewHandle): ReactElement {
  return (
    <>
      <Card title="Camera">
        <Field
          label="QR code in view"
          value={simulator.getState().cameraQrText}
          onCommit={(cameraQrText) => simulator.setState({ cameraQrText })}
        />
        <StateSwitch simulator={simulator} stateKey="hasTorch" label="Has a torch" />
        <StateSwitch
          simulator={simulator}
          stateKey="reportsCameraOptics"
          label="Reports its field of view"
        />
        <StateSwitch simulator={simulator} stateKey="isCameraBusy" label="In use by another app" />
      </Card>
      <Card title="Map">
        <StateSwitch
          simulator={simulator}
          stateKey="isMapOnline"
          label="Load tiles from the real server (restarts the app)"
          restartsApp
        />
        <StateSwitch simulator={simulator} stateKey="isMapLoadFailing" label="Map fails to load" />
      </Card>
    </>
  );
}
