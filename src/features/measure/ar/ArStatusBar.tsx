import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../ui/components/Chip';
import { IconButton } from '../../../ui/components/IconButton';
import { useTickListener } from '../../../ui/hooks/clockHooks';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import type { ArReading } from './describeArReading';

/** ARCore's terms require that its notice stays easy to find. */
function PrivacyNoticeButton(): ReactElement {
  const { augmentedReality } = useRuntime().services;
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('measure.setup.notice.title');
  return (
    <>
      <IconButton
        variant="tonal"
        icon="information-outline"
        label={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmDialog
          icon="shield-account-outline"
          title={title}
          message={t('measure.setup.notice.message')}
          confirmLabel={t('measure.setup.notice.policy')}
          onConfirm={() => void augmentedReality.openPrivacyPolicy().catch(showFailure)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Shows the tracking state at the top of the camera image, and announces it with the result. */
export function ArStatusBar({ reading }: { readonly reading: ArReading }): ReactElement {
  const { feedback, services } = useRuntime();
  const { status, quantity, canSave } = reading;
  useTickListener(() =>
    feedback.announceGuidance(
      canSave && quantity ? `${status.label}, ${quantity.spokenText}` : status.label,
    ),
  );
  return (
    <View style={styles.bar}>
      <Chip {...status} />
      {services.augmentedReality.requiresPrivacyNotice && <PrivacyNoticeButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 4, flexDirection: 'row', justifyContent: 'center', gap: 8 },
});
