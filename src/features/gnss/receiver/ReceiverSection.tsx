import type { ReactElement } from 'react';

import { Icon } from '../../../ui/components/Icon';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../../ui/navigation/routes';
import type { GnssState } from '../model/GnssState';
import { useStreamLabel } from '../status/streamTexts';

const CAPABILITY_NAMES = [
  'rawSignals',
  'dualFrequency',
  'carrierPhase',
  'navigationMessages',
] as const;

const AVAILABILITY_ICONS = {
  yes: { name: 'check-circle-outline', color: 'primary' },
  no: { name: 'minus-circle-outline', color: 'onSurfaceVariant' },
  unknown: { name: 'help-circle-outline', color: 'onSurfaceVariant' },
} as const;

function getAvailability(isAvailable: boolean | null): keyof typeof AVAILABILITY_ICONS {
  if (isAvailable === null) {
    return 'unknown';
  }
  return isAvailable ? 'yes' : 'no';
}

/** Which receiver is in use, and what it can do. */
export function ReceiverSection({ state }: { readonly state: GnssState }): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const streamLabel = useStreamLabel(state.receiverStream);
  const isPhone = state.receiverStream.status === 'off';
  return (
    <>
      <SectionHeader
        title={t(isPhone ? 'gnss.capabilities.phone' : 'gnss.capabilities.external')}
      />
      <ListGroup>
        {CAPABILITY_NAMES.map((name) => {
          const availability = getAvailability(state.capabilities[name]);
          return (
            <ListRow
              key={name}
              accessible
              leading={<Icon {...AVAILABILITY_ICONS[availability]} />}
              title={t(`gnss.capabilities.${name}.title`)}
              subtitle={t(`gnss.capabilities.${name}.description`)}
              value={t(`gnss.capabilities.${availability}`)}
            />
          );
        })}
        <ListRow
          icon="antenna"
          title={t('gnss.receiver.title')}
          value={streamLabel}
          hasChevron
          onPress={() => navigation.navigate('ExternalReceiver')}
        />
      </ListGroup>
    </>
  );
}
