import { runCommand } from '../tools/cli/runCommand';
import { createLogStream } from './createLogStream';
import { createServer } from './http/createServer';
import { readServerConfig } from './readServerConfig';

async function main(): Promise<void> {
  const config = readServerConfig(process.env);
  const server = await createServer(config, createLogStream());
  const stopSignal = new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  await server.listen({ host: config.host, port: config.port });
  server.log.info({ signal: await stopSignal }, 'Shutting down');
  await server.close();
}

runCommand(main);
