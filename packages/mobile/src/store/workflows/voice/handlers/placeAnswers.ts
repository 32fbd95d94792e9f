// Answers that say where places are.

import type { Place } from '@shoreline/shared';
import {
  formatNearbyPlaceDetails,
  formatPlaceAnnouncement,
} from '../../../../domain/explore/formatNearbyPlace';
import { locatePlace } from '../../../../domain/explore/nearbyPlaces';
import { getDistinctAddress } from '../../../../domain/places/formatPlaces';
import { joinSentences } from '../../../../domain/speech/speechText';
import type {
  Answer,
  Choice,
  VoiceRequest,
} from '../../../../domain/voice/types';
import { selectHeadingDeg, selectIsOnline } from '../../../core/device/slice';
import { requireFix, type Turn } from '../turn';

/** Distances and directions are from `center`, or from the user when there is none. */
export async function listPlaceChoices(
  places: Place[],
  createRequest: (place: Place) => VoiceRequest,
  turn: Turn,
  center?: Place
): Promise<Choice[]> {
  const origin = center ?? (await requireFix(turn));
  const headingDeg = center ? null : selectHeadingDeg(turn.getState());
  return places.map(place => {
    const nearbyPlace = locatePlace(place, origin);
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
      request: createRequest(place),
    };
  });
}

export function createRouteRequest(place: Place): VoiceRequest {
  return { intent: 'navigate_to', slots: {}, place };
}

/** Says where each of the non-empty `places` is. */
export async function describePlaces(
  places: Place[],
  turn: Turn,
  center?: Place
): Promise<Answer> {
  const { getState, t } = turn;
  const choices = await listPlaceChoices(
    places,
    createRouteRequest,
    turn,
    center
  );
  const introduction = center
    ? t('voice.places.measuredFrom', { name: center.name })
    : '';
  if (choices.length > 1)
    return {
      text: introduction,
      choices,
      isPlaceList: true,
      followUpPhrase: t('voice.followUps.choose'),
    };
  return {
    title: places[0].name,
    place: places[0],
    text: joinSentences([
      introduction,
      choices[0].spokenText,
      t('voice.places.straightLine'),
    ]),
    followUpPhrase: selectIsOnline(getState())
      ? t('voice.followUps.goThere')
      : undefined,
  };
}

export function prependText(text: string | null, answer: Answer): Answer {
  return { ...answer, text: joinSentences([text, answer.text]) };
}
