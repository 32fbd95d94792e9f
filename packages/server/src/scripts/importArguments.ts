import { Command, InvalidArgumentError } from 'commander';
import path from 'node:path';
import type { ImportRegionOptions } from '../services/regionImport/importRegion';
import { isHttpUrl } from '../services/regions/resolveSource';
import type { BoundingBox, FeedSource } from '../services/regions/types';

export type ImportArguments = Pick<
  ImportRegionOptions,
  'name' | 'osmSource' | 'feeds' | 'clipBounds'
>;

type RealtimeOptions = Omit<FeedSource, 'gtfsSource'>;

/** The name is a part of stop ids (`FEED:STOP_ID`), so it cannot contain a colon. */
export function parseRegionName(value: string): string {
  const name = value.trim().normalize();
  if (/^[\p{L}\p{N}][\p{L}\p{M}\p{N} ._-]{0,49}$/u.test(name)) return name;
  throw new InvalidArgumentError(
    'Expected 1 to 50 letters, digits, spaces, periods, hyphens or underscores.'
  );
}

function parseBoundingBox(value: string): BoundingBox {
  const numbers = value
    .trim()
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(Number);
  const [minLon, minLat, maxLon, maxLat] = numbers;
  const hasValidLons = -180 <= minLon && minLon < maxLon && maxLon <= 180;
  const hasValidLats = -90 <= minLat && minLat < maxLat && maxLat <= 90;
  if (numbers.length === 4 && hasValidLons && hasValidLats) {
    return { minLat, minLon, maxLat, maxLon };
  }
  throw new InvalidArgumentError(
    'Expected MIN_LON,MIN_LAT,MAX_LON,MAX_LAT in degrees, with each minimum below its maximum.'
  );
}

function parseHttpUrl(value: string): string {
  if (isHttpUrl(value.trim())) return value.trim();
  throw new InvalidArgumentError(
    'Expected an http:// or https:// URL. In a password, percent-encode "#", "/" and "?".'
  );
}

function parseHeader(value: string): string {
  const match = /^([\w-]+) *: *([ -~]+)$/.exec(value.trim());
  if (match) return `${match[1]}: ${match[2]}`;
  throw new InvalidArgumentError('Expected "Name: value".');
}

function parseRefreshInterval(value: string): number {
  const intervalSec = Number(value);
  if (intervalSec >= 1 && intervalSec <= 600) return intervalSec;
  throw new InvalidArgumentError('Expected a number of seconds from 1 to 600.');
}

/** Commander quotes the argument that it rejects, which can contain a password or an API key. */
function redactValues(errorText: string): string {
  return errorText
    .replace(/argument '.*' is invalid/s, 'argument is invalid')
    .replace(/(unknown option '[^=']*)=.*'/s, "$1'");
}

/** Assigns each realtime option to the preceding --gtfs. With a single feed, the order does not matter. */
function createFeedCollector() {
  const feeds: FeedSource[] = [];
  const leadingOptions: RealtimeOptions = {};
  let hasRepeatedOption = false;
  return {
    feeds,
    addFeed(gtfsSource: string): void {
      feeds.push({ ...leadingOptions, gtfsSource });
    },
    setOption<Name extends keyof RealtimeOptions>(
      name: Name,
      value: RealtimeOptions[Name]
    ): void {
      const options: RealtimeOptions = feeds.at(-1) ?? leadingOptions;
      hasRepeatedOption ||= name in options;
      options[name] = value;
    },
    isAmbiguous(): boolean {
      const hasLeadingOption = Object.keys(leadingOptions).length > 0;
      return hasRepeatedOption || (hasLeadingOption && feeds.length !== 1);
    },
  };
}

/**
 * Resolves relative paths from `baseDirectory`. After it prints help or a usage
 * error, it throws a CommanderError.
 */
export function parseImportArguments(
  argumentList: string[],
  baseDirectory: string
): ImportArguments {
  const { feeds, addFeed, setOption, isAmbiguous } = createFeedCollector();
  const parseSource = (source: string) =>
    source.includes('://')
      ? parseHttpUrl(source)
      : path.resolve(baseDirectory, source);

  function parseOsmSource(source: string, previousSource?: string): string {
    if (previousSource === undefined) return parseSource(source);
    throw new InvalidArgumentError(
      'A region has one extract. Combine several with "osmium merge".'
    );
  }

  const command = new Command('npm run region:import --')
    .description(
      'Imports a region, or replaces the region of the same name. A realtime option applies to the preceding --gtfs.'
    )
    .requiredOption('--name <name>', 'region name', parseRegionName)
    .option(
      '--osm <path-or-url>',
      '.osm.pbf or .osm XML extract',
      parseOsmSource
    )
    .option(
      '--bbox <bounds>',
      'import only MIN_LON,MIN_LAT,MAX_LON,MAX_LAT',
      parseBoundingBox
    )
    .option(
      '--gtfs <path-or-url>',
      'GTFS feed; repeat for each agency',
      value => addFeed(parseSource(value))
    )
    .option('--trip-updates-url <url>', 'GTFS-realtime trip updates', value =>
      setOption('tripUpdatesUrl', parseHttpUrl(value))
    )
    .option(
      '--vehicle-positions-url <url>',
      'GTFS-realtime vehicle positions',
      value => setOption('vehiclePositionsUrl', parseHttpUrl(value))
    )
    .option('--alerts-url <url>', 'GTFS-realtime service alerts', value =>
      setOption('alertsUrl', parseHttpUrl(value))
    )
    .option(
      '--realtime-auth-header <header>',
      '"Name: value" to send with realtime requests',
      value => setOption('authHeader', parseHeader(value))
    )
    .option(
      '--realtime-interval <seconds>',
      'minimum time between requests to a realtime URL (default: 10)',
      value => setOption('refreshIntervalSec', parseRefreshInterval(value))
    )
    .option('--no-realtime', "discard the feed's stored realtime options", () =>
      setOption('resetsRealtime', true)
    )
    .configureOutput({
      outputError: (text, write) => write(redactValues(text)),
    })
    .showHelpAfterError('Run with --help to list the options.')
    .exitOverride()
    .parse(argumentList, { from: 'user' });
  if (isAmbiguous()) {
    command.error(
      'error: put each realtime option after the --gtfs that it belongs to'
    );
  }

  const { name, osm, bbox } = command.opts<{
    name: string;
    osm?: string;
    bbox?: BoundingBox;
  }>();
  if (!osm && feeds.length === 0) {
    command.error('error: at least one of --osm and --gtfs is required');
  }
  return { name, osmSource: osm, feeds, clipBounds: bbox };
}
