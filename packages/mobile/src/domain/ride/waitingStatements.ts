// The spoken descriptions of a ride before boarding.

import {
  expandAbbreviations,
  getSpokenStopName,
  type FormatContext,
  type RideLeg,
  type StopCall,
} from '@shoreline/shared';
import { listRiddenCalls } from '../routes/rideTiming';
import { joinSentences } from '../speech/speechText';
import { formatTimeOfDay } from '../time/formatTime';
import {
  formatLineName,
  formatServiceName,
  formatSpokenWait,
} from '../transit/formatDepartures';
import {
  formatUnguidedAccess,
  listContinuationNotices,
  listOmittedStopNotices,
} from '../transit/formatRideNotices';
import {
  formatDropOffNotice,
  formatPickupNotice,
} from '../transit/formatStopService';
import type { EventTime } from '../transition';
import {
  getReachableOffsetM,
  isObservationCurrent,
} from './position/observations';
import { getStopZone } from './position/stopZones';
import {
  getBoardingCall,
  getDepartureTime,
  getDestinationCall,
  getLegDepartureMs,
} from './selectors';
import { APPROACH_DISTANCE_M, listCountedCalls } from './stages';
import type {
  Disruption,
  LookupFailure,
  RideContext,
  WaitingRide,
} from './types';
import { DEPARTURE_WINDOW_MS, hasVehicleDeparted } from './waiting';

export const REMINDER_LEVELS = { none: 0, soon: 1, due: 2, arriving: 3 };
const VEHICLE_DUE_LEAD_MS = 45_000;

function isVehicleArriving(ride: WaitingRide, nowMs: number): boolean {
  const { trip, boardingIndex } = ride;
  if (!trip.vehicle || !isObservationCurrent(trip.vehicle, nowMs)) return false;
  const { offsetM } = trip.vehicle;
  return (
    offsetM >= getBoardingCall(ride).offsetM - APPROACH_DISTANCE_M &&
    (boardingIndex === 0 ||
      offsetM > getStopZone(trip, boardingIndex - 1).innerEndM)
  );
}

function getLevelAtWait(waitMs: number): number {
  if (waitMs > DEPARTURE_WINDOW_MS) return REMINDER_LEVELS.none;
  return REMINDER_LEVELS[waitMs > VEHICLE_DUE_LEAD_MS ? 'soon' : 'due'];
}

export function getReminderLevel(ride: WaitingRide, time: EventTime): number {
  const { timeMs } = getDepartureTime(ride, time);
  const level = getLevelAtWait(timeMs - time.wallTimeMs);
  if (!level || hasVehicleDeparted(ride)) return REMINDER_LEVELS.none;
  return isVehicleArriving(ride, time.nowMs) ? REMINDER_LEVELS.arriving : level;
}

/** Returns the highest reminder that would only repeat an introduction made now. */
export function getIntroducedLevel(ride: WaitingRide, time: EventTime): number {
  const { timeMs } = getDepartureTime(ride, time);
  return getLevelAtWait(timeMs - time.wallTimeMs - VEHICLE_DUE_LEAD_MS);
}

function formatDepartureTime(ride: WaitingRide, context: RideContext): string {
  const { format, wallTimeMs } = context;
  const { timeMs, kind } = getDepartureTime(ride, context);
  return format.t(`ride.speech.departure.${kind}`, {
    service: formatServiceName(ride.trip, format),
    wait: formatSpokenWait(timeMs, wallTimeMs, format),
  });
}

export function formatBoardingStop(
  ride: WaitingRide,
  { t }: FormatContext,
  getName: (call: StopCall) => string = getSpokenStopName
): string {
  const call = getBoardingCall(ride);
  const key = call.platform ? 'ride.boardAtPlatform' : 'ride.boardAt';
  return t(key, { name: getName(call), platform: call.platform ?? '' });
}

/** Returns how to book a ride between the two calls, or an empty string when it needs no booking. */
export function formatBookingNotice(
  boardingCall: StopCall,
  destinationCall: StopCall,
  format: FormatContext
): string {
  return joinSentences([
    boardingCall.pickupType === 'phone' &&
      formatPickupNotice(boardingCall, format),
    destinationCall.dropOffType === 'phone' &&
      formatDropOffNotice(destinationCall, format),
  ]);
}

