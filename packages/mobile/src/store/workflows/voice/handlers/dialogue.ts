import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { selectIsJourneyActive } from '../../../features/journey/slice';
import { repeatJourneyStatus } from '../../journey/thunks';
import { createNotUnderstoodAnswer, listExamples } from '../failures';
import { selectLastAnnouncement } from '../slice';
import type { IntentHandlers, Turn } from '../turn';
import { describeNextResult } from './nextResult';

/** During a journey, "repeat" means the current instruction once an answer is this old. */
const ANSWER_REPEAT_WINDOW_MS = 30_000;

function repeatLastSpeech(
  _request: VoiceRequest,
  { dialogue, dispatch, getNowMs, getState, t }: Turn
): Answer | null {
  const announcement = selectLastAnnouncement(getState());
  const answer = announcement === null ? dialogue.answer : null;
  if (!selectIsJourneyActive(getState()))
    return answer ?? { text: announcement ?? t('voice.nothingToRepeat') };
  if (answer && getNowMs() - dialogue.updatedAtMs < ANSWER_REPEAT_WINDOW_MS)
    return answer;
  dispatch(repeatJourneyStatus());
  return null;
}

/** A "yes" to a question that can be confirmed never arrives here. */
function acknowledgeAgreement(
  _request: VoiceRequest,
  { dialogue: { answer }, t }: Turn
): Answer | null {
  if (!answer) return { text: t('voice.nothingToConfirm') };
  return answer.question ? { ...answer, text: '' } : null;
}

export function declineQuestion({
  dialogue,
  getState,
  t,
}: Turn): Answer | null {
  const { answer } = dialogue;
  switch (answer?.question?.confirmation?.intent) {
    case 'stop':
      return { text: t('voice.journey.continues') };
    case 'start_route':
      return {
        text: t(
          selectIsJourneyActive(getState())
            ? 'voice.journey.continues'
            : 'voice.routes.notStarted'
        ),
        closesOverlay: true,
      };
    default:
      return answer?.question ? { text: t('voice.cancelled') } : null;
  }
}

export const dialogueHandlers = {
  unknown: (_request, turn) => createNotUnderstoodAnswer(turn),
  repeat: repeatLastSpeech,
  next_result: describeNextResult,
  yes: acknowledgeAgreement,
  no: (_request, turn) => declineQuestion(turn),
  // Opening the assistant has already stopped the speech.
  dismiss: () => null,
  help: (_request, turn) => ({
    text: turn.t('voice.helpAnswer'),
    examples: listExamples(turn),
    question: { text: turn.t('voice.helpQuestion') },
  }),
} satisfies IntentHandlers;
