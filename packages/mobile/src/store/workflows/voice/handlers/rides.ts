import { getSpokenStopName } from '@shoreline/shared';
import { listPossibleStops } from '../../../../domain/ride/questions';
import { joinSentences } from '../../../../domain/speech/speechText';
import { formatServiceName } from '../../../../domain/transit/formatDepartures';
import { listOmittedStopNotices } from '../../../../domain/transit/formatRideNotices';
import { isRequestedLine } from '../../../../domain/voice/departures';
import { createChoice } from '../../../../domain/voice/menuItems';
import { filterByStopName } from '../../../../domain/voice/names';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { selectNextLeg } from '../../../features/journey/slice';
import { selectRideQuestion } from '../../../features/ride/slice';
import {
  answerRideQuestion,
  describeRide,
  followNextDeparture,
  reportCurrentStop,
  reportGotOff,
  reportLaterVehicle,
  reportNotOnBoard,
  reportOnBoard,
  reportOtherVehicle,
} from '../../../features/ride/thunks';
import type { AppThunk } from '../../../types';
import {
  selectCorrectableRide,
  selectRidePosition,
  selectRideQuestionAnswer,
  type RidePosition,
} from '../selectors';
import type { HandleRequest, IntentHandlers, Turn } from '../turn';
import { describeLaterDeparture } from './departures';
import { followDeparture } from './followDeparture';

/** A stop name can fit many calls of a bus route, such as every stop on one street. */
const MAX_COUNTED_CALL_COUNT = 3;

function describeMissingRide({ format, getState, t }: Turn): Answer {
  const leg = selectNextLeg(getState());
  return {
    failure: 'unavailable',
    text:
      leg?.type === 'ride'
        ? t('voice.transit.rideNotStarted', {
            service: formatServiceName(leg.trip, format),
          })
        : t('voice.transit.noRide'),
  };
}

function withRide(
  describePosition: (
    ride: RidePosition,
    request: VoiceRequest,
    turn: Turn
  ) => Answer
): HandleRequest {
  return (request, turn) => {
    const ride = selectRidePosition(turn.getState());
    if (!ride) return describeMissingRide(turn);
    // The position is unknown until the ride's question is answered.
    return (
      selectRideQuestionAnswer(turn.getState(), turn.t) ??
      describePosition(ride, request, turn)
    );
  };
}

/** `report` speaks its own outcome. */
function sendReport(report: AppThunk<unknown>, turn: Turn): Answer | null {
  if (!selectCorrectableRide(turn.getState())) return describeMissingRide(turn);
  turn.dispatch(report);
  return null;
}

/** "I'm on the 6" can confirm the followed line, answer the ride's question, or name another line. */
function reportBoarding({ slots }: VoiceRequest, turn: Turn): Answer | null {
  const { format, getState, t } = turn;
  const ride = selectCorrectableRide(getState());
  if (!ride || (!slots.line && isRequestedLine(ride.trip, slots)))
    return sendReport(reportOnBoard(), turn);

  const matches = (selectRideQuestion(getState(), t)?.choices ?? []).filter(
    ({ line }) => line && isRequestedLine(line, slots)
  );
  const answer = selectRideQuestionAnswer(getState(), t);
  if (answer && matches.length > 1)
    return {
      ...answer,
      choices: answer.choices?.filter(({ title }) =>
        matches.some(({ spokenLabel }) => spokenLabel === title)
      ),
    };
  if (matches.length === 1)
    return sendReport(answerRideQuestion(matches[0].answer), turn);
  if (isRequestedLine(ride.trip, slots))
    return sendReport(reportOnBoard(), turn);
  return {
    text: t('voice.transit.otherLine', {
      service: formatServiceName(ride.trip, format),
    }),
    question: {
      text: t('voice.transit.confirmLookup'),
      confirmation: { intent: 'later_vehicle', slots: {} },
    },
  };
}

