import type { Peer } from '../../core/link-protocol/Peer';
import type { Localization } from '../../i18n/Localization';

/** A fix that precedes the last contact by less than this gets no line of its own. */
const MAXIMUM_IMPLIED_FIX_DELAY_MS = 45_000;

/** Why the position of `peer` may be wrong: the last contact, the age of its fix, both or neither. */
export function describeOutdatedPeer(
  { status, lastSeenAgeMs, fix }: Peer,
  { t, formatter }: Localization,
): string[] {
  const isLive = status === 'live';
  const lines = isLive
    ? []
    : [t('link.peers.lastSeen', { age: formatter.formatAge(lastSeenAgeMs) })];
  if (fix === null) {
    return lines;
  }
  const isFixOutdated = isLive
    ? !fix.isCurrent
    : fix.ageMs - lastSeenAgeMs > MAXIMUM_IMPLIED_FIX_DELAY_MS;
  return isFixOutdated
    ? [...lines, t('link.peers.fixAge', { age: formatter.formatAge(fix.ageMs) })]
    : lines;
}
