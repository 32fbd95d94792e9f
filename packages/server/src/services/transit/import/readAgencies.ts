import { IANAZone } from 'luxon';
import type { AgencyRecord } from '../../../db/tables/feedRecords';
import { RegionImportError } from '../../regions/types';
import type { GtfsArchive } from './GtfsArchive';
import { GtfsRowError } from './GtfsRow';
import type { GtfsFile } from './parseRows';

const AGENCY_FILE: GtfsFile = {
  name: 'agency.txt',
  requiredColumns: ['agency_name', 'agency_timezone'],
};

/** GTFS requires all agencies of a feed to have one time zone, which applies to every stop time. */
export async function readAgencies(archive: GtfsArchive) {
  const agencies: AgencyRecord[] = [];
  let timeZone = '';
  await archive.readRows(AGENCY_FILE, row => {
    const agencyTimeZone = row.getRequiredText('agency_timezone');
    if (!IANAZone.isValidZone(agencyTimeZone)) {
      throw new GtfsRowError(`unknown agency_timezone "${agencyTimeZone}"`);
    }
    timeZone ||= agencyTimeZone;
    if (agencyTimeZone !== timeZone) {
      archive.addWarning(
        row.fileName,
        row.lineNumber,
        `agency_timezone differs from the first agency's; all times are read in ${timeZone}`
      );
    }
    agencies.push({
      id: row.getText('agency_id'),
      name: row.getName('agency_name'),
      url: row.getText('agency_url'),
      phone: row.getName('agency_phone') || undefined,
    });
  });
  if (agencies.length === 0) {
    throw new RegionImportError('agency.txt has no valid row');
  }
  return { agencies, timeZone };
}
