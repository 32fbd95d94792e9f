import {
  selectIsNewPasswordRequired,
  selectIsSignedIn,
} from '../../core/session/slice';
import { selectIsFirstUseComplete } from '../../features/firstUse/slice';
import { selectJourneyStatus } from '../../features/journey/slice';
import type { RootState } from '../../types';

export type RootFlow = 'signedOut' | 'newPassword' | 'firstUse' | 'main';

export function selectRootFlow(state: RootState): RootFlow {
  // A journey continues after the session ends.
  if (selectJourneyStatus(state) !== 'idle') return 'main';
  if (!selectIsSignedIn(state)) return 'signedOut';
  if (selectIsNewPasswordRequired(state)) return 'newPassword';
  return selectIsFirstUseComplete(state) ? 'main' : 'firstUse';
}
