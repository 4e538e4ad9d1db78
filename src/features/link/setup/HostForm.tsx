import type { ReactElement } from 'react';

import { Button } from '../../../ui/components/Button';
import { ListGroup } from '../../../ui/components/ListGroup';
import { SwitchRow } from '../../../ui/components/SwitchRow';
import { TextField } from '../../../ui/forms/TextField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { GroupIllustration } from '../../../ui/illustrations/toolIllustrations';
import { EmblemHeading, useHasRoomForEmblem } from '../EmblemHeading';
import { useLinkSession } from '../useLinkSession';
import { RangeNotice } from './RangeNotice';
import { SetupLayout } from './SetupLayout';
import { useNameField } from './useNameField';

interface HostFormProps {
  readonly tabs: ReactElement;
  readonly createsNetwork: boolean;
  readonly onChangeCreatesNetwork: (createsNetwork: boolean) => void;
}

export function HostForm({
  tabs,
  createsNetwork,
  onChangeCreatesNetwork,
}: HostFormProps): ReactElement {
  const { services } = useRuntime();
  const link = useLinkSession();
  const { t } = useLocalization();
  const { fieldProps, validateName } = useNameField();
  const hasRoomForEmblem = useHasRoomForEmblem();

  function hostSession(): void {
    const name = validateName();
    if (name !== null) {
      link.startSession({ name, method: { type: 'host', createsNetwork } });
    }
  }

  return (
    <SetupLayout
      tabs={tabs}
      submitButton={<Button label={t('link.host.action')} onPress={hostSession} />}
    >
      {hasRoomForEmblem && <GroupIllustration />}
      <EmblemHeading title={t('link.host.title')} message={t('link.host.message')} />
      <TextField {...fieldProps} />
      {services.wifi.supportsWifiDirect() && (
        <ListGroup>
          <SwitchRow
            title={t('link.host.ownNetwork')}
            subtitle={t('link.host.ownNetworkDetail')}
            isOn={createsNetwork}
            onChange={onChangeCreatesNetwork}
          />
        </ListGroup>
      )}
      <RangeNotice />
    </SetupLayout>
  );
}
