import type { ReactElement } from 'react';

import { MAXIMUM_PEER_COUNT } from '../../../src/core/link-protocol/protocolConstants';
import { DEFAULT_PHONE_NAME, getPhoneName } from '../../browser/launchParameters';
import type { PreviewHandle } from '../../browser/PreviewHandle';
import type { Companion } from '../../companions/Companion';
import { Button } from '../controls/Button';
import { Card } from '../controls/Card';
import { Segments } from '../controls/Segments';
import { StateSwitch } from '../controls/StateSwitch';

function describeCompanion(companion: Companion): string {
  const state = companion.getGroupState();
  const snapshot = companion.link.actor.getValue()?.getSnapshot();
  if (state === undefined) {
    return snapshot === undefined ? 'left' : (snapshot.context.failure ?? 'connecting');
  }
  const isHost = snapshot?.context.request.method.type === 'host';
  return isHost ? `code ${state.code?.digits}` : `sees ${state.peers.length}`;
}

interface CompanionCardProps extends Pick<PreviewHandle, 'simulator' | 'companions'> {
  readonly companion: Companion;
}

function CompanionCard({ simulator, companions, companion }: CompanionCardProps): ReactElement {
  const { position, altitudeM, travelMode } = companion.simulator.getState();
  const text = companion.getGroupState()?.invitationText ?? '';
  const group = companion.link.group.getValue();
  return (
    <Card title={`${companion.name}: ${describeCompanion(companion)}`}>
      <Segments
        label="Travel"
        value={travelMode}
        options={[
          { value: 'still', label: 'Still' },
          { value: 'walking', label: 'Walk' },
        ]}
        onChange={(value) => companion.simulator.setState({ travelMode: value })}
      />
      <StateSwitch
        simulator={companion.simulator}
        stateKey="hasSatelliteSignal"
        label="Satellite signal"
      />
      <StateSwitch simulator={companion.simulator} stateKey="isOutOfRange" label="Out of range" />
      <div className="buttons">
        <Button
          label="Tap (NFC)"
          isDisabled={text === ''}
          onClick={() => simulator.host.medium.sendPacket({ type: 'nfc-text', text })}
        />
        <Button
          label="Show QR to camera"
          isDisabled={text === ''}
          onClick={() => simulator.setState({ cameraQrText: text })}
        />
        <Button
          label="Send meeting point"
          isDisabled={group === null}
          onClick={() => group?.sendMeetingPoint({ ...position, altitudeM, name: 'Main stage' })}
        />
        <Button
          label="Signal: Come to me"
          isDisabled={group === null}
          onClick={() => group?.sendSignal('come_to_me', null)}
        />
        <Button label="Restart app" onClick={() => companion.restartApp()} />
        <Button
          label="Leave"
          isDisabled={group === null}
          onClick={() => companion.link.endSession()}
        />
        <Button label="Switch off" onClick={() => companions.switchOff(companion)} />
      </div>
    </Card>
  );
}

export function LinkSection({ simulator, companions }: PreviewHandle): ReactElement {
  const state = simulator.getState();
  const hasSession = companions.findInvitationText() !== undefined;
  const otherPhoneName = getPhoneName() === DEFAULT_PHONE_NAME ? 'second' : DEFAULT_PHONE_NAME;

  function fillSession(): void {
    for (let index = 0; index < MAXIMUM_PEER_COUNT; index++) {
      companions.addMember();
    }
  }

  return (
    <>
      <Card title="Other phones">
        <div className="buttons">
          <Button
            icon="open-in-new"
            label="Open second phone"
            onClick={() => open(`/?phone=${otherPhoneName}`)}
          />
          <Button
            icon="cellphone-nfc"
            label="Tap phones together"
            onClick={() => simulator.host.medium.tapPhones()}
          />
          <Button label="Companion hosts" onClick={() => companions.addHost()} />
          <Button
            label="Companion hosts own network"
            onClick={() => companions.addHost({ hasWifiNetwork: false })}
          />
          <Button
            label="Companion joins"
            isDisabled={!hasSession}
            onClick={() => companions.addMember()}
          />
          <Button
            label={`${MAXIMUM_PEER_COUNT} companions join`}
            isDisabled={!hasSession}
            onClick={fillSession}
          />
        </div>
      </Card>
      <Card title="This phone">
        <Segments
          label="Platform"
          value={state.linkPlatform}
          options={[
            { value: 'android', label: 'Android' },
            { value: 'ios', label: 'iPhone' },
          ]}
          onChange={(linkPlatform) => simulator.setState({ linkPlatform })}
        />
        <Segments
          label="NFC"
          value={state.nfcStatus}
          options={[
            { value: 'enabled', label: 'On' },
            { value: 'disabled', label: 'Off' },
            { value: 'unsupported', label: 'None' },
          ]}
          onChange={(nfcStatus) => simulator.setState({ nfcStatus })}
        />
        <Segments
          label="Access point"
          value={state.accessPoint}
          options={[
            { value: 'campsite', label: 'Campsite' },
            { value: 'cafe', label: 'Café' },
          ]}
          onChange={(accessPoint) => simulator.setState({ accessPoint })}
        />
        <StateSwitch simulator={simulator} stateKey="isWifiEnabled" label="Wi-Fi" />
        <StateSwitch
          simulator={simulator}
          stateKey="hasWifiNetwork"
          label="Access point in range"
        />
      </Card>
      <Card title="Faults">
        <StateSwitch simulator={simulator} stateKey="isOutOfRange" label="Out of range" />
        <StateSwitch simulator={simulator} stateKey="isClientIsolated" label="Client isolation" />
        <StateSwitch
          simulator={simulator}
          stateKey="isMulticastBlocked"
          label="Discovery blocked"
        />
        <StateSwitch
          simulator={simulator}
          stateKey="hasWifiDirectFault"
          label="Wi-Fi Direct fails"
        />
        <StateSwitch
          simulator={simulator}
          stateKey="sendsOtherLinkVersion"
          label="Other protocol version"
        />
      </Card>
      {companions.listCompanions().map((companion) => (
        <CompanionCard
          key={companion.name}
          simulator={simulator}
          companions={companions}
          companion={companion}
        />
      ))}
    </>
  );
}
