// Queries with a location qualifier: "pharmacy on Main Street", "coffee near the station".

import type { Coordinates } from '@shoreline/shared';
import { createRadiusSearch } from '../../regions/spatialIndex';
import { unpackPoints } from '../packedPoints';
import type { PlaceEntry } from '../types';
import { MatchTier } from './matchDocument';
import { findNameMatches } from './searchNames';
import {
  createOutcome,
  NO_RESULTS,
  selectBestOutcome,
  type SearchContext,
  type SearchOutcome,
} from './searchResults';
import { findStreets } from './searchStreets';

const STREET_RADIUS_M = 60;
const LANDMARK_RADIUS_M = 400;
/** A phrase that matches more places than this does not identify a landmark. */
const MAX_LANDMARK_COUNT = 20;
const MAX_STREET_WORD_COUNT = 3;

const PREPOSITION_PATTERN =
  /^(.+?) (?:near|on|at|in|by|opposite|next to|close to) (.+)$/;

type Landmark = Coordinates & Partial<Pick<PlaceEntry, 'streetPoints'>>;

function selectNear(
  entries: PlaceEntry[],
  points: Coordinates[],
  radiusM: number
): PlaceEntry[] {
  const findPoints = createRadiusSearch(points);
  return entries.filter(entry => findPoints(entry, radiusM).length > 0);
}

export function searchAround(
  context: SearchContext,
  placeText: string,
  landmarks: { tier: number; entries: Landmark[] }
): SearchOutcome {
  if (
    landmarks.tier > MatchTier.wholeWithTypo ||
    landmarks.entries.length > MAX_LANDMARK_COUNT
  )
    return NO_RESULTS;
  const { tier, entries } = findNameMatches(context.index, placeText);
  const streetPoints = landmarks.entries.flatMap(landmark =>
    unpackPoints(landmark.streetPoints)
  );
  const places = entries.filter(({ category }) => category !== 'street');
  const nearEntries =
    streetPoints.length > 0
      ? selectNear(places, streetPoints, STREET_RADIUS_M)
      : selectNear(places, landmarks.entries, LANDMARK_RADIUS_M);
  return createOutcome(Math.max(tier, landmarks.tier), [nearEntries], context);
}

function searchAlongStreet(
  context: SearchContext,
  placeText: string,
  streetText: string
): SearchOutcome {
  const { tier, streets } = findStreets(context.index, streetText);
  return searchAround(context, placeText, { tier, entries: streets });
}

export function searchNearLandmark(
  context: SearchContext,
  text: string
): SearchOutcome {
  const [, placeText, landmarkText] = PREPOSITION_PATTERN.exec(text) ?? [];
  if (placeText) {
    return selectBestOutcome([
      searchAlongStreet(context, placeText, landmarkText),
      searchAround(
        context,
        placeText,
        findNameMatches(context.index, landmarkText)
      ),
    ]);
  }
  // Without a preposition, the last words can still be a street: "Starbucks Main Street".
  const words = text.split(' ');
  const outcomes = [];
  for (
    let wordCount = Math.min(MAX_STREET_WORD_COUNT, words.length - 1);
    wordCount > 0;
    wordCount--
  ) {
    outcomes.push(
      searchAlongStreet(
        context,
        words.slice(0, -wordCount).join(' '),
        words.slice(-wordCount).join(' ')
      )
    );
  }
  return selectBestOutcome(
    outcomes.filter(({ tier }) => tier <= MatchTier.words)
  );
}
