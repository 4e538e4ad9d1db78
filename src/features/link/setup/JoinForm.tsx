import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CODE_DIGIT_COUNT } from '../../../core/link-protocol/JoinCode';
import { Button } from '../../../ui/components/Button';
import { Icon } from '../../../ui/components/Icon';
import { TextField } from '../../../ui/forms/TextField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { EmblemHeading } from '../EmblemHeading';
import type { JoinMethod } from '../model/LinkRequest';
import { useLinkSession } from '../useLinkSession';
import { useNfc } from '../useNfc';
import { CodeField } from './CodeField';
import { SetupLayout } from './SetupLayout';
import { TapIllustration } from './TapIllustration';
import { useHasRoomForEmblem } from './useHasRoomForEmblem';
import { useInvitationReader } from './useInvitationReader';
import { useNameField } from './useNameField';

const HEADING_KEYS = {
  enabled: { title: 'link.join.tapTitle', message: 'link.join.tapMessage' },
  disabled: { title: 'link.join.codeTitle', message: 'link.join.nfcOffMessage' },
  unsupported: { title: 'link.join.codeTitle', message: 'link.join.codeMessage' },
} as const;

interface JoinFormProps {
  readonly tabs: ReactElement;
  readonly digits: string;
  readonly isCodeWrong: boolean;
  readonly onChangeDigits: (digits: string) => void;
}

export function JoinForm({
  tabs,
  digits,
  isCodeWrong,
  onChangeDigits,
}: JoinFormProps): ReactElement {
  const link = useLinkSession();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const { fieldProps, validateName } = useNameField();
  const hasRoomForEmblem = useHasRoomForEmblem();
  const nfc = useNfc();
  const readAction = useInvitationReader(nfc.status === 'enabled', (invitation) =>
    joinSession({ type: 'invitation', invitation }),
  );

  function joinSession(method: JoinMethod): void {
    const name = validateName();
    if (name !== null) {
      link.startSession({ name, method });
    }
  }

  function openScanner(): void {
    const name = validateName();
    if (name !== null) {
      navigation.navigate('ScanInvitation', { name });
    }
  }

  const nfcStatus = nfc.status ?? 'enabled';
  const nfcAction = nfcStatus === 'disabled' ? nfc.enableAction : readAction;
  const drawing =
    nfcStatus === 'enabled' ? (
      <TapIllustration />
    ) : (
      <Icon name="dialpad" size={48} color="primary" />
    );
  return (
    <SetupLayout
      tabs={tabs}
      submitButton={
        <Button
          label={t('link.join.action')}
          isDisabled={digits.length < CODE_DIGIT_COUNT}
          onPress={() => joinSession({ type: 'code', digits })}
        />
      }
    >
      <EmblemHeading
        title={t(HEADING_KEYS[nfcStatus].title)}
        message={t(HEADING_KEYS[nfcStatus].message)}
      >
        {hasRoomForEmblem && drawing}
      </EmblemHeading>
      <CodeField
        digits={digits}
        errorText={isCodeWrong ? t('link.join.wrongCode') : undefined}
        onChangeDigits={onChangeDigits}
      />
      <TextField {...fieldProps} />
      <View style={styles.actions}>
        <Button
          variant="text"
          icon="qrcode-scan"
          label={t('link.join.scan')}
          onPress={openScanner}
          style={styles.action}
        />
        {nfcAction && <Button {...nfcAction} variant="text" style={styles.action} />}
      </View>
    </SetupLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -4 },
  action: { maxWidth: '100%' },
});
