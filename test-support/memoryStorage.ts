import type { KeyValueStorage } from '../src/services/storage';

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  isFull = false;

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }
}
