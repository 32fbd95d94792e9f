// Topics that people ask any voice assistant about, and that Shoreline does not handle.

import { defineRules, matchAny, matchAnywhere } from '../patterns';
import { VENUE } from '../vocabulary';

const WORDS_BY_TOPIC = {
  finance: `accounts?, cards?, credit, debit, bills?, balance, payments?, paycheck, salary, income, tax(es)?, w ?2,
    loans?, mortgage, insurance, transactions?, (?<!(withdraw|out) (some )?)money(?! out),
    dollars?, stocks?, rewards?, 401 ?k, checks, checkbooks?,
    (interest|exchange) rates?, (routing|pin|phone) number, deposit, spen[dt], spending`,
  organizer: `alarms?, timers?, reminders?, remind, calendar, meetings?, appointments?, events?, happening, going on,
    (shopping|grocery|to ?do|my|the) list(?! of), e ?mails?, messages?, texts?, contacts?, vacation, pto, days? off, holidays?`,
  media: `play, playing, songs?, music, playlists?, albums?, podcasts?, audiobooks?, radio, volume,
    news, jokes?, facts?, tweets?, facebook, photos?`,
  weather:
    'weather, forecast, temperature, (is it|it is|it be|how) (hot|cold|warm|sunny|windy), rain(ing)?, snow(ing)?, time ?zone',
  travel: `flights?, fly, planes?, airlines?, luggage, bags?, baggage, suitcase, visas?, passport, vaccin\\w+, shots, plugs?,
    travel (alerts?|advisor\\w+), tickets?, fares?, book (me|an?|my|the), booking, reserve, reservations?, table, rent`,
  driving:
    'uber, lyft, taxis?, cab, congestion, traffic(?<!foot traffic), (my|the) car, tires?, oil, mpg, mileage, engine',
  cooking:
    'recipes?, calories?, ingredients?, nutrition\\w*, cook(ing)?, bake, oven',
  devices:
    '(my|the) (cell ?)?phone, my (keys|wallet), lights, thermostat, wi ?fi, vacuum, password',
  shopping:
    'orders?, (?<!(post|mail|send) \\w+ )(package|parcel)s?, refunds?, delivery, shipment',
  language: `spell(ing)?, translate, definition, define, meaning, (your|my) name, call (me|you), language, accent,
    how (\\w+ ){1,2}say, in (spanish|french|german|italian|chinese|japanese)$`,
  sharing: '(send|share|sharing) .*(location|whereabouts|coordinates)',
};

export const OUT_OF_SCOPE_RULES = defineRules('unknown', [
  // Before a venue, a topic names a kind of place: "music shop", "credit union".
  ...Object.values(WORDS_BY_TOPIC).map(words =>
    matchAnywhere(`${matchAny(words)}(?! ${VENUE}\\b)`)
  ),
  'who .*',
  '(call|phone|ring|dial)(?! (it|this|that)\\b| .*(shop|store)) .*',
  // A refusal must not become a route: "I do not want to go to the park".
  matchAnywhere(
    '(not|never|no longer) ((want|need|have) to (go|get|walk)|take me|navigate)'
  ),
]);
