import type { Target } from '../../store/targets';
import { useFailureToast } from '../../ui/hooks/useFailureToast';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import type { MenuAction } from '../../ui/overlays/ActionMenu';
import { EXPORT_FORMATS, exportTargets } from './model/exportTargets';

/** One action per file format, or none when `targets` is empty. `name` becomes the file name. */
export function useExportActions(name: string, targets: readonly Target[]): MenuAction[] {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  if (targets.length === 0) {
    return [];
  }
  return EXPORT_FORMATS.map((format) => ({
    icon: format === 'gpx' ? 'tray-arrow-up' : 'file-table-outline',
    label: t('targets.export', { format: format.toUpperCase() }),
    onPress: () => void exportTargets(runtime, { name, targets, format }).catch(showFailure),
  }));
}
