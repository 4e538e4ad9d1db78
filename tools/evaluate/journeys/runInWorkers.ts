import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { compileFamily } from './loadFamily';
import type { ScenarioId, ScenarioResult } from './runScenario';

const WORKER_SOURCE = `
  const { parentPort } = require('node:worker_threads');
  parentPort.on('message', async (id) => {
    parentPort.postMessage(await module.exports.runScenario(module.exports.family, id));
  });`;

/** Each sample allocates short-lived vectors, which a larger young generation collects less often. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 192 };

/** Runs scenarios of one family on up to `workerCount` threads. The results are in the order of `ids`. */
export async function runInWorkers(
  familyName: string,
  ids: readonly ScenarioId[],
  workerCount: number,
): Promise<ScenarioResult[]> {
  const source = (await compileFamily(familyName)) + WORKER_SOURCE;
  const results: ScenarioResult[] = [];
  const pendingEntries = ids.entries();

  async function runWorker(): Promise<void> {
    const worker = new Worker(`(() => {${source}})()`, {
      eval: true,
      execArgv: [],
      resourceLimits: RESOURCE_LIMITS,
    });
    try {
      for (const [index, id] of pendingEntries) {
        worker.postMessage(id);
        [results[index]] = (await once(worker, 'message')) as [ScenarioResult];
      }
    } finally {
      await worker.terminate();
    }
  }

  await Promise.all(Array.from({ length: Math.min(workerCount, ids.length) }, runWorker));
  return results;
}
