// The agency's names and codes, for sentences that are both shown and spoken.

import {
  expandAbbreviations,
  getSpokenHeadsign,
  getSpokenStopName,
  type FormatContext,
} from '@shoreline/shared';

export function formatStopName(
  stop: { name: string; spokenName?: string },
  { isWritten }: FormatContext
): string {
  return isWritten ? stop.name : getSpokenStopName(stop);
}

export function formatHeadsign(
  service: { headsign: string; spokenHeadsign?: string },
  { isWritten }: FormatContext
): string {
  return isWritten ? service.headsign : getSpokenHeadsign(service);
}

/** For the text of a sign, or the name of an entrance. */
export function formatSign(text: string, { isWritten }: FormatContext): string {
  return isWritten ? text : expandAbbreviations(text.replaceAll('|', ','));
}

/** A code is read character by character, not as a quantity. */
export function formatStopCode(
  code: string,
  { isWritten }: FormatContext
): string {
  return isWritten ? code : [...code].join(' ');
}
