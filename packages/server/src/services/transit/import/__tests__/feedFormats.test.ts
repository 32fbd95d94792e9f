import { describe, expect, it } from 'vitest';
import {
  createStopRow,
  createTripFiles,
  DEFAULT_FEED_FILES,
  DEFAULT_STOP_ROWS,
  formatCsv,
  toTimestamp,
  type FeedFiles,
} from '../../../../../test/gtfsFixtures';
import { registerTransitDatabase } from '../../../../../test/transitFixtures';

const { loadFeed } = registerTransitDatabase();

async function loadFirstTrip(overrides: FeedFiles = {}) {
  const { transit, summary } = await loadFeed(overrides);
  const trip = await transit.getTrip('test:20300107:first');
  const arrivalTimes = trip.calls.map(call => call.scheduledArrivalAt);
  return { trip, arrivalTimes, warnings: summary.warnings };
}

function mapFiles(transformText: (text: string) => string): FeedFiles {
  return Object.fromEntries(
    Object.entries(DEFAULT_FEED_FILES).map(([name, text]) => [
      name,
      transformText(text),
    ])
  );
}

function mapFields(transformField: (field: string) => string): FeedFiles {
  return mapFiles(text => text.replace(/[^,\n]+/g, transformField));
}

function mapRows(transformRows: (rows: string[]) => string[]): FeedFiles {
  return mapFiles(text => {
    const [header, ...rows] = text.split('\n');
    return [header, ...transformRows(rows)].join('\n');
  });
}

const NESTED_FILES: FeedFiles = Object.fromEntries(
  Object.entries(DEFAULT_FEED_FILES).flatMap(([name, text]) => [
    [name, null],
    [`export/gtfs/${name}`, text],
    [`__MACOSX/._${name}`, 'resource fork'],
  ])
);

describe('text formats', () => {
  it.each<[string, FeedFiles]>([
    ['a BOM', mapFiles(text => `\ufeff${text}`)],
    ['CRLF line ends', mapFiles(text => text.replaceAll('\n', '\r\n'))],
    ['CR line ends', mapFiles(text => text.replaceAll('\n', '\r'))],
    ['mixed line ends', mapFiles(text => text.replace('\n', '\r\n'))],
    ['padded fields', mapFields(field => ` ${field}\t`)],
    ['padded quoted fields', mapFields(field => ` " ${field}" `)],
    [
      'an upper-case header',
      mapFiles(text => text.replace(/.*/, header => header.toUpperCase())),
    ],
    ['empty rows', mapRows(rows => ['', ...rows, ',,,', ' ', ''])],
    ['trailing commas', mapRows(rows => rows.map(row => `${row},,`))],
    ['reversed rows', mapRows(rows => rows.toReversed())],
    ['repeated rows', mapRows(rows => [...rows, ...rows])],
    [
      'a NUL after a name',
      mapFiles(text => text.replace('Stop A', 'Stop A\0')),
    ],
    [
      'dates with a decimal point',
      mapFields(field => field.replace(/^\d{8}$/, '$&.0')),
    ],
    ['a nested directory', NESTED_FILES],
    [
      'empty optional files',
      { 'frequencies.txt': '', 'calendar_dates.txt': '' },
    ],
  ])('reads a feed with %s like the clean feed', async (_title, files) => {
    const expected = await loadFirstTrip();

    expect(await loadFirstTrip(files)).toEqual(expected);
  });

  it('reads a padded quoted name that contains a comma and a line break', async () => {
    const { trip } = await loadFirstTrip({
      'stops.txt': DEFAULT_FEED_FILES['stops.txt'].replace(
        'Stop A',
        ' "Töölö,\n north"'
      ),
    });

    expect(trip.calls[0].name).toBe('Töölö, north');
  });
});

