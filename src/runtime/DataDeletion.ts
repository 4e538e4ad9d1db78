import { getErrorMessage } from '../core/errors/getErrorMessage';
import { createObservable, type Observable } from '../core/state/Observable';
import type { Localization } from '../i18n/Localization';
import type { Services } from '../services/Services';
import { DEFERRED_DIRECTORY, TEMPORARY_DIRECTORY } from '../services/storage/FileStorage';
import type { AppStore } from '../store/AppStore';
import { OFFLINE_MAP_DIRECTORY } from '../store/offlineMaps';
import { createDefaultSettings } from '../store/settings';
import type { StoreChanges } from '../store/StoreChanges';
import type { Feedback } from './Feedback';
import { PHOTO_DIRECTORY } from './photos';

/**
 * Each launch deletes the files in these that the store does not refer to. Only these may outlast
 * the database, because a full disk can prevent the write of `isDeletionPending`.
 */
const GARBAGE_COLLECTED_DIRECTORIES = [PHOTO_DIRECTORY, OFFLINE_MAP_DIRECTORY, TEMPORARY_DIRECTORY];

type DeletionStep = () => Promise<void> | void;

interface Dependencies {
  readonly services: Pick<Services, 'deviceLocale' | 'fileStorage'>;
  readonly store: AppStore;
  readonly feedback: Feedback;
  readonly localization: Observable<Localization>;
}

/** Starts all `steps` synchronously, and resolves to the message of each that failed. */
async function runSteps(steps: readonly DeletionStep[]): Promise<string[]> {
  const results = await Promise.allSettled(steps.map(async (runStep) => runStep()));
  return results.flatMap((result) =>
    result.status === 'rejected' ? [getErrorMessage(result.reason)] : [],
  );
}

/** Runs "Delete all data". If the process ends during it, the next launch runs it again. */
export class DataDeletion {
  private readonly mutableIsResuming = createObservable(false);
  /** True while this launch completes an interrupted deletion. No screen may read the store then. */
  readonly isResuming: Observable<boolean> = this.mutableIsResuming;

  private readonly handlers: DeletionStep[] = [];

  constructor(private readonly dependencies: Dependencies) {
    const { store } = dependencies;
    this.registerDirectory(DEFERRED_DIRECTORY);
    store.status.subscribe(({ state }) => {
      if (state === 'ready' && store.isDeletionPending.getValue()) {
        void this.resumeDeletion();
      }
    });
  }

  /**
   * `handler` stops a model's activity before its first `await`, then deletes what the model keeps
   * outside the store. It runs before the store and its files are deleted, and can run twice.
   */
  registerHandler(handler: DeletionStep): void {
    this.handlers.push(handler);
  }

  /** `directory` is a `FileStorage` path to which the store does not refer. */
  registerDirectory(directory: string): void {
    this.registerHandler(() => this.dependencies.services.fileStorage.deletePath(directory));
  }

  /** Every step runs even if another fails. Rejects, with each cause, only if data can remain. */
  async deleteAllData(): Promise<void> {
    const { services, store } = this.dependencies;
    if (!store.isDeletionPending.getValue()) {
      store.isDeletionPending.setValue(true);
      await store.flushChanges();
    }
    const causes = await runSteps(this.handlers);
    if (!(await store.flushChanges())) {
      // A full disk can lack the space for `isDeletionPending` until the old database is deleted.
      // The last step repeats the erasure and reports its failure.
      await runSteps([() => this.eraseStore({ isDeletionPending: true })]);
    }
    const directorySteps = GARBAGE_COLLECTED_DIRECTORIES.map(
      (directory) => () => services.fileStorage.deletePath(directory),
    );
    causes.push(...(await runSteps(directorySteps)));
    // Last, because it also removes `isDeletionPending`.
    causes.push(...(await runSteps([() => this.eraseStore()])));
    if (causes.length > 0) {
      throw new Error([...new Set(causes)].join('; '));
    }
  }

  /** Keeps the language and skips onboarding, so that the current screen can report the outcome. */
  private eraseStore(retainedValues: StoreChanges['values'] = {}): Promise<void> {
    const { services, store } = this.dependencies;
    const { language } = store.settings.getValue();
    return store.eraseContent({
      settings: { ...createDefaultSettings(services.deviceLocale), language },
      hasCompletedOnboarding: true,
      ...retainedValues,
    });
  }

  private async resumeDeletion(): Promise<void> {
    const { feedback, localization } = this.dependencies;
    const { t } = localization.getValue();
    this.mutableIsResuming.setValue(true);
    try {
      await this.deleteAllData();
      feedback.showToast({ message: t('settings.deleteAll.done') });
    } catch (error) {
      const details = getErrorMessage(error);
      feedback.showToast({ tone: 'error', message: t('settings.deleteAll.failed'), details });
    }
    this.mutableIsResuming.setValue(false);
  }
}
