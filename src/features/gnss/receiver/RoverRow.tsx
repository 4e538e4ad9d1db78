import type { ReactElement } from 'react';

import { Icon, type IconName } from '../../../ui/components/Icon';
import { IconTile } from '../../../ui/components/IconTile';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { STREAM_OFF, type StreamState } from '../model/streams/StreamState';
import { useStreamLabel } from '../status/streamTexts';

interface RoverRowProps {
  readonly icon: IconName;
  readonly title: string;
  /** The state of `stream` replaces it. */
  readonly subtitle: string;
  /** Null unless this rover is selected. */
  readonly stream: StreamState | null;
  readonly onSelect: () => void;
}

export function RoverRow({ icon, title, subtitle, stream, onSelect }: RoverRowProps): ReactElement {
  const { t } = useLocalization();
  const isSelected = stream !== null;
  const status = stream?.status ?? 'off';
  const streamLabel = useStreamLabel(stream ?? STREAM_OFF);
  const statusLabel = status === 'receiving' ? t('gnss.receiver.connected') : streamLabel;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={<IconTile icon={icon} tone={status === 'receiving' ? 'primary' : 'neutral'} />}
      title={title}
      subtitle={status === 'off' ? subtitle : statusLabel}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
        />
      }
      onPress={onSelect}
    />
  );
}