/** The result has no final period. */
export function formatDisruption(
  ride: WaitingRide,
  disruption: Disruption,
  format: FormatContext,
  getName: (call: StopCall) => string = getSpokenStopName
): string {
  const boardingCall = getBoardingCall(ride);
  return format.t(`ride.disruption.${disruption}`, {
    lineName: formatLineName(ride.trip, format),
    time: formatTimeOfDay(Date.parse(boardingCall.expectedDepartureAt), format),
    boardingName: getName(boardingCall),
    destinationName: getName(getDestinationCall(ride)),
  });
}

export function formatOffer(
  leg: RideLeg,
  { wallTimeMs, format }: RideContext
): string {
  return format.t(
    listRiddenCalls(leg)[0].realtime
      ? 'ride.speech.expectedOffer'
      : 'ride.speech.scheduledOffer',
    {
      service: formatServiceName(leg.trip, format),
      wait: formatSpokenWait(getLegDepartureMs(leg), wallTimeMs, format),
    }
  );
}

export function formatOfferAnnouncement(
  offer: RideLeg | LookupFailure,
  context: RideContext
): string {
  const { t } = context.format;
  if (typeof offer === 'string') return t(`ride.lookupFailure.${offer}`);
  const waitingKey = context.hasAccessPath ? 'offerAtStation' : 'offer';
  const key = context.isWalkingToPlatform ? 'offerInStation' : waitingKey;
  return t(`ride.speech.${key}`, { departure: formatOffer(offer, context) });
}

export function formatWaitingStatement(
  ride: WaitingRide,
  context: RideContext
): string {
  const { format } = context;
  const { t } = format;
  const { disruption, plan, trip } = ride;
  if (disruption)
    return joinSentences([
      formatDisruption(ride, disruption, format),
      (disruption === 'missed' ||
        (disruption === 'overdue' && context.isWalkingToPlatform)) &&
        t('ride.speech.ifOnBoard'),
    ]);
  const destination = getDestinationCall(ride);
  return joinSentences([
    formatUnguidedAccess(plan, getBoardingCall(ride), format),
    plan.entranceName &&
      t('ride.speech.entrance', {
        name: expandAbbreviations(plan.entranceName),
      }),
    formatDepartureTime(ride, context),
    formatBoardingStop(ride, format),
    formatPickupNotice(getBoardingCall(ride), format),
    t('ride.speech.rideLength', {
      count: listCountedCalls(ride).length,
      name: getSpokenStopName(destination),
    }),
    ...listOmittedStopNotices(listCountedCalls(ride), format),
    ...listContinuationNotices(trip, listCountedCalls(ride), format),
    formatDropOffNotice(destination, format),
    // Inside a station, GPS cannot detect the boarding.
    (plan.entranceName || trip.mode === 'subway' || !ride.motion) &&
      t('ride.speech.reportBoarding'),
  ]);
}

export function formatDepartureChange(
  ride: WaitingRide,
  change: { hasNewPlatform: boolean; hasNewTime: boolean },
  context: RideContext
): string {
  const { t } = context.format;
  const statement = formatDepartureTime(ride, context);
  return joinSentences([
    change.hasNewPlatform &&
      t('ride.speech.platformChange', {
        statement: formatBoardingStop(ride, context.format),
      }),
    change.hasNewTime ? t('ride.speech.timeChange', { statement }) : statement,
  ]);
}

/** It is an estimate when the vehicle can be further away, or can have passed the stop. */
function formatVehicleArrival(
  { trip, boardingIndex }: WaitingRide,
  { nowMs, format }: RideContext
): string {
  const { innerStartM, innerEndM } = getStopZone(trip, boardingIndex);
  const isCertain =
    trip.vehicle &&
    trip.vehicle.minOffsetM >= innerStartM - APPROACH_DISTANCE_M &&
    getReachableOffsetM(trip, trip.vehicle, nowMs) <= innerEndM;
  return format.t(
    `ride.speech.${isCertain ? 'vehicleArriving' : 'estimatedVehicleArrival'}`,
    { service: formatServiceName(trip, format) }
  );
}

/** A ride of one stop can end before any source shows that it has begun, so its count precedes the boarding. */
export function formatReminder(
  ride: WaitingRide,
  reminderLevel: number,
  context: RideContext
): string {
  const { format } = context;
  return joinSentences([
    reminderLevel === REMINDER_LEVELS.arriving
      ? formatVehicleArrival(ride, context)
      : formatDepartureTime(ride, context),
    getBoardingCall(ride).pickupType === 'request' &&
      formatPickupNotice(getBoardingCall(ride), format),
    listCountedCalls(ride).length === 1 &&
      format.t('ride.speech.oneStopRide', {
        name: getSpokenStopName(getDestinationCall(ride)),
      }),
  ]);
}
