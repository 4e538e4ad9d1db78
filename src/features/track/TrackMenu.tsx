import { type ReactElement, useState } from 'react';

import { MAXIMUM_TRACK_NAME_LENGTH, trackNameSchema } from '../../store/tracks';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { type MenuAction, OverflowMenu } from '../../ui/overlays/ActionMenu';
import { ConfirmDialog } from '../../ui/overlays/ConfirmDialog';
import { TextPromptDialog } from '../../ui/overlays/TextPromptDialog';

interface TrackMenuProps {
  /** Selects the texts of the dialogs. */
  readonly subject: 'history' | 'car';
  readonly name: string;
  /** Listed between Rename and Delete. */
  readonly otherActions?: readonly MenuAction[];
  readonly onRename: (name: string) => void;
  readonly onDelete: () => void;
}

export function TrackMenu({
  subject,
  name,
  otherActions = [],
  onRename,
  onDelete,
}: TrackMenuProps): ReactElement {
  const { t } = useLocalization();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  return (
    <>
      <OverflowMenu
        actions={[
          {
            icon: 'pencil-outline',
            label: t('common.actions.rename'),
            onPress: () => setDialog('rename'),
          },
          ...otherActions,
          {
            icon: 'trash-can-outline',
            label: t('common.actions.delete'),
            isDestructive: true,
            onPress: () => setDialog('delete'),
          },
        ]}
      />
      {dialog === 'rename' && (
        <TextPromptDialog
          title={t(`track.${subject}.renameTitle`)}
          label={t('common.name')}
          initialText={name}
          schema={trackNameSchema}
          characterLimit={MAXIMUM_TRACK_NAME_LENGTH}
          onSubmit={onRename}
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          isDestructive
          icon="trash-can-outline"
          title={t('track.history.deleteTitle', { name })}
          message={t(`track.${subject}.deleteMessage`)}
          confirmLabel={t('common.actions.delete')}
          onConfirm={onDelete}
          onDismiss={() => setDialog(null)}
        />
      )}
    </>
  );
}
