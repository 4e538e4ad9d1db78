import type { JSHandle, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { PreviewHandle } from '../../../dev/browser/PreviewHandle';
import type { Simulator } from '../../../dev/simulator/Simulator';
import type { NamedFile } from '../../../dev/simulator/SimulatorHost';
import type { Language } from '../../../src/core/locale/Language';
import { createTranslator } from '../../../src/i18n/Localization';

/** The simulator's methods, called in the page. Arguments and results must be serializable. */
export type RemoteSimulator = {
  [Name in keyof Simulator]: Simulator[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Result>
    : never;
};

/** One simulated phone in a Chromium page. */
export class Phone {
  readonly page: Page;
  readonly simulator: RemoteSimulator;
  /** The app's translations, in the language in which the phone was opened. */
  readonly t: TFunction;

  constructor(page: Page, language: Language) {
    this.page = page;
    this.t = createTranslator(language);
    this.simulator = new Proxy({} as RemoteSimulator, {
      get:
        (_target, methodName: string) =>
        (...args: unknown[]) =>
          this.callSimulator(methodName, args),
    });
  }

  /** Runs `pageFunction` in the page. It can use `argument`, but no other variable of the test. */
  async evaluate<Result, Argument = undefined>(
    pageFunction: (preview: PreviewHandle, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const preview = await this.waitForApp();
    return preview.evaluate(pageFunction as (preview: PreviewHandle) => Result, argument);
  }

  async waitForApp(): Promise<JSHandle<PreviewHandle>> {
    return (await this.page.waitForFunction(() => window.preview)) as JSHandle<PreviewHandle>;
  }

  /** Waits for pending writes, then reloads. `page.reload()` alone is an abrupt termination. */
  async restartApp(): Promise<void> {
    await this.evaluate(({ runtime }) => runtime.store.flushChanges());
    await this.page.reload();
    await this.waitForApp();
  }

  /** Makes the next file or photo picker return `file`. */
  async queueFileToPick({ name, bytes }: NamedFile): Promise<void> {
    await this.evaluate(({ simulator }, file) => simulator.filesToPick.push(file), {
      name,
      bytes: new Uint8Array(bytes),
    });
  }

  /** Opens `file` in the app, as a mail or chat app does. */
  async sendFile({ name, bytes }: NamedFile): Promise<void> {
    await this.evaluate(({ simulator }, file) => simulator.otherApps.sendFile(file), {
      name,
      bytes: new Uint8Array(bytes),
    });
  }

  /** Waits until the app has shared a file that this method has not returned yet. */
  async takeSharedFile(): Promise<NamedFile> {
    const file = await this.page.waitForFunction(() =>
      window.preview?.simulator.sharedFiles.shift(),
    );
    return (await file.jsonValue()) as NamedFile;
  }

  /** Chooses to share the export that the app offers, and returns the shared file. */
  async shareExport(): Promise<NamedFile> {
    await this.page.getByRole('button', { name: this.t('common.export.share') }).click();
    return this.takeSharedFile();
  }

  private callSimulator(methodName: string, args: unknown[]): Promise<unknown> {
    return this.evaluate(
      ({ simulator }, call) => Reflect.get(simulator, call.methodName).apply(simulator, call.args),
      { methodName, args },
    );
  }
}
