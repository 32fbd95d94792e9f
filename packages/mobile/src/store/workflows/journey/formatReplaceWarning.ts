import type { TFunction } from 'i18next';
import { isOnBoard } from '../../../domain/ride/selectors';
import { selectIsJourneyInProgress } from '../../features/journey/slice';
import { selectRide } from '../../features/ride/slice';
import type { RootState } from '../../types';

/** Returns what the start of a new journey would end, or null with no journey in progress. */
export function formatReplaceWarning(
  state: RootState,
  t: TFunction
): string | null {
  if (!selectIsJourneyInProgress(state)) return null;
  const ride = selectRide(state);
  return t(
    `journey.replaceWarning.${ride && isOnBoard(ride) ? 'onBoard' : 'onFoot'}`
  );
}
