import {
  expandAbbreviations,
  getSpokenStopName,
  STOP_CATEGORY_BY_MODE,
  toCoordinates,
  type Place,
  type TransitLine,
  type TransitStop,
} from '@shoreline/shared';

export const NEARBY_STOP_RADIUS_M = 500;
/** A hub can have dozens of lines. */
const MAX_LISTED_LINE_COUNT = 4;
const STOP_PLACE_ID_PREFIX = 'stop:';

/** Returns the lines that a stop's row names. They are taken from each mode in turn, so that no mode is hidden. */
export function listMainLines({ lines }: TransitStop): TransitLine[] {
  const getIndexInMode = (line: TransitLine) =>
    lines.filter(({ mode }) => mode === line.mode).indexOf(line);
  const mainLines = [...lines]
    .sort((first, second) => getIndexInMode(first) - getIndexInMode(second))
    .slice(0, MAX_LISTED_LINE_COUNT);
  return lines.filter(line => mainLines.includes(line));
}

export function getStopPlaceId(gtfsId: string): string {
  return STOP_PLACE_ID_PREFIX + gtfsId;
}

/** Returns `stop` as the destination of a walk, under its spoken name. */
export function toStopDestination(
  stop: Pick<
    TransitStop,
    'gtfsId' | 'name' | 'spokenName' | 'mode' | 'lat' | 'lon'
  >
): Place {
  return {
    ...toCoordinates(stop),
    id: getStopPlaceId(stop.gtfsId),
    providerPlaceId: stop.gtfsId,
    name: getSpokenStopName(stop),
    category: STOP_CATEGORY_BY_MODE[stop.mode],
    address: '',
  };
}

/** A stop that comes from search or a saved place has its written name. */
export function getSpokenPlaceName({
  id,
  name,
}: Pick<Place, 'id' | 'name'>): string {
  return id.startsWith(STOP_PLACE_ID_PREFIX) ? expandAbbreviations(name) : name;
}
