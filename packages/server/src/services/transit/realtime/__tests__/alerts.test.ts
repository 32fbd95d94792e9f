import { expect, it } from 'vitest';
import { toEpochSec, type FeedFiles } from '../../../../../test/gtfsFixtures';
import { registerTransitDatabase } from '../../../../../test/transitFixtures';
import { STATION_FEED_FILES } from '../../__tests__/stationFeed';
import { Alert, type GtfsRealtime } from '../messages';

const { loadRealtimeFeed } = registerTransitDatabase();

function loadAlert(fields: GtfsRealtime.IAlert, files?: FeedFiles) {
  const alert = {
    headerText: { translation: [{ text: 'Detour' }] },
    informedEntity: [{ routeId: 'bus' }],
    ...fields,
  };
  return loadRealtimeFeed([{ alert }], files);
}

async function listStopAlerts(
  stopId: string,
  fields: GtfsRealtime.IAlert,
  files?: FeedFiles
) {
  const { transit } = await loadAlert(fields, files);
  const { alerts } = await transit.findDepartures(`test:${stopId}`, {
    limit: 1,
  });
  return alerts;
}

it.each<[GtfsRealtime.IEntitySelector, number]>([
  [{ agencyId: 'agency' }, 1],
  [{ agencyId: 'other' }, 0],
  [{ routeId: 'bus' }, 1],
  [{ routeType: 3 }, 1],
  [{ routeType: 0 }, 0],
  [{ stopId: 'A' }, 1],
  [{ stopId: 'B', routeId: 'bus' }, 0],
  [{ stopId: 'A', routeId: 'subway' }, 0],
  [{ trip: { tripId: 'first' } }, 1],
  [{ trip: { tripId: 'second' } }, 0],
  [{ trip: { tripId: 'first', startDate: '20300108' } }, 0],
])(
  'gives stop A, for the selector %j, %i alerts',
  async (selector, alertCount) => {
    expect(
      await listStopAlerts('A', { informedEntity: [selector] })
    ).toHaveLength(alertCount);
  }
);

it.each(['central', 'P2', 'west'])(
  'shows an alert for %s at the station',
  async stopId => {
    expect(
      await listStopAlerts(
        'central',
        { informedEntity: [{ stopId }] },
        STATION_FEED_FILES
      )
    ).toHaveLength(1);
  }
);

it.each([
  ['has started', { start: toEpochSec('07:00') }, 1],
  ['starts in 10 minutes', { start: toEpochSec('08:00') }, 1],
  ['starts in 4 hours', { start: toEpochSec('11:50') }, 0],
  ['has ended', { end: toEpochSec('07:50') }, 0],
])(
  'filters an alert that %s by its active period',
  async (_title, period, alertCount) => {
    expect(await listStopAlerts('A', { activePeriod: [period] })).toHaveLength(
      alertCount
    );
  }
);

it('selects the English translation', async () => {
  const translation = [
    { language: 'fi', text: 'Poikkeusreitti' },
    { language: 'en-GB', text: 'Diversion' },
  ];

  expect(
    await listStopAlerts('A', { descriptionText: { translation } })
  ).toMatchObject([
    { id: 'test:0', header: 'Detour', description: 'Diversion' },
  ]);
});

it.each([
  [{}, 1],
  [{ fromStopSequence: 2, toStopSequence: 4 }, 1],
  [{ fromStopSequence: 1, toStopSequence: 3 }, 0],
])(
  'gives the trip segment %j %i alerts for the last stop',
  async (segment, alertCount) => {
    const { transit } = await loadAlert({ informedEntity: [{ stopId: 'D' }] });

    const { alerts } = await transit.getTrip('test:20300107:first', segment);

    expect(alerts).toHaveLength(alertCount);
  }
);

it("orders a ride's alerts by how they affect it, and names their stops and trips", async () => {
  const { NO_SERVICE, DETOUR } = Alert.Effect;
  const createEntity = (
    text: string,
    effect: GtfsRealtime.Alert.Effect,
    selector: GtfsRealtime.IEntitySelector
  ) => ({
    alert: {
      headerText: { translation: [{ text }] },
      effect,
      informedEntity: [selector],
    },
  });
  const { transit } = await loadRealtimeFeed([
    createEntity('Intermediate stop', NO_SERVICE, { stopId: 'B' }),
    createEntity('Trip', DETOUR, { trip: { tripId: 'first' } }),
    createEntity('Destination', NO_SERVICE, { stopId: 'C' }),
  ]);

  const { alerts, tripId } = await transit.getTrip('test:20300107:first', {
    toStopSequence: 3,
  });

  expect(alerts).toMatchObject([
    { header: 'Destination', effect: 'no_service', stopIds: ['test:C'] },
    { header: 'Trip', effect: 'detour', stopIds: [], tripIds: [tripId] },
    { header: 'Intermediate stop', stopIds: ['test:B'], tripIds: [] },
  ]);
});
