import type { DoorType } from '@shoreline/shared';
import type { OsmTags } from './types';

/** Returns the values of all `keys`. OSM separates the values of one key with semicolons. */
export function listTagValues(tags: OsmTags, keys: string[]): string[] {
  const values: string[] = [];
  for (const key of keys) {
    const text = tags[key];
    if (!text) continue;
    for (const value of text.includes(';') ? text.split(';') : [text]) {
      if (value.trim()) values.push(value.trim());
    }
  }
  return values;
}

export function parseDoorType(tags: OsmTags): DoorType | null {
  const { door, automatic_door: automaticDoor = 'no' } = tags;
  // A revolving door needs a warning whether or not it is automatic.
  if (door === 'revolving') return 'revolving';
  // A door that opens by a button does not open on approach.
  if (automaticDoor !== 'no' && automaticDoor !== 'button') return 'automatic';
  return door === 'sliding' || door === 'hinged' ? door : null;
}
