import type { SqlJsConfig } from 'sql.js';

import type { AudioOutput } from '../../src/services/media/AudioOutput';
import type { PermissionName, PermissionStatus } from '../../src/services/system/Permissions';
import type { Disk } from './Disk';
import { getSeededBytes } from './getSeededBytes';
import { MemoryDisk } from './MemoryDisk';
import { WirelessMedium } from './wireless/WirelessMedium';

export interface NamedFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

export type Loudspeaker = Pick<AudioOutput, 'playSamples' | 'speakText' | 'stopAudio'>;

/** The parts of the simulated operating system that differ between Jest and the browser. */
export interface SimulatorHost {
  readonly disk: Disk;
  /** Phones that share it reach each other by Wi-Fi and NFC. */
  readonly medium: WirelessMedium;
  readonly sqlJsConfig: SqlJsConfig;
  /** Without one, speech and tones are only recorded as events. */
  readonly loudspeaker?: Loudspeaker;
  /** No two phones get the same bytes. */
  getRandomBytes(byteCount: number): Uint8Array;
  promptForPermission(name: PermissionName): Promise<PermissionStatus>;
  /** `acceptedTypes` has the syntax of `<input accept>`. Resolves to null on cancellation. */
  chooseFile(acceptedTypes: string): Promise<NamedFile | null>;
  exportFile(file: NamedFile, mimeType: string): void;
  restartApp(): void;
}

/** Has no user: it grants every prompt and cancels every picker. */
export function createHeadlessHost(): SimulatorHost {
  return {
    disk: new MemoryDisk(),
    medium: new WirelessMedium(),
    sqlJsConfig: {},
    getRandomBytes: getSeededBytes,
    promptForPermission: async () => 'granted',
    chooseFile: async () => null,
    exportFile: () => {},
    restartApp: () => {},
  };
}
