import { getNameKey } from '@shoreline/shared';
import { group } from 'd3-array';
import type { AddressRow } from '../../../db/tables/places';
import { listCoveredNumbers, normalizeAddressText } from '../houseNumbers';
import { createAddressEntry } from '../placeEntries';
import { listAddressesByNumber } from '../placeQueries';
import type { PlaceEntry } from '../types';
import { interpolateAddress } from './interpolateAddress';
import { selectInLocality } from './localities';
import { MatchTier } from './matchDocument';
import { parseAddress, type ParsedAddress } from './parseAddress';
import type { QueryVariant } from './queryVariants';
import {
  createOutcome,
  NO_RESULTS,
  type SearchContext,
  type SearchOutcome,
} from './searchResults';
import { findStreets } from './searchStreets';

/** Text that matches more street names than this is unfinished. */
const MAX_ESTIMATED_STREET_COUNT = 4;

/** Prefers the exact house number. Without it, "12" finds "12A" and "10-14", and "12A" finds "12". */
function selectHouses(
  sameStreetRows: AddressRow[],
  { number, houseNumber }: ParsedAddress
): AddressRow[] {
  const withoutUnit = houseNumber.split('-')[0];
  for (const text of [houseNumber, withoutUnit, String(number)]) {
    const expectedText = normalizeAddressText(text);
    const exactRows = sameStreetRows.filter(
      row => normalizeAddressText(row.house_number) === expectedText
    );
    if (exactRows.length > 0) return exactRows;
  }
  return sameStreetRows.filter(row =>
    listCoveredNumbers(row.house_number).includes(number)
  );
}

async function findHouses(
  { db, index }: SearchContext,
  spellings: string[],
  address: ParsedAddress
): Promise<AddressRow[]> {
  const rows = await listAddressesByNumber(
    db,
    index.regionId,
    spellings,
    address.number
  );
  const rowsByStreet = group(
    rows,
    ({ street, locality }) => `${street}\n${locality}`
  );
  return [...rowsByStreet.values()].flatMap(streetRows =>
    selectHouses(streetRows, address)
  );
}

/** Without a house numbered "4/12", returns both 4 and 12. */
async function findHousesOfEitherNumber(
  context: SearchContext,
  spellings: string[],
  address: ParsedAddress
): Promise<AddressRow[]> {
  const { lastNumber, houseNumber } = address;
  const rows = await findHouses(context, spellings, address);
  const isExact = rows.some(
    row =>
      normalizeAddressText(row.house_number) ===
      normalizeAddressText(houseNumber)
  );
  if (isExact || lastNumber === undefined) return rows;
  const lastAddress = {
    ...address,
    number: lastNumber,
    houseNumber: String(lastNumber),
  };
  return [...rows, ...(await findHouses(context, spellings, lastAddress))];
}

async function estimateHouses(
  { db, index }: SearchContext,
  spellings: string[],
  { number }: ParsedAddress
): Promise<PlaceEntry[]> {
  const spellingsByStreet = group(spellings, getNameKey);
  if (spellingsByStreet.size > MAX_ESTIMATED_STREET_COUNT) return [];
  const estimates = await Promise.all(
    [...spellingsByStreet.values()].map(streetSpellings =>
      interpolateAddress(db, index.regionId, streetSpellings, number)
    )
  );
  return estimates.flat();
}

export async function searchAddresses(
  context: SearchContext,
  { text, localities }: Pick<QueryVariant, 'text' | 'localities'>
): Promise<SearchOutcome> {
  const [bestParse] = parseAddress(text)
    .map(address => ({
      address,
      ...findStreets(context.index, address.streetText),
    }))
    .sort((first, second) => first.tier - second.tier);
  if (!bestParse || bestParse.tier === MatchTier.none) return NO_RESULTS;
  const { address, tier, addressSpellings } = bestParse;
  const localityText = localities.join(' ');
  const selectLocal = (entries: PlaceEntry[]) =>
    selectInLocality(context.index, entries, localityText);

  const rows = await findHousesOfEitherNumber(
    context,
    addressSpellings,
    address
  );
  const houses = rows.map(createAddressEntry);
  const localHouses = selectLocal(houses);
  if (localHouses.length > 0)
    return createOutcome(tier, [localHouses], context);

  // A name that contains every word, such as "Pier 4 Cafe", ranks above an inexact address.
  const inexactTier = Math.max(tier, MatchTier.prefixes);
  function createInexactOutcome(
    entries: PlaceEntry[],
    fallback = entries
  ): SearchOutcome {
    const localEntries = selectLocal(entries);
    return localEntries.length > 0
      ? createOutcome(inexactTier, [localEntries], context)
      : {
          ...createOutcome(inexactTier, [fallback], context),
          unmatchedLocality: localityText,
        };
  }
  const estimates = await estimateHouses(context, addressSpellings, address);
  if (houses.length > 0) return createInexactOutcome(estimates, houses);
  if (estimates.length > 0) return createInexactOutcome(estimates);
  if (bestParse.streets.length === 0) return NO_RESULTS;
  return {
    ...createInexactOutcome(bestParse.streets),
    unmatchedHouseNumber: address.houseNumber,
  };
}
