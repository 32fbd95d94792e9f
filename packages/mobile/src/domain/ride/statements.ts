// The spoken descriptions of a ride from boarding on. Each is worded by its certainty.

import {
  expandAbbreviations,
  getSpokenStopName,
  type FormatContext,
  type StopCall,
} from '@shoreline/shared';
import { joinSentences } from '../speech/speechText';
import { formatLineName, formatServiceName } from '../transit/formatDepartures';
import {
  listContinuationNotices,
  listOmittedStopNotices,
} from '../transit/formatRideNotices';
import { isCounting } from './destination';
import { findNearestCallIndex, hasLeftCall } from './position/stopZones';
import { formatSpokenQuestion } from './questions';
import {
  getDestinationCall,
  getExitCall,
  getRideOffsetM,
  isOnBoard,
  isSameStop,
  isWaiting,
} from './selectors';
import {
  APPROACH_STAGE,
  ARRIVAL_STAGE,
  getPreviousCallIndex,
  hasLeftPreviousCall,
  isStageCertain,
  listRemainingCalls,
} from './stages';
import type {
  ArrivedRide,
  Introduction,
  OnboardRide,
  RideContext,
  RideState,
  RideWarning,
} from './types';
import { hasVehicleDeparted } from './waiting';
import { formatOffer, formatWaitingStatement } from './waitingStatements';

export function formatWarning(
  ride: RideState,
  warning: RideWarning,
  format: FormatContext,
  getName: (call: StopCall) => string
) {
  const { t } = format;
  const { type, stop, alternative } = warning;
  const needsAlternative =
    type !== 'cancelled' && type !== 'offLine' && type !== 'vehicleLeft';
  const values = {
    lineName: formatLineName(ride.trip, format),
    stopName: getName(stop),
    alternativeName: alternative ? getName(alternative) : '',
  };
  return {
    title: t(`ride.warning.${type}.title`, values),
    message:
      needsAlternative && !alternative
        ? t('ride.warning.noAlternative')
        : t(`ride.warning.${type}.message`, values),
  };
}

export function formatSpokenWarning(
  ride: RideState,
  warning: RideWarning,
  format: FormatContext
): string {
  const text = formatWarning(ride, warning, format, getSpokenStopName);
  return joinSentences([text.title, text.message]);
}

/** Names the previous stop while the user can be there, because an alert as its doors open would be misunderstood. */
function formatStage(
  ride: OnboardRide,
  isCertain: boolean,
  { t }: FormatContext
): string {
  const { stage, trip } = ride;
  const previousIndex = getPreviousCallIndex(ride, 1);
  const values = {
    stopCount: stage,
    name: getSpokenStopName(getDestinationCall(ride)),
    nextName: getSpokenStopName(listRemainingCalls(ride)[0]),
    previousName: getSpokenStopName(trip.calls[previousIndex]),
  };
  if (stage > 1)
    return t(`ride.speech.${stage > 2 ? 'stopCount' : 'lastTwoStops'}`, values);
  if (stage === ARRIVAL_STAGE)
    return t(`ride.speech.${isCertain ? 'arrival' : 'likelyArrival'}`, values);
  const mayBeAtPrevious =
    previousIndex !== ride.boardingIndex && !hasLeftPreviousCall(ride);
  if (stage === APPROACH_STAGE) {
    const key =
      mayBeAtPrevious && !isCertain ? 'projectedApproach' : 'approach';
    return t(
      `ride.speech.${key}.${trip.mode === 'bus' ? 'bus' : 'other'}`,
      values
    );
  }
  if (!mayBeAtPrevious) return t('ride.speech.next', values);
  return t(`ride.speech.${isCertain ? 'stayOn' : 'nextAfter'}`, values);
}

export function getExitName(ride: OnboardRide): string | undefined {
  const { stop, exitName } = ride.plan;
  return isSameStop(getDestinationCall(ride), stop) ? exitName : undefined;
}

/** A change of line is announced from the stop before it until the vehicle has left. */
export function formatContinuation(
  ride: OnboardRide,
  format: FormatContext
): string {
  const { trip, position, stage, boardingIndex } = ride;
  const index = getPreviousCallIndex(ride, stage);
  const calls = listRemainingCalls(ride).slice(0, 2);
  if (index > boardingIndex && !hasLeftCall(trip, position, index))
    calls.unshift(trip.calls[index]);
  return joinSentences(listContinuationNotices(trip, calls, format));
}

