import { type ReactElement, useState } from 'react';

import { classifyAngle } from '../../../core/guidance/certainty';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { DialShortcut } from '../DialShortcuts';
import { useBearingLock } from '../useBearingLock';
import { BearingDialog } from './BearingDialog';

/** Locks the current heading. Without a usable one, it asks for a bearing. */
export function LockButton(): ReactElement {
  const { feedback, heading, store } = useRuntime();
  const bearingLock = useBearingLock();
  const { t } = useLocalization();
  const lock = useObservable(store.lockedBearing);
  const [isTyping, setIsTyping] = useState(false);

  function lockHeading(): void {
    const value = heading.getValue();
    if (value === null || classifyAngle(value.errorDeg) === 'unknown') {
      setIsTyping(true);
    } else {
      bearingLock.lockBearing(value.magneticHeadingDeg);
    }
  }

  function unlockBearing(): void {
    bearingLock.unlockBearing();
    feedback.showToast({
      message: t('compass.bearing.unlocked'),
      actions: [
        { label: t('common.actions.undo'), onPress: () => store.lockedBearing.setValue(lock) },
      ],
    });
  }

  return (
    <>
      {lock === null ? (
        <DialShortcut
          icon="lock-open-variant-outline"
          label={t('compass.bearing.lock')}
          onPress={lockHeading}
        />
      ) : (
        <DialShortcut
          isOutlined
          icon="lock"
          label={t('compass.bearing.unlock')}
          onPress={unlockBearing}
        />
      )}
      {isTyping && <BearingDialog onDismiss={() => setIsTyping(false)} />}
    </>
  );
}
