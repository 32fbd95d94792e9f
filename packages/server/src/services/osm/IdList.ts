import { NumberList } from './NumberList';

export const NOT_FOUND = -1;
/** The nodes of a way often have similar ids, so a search first tries this range around the last result. */
const NEARBY_INDEX_COUNT = 255;

/** An append-only list of OSM ids with a binary search. It takes a tenth of the memory of a Map. */
export class IdList {
  private readonly ids = new NumberList(Float64Array);
  private isAscending = true;
  /** The indexes in ascending order of id. Only a list that is not ascending needs them. */
  private sortedIndexes: Uint32Array | null = null;
  private lastFoundIndex = 0;

  get length(): number {
    return this.ids.length;
  }

  push(id: number): void {
    const { ids } = this;
    if (ids.length > 0 && id < ids.get(ids.length - 1))
      this.isAscending = false;
    this.sortedIndexes = null;
    ids.push(id);
  }

  /** Returns the index of `id`, or NOT_FOUND. The first call after a push sorts a list that is not ascending. */
  findIndex(id: number): number {
    const { ids } = this;
    const sortedIndexes = this.isAscending ? null : this.getSortedIndexes();
    if (ids.length === 0) return NOT_FOUND;
    const nearbyCount = Math.min(
      NEARBY_INDEX_COUNT,
      Math.abs(id - ids.get(this.lastFoundIndex))
    );
    let low = Math.max(0, this.lastFoundIndex - nearbyCount);
    let high = Math.min(ids.length - 1, this.lastFoundIndex + nearbyCount);
    if (sortedIndexes || id < ids.get(low) || id > ids.get(high)) {
      low = 0;
      high = ids.length - 1;
    }
    while (low <= high) {
      const middle = (low + high) >>> 1;
      const index = sortedIndexes ? sortedIndexes[middle] : middle;
      const middleId = ids.get(index);
      if (middleId === id) return (this.lastFoundIndex = index);
      if (middleId < id) low = middle + 1;
      else high = middle - 1;
    }
    return NOT_FOUND;
  }

  private getSortedIndexes(): Uint32Array {
    const { ids } = this;
    return (this.sortedIndexes ??= new Uint32Array(ids.length)
      .map((_value, index) => index)
      .sort((first, second) => ids.get(first) - ids.get(second)));
  }
}
