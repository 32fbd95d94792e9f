import { normalizeSearchText } from '@shoreline/shared';
import type { PlaceTables } from '../../../db/tables/places';
import type { OsmElement, OsmGeometry } from '../../osm/types';
import type {
  CopyRow,
  ImportContext,
  ImportSummary,
} from '../../regions/types';
import { buildAddressRows } from './buildAddressRows';
import { buildPlaceRows } from './buildPlaceRows';
import { buildStreetRows } from './buildStreetRows';
import { resolveObject } from './mappedObject';
import { createPlaceCollector, type PlaceElements } from './placeElements';
import { createPlaceLookups } from './placeLookups';
import { cleanName } from './placeNames';

const STAGE_NAME = 'Importing places and addresses';

/** Array values are written as JSON. */
async function replaceRows<TableName extends keyof PlaceTables>(
  { db, regionId, copyRows }: ImportContext,
  tableName: TableName,
  rows: Omit<PlaceTables[TableName], 'region_id'>[]
): Promise<void> {
  await db
    .deleteFrom<keyof PlaceTables>(tableName)
    .where('region_id', '=', regionId)
    .execute();
  if (rows.length === 0) return;
  const columnNames = Object.keys(rows[0]);
  function* listCopyRows(): Iterable<CopyRow> {
    for (const row of rows as Record<string, CopyRow[number] | unknown[]>[]) {
      const values = columnNames.map(columnName => row[columnName]);
      yield [
        regionId,
        ...values.map(value =>
          Array.isArray(value) ? JSON.stringify(value) : value
        ),
      ];
    }
  }
  await copyRows(tableName, ['region_id', ...columnNames], listCopyRows());
}

async function importPlaces(
  context: ImportContext,
  elements: PlaceElements,
  geometry: OsmGeometry
): Promise<ImportSummary> {
  const resolveObjects = (elementList: OsmElement[]) =>
    elementList.flatMap(element => resolveObject(element, geometry) ?? []);

  context.reportProgress(STAGE_NAME, 0);
  const places = resolveObjects(elements.places);
  const addresses = resolveObjects(elements.addresses);
  const lookups = createPlaceLookups(elements, { places, addresses }, geometry);
  const placeRows = buildPlaceRows(places, lookups);
  const streetRows = buildStreetRows(
    resolveObjects(elements.streets),
    lookups,
    geometry
  );
  await replaceRows(context, 'places', [...placeRows, ...streetRows]);

  context.reportProgress(STAGE_NAME, 0.5);
  const addressRows = buildAddressRows(addresses, lookups);
  await replaceRows(context, 'addresses', addressRows);
  const localityNames = new Set(
    [...elements.localityNames].map(name =>
      normalizeSearchText(cleanName(name))
    )
  );
  await replaceRows(
    context,
    'localities',
    [...localityNames].map(name => ({ name }))
  );

  context.reportProgress(STAGE_NAME, 1);
  return {
    countByLabel: {
      places: placeRows.length,
      'named streets': streetRows.length,
      addresses: addressRows.length,
    },
    warnings:
      placeRows.length === 0
        ? [
            'The OSM file has no named places. Check that it was not filtered to highways.',
          ]
        : [],
  };
}

export function createPlaceImporter() {
  const { elements, ...collector } = createPlaceCollector();
  return {
    ...collector,
    importPlaces: (context: ImportContext, geometry: OsmGeometry) =>
      importPlaces(context, elements, geometry),
  };
}
