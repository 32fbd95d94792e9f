import { RegionImportError } from '../../regions/types';

const MAX_LOST_PERCENT = 10;

/** Refuses the feed when invalid rows cost more than one item and more than MAX_LOST_PERCENT of `totalCount`. */
export function enforceLossLimit(
  itemLabel: string,
  lostCount: number,
  totalCount: number
): void {
  if (lostCount <= Math.max(1, (totalCount * MAX_LOST_PERCENT) / 100)) return;
  throw new RegionImportError(
    `invalid rows affect ${lostCount} of ${totalCount} ${itemLabel}, and the limit is ${MAX_LOST_PERCENT}%`
  );
}
