import { execFileSync } from 'node:child_process';
import path from 'node:path';

const TIMEOUT_MS = 120_000;

/** The caster of `str2str` listens on all interfaces, so it runs in a namespace with only loopback. */
export function runCheck(): void {
  const scriptPath = path.join(__dirname, '../str2str/main.ts');
  const command = [
    'sh',
    '-c',
    'ip link set lo up && exec "$@"',
    'sh',
    process.execPath,
    '--import',
    'tsx',
    scriptPath,
  ];
  execFileSync('unshare', ['--map-root-user', '--net', '--pid', '--kill-child', ...command], {
    stdio: 'pipe',
    timeout: TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
}
