import { normalizeTranscript, removePoliteness } from './normalizeTranscript';
import { removeMatches, type IntentRule } from './patterns';
import { CANE_RULES } from './rules/cane';
import {
  DIALOGUE_RULES,
  LOOSE_REPEAT_RULES,
  REPEAT_RULES,
  REPLY_RULES,
} from './rules/dialogue';
import { EXPLORE_RULES } from './rules/explore';
import { JOURNEY_RULES, STOP_RULES } from './rules/journey';
import { LOCATION_RULES, LOOSE_LOCATION_RULES } from './rules/location';
import {
  EXPLICIT_NAVIGATION_RULES,
  LOOSE_NAVIGATION_RULES,
} from './rules/navigation';
import { EXPLICIT_PLACE_RULES, LOOSE_PLACE_RULES } from './rules/places';
import { NEED_RULES } from './rules/needs';
import { OUT_OF_SCOPE_RULES } from './rules/outOfScope';
import { ROUTE_RULES } from './rules/routes';
import {
  EXPLICIT_SAVED_PLACE_RULES,
  LOOSE_SAVED_PLACE_RULES,
} from './rules/savedPlaces';
import { SCREEN_RULES } from './rules/screens';
import { SETTING_RULES } from './rules/settings';
import {
  DEPARTURE_RULES,
  LOOSE_DEPARTURE_RULES,
  RIDE_RULES,
} from './rules/transit';
import { MAX_TRANSCRIPT_LENGTH, type VoiceCommand } from './schemas';
import { parseSlots } from './slots';

/** The first match wins. */
const RULES: IntentRule[] = [
  // Commands with a closed vocabulary.
  ...DIALOGUE_RULES,
  ...EXPLORE_RULES,
  ...SCREEN_RULES,
  ...CANE_RULES,
  ...SETTING_RULES,
  ...ROUTE_RULES,
  ...JOURNEY_RULES,
  ...STOP_RULES,
  ...REPEAT_RULES,
  ...LOCATION_RULES,
  // Wording that is unambiguous whatever name follows: "take me to the music school".
  ...RIDE_RULES,
  ...EXPLICIT_SAVED_PLACE_RULES,
  ...EXPLICIT_NAVIGATION_RULES,
  ...EXPLICIT_PLACE_RULES,
  // The remaining wording is also used of other topics: "delete my alarm".
  ...OUT_OF_SCOPE_RULES,
  ...DEPARTURE_RULES,
  ...LOOSE_NAVIGATION_RULES,
  ...LOOSE_DEPARTURE_RULES,
  ...NEED_RULES,
  ...LOOSE_PLACE_RULES,
  ...LOOSE_LOCATION_RULES,
  ...LOOSE_REPEAT_RULES,
  ...LOOSE_SAVED_PLACE_RULES,
];

function matchRules(
  rules: IntentRule[],
  text: string,
  transcript: string
): VoiceCommand | null {
  for (const { intent, pattern, fixedSlots, vocabulary } of rules) {
    const match = pattern.exec(text);
    if (match && (!vocabulary || removeMatches(text, vocabulary) === ''))
      return {
        intent,
        slots: { ...fixedSlots, ...parseSlots(match.groups ?? {}, transcript) },
      };
  }
  return null;
}

/** Matches a request that only names a category: "pharmacy", "I need an ATM". */
function matchCategoryRequest(text: string): VoiceCommand | null {
  const slots = parseSlots({ query: text }, text);
  return slots.category ? { intent: 'nearby', slots } : null;
}

export function parseVoiceCommand(fullTranscript: string): VoiceCommand {
  // A ligature can expand to 18 characters, so the length limit applies after expansion.
  const transcript = fullTranscript
    .normalize('NFKC')
    .slice(0, MAX_TRANSCRIPT_LENGTH);
  const normalizedText = normalizeTranscript(transcript);
  const requestText = removePoliteness(normalizedText);
  return (
    matchRules(REPLY_RULES, normalizedText, transcript) ??
    matchRules(RULES, requestText, transcript) ??
    matchCategoryRequest(requestText) ?? { intent: 'unknown', slots: {} }
  );
}
