import { rngChacha20 } from '@noble/ciphers/chacha.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { type AppSetup, createInitialState, PREVIEW_SETUP } from '../AppSetup';
import { Simulator, type SimulatorOptions } from '../simulator/Simulator';
import type { SimulatorState } from '../simulator/SimulatorState';
import { chooseFile, downloadFile } from './browserFiles';
import { createCrossTabMedium } from './createCrossTabMedium';
import { createLoudspeaker } from './createLoudspeaker';
import { IndexedDbDisk } from './IndexedDbDisk';
import { runInRealTime } from './runInRealTime';
import { showPermissionPrompt } from './showPermissionPrompt';

const SAVE_INTERVAL_MS = 1000;

interface Snapshot {
  readonly state: SimulatorState;
  readonly unixTimeMs: number;
  readonly monotonicTimeMs: number;
  /** The computer's clock when the snapshot was saved. */
  readonly hostUnixTimeMs: number;
}

/** Holds the lock until the page closes, because two tabs would overwrite each other's database. */
async function acquirePhoneLock(storageName: string): Promise<void> {
  document.body.classList.add('waiting-for-lock');
  await new Promise<void>((resolve) => {
    void navigator.locks.request(storageName, () => {
      resolve();
      return new Promise(() => {});
    });
  });
  document.body.classList.remove('waiting-for-lock');
}

function saveSnapshot(storageName: string, simulator: Simulator): void {
  const snapshot: Snapshot = {
    state: simulator.getState(),
    unixTimeMs: simulator.getUnixTimeMs(),
    monotonicTimeMs: simulator.getMonotonicTimeMs(),
    hostUnixTimeMs: Date.now(),
  };
  localStorage.setItem(storageName, JSON.stringify(snapshot));
}

/** The app opens in the foreground. Both clocks include the time for which the page was closed. */
function loadSnapshot(storageName: string): SimulatorOptions | null {
  const json = localStorage.getItem(storageName);
  if (json === null) {
    return null;
  }
  const { state, unixTimeMs, monotonicTimeMs, hostUnixTimeMs }: Snapshot = JSON.parse(json);
  const elapsedMs = Math.max(0, Date.now() - hostUnixTimeMs) * state.timeScale;
  return {
    state: { ...state, isForeground: true },
    unixTimeMs: unixTimeMs + elapsedMs,
    monotonicTimeMs: Math.ceil(monotonicTimeMs + elapsedMs),
  };
}

function createInitialOptions(setup: AppSetup): SimulatorOptions {
  return { state: createInitialState(setup), unixTimeMs: setup.unixTimeMs ?? Date.now() };
}

/** Returns a simulator that runs in real time and survives a reload. A `setup` erases it first. */
export async function bootPhone(phoneName: string, setup: AppSetup | null): Promise<Simulator> {
  const storageName = `phone:${phoneName}`;
  await acquirePhoneLock(storageName);
  if (setup !== null) {
    localStorage.removeItem(storageName);
    await IndexedDbDisk.deleteDisk(storageName);
  }

  const randomGenerator = rngChacha20();
  const simulator = new Simulator({
    ...(loadSnapshot(storageName) ?? createInitialOptions(setup ?? PREVIEW_SETUP)),
    host: {
      disk: await IndexedDbDisk.openDisk(storageName),
      medium: createCrossTabMedium(),
      sqlJsConfig: { locateFile: () => sqlWasmUrl },
      loudspeaker: createLoudspeaker(),
      getRandomBytes: (byteCount) => randomGenerator.randomBytes(byteCount),
      promptForPermission: showPermissionPrompt,
      chooseFile,
      exportFile: downloadFile,
      restartApp: () => location.reload(),
    },
  });
  addEventListener('pagehide', () => saveSnapshot(storageName, simulator));
  // A page that crashes fires no `pagehide` event.
  setInterval(() => saveSnapshot(storageName, simulator), SAVE_INTERVAL_MS);
  runInRealTime(simulator);
  return simulator;
}
