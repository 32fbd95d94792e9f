import type { VoiceSlotName } from '@shoreline/shared';
import { joinSentences } from '../../../domain/speech/speechText';
import { omitSlots } from '../../../domain/voice/slots';
import type { Answer, VoiceRequest } from '../../../domain/voice/types';
import { formatMissingFix } from '../../features/address/thunks';
import { askYesOrNo } from './questions';
import { selectExampleSet, selectLockRestriction } from './selectors';
import { selectVoiceSession } from './slice';
import type { Turn, TurnErrorCode } from './turn';

export function listExamples(
  { getState, t }: Turn,
  isOffline = false
): string[] {
  const onlineSet = selectExampleSet(getState());
  const exampleSet =
    isOffline && onlineSet === 'general' ? 'offline' : onlineSet;
  return [...t(`voice.examples.${exampleSet}`, { returnObjects: true })];
}

/** A question that has just been asked is asked again. */
export function createNotUnderstoodAnswer(turn: Turn): Answer {
  return {
    failure: 'notUnderstood',
    text: turn.t('voice.failures.notUnderstood'),
    examples: listExamples(turn),
    question:
      selectVoiceSession(turn.getState()).answer?.question &&
      turn.dialogue.answer?.question,
  };
}

/** Names the slots that the handler of `request` cannot use, and offers the request without them. */
export function declineSlots(
  request: VoiceRequest,
  slotNames: VoiceSlotName[],
  { t }: Turn
): Answer {
  const reasons: Partial<Record<VoiceSlotName, string>> = t(
    'voice.unsupported.slots',
    { remark: request.slots.remark ?? '', returnObjects: true }
  );
  const sentences = new Set(
    slotNames.map(name => reasons[name] ?? t('voice.unsupported.other'))
  );
  return askYesOrNo(
    t('voice.unsupported.question'),
    { ...request, slots: omitSlots(request.slots, slotNames) },
    joinSentences([...sentences])
  );
}

export function createErrorAnswer(
  errorCode: TurnErrorCode,
  turn: Turn
): Answer {
  const { getState, t } = turn;
  switch (errorCode) {
    case 'offline':
      return {
        failure: 'offline',
        title: t('common.offline'),
        text: t('voice.failures.offline'),
      };
    case 'no_location': {
      const restriction = selectLockRestriction(getState());
      return {
        failure: 'unavailable',
        text: restriction
          ? t(`voice.failures.locked.${restriction}`)
          : formatMissingFix(getState(), t),
      };
    }
    case 'outside_coverage':
      return { failure: 'unavailable', text: t('address.outsideCoverage') };
    case 'unauthorized':
      return { failure: 'unavailable', text: t('voice.failures.signedOut') };
    default:
      return { failure: 'unavailable', text: t('voice.failures.error') };
  }
}

/** Answers a failure of `POST /voice/resolve`. */
export function createUnresolvedAnswer(
  errorCode: TurnErrorCode,
  turn: Turn
): Answer {
  if (errorCode === 'unauthorized') return createErrorAnswer(errorCode, turn);
  if (errorCode !== 'offline') return createNotUnderstoodAnswer(turn);
  return {
    ...createErrorAnswer(errorCode, turn),
    text: turn.t('voice.failures.notUnderstoodOffline'),
    examples: listExamples(turn, true),
  };
}
