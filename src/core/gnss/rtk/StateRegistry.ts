import type { KalmanFilter } from '../../math/KalmanFilter';

/**
 * The states of a filter that exist only while their signal is tracked, by key. The filter's work
 * grows with the cube of its size, so it holds no unused state.
 */
export class StateRegistry {
  private readonly indicesByKey = new Map<string, number>();

  constructor(private readonly filter: KalmanFilter) {}

  hasState(key: string): boolean {
    return this.indicesByKey.has(key);
  }

  /** The index is valid until the next call of `removeState`. */
  getIndex(key: string): number {
    const index = this.indicesByKey.get(key);
    if (index === undefined) {
      throw new RangeError(`no state has the key "${key}"`);
    }
    return index;
  }

  addState(key: string, value: number, standardDeviation: number): void {
    this.indicesByKey.set(key, this.filter.appendState(value, standardDeviation));
  }

  removeState(key: string): void {
    const removedIndex = this.getIndex(key);
    this.filter.removeState(removedIndex);
    this.indicesByKey.delete(key);
    this.indicesByKey.forEach((index, otherKey) => {
      if (index > removedIndex) {
        this.indicesByKey.set(otherKey, index - 1);
      }
    });
  }
}
