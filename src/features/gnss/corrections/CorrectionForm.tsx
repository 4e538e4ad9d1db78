import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DEFAULT_CASTER_PORTS, splitCasterAddress } from '../../../core/gnss/ntrip/address';
import type { Mountpoint } from '../../../core/gnss/ntrip/sourceTable';
import type { CorrectionSource } from '../../../store/correctionSource';
import { AppText } from '../../../ui/components/AppText';
import { IconButton } from '../../../ui/components/IconButton';
import { ListGroup } from '../../../ui/components/ListGroup';
import { SwitchRow } from '../../../ui/components/SwitchRow';
import { TextField, type TextFieldProps, VERBATIM_INPUT_PROPS } from '../../../ui/forms/TextField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AddressFields, ConnectionScreen } from '../connection/ConnectionScreen';
import {
  type ConnectionForm,
  type TextFieldName,
  useConnectionForm,
} from '../connection/useConnectionForm';
import type { GnssState } from '../model/GnssState';
import { useGnssReceiver } from '../useGnssReceiver';
import { CasterBanner } from './CasterBanner';
import {
  type CorrectionDraft,
  correctionDraftSchema,
  createCorrectionDraft,
} from './CorrectionDraft';
import { DeleteCasterRow } from './DeleteCasterRow';
import { type Caster, MountpointSheet } from './MountpointSheet';
import { useConsent } from './useConsent';

const CASTER_FIELD_NAMES = ['host', 'port', 'user', 'password', 'usesTls'] as const;

interface CasterFieldProps extends Partial<TextFieldProps> {
  readonly form: ConnectionForm<CorrectionDraft>;
  readonly name: TextFieldName;
}

function CasterField({ form, name, errorText, ...fieldProps }: CasterFieldProps): ReactElement {
  const { t } = useLocalization();
  const formProps = form.getFieldProps(name);
  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      {...fieldProps}
      {...formProps}
      script="latin"
      label={t(`gnss.form.${name}`)}
      errorText={formProps.errorText ?? errorText}
    />
  );
}

interface CorrectionFormProps {
  readonly source: CorrectionSource | null;
  readonly password: string;
  readonly state: GnssState;
}

export function CorrectionForm({
  source,
  password: savedPassword,
  state,
}: CorrectionFormProps): ReactElement {
  const gnss = useGnssReceiver();
  const { t } = useLocalization();
  const [listedCaster, setListedCaster] = useState<Caster | null>(null);
  const form = useConnectionForm({
    initialDraft: createCorrectionDraft(source, savedPassword),
    schema: correctionDraftSchema,
    stream: state.correctionStream,
    parseAddress: splitCasterAddress,
    saveValue: ({ password, positionRecipient, ...fields }) =>
      gnss.saveCorrectionSource(
        { ...fields, sendsPosition: positionRecipient === fields.host },
        password,
      ),
  });
  const draft = form.values;
  const consent = useConsent(draft.host, source);

  function confirmTransport(action: () => void): void {
    // `draft` is stale when a pasted URL, which can turn TLS off, has not been expanded yet.
    if (form.expandAddress().usesTls) {
      action();
    } else {
      consent.confirmPlainText(action);
    }
  }

  function submitForm(): void {
    if (form.validateFields()) {
      confirmTransport(() => form.submitDraft());
    }
  }

  function listMountpoints(): void {
    if (form.validateFields(CASTER_FIELD_NAMES)) {
      const caster = correctionDraftSchema.pick(CASTER_FIELD_NAMES).cast(form.expandAddress());
      confirmTransport(() => setListedCaster(caster));
    }
  }

  function selectMountpoint({ name, requiresPosition }: Mountpoint): void {
    form.changeValues({ mountpoint: name });
    if (requiresPosition && draft.positionRecipient !== draft.host) {
      consent.confirmPositionUpload(form.changeValues);
    }
  }

  function setTls(usesTls: boolean): void {
    const followsDefault = !usesTls && draft.port === DEFAULT_CASTER_PORTS.tls;
    form.changeValues({ usesTls, port: followsDefault ? DEFAULT_CASTER_PORTS.plain : draft.port });
  }

  function setPositionUpload(isOn: boolean): void {
    if (!isOn) {
      form.changeValues({ positionRecipient: null });
    } else if (form.validateFields(['host'])) {
      consent.confirmPositionUpload(form.changeValues);
    }
  }

  return (
    <ConnectionScreen
      form={form}
      title={t('gnss.corrections.title')}
      switchTitle={t('gnss.corrections.enable')}
      switchDescription={t('gnss.corrections.description')}
      banner={
        <CasterBanner
          stream={state.correctionStream}
          onDisableTls={() => consent.confirmPlainText(() => form.submitDraft({ usesTls: false }))}
          onSendPosition={() => consent.confirmPositionUpload(form.submitDraft)}
        />
      }
      onSubmit={submitForm}
    >
      <AppText role="heading" variant="labelLarge" color="onSurfaceVariant" style={styles.heading}>
        {t('gnss.form.provider')}
      </AppText>
      <AddressFields form={form} hostLabel={t('gnss.form.host')} />
      <CasterField
        form={form}
        name="mountpoint"
        trailing={
          <IconButton
            icon="format-list-bulleted"
            color="primary"
            label={t('gnss.mountpoints.action')}
            onPress={listMountpoints}
          />
        }
      />
      <CasterField form={form} name="user" />
      <CasterField
        form={form}
        name="password"
        secureTextEntry
        helperText={t('gnss.form.passwordHelp')}
      />
      <ListGroup>
        <SwitchRow
          title={t('gnss.form.tls')}
          subtitle={t('gnss.form.tlsDescription')}
          isOn={draft.usesTls}
          onChange={setTls}
        />
        <SwitchRow
          title={t('gnss.form.sendPosition')}
          subtitle={t('gnss.form.sendPositionDescription')}
          isOn={draft.positionRecipient === draft.host}
          onChange={setPositionUpload}
        />
      </ListGroup>
      <CasterField
        form={form}
        name="ephemerisMountpoint"
        helperText={t('gnss.form.ephemerisHelp')}
        errorText={
          state.ephemerisStream.status === 'failed' && !form.isEdited
            ? t(`gnss.failures.${state.ephemerisStream.failure}.title`)
            : undefined
        }
      />
      {source !== null && <DeleteCasterRow />}
      {listedCaster && (
        <MountpointSheet
          caster={listedCaster}
          selectedName={draft.mountpoint}
          onSelect={selectMountpoint}
          onDismiss={() => setListedCaster(null)}
        />
      )}
      {consent.dialog}
    </ConnectionScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 4, marginBottom: -4 },
});
