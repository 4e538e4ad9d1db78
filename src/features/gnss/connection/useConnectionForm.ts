import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { type Schema, ValidationError } from 'yup';

import { isLocalHost, splitAddress } from '../../../core/gnss/ntrip/address';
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
  readonly saveValue: (value: Value) => Promise<void>;
}

export interface ConnectionForm<Draft = AddressDraft> {
  readonly draft: Draft;
  readonly hasUnsavedInput: boolean;
  updateDraft(changes: Partial<Draft>): void;
  /** Moves the parts of a URL in `host` to their own fields, and returns the new draft. */
  expandAddress(): Draft;
  /** Shows the errors of `fieldNames`, by default of all fields. Returns whether there are none. */
  validateFields(fieldNames?: readonly string[]): boolean;
  /** Applies `changes` and saves the draft, if it is valid. */
  submitDraft(changes?: Partial<Draft>): void;
  getErrorText(fieldName: TextFieldName): string | undefined;
}

function listErrors(schema: Schema, draft: object): ValidationError[] {
  try {
    schema.validateSync(draft, { abortEarly: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return error.inner;
  }
}

/** The state of a form that saves a server's address and then waits for its first data. */
export function useConnectionForm<Draft extends AddressDraft, Value>({
  initialDraft,
  schema,
  stream,
  saveValue,
}: FormOptions<Draft, Value>): ConnectionForm<Draft> {
  const { permissions } = useRuntime();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const showFailure = useFailureToast();
  const [draft, setDraft] = useState(initialDraft);
  const [savedDraft, setSavedDraft] = useState(initialDraft);
  const [errors, setErrors] = useState<readonly ValidationError[]>([]);
  const [hasSaved, setHasSaved] = useState(false);
  const hasUnsavedInput = JSON.stringify(draft) !== JSON.stringify(savedDraft);
  const isComplete =
    hasSaved && !hasUnsavedInput && (stream.status === 'receiving' || stream.status === 'off');

  useEffect(() => {
    if (isComplete) {
      navigation.popTo('PrecisePosition');
    }
  }, [isComplete, navigation]);

  function expandAddress(): Draft {
    const expandedDraft = { ...draft, ...splitAddress(draft.host) };
    setDraft(expandedDraft);
    return expandedDraft;
  }

  function validateFields(fieldNames: readonly string[] = Object.keys(draft)): boolean {
    const fieldErrors = listErrors(schema, expandAddress()).filter(({ path = '' }) =>
      fieldNames.includes(path),
    );
    setErrors(fieldErrors);
    return fieldErrors.length === 0;
  }

  async function saveDraft(validDraft: Draft): Promise<void> {
    Keyboard.dismiss();
    setDraft(validDraft);
    if (validDraft.enabled && isLocalHost(validDraft.host)) {
      await permissions.requestPermission('localNetwork');
    }
    await saveValue(schema.cast(validDraft, { stripUnknown: true }));
    setSavedDraft(validDraft);
    setHasSaved(true);
  }

  return {
    draft,
    hasUnsavedInput,
    expandAddress,
    validateFields,
    updateDraft(changes) {
      setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
      setErrors(errors.filter(({ path = '' }) => !(path in changes)));
    },
    submitDraft(changes) {
      if (validateFields()) {
        saveDraft({ ...expandAddress(), ...changes }).catch(showFailure);
      }
    },
    getErrorText(fieldName) {
      const error = errors.find(({ path }) => path === fieldName);
      if (error?.type === 'max' && fieldName !== 'port') {
        return t('common.validation.tooLong', { maximum: String(error.params?.max) });
      }
      return (
        error &&
        t(error.type === 'required' ? 'common.validation.required' : INVALID_TEXT_KEYS[fieldName])
      );
    },
  };
}
