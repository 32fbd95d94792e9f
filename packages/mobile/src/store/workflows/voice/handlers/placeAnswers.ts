// Answers that say where places are.

import type { Place } from '@shoreline/shared';
import {
  formatNearbyPlaceDetails,
  formatPlaceAnnouncement,
} from '../../../../domain/explore/formatNearbyPlace';
import { locatePlace } from '../../../../domain/explore/nearbyPlaces';
import { formatOpeningState } from '../../../../domain/places/formatHours';
import { getDistinctAddress } from '../../../../domain/places/formatPlaces';
import { findPeriod } from '../../../../domain/places/openingStatus';
import type { ListedPlace } from '../../../../domain/places/types';
import { joinSentences } from '../../../../domain/speech/speechText';
import type {
  Answer,
  Choice,
  VoiceRequest,
} from '../../../../domain/voice/types';
import { selectHeadingDeg, selectIsOnline } from '../../../core/device/slice';
import { requireFix, type Turn } from '../turn';

interface ListOptions {
  /** The origin of distances and directions. By default, the user's position. */
  center?: Place;
  /** Every place states whether it is open. Otherwise only a closed place does. */
  isOpenNow?: boolean;
}

export async function listPlaceChoices(
  places: ListedPlace[],
  createRequest: (place: Place) => VoiceRequest,
  turn: Turn,
  { center, isOpenNow }: ListOptions = {}
): Promise<Choice[]> {
  const origin = center ?? (await requireFix(turn));
  const headingDeg = center ? null : selectHeadingDeg(turn.getState());
  return places.map(place => {
    const nearbyPlace = locatePlace(place, origin);
    const hasDuplicateName = places.some(
      other => other !== place && other.name === place.name
    );
    const period = findPeriod(place.schedule, turn.getWallTimeMs());
    const status =
      isOpenNow || period?.state === 'closed'
        ? formatOpeningState(period, turn.format)
        : undefined;
    return {
      title: place.name,
      point: place,
      subtitle: formatNearbyPlaceDetails(
        nearbyPlace,
        headingDeg,
        turn.format,
        status
      ),
      spokenText: joinSentences([
        // An answer has the distance at every verbosity.
        formatPlaceAnnouncement(nearbyPlace, headingDeg, {
          ...turn.format,
          verbosity: 'normal',
        }),
        hasDuplicateName && getDistinctAddress(place),
        status,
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
  places: ListedPlace[],
  turn: Turn,
  options: ListOptions = {}
): Promise<Answer> {
  const { getState, t } = turn;
  const { center } = options;
  const choices = await listPlaceChoices(
    places,
    createRouteRequest,
    turn,
    options
  );
  const introduction = center
    ? t('voice.places.measuredFrom', { name: center.name })
    : '';
  if (choices.length > 1)
    return {
      text: introduction,
      choices,
      center,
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
