import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { SwitchRow } from '../../../ui/components/SwitchRow';
import { DiscardGuard } from '../../../ui/forms/DiscardGuard';
import { TextField, VERBATIM_INPUT_PROPS } from '../../../ui/forms/TextField';
import { useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import type { ConnectionForm } from './useConnectionForm';

interface AddressFieldsProps {
  readonly form: ConnectionForm;
  readonly hostLabel: string;
  readonly hostExample?: string;
}

export function AddressFields({ form, hostLabel, hostExample }: AddressFieldsProps): ReactElement {
  const { t } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const hostProps = form.getFieldProps('host');
  return (
    <View style={isNarrow ? styles.column : styles.row}>
      <View style={!isNarrow && styles.host}>
        <TextField
          {...VERBATIM_INPUT_PROPS}
          {...hostProps}
          script="latin"
          label={hostLabel}
          placeholder={hostExample}
          inputMode="url"
          onBlur={(event) => {
            form.expandAddress();
            hostProps.onBlur?.(event);
          }}
        />
      </View>
      <View style={!isNarrow && styles.port}>
        <TextField
          {...form.getFieldProps('port')}
          script="latin"
          label={t('gnss.form.port')}
          inputMode="numeric"
        />
      </View>
    </View>
  );
}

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
  const { enabled } = form.values;
  // Between the banner and the keyboard, a small screen has no room for a field.
  const isKeyboardVisible = useIsKeyboardVisible();
  const footer = (
    <>
      {!form.isEdited && !isKeyboardVisible && banner}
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
            onChange={(isOn) => form.changeValues({ enabled: isOn })}
          />
        </Card>
        {children}
      </ScreenContent>
      <DiscardGuard hasUnsavedInput={form.isEdited} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  column: { gap: 16 },
  host: { flex: 1 },
  port: { width: 132 },
  content: { paddingTop: 8, gap: 16 },
});
