import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isolateLeftToRight } from '../../../i18n/bidi';
import { AnnouncedText, AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { GroupState } from '../model/group/GroupState';

function Hint({ text }: { readonly text: string }): ReactElement {
  return (
    <AppText variant="bodyMedium" color="onSurfaceVariant" style={styles.hint}>
      {text}
    </AppText>
  );
}

interface SessionCodeProps extends Pick<GroupState, 'code'> {
  readonly isCompact: boolean;
  readonly onRenew: () => void;
}

export function SessionCode({ code, isCompact, onRenew }: SessionCodeProps): ReactElement {
  const { t } = useLocalization();
  if (code === null) {
    return (
      <>
        <AppText variant="titleLarge">{t('link.invitation.scanTitle')}</AppText>
        <Hint text={t('link.invitation.scanHint')} />
      </>
    );
  }
  if (code.isLocked) {
    return (
      <>
        <AnnouncedText variant="titleMedium" color="warning">
          {t('link.invitation.lockedTitle')}
        </AnnouncedText>
        <Hint text={t('link.invitation.lockedHint')} />
        <Button
          variant="tonal"
          icon={isCompact ? undefined : 'refresh'}
          label={t('link.invitation.renew')}
          onPress={onRenew}
          style={styles.button}
        />
      </>
    );
  }
  const { digits } = code;
  return (
    <>
      <AppText variant="labelMedium" color="onSurfaceVariant">
        {t('link.invitation.codeLabel')}
      </AppText>
      <AppText
        testID="session-code"
        role="heading"
        aria-label={Array.from(digits).join(' ')}
        variant={isCompact ? 'headlineMedium' : 'displayMedium'}
        script="latin"
      >
        {isolateLeftToRight(`${digits.slice(0, 3)}\u00a0${digits.slice(3)}`)}
      </AppText>
      <Hint text={t('link.invitation.codeHint')} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: 4 },
  button: { marginTop: 12 },
});
