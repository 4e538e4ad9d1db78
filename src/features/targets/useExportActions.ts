import type { Target } from '../../store/targets';
import { useFailureToast } from '../../ui/hooks/useFailureToast';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import type { MenuAction } from '../../ui/overlays/ActionMenu';
import { EXPORT_FORMATS, exportTargets } from './model/exportTargets';

const FORMAT_APPEARANCES = {
  gpx: { icon: 'tray-arrow-up', name: 'GPX' },
  csv: { icon: 'file-table-outline', name: 'CSV' },
  geojson: { icon: 'code-json', name: 'GeoJSON' },
} as const;

/** One action per file format, or none when `targets` is empty. `name` becomes the file name. */
export function useExportActions(name: string, targets: readonly Target[]): MenuAction[] {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  if (targets.length === 0) {
    return [];
  }
  return EXPORT_FORMATS.map((format) => ({
    icon: FORMAT_APPEARANCES[format].icon,
    label: t('targets.export', { format: FORMAT_APPEARANCES[format].name }),
    onPress: () => void exportTargets(runtime, { name, targets, format }).catch(showFailure),
  }));
}
