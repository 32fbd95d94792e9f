// What a handler can use while it answers one request.

import type {
  FormatContext,
  VoiceIntent,
  VoiceSlotName,
} from '@shoreline/shared';
import type { LocationFix } from '../../../domain/location/types';
import type {
  Answer,
  DialogueContext,
  VoiceRequest,
} from '../../../domain/voice/types';
import type { Clock } from '../../../platform/clock';
import type { RequestErrorCode } from '../../../services/RequestError';
import { waitForCurrentFix } from '../../core/device/thunks';
import { selectFormatContext } from '../../core/settings/slice';
import type {
  AppDispatch,
  AppThunk,
  RootState,
  StoreDependencies,
} from '../../types';
import { selectLockRestriction } from './selectors';
import { dialogueUpdated, selectDialogue, selectVoiceSession } from './slice';

export interface Turn
  extends Clock, Pick<StoreDependencies, 'http' | 'navigator' | 't'> {
  dispatch: AppDispatch;
  getState(): RootState;
  dialogue: DialogueContext;
  format: FormatContext;

  /** True once the user has closed the assistant or started another request. */
  isCancelled(): boolean;
}

/** It returns null when there is nothing to add to what its action says. */
export type HandleRequest = (
  request: VoiceRequest,
  turn: Turn
) => Answer | null | Promise<Answer | null>;

export interface IntentHandler {
  /** The slots that `handle` uses. A request with any other is declined before it runs. */
  slots?: VoiceSlotName[];
  /** The intent searches the API's data, so it needs a session and a subscription. */
  isSearch?: boolean;
  handle: HandleRequest;
}
export type IntentHandlers = Partial<Record<VoiceIntent, IntentHandler>>;

export type TurnErrorCode = RequestErrorCode | 'no_location' | 'cancelled';

export class TurnError extends Error {
  override readonly name = 'TurnError';

  constructor(readonly code: TurnErrorCode) {
    super(`Voice request failed with code "${code}"`);
  }
}

export function createTurn(): AppThunk<Turn> {
  return (dispatch, getState, { http, navigator, platform, t }) => {
    const { turnId } = selectVoiceSession(getState());
    const { getNowMs, getWallTimeMs } = platform.clock;
    return {
      dispatch,
      getState,
      http,
      navigator,
      t,
      getNowMs,
      getWallTimeMs,
      dialogue: selectDialogue(getState(), getNowMs()),
      // A response within the turn can change the time zone.
      get format() {
        return selectFormatContext(getState(), t);
      },
      isCancelled: () => selectVoiceSession(getState()).turnId !== turnId,
    };
  };
}

/** Rejects with a TurnError when `turn` was cancelled in the meantime. */
export async function waitForResult<Result>(
  turn: Turn,
  promise: Promise<Result>
): Promise<Result> {
  const result = await promise;
  if (turn.isCancelled()) throw new TurnError('cancelled');
  return result;
}

/** Rejects with a TurnError when `loadData` reports an error code. */
export async function requireData<Data>(
  turn: Turn,
  loadData: AppThunk<
    Promise<{ data: Data | null; errorCode: TurnErrorCode | null }>
  >
): Promise<Data> {
  const outcome = await waitForResult(turn, turn.dispatch(loadData));
  if (outcome.data === null)
    throw new TurnError(outcome.errorCode ?? 'internal_error');
  return outcome.data;
}

/** Throws a TurnError when no fix can arrive, so that the user does not wait for the timeout. */
export function assertLocationAvailable({ getState }: Turn): void {
  if (selectLockRestriction(getState())) throw new TurnError('no_location');
}

export async function requireFix(turn: Turn): Promise<LocationFix> {
  assertLocationAvailable(turn);
  const fix = await waitForResult(turn, turn.dispatch(waitForCurrentFix()));
  if (!fix) throw new TurnError('no_location');
  return fix;
}

export function updateDialogue(changes: Partial<DialogueContext>): AppThunk {
  return (dispatch, _getState, { platform }) => {
    dispatch(
      dialogueUpdated({ ...changes, updatedAtMs: platform.clock.getNowMs() })
    );
  };
}
