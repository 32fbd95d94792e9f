import type { VibrationPattern } from '../cane/types';
import type { SpeechRequest } from '../speech/types';
import { getDestinationCall } from './calls';
import type { NoticeName, Update } from './types';

export const RIDE_KEY_PREFIX = 'ride.';
const ALERT_TTL_MS = 60_000;

/** An utterance replaces a queued one of the same topic. */
type SpeechTopic =
  | 'position'
  | 'transition'
  | 'completion'
  | 'rideLength'
  | 'warning'
  | 'offer'
  | 'serviceAlert';

export function emitSpeech(
  { effects }: Update,
  topic: SpeechTopic,
  text: string,
  options: Partial<SpeechRequest> = {}
): void {
  effects.push({
    type: 'speak',
    request: {
      text,
      key: `${RIDE_KEY_PREFIX}${topic}`,
      priority: 'alert',
      ttlMs: ALERT_TTL_MS,
      ...options,
    },
  });
}

/** Alerts by speech, vibration and a notification. */
export function emitAlert(
  update: Update,
  topic: SpeechTopic,
  text: string
): void {
  const { state, effects, format, nowMs } = update;
  const pattern: VibrationPattern =
    topic === 'warning' ? 'warning' : 'rideAlert';
  state.lastAlertAtMs = nowMs;
  emitSpeech(update, topic, text);
  effects.push(
    { type: 'vibrate', pattern },
    {
      type: 'notify',
      title: format.t('ride.notificationTitle', {
        name: getDestinationCall(state).name,
      }),
      body: text,
    }
  );
}

/** Records the notice `name`. Returns false when it was already recorded. */
export function recordNotice({ state }: Update, name: NoticeName): boolean {
  if (state.notices.includes(name)) return false;
  state.notices = [...state.notices, name];
  return true;
}

/** Lets the notices about reaching the destination be made again. */
export function clearArrivalNotices({ state }: Update): void {
  const arrivalNotices: NoticeName[] = [
    'nearEstimate',
    'estimatedArrival',
    'arrival',
    'vehicleLeft',
    'passed',
    'skipped',
  ];
  state.notices = state.notices.filter(name => !arrivalNotices.includes(name));
}
