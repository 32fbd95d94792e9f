import { getDistanceM } from '@shoreline/shared';
import { isDeepStrictEqual } from 'node:util';
import type { StopRecord } from '../../../db/tables/feedRecords';
import { DAY_SEC } from '../serviceDays';
import type { GtfsArchive, GtfsTable } from './GtfsArchive';
import { STOP_TIMES_FILE } from './readStopTimes';
import { BLANK_TIME, type StopTime } from './StopTimeStore';

function hasTime(stopTime: StopTime): boolean {
  return stopTime.arrivalSec !== BLANK_TIME;
}

/** Returns null when two different rows have one `stop_sequence`. */
function removeRepeatedRows(stopTimes: StopTime[], archive: GtfsArchive) {
  const uniqueRows: StopTime[] = [];
  for (const stopTime of stopTimes) {
    const { lineNumber, stopSequence } = stopTime;
    const previous = uniqueRows.at(-1);
    if (previous?.stopSequence !== stopSequence) {
      uniqueRows.push(stopTime);
    } else if (!isDeepStrictEqual({ ...previous, lineNumber }, stopTime)) {
      archive.addInvalidRow(
        STOP_TIMES_FILE.name,
        lineNumber,
        `duplicate stop_sequence ${stopSequence}, first used on line ${previous.lineNumber}`
      );
      return null;
    }
  }
  return uniqueRows;
}

/** The vehicle still stops at an invalid stop, so the next call records the omission. */
function removeInvalidStops(stopTimes: StopTime[], invalidIds: Set<string>) {
  return stopTimes.flatMap((stopTime, index) => {
    if (invalidIds.has(stopTime.stopId)) return [];
    return invalidIds.has(stopTimes[index - 1]?.stopId)
      ? { ...stopTime, followsOmittedCall: true }
      : stopTime;
  });
}

/** A blank time can be interpolated only between two timed calls. */
function removeUntimedEnds(stopTimes: StopTime[], archive: GtfsArchive) {
  const firstIndex = stopTimes.findIndex(hasTime);
  const lastIndex = stopTimes.findLastIndex(hasTime);
  return stopTimes.filter(({ lineNumber }, index) => {
    if (index >= firstIndex && index <= lastIndex) return true;
    archive.addWarning(
      STOP_TIMES_FILE.name,
      lineNumber,
      'a call at the start or end of a trip has no time and is omitted'
    );
    return false;
  });
}

/** Some feeds write 00:10:00 for 24:10:00. */
function unwrapTime(timeSec: number, previousSec: number): number {
  return previousSec - timeSec > DAY_SEC / 2 ? timeSec + DAY_SEC : timeSec;
}

function makeTimesMonotonic(stopTimes: StopTime[], archive: GtfsArchive): void {
  let previousSec = 0;
  for (const stopTime of stopTimes.filter(hasTime)) {
    const arrivalSec = unwrapTime(stopTime.arrivalSec, previousSec);
    const departureSec = unwrapTime(stopTime.departureSec, arrivalSec);
    if (arrivalSec < previousSec || departureSec < arrivalSec) {
      archive.addWarning(
        STOP_TIMES_FILE.name,
        stopTime.lineNumber,
        "a time precedes the trip's previous time, which replaces it"
      );
    }
    stopTime.arrivalSec = Math.max(arrivalSec, previousSec);
    stopTime.departureSec = Math.max(departureSec, stopTime.arrivalSec);
    previousSec = stopTime.departureSec;
  }
}

/** Sets the times between the two ends of `span` in proportion to the distance between its stops. */
function interpolateSpan(
  span: StopTime[],
  stopById: Map<string, StopRecord>
): void {
  const stops = span.flatMap(({ stopId }) => stopById.get(stopId) ?? []);
  const lastIndex = span.length - 1;
  const offsetsM = [0];
  for (let index = 0; index < lastIndex; index++) {
    offsetsM.push(
      offsetsM[index] + getDistanceM(stops[index], stops[index + 1])
    );
  }
  const lengthM = offsetsM[lastIndex];
  const startSec = span[0].departureSec;
  const durationSec = span[lastIndex].arrivalSec - startSec;
  for (let index = 1; index < lastIndex; index++) {
    const fraction =
      lengthM > 0 ? offsetsM[index] / lengthM : index / lastIndex;
    const timeSec = startSec + Math.round(durationSec * fraction);
    span[index].arrivalSec = timeSec;
    span[index].departureSec = timeSec;
  }
}

/** Returns the calls of one trip with unique sequences and complete, non-decreasing times, or null when its rows conflict. */
export function normalizeStopTimes(
  sortedRows: StopTime[],
  stops: GtfsTable<StopRecord>,
  archive: GtfsArchive
): StopTime[] | null {
  const uniqueRows = removeRepeatedRows(sortedRows, archive);
  if (!uniqueRows) return null;
  const stopTimes = removeUntimedEnds(
    removeInvalidStops(uniqueRows, stops.invalidIds),
    archive
  );
  makeTimesMonotonic(stopTimes, archive);
  let spanStartIndex = 0;
  stopTimes.forEach((stopTime, index) => {
    if (!hasTime(stopTime)) return;
    if (index - spanStartIndex > 1) {
      interpolateSpan(
        stopTimes.slice(spanStartIndex, index + 1),
        stops.recordById
      );
    }
    spanStartIndex = index;
  });
  return stopTimes;
}
