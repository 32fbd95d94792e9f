import { CHOICE_PAGE_SIZE } from '../../../../domain/voice/dialogue';
import type { HandleRequest } from '../turn';
import { describeLaterDeparture } from './departures';
import { isChoosingRoute, offerNextRoute } from './routeOffers';

/** Answers "more" and "the one after" with the next page of a list, route or departure. */
export const describeNextResult: HandleRequest = (_request, turn) => {
  const { answer, departures, placeList } = turn.dialogue;
  if (!answer?.choices && isChoosingRoute(turn)) return offerNextRoute(turn);
  const list = answer?.choices ? answer : placeList;
  if (!list && departures) return describeLaterDeparture(turn);

  const choices = list?.choices?.slice(CHOICE_PAGE_SIZE) ?? [];
  return choices.length > 0
    ? { ...list, text: '', place: undefined, choices }
    : {
        failure: 'unavailable',
        text: turn.t('voice.choices.noMore'),
        question: answer?.question,
      };
};
