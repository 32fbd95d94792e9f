// A search for `departAt` runs forward from the origin, and one for `arriveBy` runs backward
// in time from the destination. Backward, a search enters a run where the passenger alights,
// and exits it where the passenger boards.

import type { InSeatLinks } from '../../../db/tables/feedRecords';
import type { TravelTime } from '../../routing/types';
import { findNextRun, findPreviousRun } from '../inSeatTransfers';
import { hasVehiclePassed } from '../liveTimetable';
import type { Call } from '../network/types';
import type { RealtimeState } from '../realtime/realtimeCache';
import {
  getBoardingSec,
  getExpectedArrivalSec,
  isBookingClosed,
  isCallCancelled,
  type Run,
} from '../runs';
import type { GetWalk } from './types';

interface CallEvent {
  getTimeSec(run: Run, call: Call): number;
  isPossible(run: Run, call: Call, realtime: RealtimeState): boolean;
}

export interface SearchDirection {
  sign: 1 | -1;
  entry: CallEvent;
  exit: CallEvent;
  sourceStops: 'originStops' | 'destinationStops';
  targetStops: 'originStops' | 'destinationStops';
  /** The in-seat link that leads toward the source. */
  sourceLink: keyof InSeatLinks;
  /** Follows the in-seat link that leads toward the target. */
  findOnwardRun(run: Run, realtime: RealtimeState): Run | undefined;
  /** Returns `getWalk` with its two ends in the order of the search. */
  orientWalks(getWalk: GetWalk): GetWalk;
}

const BOARDING: CallEvent = {
  getTimeSec: getBoardingSec,
  isPossible: (run, call, realtime) =>
    call.allowsPickup &&
    !isCallCancelled(run, call) &&
    !isBookingClosed(run, call, realtime.nowSec) &&
    !hasVehiclePassed(run, call, realtime),
};

const ALIGHTING: CallEvent = {
  getTimeSec: getExpectedArrivalSec,
  isPossible: (run, call) =>
    call.allowsDropOff && call.index > 0 && !isCallCancelled(run, call),
};

export const DIRECTION_BY_TIME_TYPE: Record<
  TravelTime['type'],
  SearchDirection
> = {
  departAt: {
    sign: 1,
    entry: BOARDING,
    exit: ALIGHTING,
    sourceStops: 'originStops',
    targetStops: 'destinationStops',
    sourceLink: 'previous',
    findOnwardRun: findNextRun,
    orientWalks: getWalk => getWalk,
  },
  arriveBy: {
    sign: -1,
    entry: ALIGHTING,
    exit: BOARDING,
    sourceStops: 'destinationStops',
    targetStops: 'originStops',
    sourceLink: 'next',
    findOnwardRun: findPreviousRun,
    orientWalks: getWalk => (stop, nextStop) => getWalk(nextStop, stop),
  },
};
