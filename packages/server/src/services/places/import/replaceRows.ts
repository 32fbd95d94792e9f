import type { PlaceTables } from '../../../db/tables/places';
import type { CopyRow, ImportContext } from '../../regions/types';

type TableName = keyof PlaceTables;
type Row<Name extends TableName> = Omit<PlaceTables[Name], 'region_id'>;

const COLUMN_NAMES_BY_TABLE: {
  [Name in TableName]: (keyof Row<Name> & string)[];
} = {
  places: [
    'id',
    'name',
    'category',
    'lat',
    'lon',
    'address',
    'street',
    'locality',
    'alternative_names',
    'keywords',
    'is_named',
    'is_notable',
    'entrances',
    'street_polyline',
    'site_type',
    'outline_polylines',
    'opening_hours',
    'phone',
    'website',
  ],
  addresses: [
    'id',
    'name',
    'street',
    'house_number',
    'min_number',
    'max_number',
    'locality',
    'lat',
    'lon',
    'entrances',
  ],
  address_ranges: [
    'street',
    'is_number_first',
    'min_number',
    'max_number',
    'number_step',
    'locality',
    'polyline',
  ],
  localities: ['name'],
};

/** An array is the value of a jsonb column. */
function toCopyValue(value: unknown): CopyRow[number] {
  return Array.isArray(value)
    ? JSON.stringify(value)
    : (value as CopyRow[number]);
}

/** Replaces the region's rows in `tableName`, and returns the new row count. */
export async function replaceRows<Name extends TableName>(
  { db, regionId, copyRows }: ImportContext,
  tableName: Name,
  rows: Iterable<Row<Name>>
): Promise<number> {
  const columnNames: (keyof Row<Name> & string)[] =
    COLUMN_NAMES_BY_TABLE[tableName];
  let rowCount = 0;
  function* generateCopyRows(): Iterable<CopyRow> {
    for (const row of rows) {
      rowCount++;
      yield [regionId, ...columnNames.map(name => toCopyValue(row[name]))];
    }
  }
  await db
    .deleteFrom<TableName>(tableName)
    .where('region_id', '=', regionId)
    .execute();
  await copyRows(tableName, ['region_id', ...columnNames], generateCopyRows());
  return rowCount;
}
