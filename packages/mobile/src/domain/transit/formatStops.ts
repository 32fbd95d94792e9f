import {
  expandAbbreviations,
  formatList,
  formatSpokenDistance,
  getSpokenStopName,
  type FormatContext,
  type TransitStop,
} from '@shoreline/shared';
import { listMainLines } from './stops';

const MAX_LISTED_HEADSIGN_COUNT = 2;

/** Returns "Toward Central", which distinguishes two stops of one name. */
export function formatStopDirection(
  { headsigns, isOutOfService }: TransitStop,
  { t }: FormatContext
): string {
  if (isOutOfService) return t('transit.stops.outOfService');
  return headsigns.length > 0
    ? t('transit.stops.toward', {
        headsigns: formatList(headsigns.slice(0, MAX_LISTED_HEADSIGN_COUNT), t),
      })
    : t('transit.stops.dropOffOnly');
}

function formatSpokenLines(stop: TransitStop, { t }: FormatContext): string {
  const { lines, mode } = stop;
  const names = listMainLines(stop).map(
    ({ line, fullLineName }) => fullLineName ?? line
  );
  const unlistedCount = lines.length - names.length;
  if (unlistedCount > 0)
    names.push(t('transit.stops.moreLines', { count: unlistedCount }));
  return t('transit.stops.spokenLines', {
    stopType: t(`transit.stopType.${mode}`),
    lines: formatList(names, t),
  });
}

/** Example: "Alder and 5th, 60 meters, Toward Central, bus stop for 6 and 14". */
export function formatSpokenStop(
  stop: TransitStop,
  context: FormatContext
): string {
  const headsigns = stop.headsigns.map(expandAbbreviations);
  return [
    getSpokenStopName(stop),
    formatSpokenDistance(stop.distanceM, context),
    formatStopDirection({ ...stop, headsigns }, context),
    formatSpokenLines(stop, context),
  ].join(', ');
}
