import { type ReactElement, useState } from 'react';

import { readBrowserFile } from '../../browser/browserFiles';
import { Icon } from '../../browser/Icon';
import type { NamedFile } from '../../simulator/SimulatorHost';

interface FileButtonProps {
  readonly label: string;
  readonly acceptedTypes?: string;
  readonly allowsMultiple?: boolean;
  /** An error that it throws is shown below the button. */
  readonly onFiles: (files: NamedFile[]) => void | Promise<void>;
}

export function FileButton({
  label,
  acceptedTypes,
  allowsMultiple,
  onFiles,
}: FileButtonProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState('');

  async function submitFiles(input: HTMLInputElement): Promise<void> {
    const files = Array.from(input.files ?? []);
    // Without this, choosing the same file again fires no event.
    input.value = '';
    try {
      await onFiles(await Promise.all(files.map(readBrowserFile)));
      setErrorMessage('');
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <>
      <label className="button">
        <Icon name="file-upload-outline" size={16} />
        {label}
        <input
          type="file"
          accept={acceptedTypes}
          multiple={allowsMultiple}
          onChange={(event) => void submitFiles(event.target)}
        />
      </label>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}
