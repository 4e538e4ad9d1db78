import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '../../../ui/components/ListGroup';
import { ReadingRow } from '../../../ui/components/ReadingRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { GnssState } from '../model/GnssState';
import { useSelectedRover } from '../useGnssReceiver';

const RAW_CAPABILITY_NAMES = [
  'rawSignals',
  'dualFrequency',
  'carrierPhase',
  'navigationMessages',
] as const;

interface CapabilityRowProps {
  readonly name: (typeof RAW_CAPABILITY_NAMES)[number] | 'positions' | 'accuracyReports';
  /** Null while unknown. */
  readonly isAvailable: boolean | null;
}

function CapabilityRow({ name, isAvailable }: CapabilityRowProps): ReactElement {
  const { t } = useLocalization();
  const answer = isAvailable ? 'yes' : 'no';
  return (
    <ReadingRow
      label={t(`gnss.capabilities.${name}`)}
      value={t(`gnss.capabilities.${isAvailable === null ? 'unknown' : answer}`)}
      color={isAvailable === null ? 'onSurfaceVariant' : 'onSurface'}
    />
  );
}

/** What the rover has delivered. */
export function ReceiverSection({ state }: { readonly state: GnssState }): ReactElement {
  const { t } = useLocalization();
  const isPhone = useSelectedRover() === 'phone';
  const { capabilities, fix, hasNmea } = state;
  const rawNames = !hasNmea || capabilities.rawSignals ? RAW_CAPABILITY_NAMES : [];
  return (
    <View>
      <SectionHeader
        title={t(isPhone ? 'gnss.capabilities.phone' : 'gnss.capabilities.external')}
      />
      <ListGroup>
        {hasNmea && <CapabilityRow name="positions" isAvailable />}
        {hasNmea && (
          <CapabilityRow name="accuracyReports" isAvailable={fix && !fix.isAccuracyAssumed} />
        )}
        {rawNames.map((name) => (
          <CapabilityRow key={name} name={name} isAvailable={capabilities[name]} />
        ))}
      </ListGroup>
    </View>
  );
}
