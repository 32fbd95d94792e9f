import type { TestEntity } from '../../../../../test/feedServer';
import { Alert, type GtfsRealtime } from '../messages';

export type StopTimeUpdate = GtfsRealtime.TripUpdate.IStopTimeUpdate;

export const FIRST_RUN_ID = 'test:20300107:first';
export const ONE_MINUTE_LATE = [{ stopSequence: 1, departure: { delay: 60 } }];

export function createUpdate(
  stopTimeUpdate: StopTimeUpdate[],
  trip: GtfsRealtime.ITripDescriptor = {}
): TestEntity {
  return { tripUpdate: { trip: { tripId: 'first', ...trip }, stopTimeUpdate } };
}

export function createClosure(
  informedEntity: GtfsRealtime.IEntitySelector[],
  fields: GtfsRealtime.IAlert = {}
): TestEntity {
  const headerText = { translation: [{ text: 'Closed' }] };
  return {
    alert: {
      effect: Alert.Effect.NO_SERVICE,
      headerText,
      informedEntity,
      ...fields,
    },
  };
}
