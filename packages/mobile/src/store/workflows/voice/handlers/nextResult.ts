import { CHOICE_PAGE_SIZE } from '../../../../domain/voice/dialogue';
import { selectResumableStation } from '../../journey/stationSteps';
import { selectReplyTarget } from '../selectors';
import { selectLastAnnouncement } from '../slice';
import type { HandleRequest } from '../turn';
import { describeLaterDeparture } from './departures';
import { isChoosingRoute, offerNextRoute } from './routeOffers';
import { runStationCommand } from './stations';

/** Answers "more" and "the one after" with the next page of a list, route or departure. In a station, "next" is the next step. */
export const describeNextResult: HandleRequest = ({ slots }, turn) => {
  const { departures, placeList } = turn.dialogue;
  const answer = selectReplyTarget(
    turn.getState(),
    turn.dialogue.answer,
    turn.t
  );
  const isListOffered =
    answer?.choices && selectLastAnnouncement(turn.getState()) === null;
  if (
    slots.value === 'next' &&
    !isListOffered &&
    selectResumableStation(turn.getState())
  )
    return runStationCommand('nextRequested', turn);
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
