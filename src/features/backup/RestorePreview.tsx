import { type ReactElement, useState } from 'react';

import { hasBackupData } from '../../store/backupSchema';
import { Button } from '../../ui/components/Button';
import { ListGroup } from '../../ui/components/ListGroup';
import { RadioRow } from '../../ui/components/RadioRow';
import { SectionHeader } from '../../ui/components/SectionHeader';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { ConfirmDialog } from '../../ui/overlays/ConfirmDialog';
import { ContentList } from './ContentList';
import { formatEntityCounts } from './formatEntityCounts';
import type { BackupManifest } from './model/BackupContent';
import { RESTORE_MODES, type RestoreMode } from './model/planRestore';

interface RestorePreviewProps {
  readonly manifest: BackupManifest;
  readonly onRestore: (mode: RestoreMode) => void;
}

export function RestorePreview({ manifest, onRestore }: RestorePreviewProps): ReactElement {
  const { store } = useRuntime();
  const localization = useLocalization();
  const { t, formatter } = localization;
  const [selectedMode, setSelectedMode] = useState<RestoreMode>('merge');
  const [isConfirming, setIsConfirming] = useState(false);
  const hasLocalData = hasBackupData(store);

  function startRestore(): void {
    if (!hasLocalData) {
      onRestore('replace');
    } else if (selectedMode === 'merge') {
      onRestore('merge');
    } else {
      setIsConfirming(true);
    }
  }

  return (
    <Screen
      footer={
        <Button icon="tray-arrow-down" label={t('backup.restore.confirm')} onPress={startRestore} />
      }
    >
      <AppBar title={t('backup.restore.title')} />
      <ScreenContent>
        <SectionHeader
          title={t('backup.restore.contents')}
          detail={formatter.formatDayAndTime(Date.parse(manifest.createdAt))}
        />
        <ContentList tables={manifest.tables} />
        {hasLocalData && (
          <>
            <SectionHeader title={t('backup.restore.mode')} />
            <ListGroup role="radiogroup" aria-label={t('backup.restore.mode')}>
              {RESTORE_MODES.map((mode) => (
                <RadioRow
                  key={mode}
                  title={t(`backup.restore.${mode}`)}
                  subtitle={t(`backup.restore.${mode}Description`)}
                  isSelected={mode === selectedMode}
                  onPress={() => setSelectedMode(mode)}
                />
              ))}
            </ListGroup>
          </>
        )}
      </ScreenContent>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="swap-horizontal"
          title={t('backup.restore.replaceTitle')}
          message={t('backup.restore.replaceMessage', formatEntityCounts(store, localization))}
          confirmLabel={t('backup.restore.replaceConfirm')}
          onConfirm={() => onRestore('replace')}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
