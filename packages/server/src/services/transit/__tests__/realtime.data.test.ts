import { readdir, readFile } from 'node:fs/promises';
import { expect, it, onTestFinished } from 'vitest';
import { startFeedServer, type FeedKind } from '../../../../test/feedServer';
import { getTestDataPath } from '../../../../test/testData';
import {
  createTransitFixture,
  registerTransitDatabase,
} from '../../../../test/transitFixtures';
import { importRegion } from '../../regionImport/importRegion';
import {
  FeedMessage,
  TripUpdate,
  type GtfsRealtime,
} from '../realtime/messages';

const { SKIPPED } = TripUpdate.StopTimeUpdate.ScheduleRelationship;

const { getDatabase } = registerTransitDatabase();

async function startReplay(gtfsPath: string) {
  const feedServer = await startFeedServer();
  onTestFinished(feedServer.close);
  const feeds = [
    { gtfsSource: getTestDataPath(gtfsPath), ...feedServer.realtimeConfig },
  ];
  await importRegion(getDatabase(), { name: 'test', feeds, nowMs: 0 });
  const fixture = createTransitFixture(getDatabase().db);

  /** Serves a recorded message, sets the clock to its timestamp and returns its entities. */
  async function serveRecording(kind: FeedKind, relativePath: string) {
    const bytes = await readFile(getTestDataPath(`realtime/${relativePath}`));
    const message = FeedMessage.decode(bytes);
    feedServer.setResponse(kind, bytes);
    fixture.clock.nowSec = Number(message.header.timestamp);
    return message.entity;
  }

  async function serveSnapshot(pathPrefix: string) {
    const updates = await serveRecording(
      'trip-updates',
      `${pathPrefix}trip-updates.pb`
    );
    const positions = await serveRecording(
      'vehicle-positions',
      `${pathPrefix}vehicle-positions.pb`
    );
    return {
      tripUpdates: updates.flatMap(entity => entity.tripUpdate ?? []),
      vehicles: positions.flatMap(entity => entity.vehicle ?? []),
    };
  }

  return { ...fixture, serveRecording, serveSnapshot };
}

type Replay = Awaited<ReturnType<typeof startReplay>>;

function getTripId({ trip }: GtfsRealtime.ITripUpdate): string {
  return `test:${trip.startDate}:${trip.tripId}`;
}

function formatEventTime(event: GtfsRealtime.TripUpdate.IStopTimeEvent) {
  return new Date(Number(event.time) * 1000).toISOString();
}

/** Checks that the trip has every time and skipped call of `tripUpdate`. */
async function expectCalls(
  { transit }: Replay,
  tripUpdate: GtfsRealtime.ITripUpdate
) {
  const { calls } = await transit.getTrip(getTripId(tripUpdate));
  for (const update of tripUpdate.stopTimeUpdate ?? []) {
    const { arrival, departure, stopSequence } = update;
    expect(
      calls.find(call => call.stopSequence === stopSequence),
      getTripId(tripUpdate)
    ).toMatchObject({
      isSkipped: update.scheduleRelationship === SKIPPED,
      ...(arrival && {
        expectedArrivalAt: formatEventTime(arrival),
        realtime: true,
      }),
      ...(departure && {
        expectedDepartureAt: formatEventTime(departure),
        realtime: true,
      }),
    });
  }
}

/** Checks that the next predicted departure of `tripUpdate` is listed at its stop. */
async function expectNextDeparture(
  { clock, transit }: Replay,
  tripUpdate: GtfsRealtime.ITripUpdate
) {
  const update = tripUpdate.stopTimeUpdate
    ?.slice(0, -1)
    .find(({ departure }) => Number(departure?.time) >= clock.nowSec);
  if (!update?.departure) return;
  const { calls } = await transit.getTrip(getTripId(tripUpdate));
  const call = calls.find(
    ({ stopSequence }) => stopSequence === update.stopSequence
  );
  const { departures } = await transit.findDepartures(`${call?.stopId}`, {
    limit: 100,
  });
  expect(departures).toContainEqual(
    expect.objectContaining({
      tripId: getTripId(tripUpdate),
      expectedAt: formatEventTime(update.departure),
      realtime: true,
    })
  );
}

/** Serves one snapshot, checks it against the service, and returns what it contained. */
async function replaySnapshot(replay: Replay, pathPrefix: string) {
  const { tripUpdates, vehicles } = await replay.serveSnapshot(pathPrefix);
  const trips = [];
  for (const tripUpdate of tripUpdates) {
    await expectCalls(replay, tripUpdate);
    await expectNextDeparture(replay, tripUpdate);
    const trip = await replay.transit.getTrip(getTripId(tripUpdate));
    const vehicle = vehicles.findLast(
      candidate =>
        candidate.trip?.tripId === tripUpdate.trip.tripId &&
        replay.clock.nowSec - Number(candidate.timestamp) <= 90
    );
    expect(trip.vehicle?.lat, trip.tripId).toBe(vehicle?.position?.latitude);
    trips.push(trip);
  }
  expect(trips.some(trip => trip.vehicle)).toBe(true);
  return trips;
}

it('follows 12 MBTA snapshots, with their added trips', async () => {
  const replay = await startReplay('realtime/mbta-sequence/gtfs.zip');
  const fileNames = await readdir(getTestDataPath('realtime/mbta-sequence'));
  const prefixes = fileNames
    .sort()
    .flatMap(name => name.match(/^\d+-(?=trip-updates)/) ?? []);
  expect(prefixes).toHaveLength(12);

  for (const prefix of prefixes) {
    const trips = await replaySnapshot(replay, `mbta-sequence/${prefix}`);

    expect(trips.some(trip => trip.tripId.includes('ADDED'))).toBe(true);
  }
});

it('applies all 19 Caltrain updates, whose vehicles have no start date', async () => {
  const replay = await startReplay('realtime/caltrain/gtfs.zip');

  expect(await replaySnapshot(replay, 'caltrain/')).toHaveLength(19);
});

it("applies RABA's skipped stops", async () => {
  const replay = await startReplay('realtime/raba/gtfs.zip');

  const trips = await replaySnapshot(replay, 'raba/');

  expect(trips.flatMap(trip => trip.calls).some(call => call.isSkipped)).toBe(
    true
  );
});

it('stops using a recording 91 s after its timestamp', async () => {
  const replay = await startReplay('realtime/caltrain/gtfs.zip');
  const [{ tripId }] = await replaySnapshot(replay, 'caltrain/');
  replay.clock.nowSec += 91;

  const trip = await replay.transit.getTrip(tripId);

  expect(trip.vehicle).toBeNull();
  expect(trip.calls.filter(call => call.realtime)).toEqual([]);
});

it('shows each MBTA alert in English at its own station only', async () => {
  const { serveRecording, transit } = await startReplay(
    'regions/boston/gtfs.zip'
  );
  await serveRecording('alerts', 'mbta-alerts/alerts-2026-11-24.pb');

  const responses = await Promise.all(
    ['place-crtst', 'place-MM-0219', 'place-pktrm'].map(stopId =>
      transit.findDepartures(`test:${stopId}`, { limit: 10 })
    )
  );

  expect(
    responses.map(({ alerts }) => alerts.map(alert => alert.header))
  ).toEqual([
    [
      expect.stringContaining('Courthouse Escalator 415'),
      expect.stringContaining('Courthouse Escalator 417'),
    ],
    [expect.stringContaining('The Riverside Ave entrance at Campello')],
    [],
  ]);
});
