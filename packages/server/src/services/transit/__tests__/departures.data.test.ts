import type { Departure } from '@shoreline/shared';
import { DateTime } from 'luxon';
import { expect, it } from 'vitest';
import { getTestDataPath } from '../../../../test/testData';
import {
  createTransitFixture,
  registerTransitDatabase,
} from '../../../../test/transitFixtures';
import { importRegion } from '../../regionImport/importRegion';
import {
  readReferenceTimetable,
  type ReferenceDeparture,
} from './referenceTimetable';

const MAX_STATION_COUNT = 150;
const LOCAL_TIMES = ['00:10', '03:00', '08:00', '17:30', '23:50'];
const DEPARTURE_COUNT = 10;
const LOOKAHEAD_MS = 7 * 24 * 3_600_000;

const { getDatabase } = registerTransitDatabase();

function matchesReference(departure: Departure, reference: ReferenceDeparture) {
  const runId = departure.tripId.replace(/^test:(\d{8})(-\d+)?/, '$1');
  const timeMs = Date.parse(departure.scheduledAt);
  return (
    timeMs >= reference.earliestMs &&
    timeMs <= reference.latestMs &&
    reference.key === `${runId}#${departure.stopSequence}`
  );
}

function expectNextDepartures(
  departures: Departure[],
  references: ReferenceDeparture[],
  fromMs: number
): void {
  const timesMs = departures.map(({ scheduledAt }) => Date.parse(scheduledAt));
  const untilMs = timesMs.at(DEPARTURE_COUNT - 1) ?? fromMs + LOOKAHEAD_MS;
  const candidates = references.filter(
    ({ earliestMs, latestMs }) => latestMs >= fromMs && earliestMs <= untilMs
  );
  const unexpected = departures.filter(
    departure =>
      !candidates.some(reference => matchesReference(departure, reference))
  );
  const missing = candidates
    .filter(
      ({ earliestMs, latestMs }) => earliestMs >= fromMs && latestMs < untilMs
    )
    .filter(
      reference =>
        !departures.some(departure => matchesReference(departure, reference))
    );

  expect({ unexpected, missing }).toEqual({ unexpected: [], missing: [] });
  expect(timesMs).toEqual(timesMs.toSorted((first, second) => first - second));
}

it.each([
  ['regions/boston/gtfs.zip', ['2025-08-15']],
  // The second date of Newport, Bull Runner and Emery is a clock-change day.
  ['regions/newport/gtfs.zip', ['2023-06-13', '2023-10-29']],
  [
    'gtfs-variants/bullrunner-frequencies-loops.zip',
    ['2017-03-09', '2017-03-12'],
  ],
  [
    'gtfs-variants/emery-nested-directory-loops.zip',
    ['2022-11-04', '2022-11-06'],
  ],
  ['gtfs-variants/cairns-past-24h.zip', ['2014-06-07', '2014-06-09']],
  ['gtfs-variants/milan-calendar-dates-only.zip', ['2014-10-18']],
  ['gtfs-variants/porto-alegre-blank-times.zip', ['2019-05-13']],
])(
  'gives the departures that the raw files of %s give on %j',
  async (relativePath, dates) => {
    const gtfsSource = getTestDataPath(relativePath);
    await importRegion(getDatabase(), {
      name: 'test',
      feeds: [{ gtfsSource }],
      nowMs: Date.parse(dates[0]),
    });
    const { listDepartures } = createTransitFixture(getDatabase().db);
    const timetable = await readReferenceTimetable(gtfsSource);
    const stride = Math.ceil(timetable.stationIds.length / MAX_STATION_COUNT);
    const queries = timetable.stationIds
      .filter((_stationId, index) => index % stride === 0)
      .flatMap(stationId => dates.map(date => ({ stationId, date })));

    let departureCount = 0;
    for (const { stationId, date } of queries) {
      const references = timetable.listDepartures(stationId, date);
      for (const time of LOCAL_TIMES) {
        const from = DateTime.fromISO(`${date}T${time}`, {
          zone: timetable.timeZone,
        }).toJSDate();
        const departures = await listDepartures(stationId, {
          from: from.toISOString(),
          limit: DEPARTURE_COUNT,
        });
        expectNextDepartures(departures, references, from.getTime());
        departureCount += departures.length;
      }
    }
    expect(departureCount).toBeGreaterThan(1000);
  }
);
