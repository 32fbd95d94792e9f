import type { DoorType } from '@shoreline/shared';
import type { OsmTags } from './types';

export function parseDoorType(tags: OsmTags): DoorType | null {
  const { door, automatic_door: automaticDoor = 'no' } = tags;
  // A revolving door needs a warning whether or not it is automatic.
  if (door === 'revolving') return 'revolving';
  // A door that opens by a button does not open on approach.
  if (automaticDoor !== 'no' && automaticDoor !== 'button') return 'automatic';
  return door === 'sliding' || door === 'hinged' ? door : null;
}
