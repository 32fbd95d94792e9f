// From a transcript to its answer: resolve, read back, run the handler.

import {
  parseNameReply,
  parseVoiceCommand,
  type VoiceCommand,
  type VoiceIntent,
} from '@shoreline/shared';
import { findSavedPlaces } from '../../../domain/voice/destinations';
import { getReplyContext } from '../../../domain/voice/dialogue';
import { interpretReply } from '../../../domain/voice/interpretReply';
import {
  listUnsupportedSlots,
  resolveRefinement,
} from '../../../domain/voice/slots';
import type { Answer, VoiceRequest } from '../../../domain/voice/types';
import { getErrorCode, RequestError } from '../../../services/RequestError';
import { fetchVoiceCommand } from '../../../services/voice';
import {
  selectCurrentFix,
  selectIsOnline,
  selectLastFix,
} from '../../core/device/slice';
import { selectIsSignedIn } from '../../core/session/slice';
import { selectSavedPlaces } from '../../features/savedPlaces/slice';
import { selectIsEntitled } from '../../features/subscription/slice';
import type { AppThunk } from '../../types';
import {
  createErrorAnswer,
  createNotUnderstoodAnswer,
  createUnresolvedAnswer,
  declineSlots,
} from './failures';
import { HANDLER_BY_INTENT } from './handlers';
import { askYesOrNo } from './questions';
import { selectReplyTarget } from './selectors';
import { announcementStarted, selectVoiceSession } from './slice';
import { speakTranscript } from './speech';
import {
  createTurn,
  TurnError,
  updateDialogue,
  waitForResult,
  type Turn,
} from './turn';

/** A suggestion of these runs at once: `stop` asks its own question, and the others change nothing. */
const UNCONFIRMED_INTENTS: VoiceIntent[] = [
  'stop',
  'repeat',
  'spell',
  'dismiss',
];

function listSavedLabels({ getState }: Turn): string[] {
  return selectSavedPlaces(getState()).map(({ label }) => label);
}

/** Returns null when the API has to resolve `transcript`, because only it knows the names of places. */
function resolveOnPhone(
  command: VoiceCommand,
  transcript: string,
  turn: Turn
): VoiceRequest | null {
  const { getState, t } = turn;
  const dialogue = getReplyContext(turn.dialogue, command);
  const isSavedName = (name?: string) =>
    name !== undefined &&
    findSavedPlaces(selectSavedPlaces(getState()), name).length > 0;

  // After the overlay has closed, a new command must not become a label or a note.
  const slotName = dialogue.answer?.question?.dictation?.slotName;
  const isStaleDictation =
    (slotName === 'label' || slotName === 'note') &&
    !selectVoiceSession(getState()).answer;
  const answer = selectReplyTarget(getState(), dialogue.answer, t);
  const isAnswerStale = dialogue.isAnswerStale && answer === dialogue.answer;
  const reply =
    !isStaleDictation &&
    interpretReply(
      command,
      transcript,
      { ...dialogue, answer, isAnswerStale },
      selectCurrentFix(getState())
    );
  if (reply) return reply;

  if (command.intent === 'unknown' || command.slots.suggestion) {
    // A saved label by itself, such as "Home", asks for a route.
    const slots = parseNameReply(transcript, listSavedLabels(turn));
    return isSavedName(slots.destination)
      ? { intent: 'navigate_to', slots }
      : null;
  }
  const { destination, query } = command.slots;
  return HANDLER_BY_INTENT[command.intent].isSearch &&
    !isSavedName(destination ?? query)
    ? null
    : command;
}

function askAboutSuggestion(
  { intent, slots: { suggestion = '', ...slots } }: VoiceCommand,
  turn: Turn
): Answer {
  const { dialogue, getState, t } = turn;
  const command = { intent, slots };
  return {
    ...askYesOrNo(
      t('voice.suggestion.question', {
        suggestion: suggestion.replace(/\?$/, ''),
      }),
      resolveOnPhone(command, suggestion, turn) ?? command,
      t('voice.suggestion.text')
    ),
    previousAnswer: selectReplyTarget(getState(), dialogue.answer, t),
  };
}

/** Restores the answer before a suggestion, unless `request` replies to the suggestion. */
function withdrawSuggestion(request: VoiceRequest, turn: Turn): Turn {
  const { answer } = getReplyContext(turn.dialogue, request);
  if (answer === turn.dialogue.answer) return turn;
  turn.dispatch(updateDialogue({ answer }));
  return turn.dispatch(createTurn());
}

async function runHandler(
  spokenRequest: VoiceRequest,
  currentTurn: Turn
): Promise<Answer | null> {
  const turn = withdrawSuggestion(spokenRequest, currentTurn);
  if (
    spokenRequest.slots.suggestion &&
    !UNCONFIRMED_INTENTS.includes(spokenRequest.intent)
  )
    return askAboutSuggestion(spokenRequest, turn);
  const request = resolveRefinement(spokenRequest, turn.dialogue.request);
  // A newer API can return an intent that this build does not have.
  if (!(request.intent in HANDLER_BY_INTENT))
    return createNotUnderstoodAnswer(turn);

  const { handle, isSearch, slots = [] } = HANDLER_BY_INTENT[request.intent];
  // Without a session or a subscription, the assistant is open only to finish a journey.
  if (isSearch) {
    if (!selectIsSignedIn(turn.getState()))
      return createErrorAnswer('unauthorized', turn);
    if (!selectIsEntitled(turn.getState()))
      return {
        failure: 'unavailable',
        text: turn.t('voice.failures.subscriptionNeeded'),
      };
    // A new search withdraws the previous question, also when it fails.
    turn.dispatch(updateDialogue({ request, answer: null }));
  }
  const unsupportedSlots = listUnsupportedSlots(request.slots, slots);
  return unsupportedSlots.length > 0
    ? declineSlots(request, unsupportedSlots, turn)
    : handle(request, turn);
}

/** The action waits for the read-back, so that a misheard command can still be cancelled. */
async function resolveAndRun(
  transcript: string,
  turn: Turn
): Promise<Answer | null> {
  const command = parseVoiceCommand(transcript, listSavedLabels(turn));
  const localRequest = resolveOnPhone(command, transcript, turn);
  if (localRequest?.intent === 'dismiss') return runHandler(localRequest, turn);

  const [resolution] = await waitForResult(
    turn,
    Promise.allSettled([
      localRequest ??
        fetchVoiceCommand(
          turn.http,
          transcript,
          selectLastFix(turn.getState())
        ),
      turn.dispatch(speakTranscript(transcript)),
    ])
  );
  if (resolution.status === 'fulfilled')
    return runHandler(resolution.value, turn);
  // With no network, a handler uses stored data or names the cause without waiting.
  return command.intent !== 'unknown' && !selectIsOnline(turn.getState())
    ? runHandler(command, turn)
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
      if (!answer?.failure && !answer?.keepsQuestion)
        dispatch(updateDialogue({ answer }));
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
