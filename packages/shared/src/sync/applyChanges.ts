// The merge rules. The server applies changes in the order of arrival, and a
// phone applies its unsynced changes to the last snapshot. No rule compares the clocks of two phones.

import type { AttributedChange } from './changeSchemas';
import {
  MAX_RECENT_DESTINATION_COUNT,
  type AccountSnapshot,
  type RecentDestination,
  type SyncResponse,
} from './recordSchemas';
import { applyChangeWithinLimits } from './savedPlaceChanges';
import { applySettingsPatch } from './settingsPatch';

export function applyChangeToRecents(
  records: RecentDestination[],
  { id, operation, userId, changedAt }: AttributedChange
): RecentDestination[] {
  if (operation.type !== 'addRecent') return records;
  const { place } = operation;
  return [
    { id, userId, placeId: place.id, place, usedAt: changedAt },
    ...records.filter(({ placeId }) => placeId !== place.id),
  ].slice(0, MAX_RECENT_DESTINATION_COUNT);
}

function applyChange(
  {
    savedPlaces,
    recentDestinations,
    settings,
    rejectedChangeIds,
  }: SyncResponse,
  change: AttributedChange
): SyncResponse {
  const { operation } = change;
  const changedPlaces = applyChangeWithinLimits(savedPlaces, change);
  return {
    savedPlaces: changedPlaces ?? savedPlaces,
    rejectedChangeIds: changedPlaces
      ? rejectedChangeIds
      : [...rejectedChangeIds, change.id],
    recentDestinations: applyChangeToRecents(recentDestinations, change),
    settings:
      operation.type === 'changeSettings'
        ? applySettingsPatch(settings, operation.patch)
        : settings,
  };
}

/** A part of `snapshot` that no change affects keeps its identity. */
export function applyChanges(
  snapshot: AccountSnapshot,
  changes: AttributedChange[]
): SyncResponse {
  return changes.reduce(applyChange, { ...snapshot, rejectedChangeIds: [] });
}
