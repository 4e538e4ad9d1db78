import { type ReactElement, useEffect, useState } from 'react';

import type { Mountpoint } from '../../../core/gnss/ntrip/sourceTable';
import { Banner } from '../../../ui/components/Banner';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { dismissAndRun } from '../../../ui/overlays/overlayState';
import { ConnectionFailureBanner } from '../connection/ConnectionFailureBanner';
import { type MountpointResult, requestMountpoints } from '../model/streams/requestMountpoints';
import type { CasterRequest } from '../model/streams/sendNtripRequest';
import { useFailureText } from '../status/streamTexts';
import { MountpointList } from './MountpointList';

export type Caster = Omit<CasterRequest, 'mountpoint'>;

interface MountpointSheetProps {
  readonly caster: Caster;
  readonly selectedName: string;
  readonly onSelect: (mountpoint: Mountpoint) => void;
  /** Called whenever the sheet closes, also just before `onSelect`. */
  readonly onDismiss: () => void;
}

/** Downloads the source table of `caster` while mounted. */
export function MountpointSheet({
  caster,
  selectedName,
  onSelect,
  onDismiss,
}: MountpointSheetProps): ReactElement {
  const { services } = useRuntime();
  const { t } = useLocalization();
  const describeFailure = useFailureText();
  const [result, setResult] = useState<MountpointResult | null>(null);
  const isLoading = result === null;

  useEffect(
    () => (isLoading ? requestMountpoints(services, caster, setResult) : undefined),
    [caster, isLoading, services],
  );

  return (
    <BottomSheet title={t('gnss.mountpoints.title')} subtitle={caster.host} onDismiss={onDismiss}>
      {isLoading && <Banner icon="pending" title={t('gnss.mountpoints.loading')} />}
      {result && 'failure' in result && (
        <ConnectionFailureBanner
          host={caster.host}
          {...describeFailure(result.failure, caster.host)}
          action={{ label: t('gnss.retry'), onPress: () => setResult(null) }}
        />
      )}
      {result && 'mountpoints' in result && (
        <MountpointList
          mountpoints={result.mountpoints}
          selectedName={selectedName}
          onSelect={(mountpoint) => dismissAndRun(onDismiss, () => onSelect(mountpoint))}
        />
      )}
    </BottomSheet>
  );
}
