import { useSelector } from '@xstate/react';
import { type ReactElement, useEffect, useState } from 'react';

import type { SelectionProps } from '../../ui/components/Option';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { FailureView } from './FailureView';
import { ProgressView } from './ProgressView';
import { SessionView } from './session/SessionView';
import { HostForm } from './setup/HostForm';
import { JoinForm } from './setup/JoinForm';
import { useLinkSession } from './useLinkSession';

const SETUP_TABS = ['host', 'join'] as const;

const PROGRESS_STATES = ['preparing', 'joining', 'leaving'] as const;

type SetupTab = (typeof SETUP_TABS)[number];

function SetupTabs(props: Omit<SelectionProps<SetupTab>, 'options'>): ReactElement {
  const { t } = useLocalization();
  const options = SETUP_TABS.map((value) => ({ value, label: t(`link.tabs.${value}`) }));
  return <SegmentedControl {...props} options={options} />;
}

/** The form's input is kept here, so that it survives a failed attempt. */
export function LinkScreen(): ReactElement {
  const link = useLinkSession();
  const snapshot = useSelector(useObservable(link.actor), (value) => value);
  const [tab, setTab] = useState<SetupTab>('host');
  const [digits, setDigits] = useState('');
  const [createsNetwork, setCreatesNetwork] = useState(false);
  useEffect(() => () => link.dismissFailure(), [link]);

  const progressState = PROGRESS_STATES.find((state) => snapshot?.matches(state));
  if (progressState !== undefined) {
    return <ProgressView state={progressState} />;
  }
  const context = snapshot?.context;
  if (context?.group) {
    return <SessionView group={context.group} isHost={context.request.method.type === 'host'} />;
  }
  if (context?.failure && context.failure !== 'wrong_code') {
    const { failure, errorMessage, request } = context;
    return <FailureView failure={failure} errorMessage={errorMessage} request={request} />;
  }

  const tabs = <SetupTabs selectedValue={tab} onSelect={setTab} />;
  return tab === 'host' ? (
    <HostForm
      tabs={tabs}
      createsNetwork={createsNetwork}
      onChangeCreatesNetwork={setCreatesNetwork}
    />
  ) : (
    <JoinForm
      tabs={tabs}
      digits={digits}
      isCodeWrong={context?.failure === 'wrong_code' && digits !== ''}
      onChangeDigits={(changedDigits) => {
        link.dismissFailure();
        setDigits(changedDigits);
      }}
    />
  );
}
