import { type InputHTMLAttributes, type ReactElement, useState } from 'react';

interface FieldProps extends Pick<InputHTMLAttributes<HTMLInputElement>, 'type' | 'min' | 'max'> {
  readonly label: string;
  readonly value: string;
  readonly onCommit: (text: string) => void;
}

/** Shows a live value. An edit is committed on Enter or blur, if the browser finds it valid. */
export function Field({
  label,
  value,
  onCommit,
  type = 'text',
  min,
  max,
}: FieldProps): ReactElement {
  const [draft, setDraft] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState('');

  function commitDraft(input: HTMLInputElement): void {
    setErrorMessage(input.validationMessage);
    if (draft !== null && input.validity.valid) {
      onCommit(draft);
      setDraft(null);
    }
  }

  return (
    <>
      <label className="row">
        <span>{label}</span>
        <input
          type={type}
          min={min}
          max={max}
          step={type === 'number' ? 'any' : undefined}
          required={type !== 'text'}
          value={draft ?? value}
          onChange={(event) => setDraft(event.target.value)}
          onBlur={(event) => commitDraft(event.target)}
          onKeyDown={(event) => event.key === 'Enter' && commitDraft(event.currentTarget)}
        />
      </label>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}
