import { getSpokenStopName } from '@shoreline/shared';
import { joinSentences } from '../../../../domain/speech/speechText';
import { formatServiceName } from '../../../../domain/transit/formatDepartures';
import { filterByStopName } from '../../../../domain/voice/names';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { selectNextLeg } from '../../../features/journey/slice';
import {
  describeRide,
  followNextDeparture,
  reportGotOff,
  reportLaterVehicle,
  reportNotOnBoard,
  reportOnBoard,
} from '../../../features/ride/thunks';
import type { AppThunk } from '../../../types';
import { selectRidePosition, type RidePosition } from '../selectors';
import type { HandleRequest, IntentHandlers, Turn } from '../turn';
import { describeLaterDeparture } from './departures';
import { followDeparture } from './followDeparture';

/** A stop name can fit many calls of a bus route, such as every stop on one street. */
const MAX_COUNTED_CALL_COUNT = 3;

function withRide(
  handleRide: (
    ride: RidePosition,
    request: VoiceRequest,
    turn: Turn
  ) => Answer | null
): HandleRequest {
  return (request, turn) => {
    const { format, getState, t } = turn;
    const ride = selectRidePosition(getState());
    if (ride) return handleRide(ride, request, turn);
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
  };
}

/** The thunk that `createControl` returns speaks its own outcome. */
function createRideControl(
  createControl: () => AppThunk<unknown>
): HandleRequest {
  return withRide((_ride, _request, { dispatch }) => {
    dispatch(createControl());
    return null;
  });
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
  return { text: markEstimate(joinSentences(counts), ride, turn) };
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
  on_board: { handle: createRideControl(reportOnBoard) },
  not_on_board: { handle: createRideControl(reportNotOnBoard) },
  at_stop: { handle: withRide(describeStops) },
  later_vehicle: { handle: createRideControl(reportLaterVehicle) },
  got_off: { handle: createRideControl(reportGotOff) },
  missed_ride: {
    handle: (request, turn) =>
      selectRidePosition(turn.getState())
        ? createRideControl(followNextDeparture)(request, turn)
        : describeLaterDeparture(turn),
  },
} satisfies IntentHandlers;
