import { MS_PER_MINUTE } from '../../../core/units/time';
import {
  type EncodedList,
  encodeList,
  MAXIMUM_WATCH_TARGET_COUNT,
} from '../../../core/watch-protocol/encodeList';
import { encodeMessage } from '../../../core/watch-protocol/messageCodec';
import { formatTargetDestinationId } from '../../../runtime/destinations/Destination';
import type { Runtime } from '../../../runtime/Runtime';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import type { Target } from '../../../store/targets';
import { createEntry } from './liveMessages';
import type { WatchChannel } from './WatchChannel';

const INITIAL_TIMEOUT_MS = 10_000;
const MAXIMUM_TIMEOUT_MS = 5 * MS_PER_MINUTE;

interface CurrentList extends EncodedList {
  readonly targetIds: ReadonlySet<string>;
}

interface Transmission {
  /** Null for a probe. */
  readonly revision: string | null;
  readonly timeoutMs: number;
  readonly deadlineMs: number;
}

/** Newest first. The ID makes the order, and so the revision, the same after a restart. */
function compareTargets(first: Target, second: Target): number {
  return first.createdAt + first.id < second.createdAt + second.id ? 1 : -1;
}

/**
 * Sends the target list until the watch reports its revision. The revision is a hash of the content,
 * so no queue of edits or deletions has to survive a disconnection or a restart.
 */
export class ListSynchronizer {
  private cachedList: CurrentList | null = null;
  /** Undefined until the watch has reported on this connection. */
  private watchRevision: string | null | undefined;
  private transmission: Transmission | null = null;
  private unsubscribeFromTicks: Unsubscribe | null = null;

  constructor(
    private readonly runtime: Pick<Runtime, 'localization' | 'services' | 'store'>,
    private readonly channel: WatchChannel,
  ) {}

  /** The store must be loaded, or its empty table would clear the watch. */
  startSynchronizing(): void {
    this.runtime.store.targets.subscribe(this.invalidateList);
    this.runtime.localization.subscribe(this.invalidateList);
    this.channel.pairing.subscribe((pairing) => {
      if (pairing !== 'connected') {
        this.watchRevision = undefined;
      }
      this.synchronizeList();
    });
    this.channel.statuses.subscribe(({ revision }) => {
      if (revision !== this.watchRevision || this.transmission !== null) {
        this.watchRevision = revision;
        this.synchronizeList();
      }
    });
  }

  private readonly invalidateList = (): void => {
    this.cachedList = null;
    // Deferred, because `synchronizeList` writes the targets and must not be re-entered.
    void Promise.resolve().then(this.synchronizeList);
  };

  private readonly synchronizeList = (): void => {
    const pairing = this.channel.pairing.getValue();
    if (pairing === 'notInstalled' || this.watchRevision === null) {
      this.markSyncedTargets(new Set());
    }
    if (pairing !== 'connected' && pairing !== 'outOfRange') {
      this.endTransmission();
      return;
    }
    const list = this.cachedList ?? this.rebuildList();
    if (this.watchRevision === list.revision) {
      this.endTransmission();
      this.markSyncedTargets(list.targetIds);
    } else if (pairing === 'outOfRange') {
      this.endTransmission();
    } else if (this.watchRevision === undefined) {
      this.transmitTexts(null, [encodeMessage({ type: 'probe' })]);
    } else {
      this.transmitTexts(list.revision, list.pageTexts);
    }
  };

  private rebuildList(): CurrentList {
    const { localization, services, store } = this.runtime;
    const targets = store.targets
      .getValue()
      .filter(({ showOnWatch }) => showOnWatch)
      .sort(compareTargets)
      .slice(0, MAXIMUM_WATCH_TARGET_COUNT);
    const entries = targets.map(({ id, name, colour, icon }) =>
      createEntry({ id: formatTargetDestinationId(id), kind: 'target', name, colour, icon }),
    );
    this.cachedList = {
      ...encodeList(entries, localization.getValue().language),
      targetIds: new Set(targets.map(({ id }) => id)),
    };
    services.watchTransport.setDeferredMessages?.(this.cachedList.pageTexts);
    return this.cachedList;
  }

  /** Sends a new `revision` at once, and repeats the same one with exponential backoff. */
  private transmitTexts(revision: string | null, texts: readonly string[]): void {
    const { clock, ticker } = this.runtime.services;
    const nowMs = clock.getMonotonicTimeMs();
    const previous = this.transmission?.revision === revision ? this.transmission : null;
    if (previous !== null && nowMs < previous.deadlineMs) {
      return;
    }
    const timeoutMs =
      previous === null ? INITIAL_TIMEOUT_MS : Math.min(2 * previous.timeoutMs, MAXIMUM_TIMEOUT_MS);
    this.transmission = { revision, timeoutMs, deadlineMs: nowMs + timeoutMs };
    this.unsubscribeFromTicks ??= ticker.subscribeToTicks(this.synchronizeList);
    texts.forEach((text) => this.channel.sendText(text));
  }

  private endTransmission(): void {
    this.transmission = null;
    this.unsubscribeFromTicks?.();
    this.unsubscribeFromTicks = null;
  }

  private markSyncedTargets(syncedIds: ReadonlySet<string>): void {
    const { store } = this.runtime;
    store.runTransaction(() => {
      for (const { id, syncedToWatch } of store.targets.getValue()) {
        if (syncedToWatch !== syncedIds.has(id)) {
          store.targets.updateEntity(id, { syncedToWatch: syncedIds.has(id) });
        }
      }
    });
  }
}
