import { CHOICE_PAGE_SIZE } from '../../../../domain/voice/dialogue';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { updateDialogue, type Turn } from '../turn';
import { describeLaterDeparture } from './departures';
import { isChoosingRoute, offerNextRoute } from './routeOffers';

/** Answers "more" and "the one after" with the next page of a list, route or departure. */
export function describeNextResult(_request: VoiceRequest, turn: Turn): Answer {
  const { answer, departures } = turn.dialogue;
  if (!answer?.choices && isChoosingRoute(turn)) return offerNextRoute(turn);
  if (!answer?.choices && departures) return describeLaterDeparture(turn);

  const choices = answer?.choices?.slice(CHOICE_PAGE_SIZE) ?? [];
  if (choices.length === 0)
    return {
      failure: 'unavailable',
      text: turn.t('voice.choices.noMore'),
      question: answer?.question,
    };
  const { place } = choices[0].request;
  if (place) turn.dispatch(updateDialogue({ place }));
  return { ...answer, text: '', choices };
}
