import cluster from 'node:cluster';
import { once } from 'node:events';

import { runCommand } from '../tools/cli/runCommand';
import { createLogStream } from './createLogStream';
import { createServer } from './http/createServer';
import { readServerConfig, type ServerConfig } from './readServerConfig';

function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

async function serveRequests(config: ServerConfig): Promise<void> {
  const stopSignal = waitForStopSignal();
  const server = await createServer(config, createLogStream());
  await server.listen({ host: config.host, port: config.port });
  server.log.info({ signal: await stopSignal }, 'Shutting down');
  await server.close();
}

/** The workers share the port. When one exits by itself, all stop, so that a supervisor notices. */
async function runWorkers(workerCount: number): Promise<void> {
  const workers = Array.from({ length: workerCount }, () => cluster.fork());
  const exits = workers.map((worker) => once(worker, 'exit'));
  const firstExit = Promise.race(exits);
  const hasWorkerFailed = await Promise.race([
    waitForStopSignal().then(() => false),
    firstExit.then(() => true),
  ]);
  workers.forEach((worker) => worker.process.kill('SIGTERM'));
  await Promise.all(exits);
  if (hasWorkerFailed) {
    const [exitCode, signal] = await firstExit;
    throw new Error(`A worker process exited with ${signal ?? exitCode}`);
  }
}

async function main(): Promise<void> {
  const config = readServerConfig(process.env);
  if (cluster.isPrimary && config.workerCount > 1) {
    await runWorkers(config.workerCount);
  } else {
    // A worker's channel to the primary process would keep it alive.
    await serveRequests(config).finally(() => cluster.worker?.disconnect());
  }
}

runCommand(main);
