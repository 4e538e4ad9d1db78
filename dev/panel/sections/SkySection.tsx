import type { ReactElement } from 'react';

import type { PreviewHandle } from '../../browser/PreviewHandle';
import { Card } from '../controls/Card';
import { Select } from '../controls/Select';

const ELEMENT_AGES_DAYS = ['0', '7', '20', '40'];

export function SkySection({ simulator }: PreviewHandle): ReactElement {
  const state = simulator.getState();
  return (
    <Card title="Satellite download (simulated orbits)">
      <Select
        label="Response"
        value={state.satelliteDownloadOutcome}
        options={[
          { value: 'success', label: 'Success' },
          { value: 'truncated', label: 'Truncated body' },
          { value: 'timeout', label: 'Timeout' },
          { value: 'rate_limited', label: 'HTTP 403' },
          { value: 'http_error', label: 'HTTP 500' },
        ]}
        onChange={(satelliteDownloadOutcome) => simulator.setState({ satelliteDownloadOutcome })}
      />
      <Select
        label="Age of the elements"
        value={String(state.satelliteElementAgeDays)}
        options={ELEMENT_AGES_DAYS.map((value) => ({ value, label: `${value} days` }))}
        onChange={(value) => simulator.setState({ satelliteElementAgeDays: Number(value) })}
      />
    </Card>
  );
}