describe('stop times', () => {
  it('interpolates blank times by distance', async () => {
    const { arrivalTimes } = await loadFirstTrip(
      createTripFiles({ first: 'A 08:00, B, D 08:09' })
    );

    expect(arrivalTimes[1]).toBe(toTimestamp('08:03'));
  });

  it('uses departure_time where arrival_time is blank', async () => {
    const { arrivalTimes } = await loadFirstTrip(
      createTripFiles({
        first: {
          calls: 'A 08:00, B 08:01, C 08:10',
          fieldsBySequence: { 2: { arrival_time: '' } },
        },
      })
    );

    expect(arrivalTimes[1]).toBe(toTimestamp('08:01'));
  });

  it('reads a time that wraps at midnight as the next day', async () => {
    const { arrivalTimes } = await loadFirstTrip(
      createTripFiles({ first: 'A 23:55, B 00:05' })
    );

    expect(arrivalTimes[1]).toBe(toTimestamp('00:05', '2030-01-08'));
  });

  it('raises a decreasing time to the previous one, with a warning', async () => {
    const { arrivalTimes, warnings } = await loadFirstTrip(
      createTripFiles({ first: 'A 08:00, B 07:59, C 08:10' })
    );

    expect(arrivalTimes[1]).toBe(toTimestamp('08:00'));
    expect(warnings).toEqual([
      expect.stringContaining('stop_times.txt line 3: a time precedes'),
    ]);
  });

  it('omits an untimed last call, with a warning', async () => {
    const { trip, warnings } = await loadFirstTrip(
      createTripFiles({ first: 'A 08:00, B 08:05, C' })
    );

    expect(trip.calls).toHaveLength(2);
    expect(warnings).toEqual([
      expect.stringContaining('stop_times.txt line 4'),
    ]);
  });

  it.each([
    ['start_pickup_drop_off_window', '08:00:00'],
    ['location_id', 'zone'],
  ])('omits a GTFS-Flex trip with %s', async (column, value) => {
    const flexFields = { stop_id: '', [column]: value };
    const { summary } = await loadFeed(
      createTripFiles({
        first: 'A 08:00, B 08:05',
        flex: {
          calls: 'A, B',
          fieldsBySequence: { 1: flexFields, 2: flexFields },
        },
      })
    );

    expect(summary.countByLabel.trips).toBe(1);
    expect(summary.warnings).toEqual([
      expect.stringContaining('line 4 and 1 more: on-demand service'),
      expect.stringContaining('trip_id "flex"'),
    ]);
  });
});

describe('dangling references', () => {
  it('omits a trip with an unknown service_id, with a warning', async () => {
    const { summary } = await loadFeed(
      createTripFiles({
        first: 'A 08:00, B 08:05',
        second: {
          calls: 'A 09:00, B 09:05',
          fields: { service_id: 'retired' },
        },
      })
    );

    expect(summary.countByLabel.trips).toBe(1);
    expect(summary.warnings).toEqual([
      expect.stringContaining('trips.txt line 3: service_id'),
    ]);
  });

  it.each<[string, FeedFiles]>([
    [
      'stops.txt line 2: stop_name is empty',
      { 'stops.txt': DEFAULT_FEED_FILES['stops.txt'].replace('Stop A', '') },
    ],
    [
      'trip_id "second": stop_times.txt has fewer than two',
      {
        'stop_times.txt':
          DEFAULT_FEED_FILES['stop_times.txt'].split('\nsecond')[0],
      },
    ],
    [
      'shape_id "lost": shapes.txt has fewer than two',
      createTripFiles({
        first: { calls: 'A 08:00, B 08:05', fields: { shape_id: 'lost' } },
      }),
    ],
  ])('warns of incomplete data with: %s', async (message, files) => {
    const { warnings } = await loadFirstTrip(files);

    expect(warnings).toEqual([expect.stringContaining(message)]);
  });

  it('ignores an unknown parent_station, with a warning', async () => {
    const { trip, warnings } = await loadFirstTrip({
      'stops.txt': formatCsv([
        createStopRow('A', [0, 0], { parent_station: 'missing' }),
        ...DEFAULT_STOP_ROWS.slice(1),
      ]),
    });

    expect(trip.calls[0].name).toBe('Stop A');
    expect(warnings).toEqual([
      expect.stringContaining('stops.txt line 2: parent_station'),
    ]);
  });
});

it.each([
  [0, 'tram'],
  [11, 'bus'],
  [109, 'train'],
  [401, 'subway'],
  [704, 'bus'],
  [1000, 'ferry'],
  [1300, 'other'],
])('maps route_type %i to %s', async (routeType, mode) => {
  const { trip } = await loadFirstTrip({
    'routes.txt': `route_id,route_type\nbus,${routeType}`,
  });

  expect(trip.mode).toBe(mode);
});
