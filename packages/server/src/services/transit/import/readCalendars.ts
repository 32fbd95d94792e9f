import type { CalendarRecord } from '../../../db/tables/feedRecords';
import { RegionImportError } from '../../regions/types';
import { createCalendar } from '../serviceDays';
import type { GtfsArchive } from './GtfsArchive';
import type { GtfsRow } from './GtfsRow';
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
  isOptional: true,
};
const CALENDAR_DATES_FILE: GtfsFile = {
  name: 'calendar_dates.txt',
  requiredColumns: ['service_id', 'date', 'exception_type'],
  isOptional: true,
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

export async function readCalendars(
  archive: GtfsArchive
): Promise<Map<string, CalendarRecord>> {
  const calendarById = await archive.readRecords(CALENDAR_FILE, parseCalendar);
  await archive.readRows(CALENDAR_DATES_FILE, row => {
    const id = row.getRequiredText('service_id');
    const calendar = calendarById.get(id) ?? createCalendar(id, []);
    calendarById.set(id, calendar);
    const exceptionType = row.getInteger(
      'exception_type',
      ADDED_EXCEPTION_TYPE,
      REMOVED_EXCEPTION_TYPE
    );
    const days =
      exceptionType === ADDED_EXCEPTION_TYPE
        ? calendar.addedDays
        : calendar.removedDays;
    days.push(row.getDay('date'));
  });
  if (calendarById.size === 0) {
    throw new RegionImportError(
      'calendar.txt and calendar_dates.txt are both missing or empty'
    );
  }
  return calendarById;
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
