import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

type Environment = Readonly<Record<string, string>>;

export interface RunningProcess {
  readonly child: ChildProcessWithoutNullStreams;
  /** Resolves with null when a signal ends the process. */
  readonly exitCode: Promise<number | null>;
  /** Standard output and standard error so far. */
  getOutput(): string;
  /** Rejects when the process exits without printing a match. */
  waitForOutput(pattern: RegExp): Promise<RegExpExecArray>;
}

export interface RunningServer extends RunningProcess {
  readonly url: string;
  /** Sends SIGTERM and resolves with the exit code. */
  stopServer(): Promise<number | null>;
}

function startProcess(
  entryPoint: string,
  args: string[],
  environment: Environment,
): RunningProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint, ...args], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const exitCode = once(child, 'close').then(([code]) => code);

  async function waitForOutput(pattern: RegExp): Promise<RegExpExecArray> {
    const match = pattern.exec(output);
    if (match !== null) {
      return match;
    }
    if (child.stdout.closed) {
      throw new Error(`${entryPoint} exited without printing ${pattern}:\n${output}`);
    }
    await Promise.race([once(child.stdout, 'data'), exitCode]);
    return waitForOutput(pattern);
  }

  return { child, exitCode, getOutput: () => output, waitForOutput };
}

/** Starts `npm run server:import -- ...args`. */
export function startImport(databaseUrl: string, ...args: string[]): RunningProcess {
  return startProcess('server/import/main.ts', args, { DATABASE_URL: databaseUrl });
}

/** Resolves with the command's output, or rejects with it when the command fails. */
export async function runImport(databaseUrl: string, ...args: string[]): Promise<string> {
  const { exitCode, getOutput } = startImport(databaseUrl, ...args);
  if ((await exitCode) !== 0) {
    throw new Error(getOutput());
  }
  return getOutput();
}

/** Starts `npm run server` on a free loopback port. */
export async function startServer(
  databaseUrl: string,
  environment: Environment = {},
): Promise<RunningServer> {
  const server = startProcess('server/main.ts', [], {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    WORKER_COUNT: '1',
    LOG_LEVEL: 'info',
    RATE_LIMIT_PER_MINUTE: '100000000',
    STATEMENT_TIMEOUT_MS: '60000',
    ...environment,
  });
  const [, url] = await server.waitForOutput(/listening at (http:[^"]+)/);
  function stopServer(): Promise<number | null> {
    server.child.kill('SIGTERM');
    return server.exitCode;
  }
  return { ...server, url, stopServer };
}
