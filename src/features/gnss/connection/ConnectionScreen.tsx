import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { SwitchRow } from '../../../ui/components/SwitchRow';
import { DiscardGuard } from '../../../ui/forms/DiscardGuard';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import type { ConnectionForm } from './useConnectionForm';

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

interface ConnectionScreenProps extends PropsWithChildren {
  readonly form: ConnectionForm;
  readonly title: string;
  readonly switchTitle: string;
  readonly switchDescription: string;
  /** The state of the saved connection. It is hidden while the fields differ from that. */
  readonly banner: ReactNode;
  readonly onSubmit: () => void;
}

/** The layout that the caster form and the receiver form share. `children` are the fields. */
export function ConnectionScreen({
  form,
  title,
  switchTitle,
  switchDescription,
  banner,
  onSubmit,
  children,
}: ConnectionScreenProps): ReactElement {
  const { t } = useLocalization();
  const { enabled } = form.draft;
  // Between the banner and the keyboard, a small screen has no room for a field.
  const isKeyboardVisible = useIsKeyboardVisible();
  const footer = (
    <>
      {!form.hasUnsavedInput && !isKeyboardVisible && banner}
      <Button label={t(enabled ? 'gnss.form.connect' : 'common.actions.save')} onPress={onSubmit} />
    </>
  );
  return (
    <Screen footer={footer}>
      <AppBar title={title} />
      <ScreenContent style={styles.content}>
        <Card>
          <SwitchRow
            title={switchTitle}
            subtitle={switchDescription}
            isOn={enabled}
            onChange={(isOn) => form.updateDraft({ enabled: isOn })}
          />
        </Card>
        {children}
      </ScreenContent>
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, gap: 16 },
});
