import { getSpokenHeadsign, getSpokenStopName } from '@shoreline/shared';
import { joinSentences } from '../../../../domain/speech/speechText';
import { listOfferedPlaces } from '../../../../domain/voice/dialogue';
import { formatSpokenAnswer } from '../../../../domain/voice/formatAnswer';
import { createChoice } from '../../../../domain/voice/menuItems';
import { filterMentionedNames } from '../../../../domain/voice/names';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { selectAddress } from '../../../features/address/slice';
import { selectGuidance } from '../../../features/guidance/slice';
import { selectActiveRide } from '../../../features/ride/slice';
import { askWhichOne } from '../questions';
import { selectLastAnnouncement } from '../slice';
import type { Turn } from '../turn';

/** Returns the names of the places, streets and stops in the last thing that the app said. */
function listHeardNames({ dialogue, getState, t }: Turn): string[] {
  const state = getState();
  const { answer, departures, place } = dialogue;
  const location = selectAddress(state).result?.data;
  const namedItems = [
    ...listOfferedPlaces(answer),
    ...(location?.crossStreets ?? []),
    ...(selectGuidance(state)?.route.steps ?? []),
  ];
  const names = [
    place?.name,
    location?.streetName,
    departures && getSpokenHeadsign(departures.current.departure),
    ...namedItems.map(({ name }) => name),
    ...(selectActiveRide(state)?.trip.calls ?? []).map(getSpokenStopName),
  ];
  return filterMentionedNames(
    names.flatMap(name => name || []),
    selectLastAnnouncement(state) ??
      (answer ? formatSpokenAnswer(answer, t) : '')
  );
}

export function spellName({ place, slots }: VoiceRequest, turn: Turn): Answer {
  const chosenName = slots.label ?? place?.name;
  const names = chosenName ? [chosenName] : listHeardNames(turn);
  if (names.length === 0) return { text: turn.t('voice.nothingToSpell') };
  const choices = names.map(label =>
    createChoice(label, { intent: 'spell', slots: { label } })
  );
  if (choices.length > 1) return askWhichOne(choices, turn);
  const words = names[0].toUpperCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return {
    text: joinSentences([names[0], ...words.map(word => [...word].join(', '))]),
  };
}
