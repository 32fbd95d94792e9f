import type { Place, VoiceIntent } from '@shoreline/shared';
import type { TFunction } from 'i18next';
import type { Answer, Choice, VoiceRequest } from './types';

const MAIN_MENU_INTENTS = [
  'repeat',
  'where_am_i',
  'nearby',
  'next_departure',
] as const;

export type JourneyControl = Extract<
  VoiceIntent,
  | 'next_step'
  | 'previous_step'
  | 'describe_stop'
  | 'how_far'
  | 'describe_crossing'
  | 'other_side'
  | 'arrived'
  | 'not_arrived'
  | 'pause'
  | 'resume'
  | 'stops_left'
  | 'on_board'
  | 'not_on_board'
  | 'later_vehicle'
  | 'at_stop'
  | 'missed_ride'
  | 'got_off'
  | 'stop'
>;

export function createChoice(title: string, request: VoiceRequest): Choice {
  return { title, spokenText: title, request };
}

function createCloseItem(t: TFunction): Choice {
  return createChoice(t('voice.menu.close'), { intent: 'dismiss', slots: {} });
}

export function listControlChoices(
  intents: (JourneyControl | (typeof MAIN_MENU_INTENTS)[number])[],
  t: TFunction
): Choice[] {
  return intents.map(intent =>
    createChoice(t(`voice.menu.items.${intent}`), { intent, slots: {} })
  );
}

export function listMainMenuItems(
  journeyControls: JourneyControl[],
  savedDestinations: Place[],
  t: TFunction
): Choice[] {
  return [
    ...listControlChoices([...MAIN_MENU_INTENTS, ...journeyControls], t),
    ...savedDestinations.map(place =>
      createChoice(place.name, { intent: 'navigate_to', slots: {}, place })
    ),
    createCloseItem(t),
  ];
}

export function listConfirmationChoices(
  confirmation: VoiceRequest,
  t: TFunction
): Choice[] {
  return [
    createChoice(t('voice.yes'), confirmation),
    createChoice(t('voice.no'), { intent: 'no', slots: {} }),
  ];
}

/** Returns the replies to `answer` that the button can give, or none when it needs no reply. */
export function listReplyMenuItems(
  { menuItems, choices, question }: Answer,
  t: TFunction
): Choice[] {
  const items = menuItems ?? choices;
  if (items) return [...items, createCloseItem(t)];
  return question?.confirmation
    ? listConfirmationChoices(question.confirmation, t)
    : [];
}
