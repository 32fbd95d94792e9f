import { normalizeSearchText } from '@shoreline/shared';
import type { OsmElement, OsmGeometry } from '../../osm/types';
import type { ImportContext, ImportSummary } from '../../regions/types';
import { buildAddressRangeRows } from './buildAddressRangeRows';
import { buildAddressRows } from './buildAddressRows';
import { buildPlaceRows } from './buildPlaceRows';
import { buildStreetRows } from './buildStreetRows';
import { resolveObject, resolveObjectList } from './mappedObject';
import { createPlaceCollector, type PlaceElements } from './placeElements';
import { createPlaceLookups } from './placeLookups';
import { cleanName } from './placeNames';
import { replaceRows } from './replaceRows';

const STAGE_NAME = 'Importing places and addresses';

async function importPlaces(
  context: ImportContext,
  elements: PlaceElements,
  geometry: OsmGeometry
): Promise<ImportSummary> {
  const resolveObjects = (elementList: OsmElement[]) =>
    elementList.flatMap(element => resolveObject(element, geometry) ?? []);

  context.reportProgress(STAGE_NAME, 0);
  const places = resolveObjects(elements.places);
  const addresses = resolveObjectList(elements.addresses, geometry);
  const lookups = createPlaceLookups(elements, { places, addresses }, geometry);
  const placeRows = buildPlaceRows(places, lookups);
  function* generateRows() {
    yield* placeRows;
    yield* buildStreetRows(resolveObjects(elements.streets), lookups, geometry);
  }
  const rowCount = await replaceRows(context, 'places', generateRows());

  context.reportProgress(STAGE_NAME, 0.5);
  const addressCount = await replaceRows(
    context,
    'addresses',
    buildAddressRows(addresses, lookups)
  );
  await replaceRows(
    context,
    'address_ranges',
    buildAddressRangeRows(
      elements.interpolationWays,
      addresses,
      lookups,
      geometry
    )
  );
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
      'named streets': rowCount - placeRows.length,
      addresses: addressCount,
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
