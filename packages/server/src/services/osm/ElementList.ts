import { NumberList } from './NumberList';
import {
  ELEMENT_TYPES,
  type OsmElement,
  type OsmGeometry,
  type OsmRelation,
  type OsmTags,
} from './types';

export type ListedElement =
  | { type: 'node'; id: number; tags: OsmTags }
  | Exclude<OsmElement, { type: 'node' }>;

/**
 * An append-only list of elements that retains only the tags in `keys`. Most elements
 * of a city are buildings and addresses, which take ten times the memory as objects.
 */
export class ElementList {
  private readonly ids = new NumberList(Float64Array);
  private readonly typeIndexes = new NumberList(Uint8Array);
  /** For each element and each of `keys`, an index into `values`. */
  private readonly valueIndexes = new NumberList(Int32Array);
  private readonly values: (string | undefined)[] = [undefined];
  private readonly indexByValue = new Map<string, number>();
  private readonly membersByIndex = new Map<number, OsmRelation['members']>();

  constructor(private readonly keys: string[]) {}

  get length(): number {
    return this.ids.length;
  }

  push(element: OsmElement): void {
    if (element.type === 'relation') {
      this.membersByIndex.set(this.length, element.members);
    }
    this.ids.push(element.id);
    this.typeIndexes.push(ELEMENT_TYPES.indexOf(element.type));
    for (const key of this.keys) {
      const value = element.tags[key];
      this.valueIndexes.push(value === undefined ? 0 : this.internValue(value));
    }
  }

  /** Returns a new object. A node's coordinates are only in `geometry`. */
  get(index: number, geometry: OsmGeometry): ListedElement {
    const id = this.ids.get(index);
    const type = ELEMENT_TYPES[this.typeIndexes.get(index)];
    const tags = this.getTags(index);
    if (type === 'node') return { type, id, tags };
    return type === 'way'
      ? { type, id, tags, nodeIds: geometry.getWayNodeIds(id) }
      : { type, id, tags, members: this.membersByIndex.get(index) ?? [] };
  }

  private getTags(index: number): OsmTags {
    const tags: Record<string, string> = {};
    let offset = index * this.keys.length;
    for (const key of this.keys) {
      const value = this.values[this.valueIndexes.get(offset++)];
      if (value !== undefined) tags[key] = value;
    }
    return tags;
  }

  private internValue(value: string): number {
    let index = this.indexByValue.get(value);
    if (index === undefined) {
      index = this.values.push(value) - 1;
      this.indexByValue.set(value, index);
    }
    return index;
  }
}
