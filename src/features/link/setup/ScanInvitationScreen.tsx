import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type InvitationProblem, parseInvitation } from '../../../core/link-protocol/Invitation';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { QrScanner } from '../../../ui/qr/QrScanner';
import { useLinkSession } from '../useLinkSession';
import { describeInvitationProblem } from './useInvitationReader';

export function ScanInvitationScreen({
  route,
  navigation,
}: StackScreenProps<'ScanInvitation'>): ReactElement {
  const link = useLinkSession();
  const { t } = useLocalization();
  const [problem, setProblem] = useState<InvitationProblem | null>(null);

  function handleScan(text: string): void {
    const invitation = parseInvitation(text);
    if (typeof invitation === 'string') {
      setProblem(invitation);
    } else {
      link.startSession({ name: route.params.name, method: { type: 'invitation', invitation } });
      navigation.popTo('Link');
    }
  }

  return (
    <Screen>
      <AppBar title={t('link.join.scan')} navigationIcon="close" />
      <View style={styles.scanner}>
        <QrScanner
          onScan={handleScan}
          hint={t('link.join.scanHint')}
          error={problem && describeInvitationProblem(problem, t)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1 },
});
