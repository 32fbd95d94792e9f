// The fields that departures and trips share.

import type { Booking } from '@shoreline/shared';
import type { Call, Feed } from './network/types';

export function describeHeadsign(feed: Feed, headsign: string) {
  return { headsign, spokenHeadsign: feed.spokenNameByName.get(headsign) };
}

/** The agency's phone number applies when the call's booking rule has none. */
export function describeBooking(call: Call): Booking | undefined {
  if (call.pickupType !== 'phone' && call.dropOffType !== 'phone') {
    return undefined;
  }
  const { feed, route } = call.pattern;
  const agency = feed.agencies.find(({ id }) => !id || id === route.agencyId);
  return {
    noticeMinutes: null,
    message: null,
    ...call.booking,
    phone: call.booking?.phone ?? agency?.phone ?? null,
  };
}
