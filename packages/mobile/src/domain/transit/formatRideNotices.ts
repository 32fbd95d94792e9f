// Sentences about a ride's unusual parts, shared by the preview and the ride itself.

import {
  formatSpokenDistance,
  type FormatContext,
  type RideLeg,
  type StopCall,
  type Trip,
} from '@shoreline/shared';
import { formatServiceName } from './formatDepartures';
import { formatStopName } from './formatNames';

export function formatUnguidedAccess(
  { unguidedAccessM }: Pick<RideLeg, 'unguidedAccessM'>,
  boardingCall: StopCall,
  context: FormatContext
): string | null {
  if (unguidedAccessM === undefined) return null;
  return context.t('transit.unguided.access', {
    name: formatStopName(boardingCall, context),
    distance: formatSpokenDistance(unguidedAccessM, context),
  });
}

export function formatUnguidedEnd(
  { trip, toStopSequence, unguidedEndM }: RideLeg,
  context: FormatContext
): string | null {
  const call = trip.calls.find(
    ({ stopSequence }) => stopSequence === toStopSequence
  );
  if (unguidedEndM === undefined || !call) return null;
  return context.t(
    `transit.unguided.${unguidedEndM > 0 ? 'endNearby' : 'end'}`,
    {
      name: formatStopName(call, context),
      distance: formatSpokenDistance(unguidedEndM, context),
    }
  );
}

/** `countedCalls` are the calls after the boarding call, up to the destination. */
export function listOmittedStopNotices(
  countedCalls: StopCall[],
  context: FormatContext
): string[] {
  return countedCalls
    .filter(call => call.followsOmittedCall)
    .map(call =>
      context.t('transit.omittedStop', { name: formatStopName(call, context) })
    );
}

/** `riddenCalls` are the calls from boarding to alighting. */
export function listContinuationNotices(
  { continuations = [] }: Pick<Trip, 'continuations'>,
  riddenCalls: StopCall[],
  context: FormatContext
): string[] {
  return continuations.flatMap(continuation => {
    const call = riddenCalls
      .slice(0, -1)
      .find(({ stopSequence }) => stopSequence === continuation.stopSequence);
    if (!call) return [];
    return context.t('transit.stayOnBoard', {
      name: formatStopName(call, context),
      service: formatServiceName(continuation, context),
    });
  });
}
