import { normalizeLabel, type SavedPlace } from '@shoreline/shared';

const PINNED_LABELS = ['home', 'work'] as const;
export type PinnedLabel = (typeof PINNED_LABELS)[number];

export function findPinnedLabel(label: string): PinnedLabel | undefined {
  const normalizedLabel = normalizeLabel(label);
  return PINNED_LABELS.find(pinnedLabel => pinnedLabel === normalizedLabel);
}

function getSortRank(label: string): number {
  const pinnedLabel = findPinnedLabel(label);
  return pinnedLabel
    ? PINNED_LABELS.indexOf(pinnedLabel)
    : PINNED_LABELS.length;
}

/** Home, Work, then by label. Unlike an order by distance, it does not change under a screen reader's focus. */
export function sortSavedPlaces(savedPlaces: SavedPlace[]): SavedPlace[] {
  return [...savedPlaces].sort(
    (first, second) =>
      getSortRank(first.label) - getSortRank(second.label) ||
      first.label.localeCompare(second.label)
  );
}
