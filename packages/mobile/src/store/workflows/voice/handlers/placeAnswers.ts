// Finding and listing places, for the handlers that take a place by name.

import type { Place, VoiceSlots } from '@shoreline/shared';
import {
  formatNearbyPlaceDetails,
  formatPlaceAnnouncement,
} from '../../../../domain/explore/formatNearbyPlace';
import { locatePlace } from '../../../../domain/explore/nearbyPlaces';
import {
  formatHouseNumberNotice,
  getDistinctAddress,
} from '../../../../domain/places/formatPlaces';
import { toDestination } from '../../../../domain/savedPlaces/destinations';
import { joinSentences } from '../../../../domain/speech/speechText';
import {
  filterSearchResults,
  findPersonalLabel,
  findSavedPlaces,
} from '../../../../domain/voice/destinations';
import type {
  Answer,
  Choice,
  VoiceRequest,
} from '../../../../domain/voice/types';
import { selectHeadingDeg } from '../../../core/device/slice';
import { selectSavedPlaces } from '../../../features/savedPlaces/slice';
import { searchPlaces } from '../../../features/search/thunks';
import { requireData, requireFix, updateDialogue, type Turn } from '../turn';

interface PlaceMatches {
  places: Place[];
  /** Reports a house number that is not mapped. */
  notice: string | null;
}

/** Saved labels win over search, unless the nearest was asked for. */
export async function findPlaces(
  name: string,
  { isNearest }: VoiceSlots,
  turn: Turn
): Promise<PlaceMatches> {
  const savedPlaces = isNearest
    ? []
    : findSavedPlaces(selectSavedPlaces(turn.getState()), name);
  if (savedPlaces.length > 0 || findPersonalLabel(name))
    return { places: savedPlaces.map(toDestination), notice: null };

  const response = await requireData(turn, searchPlaces(name));
  return {
    places: filterSearchResults(response.places, name),
    notice: formatHouseNumberNotice(response, turn.format),
  };
}

export function describeMissingPlace(name: string, { t }: Turn): Answer {
  const label = findPersonalLabel(name);
  return {
    failure: 'unavailable',
    text: label
      ? t(`voice.places.unsaved.${label}`)
      : t('voice.places.notFound', { name }),
  };
}

/** Each choice runs `request` on its place. */
async function listPlaceChoices(
  places: Place[],
  request: VoiceRequest,
  turn: Turn
): Promise<Choice[]> {
  const fix = await requireFix(turn);
  const headingDeg = selectHeadingDeg(turn.getState());
  return places.map(place => {
    const nearbyPlace = locatePlace(place, fix);
    const hasDuplicateName = places.some(
      other => other !== place && other.name === place.name
    );
    return {
      title: place.name,
      subtitle: formatNearbyPlaceDetails(nearbyPlace, headingDeg, turn.format),
      spokenText: joinSentences([
        // An answer has the distance at every verbosity.
        formatPlaceAnnouncement(nearbyPlace, headingDeg, {
          ...turn.format,
          verbosity: 'normal',
        }),
        hasDuplicateName && getDistinctAddress(place),
      ]),
      request: { ...request, place },
    };
  });
}

/** Says where each of the non-empty `places` is. "There" then means the first. */
export async function describePlaces(
  places: Place[],
  turn: Turn,
  introduction: string | null = null
): Promise<Answer> {
  const choices = await listPlaceChoices(
    places,
    { intent: 'navigate_to', slots: {} },
    turn
  );
  turn.dispatch(updateDialogue({ place: places[0] }));
  return choices.length === 1
    ? {
        title: places[0].name,
        text: joinSentences([introduction, choices[0].spokenText]),
        followUpPhrase: turn.t('voice.followUps.goThere'),
      }
    : {
        text: joinSentences([introduction]),
        choices,
        followUpPhrase: turn.t('voice.followUps.choose'),
      };
}

export async function askWhichPlace(
  { places, notice }: PlaceMatches,
  request: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  return {
    text: joinSentences([
      notice,
      turn.t('voice.places.matchCount', { count: places.length }),
    ]),
    choices: await listPlaceChoices(places, request, turn),
    question: { text: turn.t('voice.choices.whichOne') },
  };
}
