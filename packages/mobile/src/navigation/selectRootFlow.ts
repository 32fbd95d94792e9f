import { selectIsFirstUseComplete } from '../store/firstUse/slice';
import { selectJourneyStatus } from '../store/journey/slice';
import {
  selectIsNewPasswordRequired,
  selectIsSignedIn,
} from '../store/session/slice';
import type { RootState } from '../store/types';

export type RootFlow = 'signedOut' | 'newPassword' | 'firstUse' | 'main';

export function selectRootFlow(state: RootState): RootFlow {
  // A journey runs to its end even when the session does not.
  if (selectJourneyStatus(state) !== 'idle') return 'main';
  if (!selectIsSignedIn(state)) return 'signedOut';
  if (selectIsNewPasswordRequired(state)) return 'newPassword';
  return selectIsFirstUseComplete(state) ? 'main' : 'firstUse';
}
