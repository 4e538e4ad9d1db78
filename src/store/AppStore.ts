import { bytesToHex } from '@noble/hashes/utils.js';

import { getErrorMessage } from '../core/errors/getErrorMessage';
import { createObservable, type Observable, subscribeWhile } from '../core/state/Observable';
import type { Services } from '../services/Services';
import type { Ticker } from '../services/system/time';
import { MemoryStore } from './MemoryStore';
import { NewerSchemaError } from './migrations';
import { bindSchema, type StoreSchema } from './schema';
import { createDefaultSettings, type Settings } from './settings';
import { createSqlitePersister, type SqlitePersister } from './SqlitePersister';
import { applyChanges, convertChangesToStatements, type StoreChanges } from './StoreChanges';
import type { StoreOperations } from './Table';

const ID_BYTE_COUNT = 12;

type StoreStatus =
  | { readonly state: 'loading' | 'ready' }
  | { readonly state: 'unreadable' | 'unsupported_version'; readonly cause: string };

export interface AppStore
  extends StoreSchema, StoreOperations, Omit<SqlitePersister, 'startPersisting'> {
  readonly status: Observable<StoreStatus>;
  /**
   * Loads the database once and never rejects; `status` has the outcome. After a failure the file
   * is unchanged, and another call tries again.
   */
  openDatabase(): Promise<void>;
  /** Like `flushChanges`, but rejects with the cause unless every change is on disk. */
  requireFlush(): Promise<void>;
  /**
   * Writes `changes` in one SQL transaction and only then applies them in memory. After a
   * rejection neither has changed, and the write is not repeated.
   */
  commitChanges(changes: StoreChanges): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
}

export function createAppStore(
  services: Pick<Services, 'clock' | 'database' | 'deviceLocale' | 'randomSource'>,
): AppStore {
  const store = new MemoryStore();
  const schema = bindSchema(store, createDefaultSettings(services.deviceLocale));
  const { startPersisting, ...persister } = createSqlitePersister(store, services.database);
  const status = createObservable<StoreStatus>({ state: 'loading' });
  let loadPromise: Promise<void> | null = null;

  async function loadDatabase(): Promise<void> {
    try {
      await startPersisting();
      status.setValue({ state: 'ready' });
    } catch (error) {
      loadPromise = null;
      status.setValue({
        state: error instanceof NewerSchemaError ? 'unsupported_version' : 'unreadable',
        cause: getErrorMessage(error),
      });
    }
  }

  async function requireFlush(): Promise<void> {
    if (!(await persister.flushChanges())) {
      throw new Error(`A database write failed: ${persister.writeError.getValue()}`);
    }
  }

  async function commitChanges(changes: StoreChanges): Promise<void> {
    // An earlier write that is still queued would overwrite `changes` when it is repeated.
    await requireFlush();
    await services.database.executeTransaction(convertChangesToStatements(changes));
    // The persister writes these rows again, which supersedes any change made during the await.
    store.runTransaction(() => applyChanges(schema, changes));
  }

  return {
    ...schema,
    ...persister,
    status,
    openDatabase() {
      loadPromise ??= loadDatabase();
      return loadPromise;
    },
    runTransaction: (action) => store.runTransaction(action),
    requireFlush,
    commitChanges,
    updateSettings: (changes) =>
      schema.settings.setValue({ ...schema.settings.getValue(), ...changes }),
    createId: () => bytesToHex(services.randomSource.getRandomBytes(ID_BYTE_COUNT)),
    createTimestamp: () => new Date(services.clock.getUnixTimeMs()).toISOString(),
  };
}

const TICKS_PER_RETRY = 5;

/** Repeats a failed write until it succeeds, so that freeing disk space saves the queued changes. */
export function retryFailedWrites(store: AppStore, ticker: Ticker): void {
  let tickCount = 0;

  function handleTick(): void {
    tickCount++;
    if (tickCount % TICKS_PER_RETRY === 0) {
      void store.flushChanges();
    }
  }

  subscribeWhile(
    store.writeError,
    (cause) => cause !== null,
    () => ticker.subscribeToTicks(handleTick),
  );
}
