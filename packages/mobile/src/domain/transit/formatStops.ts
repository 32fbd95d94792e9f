import {
  formatList,
  formatSpokenDistance,
  type FormatContext,
  type TransitStop,
} from '@shoreline/shared';
import { listMainLines } from './stops';

const MAX_LISTED_HEADSIGN_COUNT = 2;

/** Returns "Toward Central", which distinguishes two stops of one name. */
export function formatStopDirection(
  { headsigns }: TransitStop,
  { t }: FormatContext
): string {
  return headsigns.length > 0
    ? t('transit.stops.toward', {
        headsigns: formatList(headsigns.slice(0, MAX_LISTED_HEADSIGN_COUNT), t),
      })
    : t('transit.stops.dropOffOnly');
}

function formatSpokenLines(stop: TransitStop, { t }: FormatContext): string {
  const { lines, mode } = stop;
  const names = listMainLines(stop).map(({ line }) => line);
  const unlistedCount = lines.length - names.length;
  if (unlistedCount > 0)
    names.push(t('transit.stops.moreLines', { count: unlistedCount }));
  return t('transit.stops.spokenLines', {
    stopType: t(`transit.stopType.${mode}`),
    lines: formatList(names, t),
  });
}

/** Example: "Alder & 5th, 60 meters, Toward Central, bus stop for 6 and 14". */
export function formatSpokenStop(
  stop: TransitStop,
  context: FormatContext
): string {
  return [
    stop.name,
    formatSpokenDistance(stop.distanceM, context),
    formatStopDirection(stop, context),
    formatSpokenLines(stop, context),
  ].join(', ');
}
