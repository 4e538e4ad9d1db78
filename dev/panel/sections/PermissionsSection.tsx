import type { ReactElement } from 'react';

import type { PermissionStatus } from '../../../src/services/system/Permissions';
import type { PreviewHandle } from '../../browser/PreviewHandle';
import { PERMISSION_NAMES } from '../../browser/showPermissionPrompt';
import { Card } from '../controls/Card';
import type { Option } from '../controls/Option';
import { Select } from '../controls/Select';
import { StateSwitch } from '../controls/StateSwitch';
import { formatIdentifier } from '../formatIdentifier';

const ANSWERS: PermissionStatus[] = ['granted', 'approximate', 'denied', 'blocked'];
const STATUSES: PermissionStatus[] = [...ANSWERS, 'unavailable'];

function createOptions(
  permissionName: string,
  statuses: PermissionStatus[],
): Option<PermissionStatus>[] {
  return statuses
    .filter((status) => status !== 'approximate' || permissionName === 'location')
    .map((status) => ({ value: status, label: formatIdentifier(status) }));
}

export function PermissionsSection({ simulator }: PreviewHandle): ReactElement {
  return (
    <>
      <Card title="Status in the system settings">
        {PERMISSION_NAMES.map((name) => (
          <Select
            key={name}
            label={formatIdentifier(name)}
            value={simulator.getPermission(name)}
            options={createOptions(name, STATUSES)}
            onChange={(status) => simulator.setPermission(name, status)}
          />
        ))}
      </Card>
      <Card title="Answer to the next prompt">
        {PERMISSION_NAMES.map((name) => (
          <Select<PermissionStatus | 'ask'>
            key={name}
            label={formatIdentifier(name)}
            value={simulator.getState().promptAnswers[name] ?? 'ask'}
            options={[{ value: 'ask', label: 'Show the prompt' }, ...createOptions(name, ANSWERS)]}
            onChange={(answer) =>
              simulator.setPromptAnswer(name, answer === 'ask' ? undefined : answer)
            }
          />
        ))}
      </Card>
      <Card title="Before a prompt">
        <StateSwitch
          simulator={simulator}
          restartsApp
          stateKey="requiresNeutralRationale"
          label="One Continue button, as on iOS"
        />
      </Card>
    </>
  );
}