function reportStop(
  { slots: { stop } }: VoiceRequest,
  turn: Turn
): Answer | null {
  const { format, getState, t } = turn;
  const ride = selectCorrectableRide(getState());
  if (!ride) return describeMissingRide(turn);
  const calls = listPossibleStops(ride);
  const matches = filterByStopName(calls, stop ?? '', ({ name }) => name);
  if (matches.length === 1)
    return sendReport(reportCurrentStop(matches[0].stopSequence), turn);
  return {
    text:
      stop && matches.length === 0
        ? t('voice.transit.notServed', {
            name: stop,
            service: formatServiceName(ride.trip, format),
          })
        : '',
    choices: (matches.length > 0 ? matches : calls).map(call =>
      createChoice(getSpokenStopName(call), {
        intent: 'choose',
        slots: {},
        rideReport: { type: 'stopReported', stopSequence: call.stopSequence },
      })
    ),
    question: { text: t('ride.question.exitStop.title') },
  };
}

function markEstimate(
  text: string,
  { isEstimate }: RidePosition,
  { t }: Turn
): string {
  return isEstimate ? t('voice.transit.estimate', { text }) : text;
}

function countStopsTo(
  ride: RidePosition,
  { slots: { isLastStop, stop = '' } }: VoiceRequest,
  turn: Turn
): Answer {
  const { format, t } = turn;
  const { trip, upcomingCalls } = ride;
  const calls = isLastStop
    ? upcomingCalls.slice(-1)
    : filterByStopName(upcomingCalls, stop, ({ name }) => name);
  if (calls.length === 0)
    return {
      text: t('voice.transit.notAhead', {
        name: stop,
        service: formatServiceName(trip, format),
      }),
    };
  const counts = calls.slice(0, MAX_COUNTED_CALL_COUNT).map(call =>
    t('voice.transit.stopsTo', {
      count: upcomingCalls.indexOf(call) + 1,
      name: getSpokenStopName(call),
    })
  );
  const notices = listOmittedStopNotices(
    upcomingCalls.slice(0, upcomingCalls.indexOf(calls[calls.length - 1]) + 1),
    format
  );
  return {
    text: markEstimate(joinSentences([...counts, ...notices]), ride, turn),
  };
}

function describeStops(
  ride: RidePosition,
  request: VoiceRequest,
  turn: Turn
): Answer {
  const { dispatch, t } = turn;
  const { isLastStop, stop, value } = request.slots;
  if (stop || (isLastStop && ride.upcomingCalls.length > 0))
    return countStopsTo(ride, request, turn);
  const position = t(
    ride.isAtStop ? 'voice.transit.atStop' : 'voice.transit.afterStop',
    { name: getSpokenStopName(ride.lastCall) }
  );
  return {
    text: joinSentences([
      value === 'current' &&
        ride.isOnBoard &&
        markEstimate(position, ride, turn),
      dispatch(describeRide()),
    ]),
  };
}

function describeFollowedService(
  ride: RidePosition,
  _request: VoiceRequest,
  { format, t }: Turn
): Answer {
  const service = formatServiceName(ride.trip, format);
  return {
    line: ride.trip,
    text: t(
      ride.isOnBoard ? 'voice.transit.following' : 'voice.transit.waitingFor',
      { service }
    ),
  };
}

export const rideHandlers = {
  follow_departure: {
    slots: ['line', 'mode', 'direction', 'stop', 'isLastStop', 'value'],
    isSearch: true,
    handle: followDeparture,
  },
  stops_left: {
    slots: ['stop', 'isLastStop', 'value'],
    handle: withRide(describeStops),
  },
  describe_ride: { handle: withRide(describeFollowedService) },
  on_board: { slots: ['line', 'mode'], handle: reportBoarding },
  not_on_board: {
    handle: (_request, turn) => sendReport(reportNotOnBoard(), turn),
  },
  at_stop: { slots: ['stop'], handle: reportStop },
  later_vehicle: {
    slots: ['value'],
    handle: ({ slots }, turn) =>
      sendReport(
        slots.value === 'later' ? reportLaterVehicle() : reportOtherVehicle(),
        turn
      ),
  },
  got_off: { handle: (_request, turn) => sendReport(reportGotOff(), turn) },
  missed_ride: {
    handle: (_request, turn) =>
      selectRidePosition(turn.getState())
        ? sendReport(followNextDeparture(), turn)
        : describeLaterDeparture(turn),
  },
} satisfies IntentHandlers;
