import type { Call, Stop } from './types';

export function getGtfsId(stop: Stop): string {
  return `${stop.feed.name}:${stop.id}`;
}

/** Returns the parent station of `stop`, or `stop` itself when it has none. */
export function getStation(stop: Stop): Stop {
  return stop.parent ?? stop;
}

/** Returns the written and spoken names of the station of `stop`. */
export function getStationNames(stop: Stop) {
  const { name, spokenName, platforms } = getStation(stop);
  // Some feeds give `tts_stop_name` only to the platforms.
  const platform = platforms.find(
    candidate => candidate.spokenName && candidate.name === name
  );
  return { name, spokenName: spokenName ?? platform?.spokenName ?? undefined };
}

export function getStopPlaceId(stop: Stop): string {
  return `stop:${getGtfsId(stop)}`;
}

/** Returns the calls at `stop` and at its platforms where passengers can board or alight. */
export function listServedCalls(stop: Stop): Call[] {
  return [stop, ...stop.platforms]
    .flatMap(platform => platform.calls)
    .filter(call => call.allowsPickup || call.allowsDropOff);
}
