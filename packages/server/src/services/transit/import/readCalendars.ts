import type { CalendarRecord } from '../../../db/tables/feedRecords';
import { RegionImportError } from '../../regions/types';
import { createCalendar } from '../serviceDays';
import type { GtfsArchive, GtfsTable } from './GtfsArchive';
import type { GtfsRow } from './GtfsRow';
import { enforceLossLimit } from './lossLimit';
import type { GtfsFile } from './parseRows';

const WEEKDAY_COLUMNS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];
const CALENDAR_FILE: GtfsFile = {
  name: 'calendar.txt',
  requiredColumns: ['service_id', ...WEEKDAY_COLUMNS, 'start_date', 'end_date'],
  presence: 'optional',
};
const CALENDAR_DATES_FILE: GtfsFile = {
  name: 'calendar_dates.txt',
  requiredColumns: ['service_id', 'date', 'exception_type'],
  presence: 'optional',
};
const FEED_INFO_FILE: GtfsFile = {
  name: 'feed_info.txt',
  requiredColumns: [],
  presence: 'supplementary',
};
const ADDED_EXCEPTION_TYPE = 1;
const REMOVED_EXCEPTION_TYPE = 2;

function parseCalendar(row: GtfsRow): CalendarRecord {
  return {
    ...createCalendar(row.getRequiredText('service_id'), []),
    weekdayMask: WEEKDAY_COLUMNS.reduce(
      (mask, column, index) => mask | (row.getInteger(column, 0, 1) << index),
      0
    ),
    startDay: row.getDay('start_date'),
    endDay: row.getDay('end_date'),
  };
}

function addException(
  calendarById: Map<string, CalendarRecord>,
  row: GtfsRow
): void {
  const id = row.getRequiredText('service_id');
  const day = row.getDay('date');
  const exceptionType = row.getInteger(
    'exception_type',
    ADDED_EXCEPTION_TYPE,
    REMOVED_EXCEPTION_TYPE
  );
  const calendar = calendarById.get(id) ?? createCalendar(id, []);
  calendarById.set(id, calendar);
  if (exceptionType === ADDED_EXCEPTION_TYPE) calendar.addedDays.push(day);
  else calendar.removedDays.push(day);
}

export async function readCalendars(
  archive: GtfsArchive
): Promise<GtfsTable<CalendarRecord>> {
  const { recordById, invalidIds } = await archive.readRecords(
    CALENDAR_FILE,
    parseCalendar
  );
  let validCount = 0;
  let invalidCount = 0;
  const incompleteIds = new Set<string>();
  await archive.readRows(
    CALENDAR_DATES_FILE,
    row => {
      addException(recordById, row);
      validCount++;
    },
    row => {
      incompleteIds.add(row.getText('service_id'));
      invalidCount++;
    }
  );
  enforceLossLimit('calendar dates', invalidCount, validCount + invalidCount);
  for (const id of incompleteIds) {
    if (!recordById.has(id)) invalidIds.add(id);
  }
  if (recordById.size === 0) {
    throw new RegionImportError(
      'calendar.txt and calendar_dates.txt are both missing or have no valid row'
    );
  }
  return { recordById, invalidIds };
}

/** Returns `feed_start_date`, before which the publisher does not guarantee a complete timetable. */
export async function readFeedStartDay(
  archive: GtfsArchive
): Promise<number | null> {
  let startDay: number | null = null;
  await archive.readRows(FEED_INFO_FILE, row => {
    if (row.getText('feed_start_date'))
      startDay = row.getDay('feed_start_date');
  });
  return startDay;
}

/** Returns the period that `calendars` cover. */
export function getServicePeriod(calendars: CalendarRecord[]) {
  const days = calendars
    .flatMap(({ weekdayMask, startDay, endDay, addedDays }) =>
      weekdayMask === 0 ? addedDays : [startDay, endDay, ...addedDays]
    )
    .sort((first, second) => first - second);
  if (days.length === 0) {
    throw new RegionImportError(
      'calendar.txt and calendar_dates.txt give no trip a service date'
    );
  }
  return { firstServiceDay: days[0], lastServiceDay: days[days.length - 1] };
}
