import type { TestEntity } from '../../../../../test/feedServer';
import type { GtfsRealtime } from '../messages';

export type StopTimeUpdate = GtfsRealtime.TripUpdate.IStopTimeUpdate;

export const FIRST_RUN_ID = 'test:20300107:first';
export const ONE_MINUTE_LATE = [{ stopSequence: 1, departure: { delay: 60 } }];

export function createUpdate(
  stopTimeUpdate: StopTimeUpdate[],
  trip: GtfsRealtime.ITripDescriptor = {}
): TestEntity {
  return { tripUpdate: { trip: { tripId: 'first', ...trip }, stopTimeUpdate } };
}
