import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '../../../ui/components/IconButton';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';

interface PasteButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant' | 'color'> {
  /** Not called when the clipboard has no text. */
  readonly onPaste: (text: string) => void;
}

export function PasteButton({ onPaste, ...buttonProps }: PasteButtonProps): ReactElement {
  const { feedback, services } = useRuntime();
  const { t } = useLocalization();
  const showFailure = useFailureToast();

  async function pasteText(): Promise<void> {
    const text = await services.clipboard.readText();
    if (text.trim() === '') {
      feedback.showToast({ message: t('targets.coordinates.emptyClipboard') });
    } else {
      onPaste(text);
    }
  }

  return (
    <IconButton
      {...buttonProps}
      icon="content-paste"
      label={t('targets.coordinates.paste')}
      onPress={() => void pasteText().catch(showFailure)}
    />
  );
}
