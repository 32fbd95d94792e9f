import { isDestinationBehind, isOnBoard, listRemainingCalls } from './calls';
import { getDelayMs } from './progress';
import type { RideCall, RideState } from './types';

export type CallStatus =
  | 'boarding'
  | 'passed'
  | 'current'
  | 'next'
  | 'later'
  | 'skipped'
  | 'destination';

export interface CallRow {
  call: RideCall;
  status: CallStatus;
  timeMs: number;
  /** The number of served calls that are omitted after this one. */
  omittedCount: number;
}

/** A longer ride omits its middle, so that the destination and the corrections stay in reach. */
const MAX_ROW_COUNT = 4;

function getCallStatus(ride: RideState, index: number): CallStatus {
  const call = ride.trip.calls[index];
  if (call.isSkipped) return 'skipped';
  if (index === ride.destinationIndex)
    return isDestinationBehind(ride) ? 'passed' : 'destination';
  if (index > ride.progress)
    return isOnBoard(ride) && call === listRemainingCalls(ride)[0]
      ? 'next'
      : 'later';
  if (ride.status === 'waiting') return 'boarding';
  return index === ride.progress && ride.source !== 'schedule'
    ? 'current'
    : 'passed';
}

/** Returns the calls from the last one reached to the destination. A finished ride starts at its boarding call. */
export function listCallRows(ride: RideState): CallRow[] {
  const delayMs = getDelayMs(ride);
  const firstIndex =
    ride.status === 'arrived'
      ? ride.boardingIndex
      : Math.min(Math.floor(ride.progress), ride.destinationIndex - 1);
  const rows = ride.trip.calls
    .slice(firstIndex, ride.destinationIndex + 1)
    .map((call, offset) => ({
      call,
      status: getCallStatus(ride, firstIndex + offset),
      timeMs: (offset === 0 ? call.departureMs : call.arrivalMs) + delayMs,
      omittedCount: 0,
    }));
  if (rows.length <= MAX_ROW_COUNT) return rows;
  const omittedCount = rows
    .slice(2, -1)
    .filter(({ call }) => !call.isSkipped).length;
  return [rows[0], { ...rows[1], omittedCount }, rows[rows.length - 1]];
}
