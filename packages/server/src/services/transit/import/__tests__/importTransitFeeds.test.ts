import { describe, expect, it } from 'vitest';
import {
  createAgencyFile,
  createStopRow,
  createTripFiles,
  DEFAULT_FEED_FILES,
  DEFAULT_STOP_ROWS,
  formatCsv,
  importFeeds,
  zipFeed,
  type FeedFiles,
} from '../../../../../test/gtfsFixtures';
import {
  TEST_MAP_ORIGIN,
  withTemporaryFile,
} from '../../../../../test/osmFixtures';
import { withTemporaryDirectory } from '../../../../../test/temporaryDirectory';
import {
  createTransitFixture,
  registerTransitDatabase,
} from '../../../../../test/transitFixtures';
import { importRegion } from '../../../regionImport/importRegion';
import { getBoundsAround } from '../../../regions/boundingBox';
import { RegionImportError } from '../../../regions/types';

const { getDatabase, loadFeed } = registerTransitDatabase();

function replaceText(
  fileName: keyof typeof DEFAULT_FEED_FILES,
  searchText: string,
  replacementText: string
): FeedFiles {
  return {
    [fileName]: DEFAULT_FEED_FILES[fileName].replace(
      searchText,
      replacementText
    ),
  };
}

function addStopRow(row: Record<string, string | number>): FeedFiles {
  return { 'stops.txt': formatCsv([...DEFAULT_STOP_ROWS, row]) };
}

function importSource(gtfsSource: string) {
  return importRegion(getDatabase(), {
    name: 'test',
    feeds: [{ gtfsSource }],
    nowMs: 0,
  });
}

function importArchive(content: string | Uint8Array) {
  return withTemporaryFile(content, importSource);
}

async function listStopIdsAtOrigin(): Promise<string[]> {
  const { transit } = createTransitFixture(getDatabase().db);
  const { stops } = await transit.findStops(TEST_MAP_ORIGIN, 100);
  return stops.map(stop => stop.gtfsId).sort();
}

describe('a broken feed', () => {
  it.each<[string, FeedFiles]>([
    ['stops.txt is missing', { 'stops.txt': null }],
    ['stops.txt is empty', { 'stops.txt': '' }],
    [
      'it starts with "stop_id;stop_name"',
      { 'stops.txt': 'stop_id;stop_name' },
    ],
    ['stop_times.txt is missing', { 'stop_times.txt': null }],
    [
      'calendar.txt and calendar_dates.txt are both missing',
      { 'calendar.txt': null },
    ],
    [
      'agency.txt line 2: unknown agency_timezone "Mars/Gale"',
      createAgencyFile('Test', 'Mars/Gale'),
    ],
    [
      'stops.txt line 1: the comma-separated header has no stop_lat column',
      replaceText('stops.txt', 'stop_lat', 'latitude'),
    ],
    [
      'stops.txt line 3: Quote Not Closed',
      replaceText('stops.txt', 'Stop B', '"Stop B'),
    ],
    [
      'calendar.txt line 2: end_date "20301331" is not a date',
      replaceText('calendar.txt', '20301231', '20301331'),
    ],
    [
      'invalid rows affect 2 of 3 trips, and the limit is 10%',
      createTripFiles({
        first: 'A 08:00, B 08:05',
        second: 'A 09:00, Y 09:05',
        third: 'A 10:00, Z 10:05',
      }),
    ],
  ])('is refused with: %s', async (message, files) => {
    const result = loadFeed(files);

    await expect(result).rejects.toThrow(RegionImportError);
    await expect(result).rejects.toThrow(message);
  });

  it('is refused when it is not a zip archive', async () => {
    await expect(importArchive('<html></html>')).rejects.toThrow(
      'not a readable zip archive'
    );
  });

  it('is refused when a file in the archive is corrupt', async () => {
    const archive = Buffer.from(zipFeed({}));
    const dataOffset = archive.indexOf('stops.txt') + 'stops.txt'.length;
    archive.fill(0xff, dataOffset, dataOffset + 20);

    await expect(importArchive(archive)).rejects.toThrow('stops.txt: ');
  });

  it('keeps the previous feed active', async () => {
    await loadFeed();

    await expect(
      importFeeds(getDatabase(), [{}, { 'trips.txt': null }])
    ).rejects.toThrow('feed-1.zip');

    expect(await listStopIdsAtOrigin()).toEqual(['test:A']);
  });
});

