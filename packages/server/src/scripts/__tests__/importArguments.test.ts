import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { parseImportArguments } from '../importArguments';

function parseCommandLine(commandLine: string) {
  return parseImportArguments(commandLine.split(' '), '/home/maps');
}

beforeEach(() => {
  vi.spyOn(process.stderr, 'write').mockReturnValue(true);
});
afterEach(() => vi.restoreAllMocks());

describe('parseImportArguments', () => {
  it.each([
    ['../city.osm', '/home/city.osm'],
    ['https://maps.test/city.osm', 'https://maps.test/city.osm'],
  ])('resolves the source %s to %s', (source, expectedSource) => {
    const { osmSource } = parseCommandLine(`--name city --osm ${source}`);

    expect(osmSource).toBe(expectedSource);
  });

  it('assigns each realtime option to the preceding feed', () => {
    const { feeds } = parseCommandLine(
      '--name city --gtfs /a.zip --alerts-url https://a.test/ --gtfs /b.zip --trip-updates-url https://b.test/ --realtime-auth-header x-key:a:b'
    );

    expect(feeds).toEqual([
      { gtfsSource: '/a.zip', alertsUrl: 'https://a.test/' },
      {
        gtfsSource: '/b.zip',
        tripUpdatesUrl: 'https://b.test/',
        authHeader: 'x-key: a:b',
      },
    ]);
  });

  it('accepts a realtime option before the only feed', () => {
    const { feeds } = parseCommandLine(
      '--name city --alerts-url https://a.test/ --gtfs /a.zip'
    );

    expect(feeds).toEqual([
      { gtfsSource: '/a.zip', alertsUrl: 'https://a.test/' },
    ]);
  });

  it.each([
    '--gtfs https://user:secret#1@a.test/gtfs.zip',
    '--gtfs ftp://user:secret@a.test/gtfs.zip',
    '--gtsf=https://a.test/?key=secret',
    '--gtfs a.zip --realtime-auth-header secret',
    '--gtfs a.zip https://a.test/?key=secret',
  ])('rejects %s without printing the value', options => {
    expect(() => parseCommandLine(`--name city ${options}`)).toThrow();

    expect(vi.mocked(process.stderr.write).mock.calls.join()).not.toContain(
      'secret'
    );
  });

  it('reads --bbox as west, south, east, north', () => {
    const { clipBounds } = parseCommandLine(
      '--name city --osm a.osm --bbox -71.1,42.3,-71,42.4'
    );

    expect(clipBounds).toEqual({
      minLon: -71.1,
      minLat: 42.3,
      maxLon: -71,
      maxLat: 42.4,
    });
  });

  it.each([
    ['--osm a.osm', "required option '--name"],
    ['--name city', '--osm and --gtfs'],
    ['--name a:b --osm a.osm', 'Expected 1 to 50 letters'],
    ['--name city --osm a.osm --osm b.osm', 'osmium merge'],
    ['--name city --osm a.osm --bbox 1,2,3', 'Expected MIN_LON'],
    ['--name city --osm a.osm --bbox 3,2,1,4', 'Expected MIN_LON'],
    ['--name city --gtfs a.zip --alerts-url alerts.pb', 'Expected an http'],
    ['--name city --gtfs a.zip --realtime-auth-header secret', 'Name: value'],
    [
      '--name city --osm a.osm --alerts-url https://a.test/',
      'after the --gtfs',
    ],
    [
      '--name city --alerts-url https://a.test/ --gtfs a.zip --gtfs b.zip',
      'after the --gtfs',
    ],
    [
      '--name city --gtfs a.zip --gtfs b.zip --alerts-url https://a.test/ --alerts-url https://b.test/',
      'after the --gtfs',
    ],
  ])('rejects %s', (commandLine, expectedMessage) => {
    expect(() => parseCommandLine(commandLine)).toThrow(expectedMessage);
  });
});
