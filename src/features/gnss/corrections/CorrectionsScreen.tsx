import { type ReactElement, useEffect, useState } from 'react';

import { SkeletonList } from '../../../ui/components/SkeletonList';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import { readCasterPassword } from '../model/casterPassword';
import { useGnssReceiver } from '../useGnssReceiver';
import { CorrectionForm } from './CorrectionForm';

/** Shows the form once the keychain has returned the saved password. */
export function CorrectionsScreen(): ReactElement {
  const { services, store } = useRuntime();
  const gnss = useGnssReceiver();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const state = useLiveValue(gnss.state);
  const [source] = useState(store.correctionSource.getValue);
  const [password, setPassword] = useState(source === null ? '' : null);

  useEffect(() => {
    if (source !== null) {
      readCasterPassword(services.secretStorage, source).then(setPassword, (error) => {
        showFailure(error);
        setPassword('');
      });
    }
  }, [services, showFailure, source]);

  if (password !== null) {
    return <CorrectionForm source={source} password={password} state={state} />;
  }
  return (
    <Screen>
      <AppBar title={t('gnss.corrections.title')} />
      <ScreenContent>
        <SkeletonList rowCount={4} />
      </ScreenContent>
    </Screen>
  );
}
