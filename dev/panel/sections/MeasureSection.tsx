import type { ReactElement } from 'react';

import { computeCentroid, type Vector3 } from '../../../src/core/math/vector3';
import type { PreviewHandle } from '../../browser/PreviewHandle';
import { computeAimingAttitude, PICTURE_CORNERS_M, RUG_CORNERS_M } from '../../fakes/media/ar/room';
import { Button } from '../controls/Button';
import { Card } from '../controls/Card';
import { Select } from '../controls/Select';
import { StateSwitch } from '../controls/StateSwitch';

const RECTANGLES = [
  { title: 'Aim at the rug (2 m × 1.4 m)', cornersM: RUG_CORNERS_M },
  { title: 'Aim at the picture (2 m × 1.4 m)', cornersM: PICTURE_CORNERS_M },
];

export function MeasureSection({ simulator }: PreviewHandle): ReactElement {
  const state = simulator.getState();
  const aimCamera = (pointM: Vector3): void => simulator.setState(computeAimingAttitude(pointM));

  return (
    <>
      {RECTANGLES.map(({ title, cornersM }) => (
        <Card key={title} title={title}>
          <div className="buttons">
            {cornersM.map((cornerM, index) => (
              <Button
                key={index}
                label={`Corner ${index + 1}`}
                onClick={() => aimCamera(cornerM)}
              />
            ))}
            <Button label="Centre" onClick={() => aimCamera(computeCentroid(cornersM))} />
          </div>
        </Card>
      ))}
      <Card title="Augmented reality">
        <Select
          label="Tracking"
          value={state.arTrackingState}
          options={[
            { value: 'tracking', label: 'Normal' },
            { value: 'initializing', label: 'Initializing' },
            { value: 'insufficient_light', label: 'Insufficient light' },
            { value: 'insufficient_features', label: 'Insufficient features' },
            { value: 'excessive_motion', label: 'Excessive motion' },
            { value: 'lost', label: 'Lost' },
          ]}
          onChange={(arTrackingState) => simulator.setState({ arTrackingState })}
        />
        <Select
          label="Availability (reopen Measure)"
          value={state.arAvailability}
          options={[
            { value: 'available', label: 'Available' },
            { value: 'needs_install', label: 'Needs install' },
            { value: 'unknown', label: 'Unknown' },
            { value: 'unsupported', label: 'Unsupported' },
          ]}
          onChange={(arAvailability) => simulator.setState({ arAvailability })}
        />
        <StateSwitch simulator={simulator} stateKey="hasArSessionFault" label="Session fails" />
        <StateSwitch
          simulator={simulator}
          stateKey="usesArCore"
          label="ARCore (restarts the app)"
          restartsApp
        />
      </Card>
    </>
  );
}
