import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { CODE_DIGIT_COUNT } from '../../../core/link-protocol/JoinCode';
import { Button } from '../../../ui/components/Button';
import { Icon } from '../../../ui/components/Icon';
import { TextField } from '../../../ui/forms/TextField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { EmblemHeading, useHasRoomForEmblem } from '../EmblemHeading';
import type { JoinMethod } from '../model/LinkRequest';
import { useLinkSession } from '../useLinkSession';
import { useNfc } from '../useNfc';
import { CodeField } from './CodeField';
import { RangeNotice } from './RangeNotice';
import { SetupLayout } from './SetupLayout';
import { useInvitationReader } from './useInvitationReader';
import { useNameField } from './useNameField';

const PHONE_OUTLINE = { x: -17, y: -30, width: 34, height: 60, rx: 7 };
const WAVE_PATH = 'M-5 -4Q-3 0 -5 4M0 -7Q3.5 0 0 7M5 -10Q10 0 5 10';

const HEADING_KEYS = {
  enabled: { title: 'link.join.tapTitle', message: 'link.join.tapMessage' },
  disabled: { title: 'link.join.codeTitle', message: 'link.join.nfcOffMessage' },
  unsupported: { title: 'link.join.codeTitle', message: 'link.join.codeMessage' },
} as const;

/** Two phones, back to back. */
function TapIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width={96} height={96} viewBox="-48 -48 96 96">
      <G strokeWidth={1.75} strokeLinecap="round" fill="none">
        <Rect
          {...PHONE_OUTLINE}
          transform="translate(-16 6) rotate(-12)"
          stroke={colors.onSurface}
        />
        <G transform="translate(15 -5) rotate(12)" stroke={colors.primary}>
          <Rect {...PHONE_OUTLINE} fill={colors.background} />
          <Path d={WAVE_PATH} />
        </G>
      </G>
    </Svg>
  );
}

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
      <RangeNotice />
    </SetupLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -4 },
  action: { maxWidth: '100%' },
});
