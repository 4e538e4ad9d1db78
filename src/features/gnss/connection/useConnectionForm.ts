import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Schema } from 'yup';

import { type AddressParts, isLocalHost, splitAddress } from '../../../core/gnss/ntrip/address';
import { type Form, useForm } from '../../../ui/forms/useForm';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../../ui/navigation/routes';
import type { StreamState } from '../model/streams/StreamState';

interface AddressDraft {
  readonly enabled: boolean;
  readonly host: string;
  readonly port: string;
}

const INVALID_TEXT_KEYS = {
  host: 'gnss.form.invalidHost',
  port: 'gnss.form.invalidPort',
  mountpoint: 'gnss.form.invalidMountpoint',
  ephemerisMountpoint: 'gnss.form.invalidMountpoint',
  user: 'gnss.form.invalidUser',
  password: 'common.validation.invalid',
} as const;

export type TextFieldName = keyof typeof INVALID_TEXT_KEYS;

interface FormOptions<Draft, Value> {
  readonly initialDraft: Draft;
  readonly schema: Schema<Value>;
  /** The screen closes when this stream has accepted the saved value. */
  readonly stream: StreamState;
  /** Splits the text of the `host` field. The default is `splitAddress`. */
  readonly parseAddress?: (text: string) => AddressParts;
  readonly saveValue: (value: Value) => Promise<void>;
}

export interface ConnectionForm<Draft = AddressDraft> extends Pick<
  Form<Draft>,
  'values' | 'isEdited' | 'changeValues' | 'getFieldProps'
> {
  /** Moves the parts of a URL in `host` to their own fields, and returns the new draft. */
  expandAddress(): Draft;
  /** Shows the errors of `fieldNames`, by default of all fields. Returns whether there are none. */
  validateFields(fieldNames?: readonly (keyof Draft)[]): boolean;
  /** Applies `changes` and saves the draft, if it is valid. */
  submitDraft(changes?: Partial<Draft>): void;
}

/** The state of a form that saves a server's address and then waits for its first data. */
export function useConnectionForm<Draft extends AddressDraft, Value>({
  initialDraft,
  schema,
  stream,
  parseAddress = splitAddress,
  saveValue,
}: FormOptions<Draft, Value>): ConnectionForm<Draft> {
  const { permissions } = useRuntime();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const showFailure = useFailureToast();
  const [savedDraft, setSavedDraft] = useState(initialDraft);
  const [hasSaved, setHasSaved] = useState(false);
  const form = useForm({
    schema,
    initialValues: savedDraft,
    fieldsValidatedOnBlur: ['host'],
    describeError({ path, type }) {
      const isLengthError = type === 'required' || (type === 'max' && path !== 'port');
      return isLengthError ? undefined : t(INVALID_TEXT_KEYS[path as TextFieldName]);
    },
  });
  const isComplete =
    hasSaved && !form.isEdited && (stream.status === 'receiving' || stream.status === 'off');

  useEffect(() => {
    if (isComplete) {
      navigation.popTo('PrecisePosition');
    }
  }, [isComplete, navigation]);

  function expandAddress(): Draft {
    const expandedDraft = { ...form.values, ...parseAddress(form.values.host) };
    form.changeValues(expandedDraft);
    return expandedDraft;
  }

  function validateFields(fieldNames?: readonly (keyof Draft)[]): boolean {
    return form.validateFields(fieldNames, expandAddress());
  }

  async function saveDraft(validDraft: Draft): Promise<void> {
    Keyboard.dismiss();
    form.changeValues(validDraft);
    if (validDraft.enabled && isLocalHost(validDraft.host)) {
      await permissions.requestPermission('localNetwork');
    }
    await saveValue(schema.cast(validDraft, { stripUnknown: true }));
    setSavedDraft(validDraft);
    setHasSaved(true);
  }

  return {
    ...form,
    expandAddress,
    validateFields,
    submitDraft(changes) {
      if (validateFields()) {
        saveDraft({ ...expandAddress(), ...changes }).catch(showFailure);
      }
    },
  };
}
