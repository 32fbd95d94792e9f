// From a transcript to its answer: resolve, read back, run the handler.

import { parseVoiceCommand, type VoiceIntent } from '@shoreline/shared';
import { findSavedPlaces } from '../../../domain/voice/destinations';
import {
  interpretReply,
  parseDestinationReply,
} from '../../../domain/voice/dialogue';
import type { Answer, VoiceRequest } from '../../../domain/voice/types';
import { getErrorCode, RequestError } from '../../../services/RequestError';
import { fetchVoiceCommand } from '../../../services/voice';
import { selectIsSignedIn } from '../../core/session/slice';
import { selectSavedPlaces } from '../../features/savedPlaces/slice';
import { selectIsEntitled } from '../../features/subscription/slice';
import type { AppThunk } from '../../types';
import {
  createErrorAnswer,
  createNotUnderstoodAnswer,
  createUnresolvedAnswer,
} from './failures';
import { HANDLER_BY_INTENT } from './handlers';
import { announcementStarted, selectVoiceSession } from './slice';
import { speakTranscript } from './speech';
import {
  createTurn,
  TurnError,
  updateDialogue,
  waitForResult,
  type Turn,
} from './turn';

/** These need the API's data, so the API resolves them too. Every other intent resolves on the phone. */
const ONLINE_INTENTS: VoiceIntent[] = [
  'navigate_to',
  'nearby',
  'next_departure',
  'follow_departure',
];

/** Returns null when the API has to resolve `transcript`. */
function resolveOnPhone(
  transcript: string,
  { dialogue, getState }: Turn
): VoiceRequest | null {
  const command = parseVoiceCommand(transcript);
  // After the overlay has closed, a new command must not become a label or a note.
  const isStaleDictation =
    dialogue.answer?.question?.dictation &&
    !selectVoiceSession(getState()).answer;
  const reply =
    !isStaleDictation && interpretReply(command, transcript, dialogue.answer);
  if (reply) return reply;
  if (command.intent !== 'unknown')
    return ONLINE_INTENTS.includes(command.intent) ? null : command;

  // A saved label by itself, such as "Home", asks for a route.
  const navigation = parseDestinationReply(transcript);
  return findSavedPlaces(
    selectSavedPlaces(getState()),
    navigation.slots.destination ?? ''
  ).length > 0
    ? navigation
    : null;
}

async function runHandler(
  request: VoiceRequest,
  turn: Turn
): Promise<Answer | null> {
  // Without a session or a subscription, the assistant is open only to finish a journey.
  if (ONLINE_INTENTS.includes(request.intent)) {
    if (!selectIsSignedIn(turn.getState()))
      return createErrorAnswer('unauthorized', turn);
    if (!selectIsEntitled(turn.getState()))
      return {
        failure: 'unavailable',
        text: turn.t('voice.failures.subscriptionNeeded'),
      };
  }
  // A newer API can return an intent that this build does not have.
  return request.intent in HANDLER_BY_INTENT
    ? HANDLER_BY_INTENT[request.intent](request, turn)
    : createNotUnderstoodAnswer(turn);
}

/** The action waits for the read-back, so that a misheard command can still be cancelled. */
async function resolveAndRun(
  transcript: string,
  turn: Turn
): Promise<Answer | null> {
  const localRequest = resolveOnPhone(transcript, turn);
  if (localRequest?.intent === 'dismiss') return runHandler(localRequest, turn);

  const [resolution] = await waitForResult(
    turn,
    Promise.allSettled([
      localRequest ?? fetchVoiceCommand(turn.http, transcript),
      turn.dispatch(speakTranscript(transcript)),
    ])
  );
  return resolution.status === 'fulfilled'
    ? runHandler(resolution.value, turn)
    : createUnresolvedAnswer(getErrorCode(resolution.reason), turn);
}

/** The promise never rejects. A failure leaves the dialogue as it was, so that the user can try again. */
function runTurn(
  findAnswer: (turn: Turn) => Promise<Answer | null>
): AppThunk<Promise<Answer | null>> {
  return async (dispatch, _getState, { platform }) => {
    const turn = dispatch(createTurn());
    try {
      const answer = await waitForResult(turn, findAnswer(turn));
      if (!answer?.failure) dispatch(updateDialogue({ answer }));
      // "Repeat" also covers an explanation, such as why there is no route.
      if (answer?.failure === 'unavailable' && !answer.question)
        dispatch(announcementStarted(answer.text));
      return answer;
    } catch (error) {
      if (error instanceof TurnError || error instanceof RequestError)
        return createErrorAnswer(error.code, turn);
      platform.crashReporter.reportError(error);
      return createErrorAnswer('internal_error', turn);
    }
  };
}

export function answerRequest(
  request: VoiceRequest
): AppThunk<Promise<Answer | null>> {
  return runTurn(turn => runHandler(request, turn));
}

export function answerTranscript(
  transcript: string
): AppThunk<Promise<Answer | null>> {
  return async (dispatch, getState) => {
    if (selectVoiceSession(getState()).trigger !== 'dictation')
      return dispatch(runTurn(turn => resolveAndRun(transcript, turn)));
    await dispatch(speakTranscript(transcript));
    return null;
  };
}