describe('an invalid row', () => {
  it.each<[string, FeedFiles]>([
    [
      'stops.txt line 6: duplicate stop_id "A"',
      addStopRow(createStopRow('A', [5, 5])),
    ],
    [
      'stops.txt line 6: stop_lat is empty',
      addStopRow({ stop_id: 'depot', stop_name: 'Depot' }),
    ],
    [
      'stops.txt line 2: stop_lat "145" is not a number from -90 to 90',
      replaceText('stops.txt', '45', '145'),
    ],
    [
      'stops.txt line 3: the row has 5 fields and the header has 4',
      replaceText('stops.txt', 'Stop B', 'Stop, B'),
    ],
    [
      'trips.txt line 2: unknown route_id "tram"',
      replaceText('trips.txt', 'bus', 'tram'),
    ],
    [
      'stop_times.txt line 6: unknown trip_id "third"',
      replaceText('stop_times.txt', 'second', 'third'),
    ],
    [
      'stop_times.txt line 3: unknown stop_id "Z"',
      replaceText('stop_times.txt', ',B,', ',Z,'),
    ],
    [
      'stop_times.txt line 3: arrival_time "08:65:00" is not a time',
      replaceText('stop_times.txt', '08:05', '08:65'),
    ],
    [
      'stop_times.txt line 3: duplicate stop_sequence 1',
      replaceText('stop_times.txt', 'B,2', 'B,1'),
    ],
    [
      'frequencies.txt line 2: headway_secs "0"',
      {
        'frequencies.txt':
          'trip_id,start_time,end_time,headway_secs\nfirst,08:00:00,09:00:00,0',
      },
    ],
  ])('is skipped with: %s', async (message, files) => {
    const { summary, listDepartures } = await loadFeed(files);

    expect(summary.warnings).toEqual([
      expect.stringContaining(`1 invalid row: ${message}`),
    ]);
    expect(await listDepartures('C')).toHaveLength(2);
  });

  it('of stop_times.txt removes its whole trip', async () => {
    const { summary } = await loadFeed(
      replaceText('stop_times.txt', ',B,', ',Z,')
    );

    expect(summary.countByLabel).toMatchObject({
      trips: 1,
      'skipped trips': 1,
    });
  });

  it("of stops.txt removes only that stop's calls", async () => {
    const { summary } = await loadFeed(
      replaceText('stops.txt', 'Stop B', 'Stop, B')
    );

    expect(summary.countByLabel).toEqual({
      'transit stops': 3,
      trips: 2,
      'skipped stops': 1,
    });
  });
});

it('ignores an unreadable shapes.txt, with a warning', async () => {
  const { summary } = await loadFeed({ 'shapes.txt': 'id;lat;lon' });

  expect(summary.warnings).toEqual([
    expect.stringContaining('shapes.txt line 1'),
  ]);
});

it('reads an archive to which its web server appended HTML', async () => {
  await importArchive(
    Buffer.concat([zipFeed({}), Buffer.from('<html></html>')])
  );

  expect(await listStopIdsAtOrigin()).toEqual(['test:A']);
});

describe('feed names', () => {
  it('derive from the agencies when a region has several feeds', async () => {
    await importFeeds(getDatabase(), [
      {},
      createAgencyFile('Côte Ferries', 'UTC'),
    ]);

    expect(await listStopIdsAtOrigin()).toEqual([
      'test.cote-ferries:A',
      'test.test-transit:A',
    ]);
  });

  it('do not change when a second agency is added', async () => {
    await loadFeed();

    await importFeeds(getDatabase(), [createAgencyFile('Ferries', 'UTC'), {}]);

    expect(await listStopIdsAtOrigin()).toEqual(['test.ferries:A', 'test:A']);
  });

  it('are numbered when two feeds have one agency', async () => {
    await importFeeds(getDatabase(), [{}, {}]);

    expect(await listStopIdsAtOrigin()).toEqual([
      'test.test-transit.2:A',
      'test.test-transit:A',
    ]);
  });
});

it('removes a feed that an import omits, and keeps the name of the other', async () => {
  await importFeeds(getDatabase(), [{}, createAgencyFile('Ferries', 'UTC')]);

  const { summary } = await loadFeed();

  expect(await listStopIdsAtOrigin()).toEqual(['test.test-transit:A']);
  expect(summary.warnings).toEqual([
    expect.stringContaining('"test.ferries" is removed'),
  ]);
});

it.each([
  ['2031-01-01', 'expired on 2030-12-31'],
  ['2029-12-31', 'no service before 2030-01-01'],
])('warns on %s that the feed has %s', async (date, message) => {
  const { warnings } = await importFeeds(getDatabase(), [{}], {
    nowMs: Date.parse(date),
  });

  expect(warnings).toEqual([expect.stringContaining(message)]);
});

it('reports progress through stop_times.txt', async () => {
  const reports: [string, number][] = [];

  await importFeeds(getDatabase(), [{}], {
    onProgress: (...report) => reports.push(report),
  });

  expect(reports).toContainEqual(['Reading stop_times.txt', 1]);
});

it('keeps only the trips that call inside clipBounds, with all their calls', async () => {
  const files = createTripFiles({
    inside: 'A 08:00, B 08:05, C 08:10',
    outside: 'C 09:00, D 09:05',
  });

  const { countByLabel } = await importFeeds(getDatabase(), [files], {
    clipBounds: getBoundsAround([TEST_MAP_ORIGIN], 100),
  });

  expect(countByLabel).toEqual({ 'transit stops': 3, trips: 1 });
});

it("excludes a stop at 0,0 from the region's bounds", async () => {
  const { regions } = await loadFeed({
    'stops.txt': formatCsv([
      createStopRow('A', [0, 0], { stop_lat: 0, stop_lon: 0 }),
      ...DEFAULT_STOP_ROWS.slice(1),
    ]),
  });

  const [{ bounds }] = await regions.listRegions();

  expect(bounds.minLat).toBeCloseTo(TEST_MAP_ORIGIN.lat, 1);
});

it('imports a directory of extracted files', async () => {
  const summary = await withTemporaryDirectory(
    DEFAULT_FEED_FILES,
    importSource
  );

  expect(summary.countByLabel).toEqual({ 'transit stops': 4, trips: 2 });
});
