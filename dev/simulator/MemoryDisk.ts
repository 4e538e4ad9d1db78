import type { Disk } from './Disk';

export class MemoryDisk implements Disk {
  protected readonly entries = new Map<string, Uint8Array>();

  async readEntry(key: string): Promise<Uint8Array | null> {
    return this.entries.get(key) ?? null;
  }

  async writeEntry(key: string, bytes: Uint8Array): Promise<void> {
    this.entries.set(key, bytes);
  }

  async deleteEntry(key: string): Promise<void> {
    this.entries.delete(key);
  }

  async listKeys(): Promise<string[]> {
    return Array.from(this.entries.keys()).sort();
  }

  getUri(key: string): string {
    return `file:///${key}`;
  }
}