export function formatProgress(
  ride: OnboardRide,
  format: FormatContext
): string {
  const { t } = format;
  const isCertain = isStageCertain(ride);
  const isArrival = ride.stage === ARRIVAL_STAGE;
  const statement = formatStage(ride, isCertain, format);
  const estimate =
    ride.question?.type === 'vehicle'
      ? t('ride.speech.conditional', {
          lineName: formatLineName(ride.trip, format),
          statement,
        })
      : t('ride.speech.estimate', { statement });
  const exitName = isArrival && getExitName(ride);
  return joinSentences([
    isCertain ? statement : estimate,
    !isCertain && ride.stage <= 1 && t('ride.speech.checkStopName'),
    ...(ride.stage === 1
      ? listOmittedStopNotices(listRemainingCalls(ride), format)
      : []),
    formatContinuation(ride, format),
    exitName && t('ride.exit', { name: expandAbbreviations(exitName) }),
    isArrival &&
      ride.position.source !== 'gps' &&
      t('ride.speech.reportAlighting'),
  ]);
}

export function formatDropOffRequest(ride: OnboardRide, { t }: FormatContext) {
  const call = getDestinationCall(ride);
  return (
    (call.dropOffType ?? 'regular') !== 'regular' &&
    t('ride.speech.dropOffRequest', { name: getSpokenStopName(call) })
  );
}

function formatCompletion(ride: ArrivedRide, { t }: FormatContext): string {
  const call = getExitCall(ride);
  const { exit, plan, trip } = ride;
  if (!call) return t('ride.speech.seemsOver');
  // A loop can serve the stop twice, and another trip has other stop sequences.
  const riddenCalls = trip.calls.slice(ride.boardingIndex + 1);
  const calls = riddenCalls.filter(other => isSameStop(other, plan.stop));
  const plannedCall =
    calls.find(other => other.stopSequence === plan.stop.stopSequence) ??
    calls.pop();
  const firstCall = riddenCalls.find(other => isSameStop(other, call)) ?? call;
  const hasPassedStop = plannedCall && plannedCall.offsetM < firstCall.offsetM;
  const name = getSpokenStopName(call);
  return t(`ride.speech.exit.${exit.certainty}`, {
    name: hasPassedStop
      ? t('ride.speech.pastStop', {
          name,
          stopName: getSpokenStopName(plan.stop),
        })
      : name,
  });
}

/** Returns the whole current state of the ride, for Repeat. */
export function formatRideStatement(
  ride: RideState,
  context: RideContext
): string {
  const { format } = context;
  if (ride.status === 'arrived') return formatCompletion(ride, format);
  if (isWaiting(ride)) {
    const { offer } = ride;
    return joinSentences([
      formatWaitingStatement(ride, context),
      offer && typeof offer !== 'string' && formatOffer(offer, context),
    ]);
  }
  if (!isOnBoard(ride)) return formatSpokenQuestion(ride, format);
  const { diversion, warning } = ride;
  return joinSentences([
    diversion && formatSpokenWarning(ride, diversion, format),
    warning && formatSpokenWarning(ride, warning, format),
    formatSpokenQuestion(ride, format),
    isCounting(ride) && formatProgress(ride, format),
  ]);
}

export function formatIntroduction(
  ride: RideState,
  introduction: Introduction,
  context: RideContext
): string {
  const { format } = context;
  const waitingStatement =
    isWaiting(ride) && formatWaitingStatement(ride, context);
  if (introduction === 'summary')
    return waitingStatement || formatRideStatement(ride, context);
  const { trip } = ride;
  const key =
    introduction === 'boardingAssumed' && hasVehicleDeparted(ride)
      ? 'vehicleDeparted'
      : introduction;
  const call = trip.calls[findNearestCallIndex(trip, getRideOffsetM(ride))];
  return joinSentences([
    format.t(`ride.introduction.${key}`, {
      name: getSpokenStopName(call),
      lineName: formatLineName(trip, format),
      service: formatServiceName(trip, format),
    }),
    waitingStatement,
  ]);
}
