import { MAX_NEARBY_RADIUS_M } from '@shoreline/shared';
import { isAmbiguousDestination } from '../../../domain/voice/destinations';
import { joinSentences } from '../../../domain/voice/formatAnswer';
import type { Answer, VoiceRequest } from '../../../domain/voice/types';
import { fetchNearbyPlaces } from '../../../services/places';
import { loadNearbyPlaces } from '../../explore/thunks';
import {
  requireData,
  requireFix,
  waitForResult,
  type IntentHandlers,
  type Turn,
} from '../turn';
import {
  askWhichPlace,
  describeMissingPlace,
  describePlaces,
  findPlaces,
} from './placeAnswers';
import { offerRoutes } from './routes';

function askForDestination({ t }: Turn): Answer {
  return {
    text: '',
    question: {
      text: t('voice.places.whereTo'),
      dictation: {
        request: { intent: 'navigate_to', slots: {} },
        slotName: 'destination',
      },
    },
  };
}

async function navigateToPlace(
  { place, slots }: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const { destination, mode } = slots;
  if (place) return offerRoutes(place, slots, turn);
  if (!destination) {
    const isReference = slots.value !== 'new' && slots.ordinal === undefined;
    return turn.dialogue.place && isReference
      ? offerRoutes(turn.dialogue.place, slots, turn)
      : askForDestination(turn);
  }

  const { places, notice } = await findPlaces(destination, slots, turn);
  if (places.length === 0)
    return {
      ...askForDestination(turn),
      text: describeMissingPlace(destination, turn).text,
    };
  if (isAmbiguousDestination(places, destination))
    return askWhichPlace(
      { places, notice },
      { intent: 'navigate_to', slots: { mode } },
      turn
    );
  const answer = await offerRoutes(places[0], slots, turn);
  return { ...answer, text: joinSentences([notice, answer.text]) };
}

async function describeSurroundings(turn: Turn): Promise<Answer> {
  const nearbyPlaces = await requireData(turn, loadNearbyPlaces());
  if (nearbyPlaces.length > 0)
    return describePlaces(
      nearbyPlaces,
      turn,
      turn.t('voice.places.nearbyCount', { count: nearbyPlaces.length })
    );

  const distantPlaces = await waitForResult(
    turn,
    fetchNearbyPlaces(turn.http, await requireFix(turn), MAX_NEARBY_RADIUS_M)
  );
  return distantPlaces.length > 0
    ? describePlaces(distantPlaces, turn)
    : { text: turn.t('voice.places.noneNearby') };
}

async function describeNearbyPlaces(
  { slots }: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  if (!slots.query) return describeSurroundings(turn);
  const { places, notice } = await findPlaces(slots.query, slots, turn);
  return places.length > 0
    ? describePlaces(places, turn, notice)
    : describeMissingPlace(slots.query, turn);
}

export const placeHandlers = {
  navigate_to: navigateToPlace,
  nearby: describeNearbyPlaces,
} satisfies IntentHandlers;
