import { voiceSlotsSchema } from '@shoreline/shared';
import { listControlChoices } from '../../../../domain/voice/menuItems';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { startQuietPeriod } from '../../../features/guidance/thunks';
import { selectIsJourneyActive } from '../../../features/journey/slice';
import { repeatJourneyStatus } from '../../journey/thunks';
import { createNotUnderstoodAnswer, listExamples } from '../failures';
import { selectIsWalking, selectRideCorrections } from '../selectors';
import { selectLastAnnouncement } from '../slice';
import type { IntentHandlers, Turn } from '../turn';
import { declineQuestion, describeNextStep } from './journey';
import { describeNextResult } from './nextResult';
import {
  isAboutOfferedRoute,
  isChoosingRoute,
  repeatOffer,
} from './routeOffers';
import { spellName } from './spellName';

const ALL_SLOTS = voiceSlotsSchema.keyof().options;
/** During a journey, "repeat" means the current instruction once an answer is this old. */
const ANSWER_REPEAT_WINDOW_MS = 30_000;

function repeatLastSpeech({ slots }: VoiceRequest, turn: Turn): Answer | null {
  const { dialogue, dispatch, getNowMs, getState, t } = turn;
  if (slots.value === 'louder')
    return { text: t('voice.volumeHint'), keepsQuestion: true };
  const isInstructionRequested = slots.value === 'instruction';
  const announcement = selectLastAnnouncement(getState());
  const answer =
    announcement === null && !isInstructionRequested ? dialogue.answer : null;
  if (!selectIsJourneyActive(getState()))
    return isInstructionRequested
      ? describeNextStep(turn)
      : (answer ?? { text: announcement ?? t('voice.nothingToRepeat') });
  if (answer && getNowMs() - dialogue.updatedAtMs < ANSWER_REPEAT_WINDOW_MS)
    return answer;
  dispatch(repeatJourneyStatus());
  return null;
}

/** A "yes" to a question that can be confirmed arrives here only when the question is stale. */
function acknowledgeAgreement(
  { slots }: VoiceRequest,
  turn: Turn
): Answer | null {
  const { answer } = turn.dialogue;
  if (answer?.question?.confirmation)
    return isChoosingRoute(turn) ? repeatOffer(turn) : answer;
  if (answer?.question) return { ...answer, text: '' };
  if (answer && slots.value === 'acknowledgement') return null;
  return isAboutOfferedRoute(turn)
    ? repeatOffer(turn)
    : { text: turn.t('voice.nothingToConfirm') };
}

/** A refused suggestion returns to the question before it. "That's not right" after a ride's announcement offers its corrections. */
function acknowledgeRefusal(_request: VoiceRequest, turn: Turn): Answer | null {
  const { dialogue, getState, t } = turn;
  const previousAnswer = dialogue.answer?.previousAnswer;
  if (previousAnswer?.question) return { ...previousAnswer, text: '' };
  const corrections = selectRideCorrections(getState());
  if (
    dialogue.answer?.question ||
    corrections.length === 0 ||
    selectLastAnnouncement(getState()) === null
  )
    return declineQuestion(turn);
  return {
    text: '',
    choices: listControlChoices(corrections, t),
    question: { text: t('ride.screen.corrections.title') },
  };
}

export const dialogueHandlers = {
  unknown: { handle: (_request, turn) => createNotUnderstoodAnswer(turn) },
  // This runs only when there is no search to refine.
  refine: {
    slots: ALL_SLOTS,
    handle: (_request, turn) => createNotUnderstoodAnswer(turn),
  },
  repeat: { slots: ['value'], handle: repeatLastSpeech },
  spell: { slots: ['label'], handle: spellName },
  next_result: { slots: ['value'], handle: describeNextResult },
  yes: { slots: ['value'], handle: acknowledgeAgreement },
  // The slots are those of the refused request: "I don't want to go to the pier".
  no: { slots: ALL_SLOTS, handle: acknowledgeRefusal },
  // Opening the assistant has already stopped the speech.
  dismiss: {
    slots: ['value'],
    handle: ({ slots }, { dispatch, getState }) => {
      if (slots.value === 'quiet' && selectIsWalking(getState()))
        dispatch(startQuietPeriod());
      return null;
    },
  },
  help: {
    handle: (_request, turn) => ({
      text: turn.t('voice.helpAnswer'),
      examples: listExamples(turn),
      question: { text: turn.t('voice.helpQuestion') },
    }),
  },
} satisfies IntentHandlers;
