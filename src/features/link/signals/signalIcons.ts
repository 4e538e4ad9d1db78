import type { SignalKind } from '../../../core/link-protocol/Signal';
import type { IconName } from '../../../ui/components/Icon';

export const SIGNAL_ICONS: Record<SignalKind, IconName> = {
  come_to_me: 'human-greeting-variant',
  on_my_way: 'walk',
  wait_for_me: 'hand-back-right-outline',
};
