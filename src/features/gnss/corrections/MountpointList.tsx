import { type ReactElement, useMemo, useState } from 'react';

import {
  type Mountpoint,
  type RankedMountpoint,
  rankMountpoints,
} from '../../../core/gnss/ntrip/sourceTable';
import { normalizeSearchText } from '../../../core/text/normalizeSearchText';
import { AppText } from '../../../ui/components/AppText';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { RadioRow } from '../../../ui/components/RadioRow';
import { SearchField } from '../../../ui/forms/SearchField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';

/** Only nearby stations are useful, and the search reaches the others. */
const MAXIMUM_ROW_COUNT = 25;

interface MountpointRowProps {
  readonly mountpoint: RankedMountpoint;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

function MountpointRow({ mountpoint, ...radioProps }: MountpointRowProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { name, identifier, format, distanceM, isSupported, requiresPosition } = mountpoint;
  const details = [
    identifier !== name && identifier,
    format !== '' && formatter.isolateText(format),
    !isSupported && t('gnss.mountpoints.unsupported'),
    requiresPosition && t('gnss.mountpoints.needsPosition'),
  ];
  const texts = {
    title: name,
    subtitle: details.filter(Boolean).join(' · '),
    // The listed position of a network mountpoint is not that of the station which it serves.
    value:
      distanceM === null || requiresPosition ? undefined : formatter.formatDistance(distanceM).text,
  };
  return isSupported ? (
    <RadioRow {...texts} {...radioProps} />
  ) : (
    <ListRow {...texts} accessible icon="cancel" />
  );
}

interface MountpointListProps {
  readonly mountpoints: readonly Mountpoint[];
  readonly selectedName: string;
  readonly onSelect: (mountpoint: Mountpoint) => void;
}

/** Nearest first, from the position at the time when the list appears. */
export function MountpointList({
  mountpoints,
  selectedName,
  onSelect,
}: MountpointListProps): ReactElement {
  const { position, store } = useRuntime();
  const { t, formatter } = useLocalization();
  const [query, setQuery] = useState('');
  const entries = useMemo(() => {
    const origin = position.state.getValue().position ?? store.lastKnownPosition.getValue();
    return rankMountpoints(mountpoints, origin).map((mountpoint) => ({
      mountpoint,
      searchText: normalizeSearchText(`${mountpoint.name} ${mountpoint.identifier}`),
    }));
  }, [mountpoints, position, store]);
  const normalizedQuery = normalizeSearchText(query);
  const matches = entries.filter(({ searchText }) => searchText.includes(normalizedQuery));

  return (
    <>
      <SearchField
        placeholder={t('gnss.mountpoints.search')}
        value={query}
        onChangeText={setQuery}
      />
      <ListGroup>
        {matches.slice(0, MAXIMUM_ROW_COUNT).map(({ mountpoint }) => (
          <MountpointRow
            key={mountpoint.name}
            mountpoint={mountpoint}
            isSelected={mountpoint.name === selectedName}
            onPress={() => onSelect(mountpoint)}
          />
        ))}
      </ListGroup>
      {(matches.length === 0 || matches.length > MAXIMUM_ROW_COUNT) && (
        <AppText variant="bodyMedium" color="onSurfaceVariant" align="center">
          {matches.length === 0
            ? t('gnss.mountpoints.empty')
            : t('gnss.mountpoints.more', {
                shown: formatter.formatNumber(MAXIMUM_ROW_COUNT),
                total: formatter.formatNumber(matches.length),
              })}
        </AppText>
      )}
    </>
  );
}
