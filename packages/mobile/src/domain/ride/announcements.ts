// Compares a ride with its speech log, and announces each difference once.

import { joinSentences } from '../speech/speechText';
import type { SpeechRequest } from '../speech/types';
import { formatSpokenStopFacts } from '../transit/formatStopFacts';
import type { Transition } from '../transition';
import { isCounting } from './destination';
import { formatSpokenQuestion } from './questions';
import {
  getBoardingCall,
  getDepartureTime,
  getDestinationCall,
  isOnBoard,
  isWaiting,
} from './selectors';
import { formatServiceAlerts } from './serviceAlerts';
import {
  APPROACH_STAGE,
  FIRST_ALERT_STAGE,
  isStageCertain,
  hasLeftPreviousCall,
} from './stages';
import {
  formatContinuation,
  formatDropOffRequest,
  formatIntroduction,
  formatProgress,
  formatSpokenWarning,
} from './statements';
import type {
  OnboardRide,
  RideContext,
  RideEffect,
  RideState,
  SpeechLog,
  WaitingRide,
} from './types';
import { DEPARTURE_WINDOW_MS } from './waiting';
import {
  formatDepartureChange,
  formatOfferAnnouncement,
  formatReminder,
  formatWaitingStatement,
  getIntroducedLevel,
  getReminderLevel,
  REMINDER_LEVELS,
} from './waitingStatements';

export const RIDE_KEY_PREFIX = 'ride.';
const SPEECH_TTL_MS = 60_000;

interface Announcement {
  /** An utterance replaces a queued one of the same topic. */
  topic: string;
  /** An `alert` also vibrates and notifies. */
  urgency: 'status' | 'speech' | 'alert' | 'warning';
  /** Empty when only the log changes. */
  text: string;
  log: Partial<SpeechLog>;
}

type Announcer<Ride> = (
  ride: Ride,
  context: RideContext
) => Announcement | null;

function getDepartureEntry(ride: WaitingRide, context: RideContext) {
  const { timeMs } = getDepartureTime(ride, context);
  return { timeMs, platform: getBoardingCall(ride).platform };
}

const announceIntroduction: Announcer<RideState> = (ride, context) => {
  const { pendingIntroduction } = ride.log;
  if (!pendingIntroduction) return null;
  const isRedundant =
    pendingIntroduction === 'summary' &&
    isOnBoard(ride) &&
    isCounting(ride) &&
    ride.stage !== ride.log.progress?.stage;
  const waitingLog = isWaiting(ride) && {
    departure: getDepartureEntry(ride, context),
    disruption: ride.disruption,
    reminderLevel: Math.max(
      ride.log.reminderLevel ?? 0,
      getIntroducedLevel(ride, context)
    ),
  };
  return {
    topic: ride.status === 'arrived' ? 'completion' : 'transition',
    urgency:
      isWaiting(ride) && ride.disruption !== (ride.log.disruption ?? null)
        ? 'warning'
        : 'speech',
    text: isRedundant
      ? ''
      : formatIntroduction(ride, pendingIntroduction, context),
    log: { pendingIntroduction: null, ...waitingLog },
  };
};

const announceStopFacts: Announcer<WaitingRide> = (ride, { format }) => {
  const { facts } = getBoardingCall(ride);
  if (!facts || !ride.log.areStopFactsPending) return null;
  const text = formatSpokenStopFacts(facts, format);
  return {
    topic: 'stopFacts',
    urgency: 'status',
    text: text && format.t('transit.facts.introduction', { facts: text }),
    log: { areStopFactsPending: false },
  };
};

const announceDisruption: Announcer<WaitingRide> = (ride, context) => {
  const { disruption, log } = ride;
  if (disruption === (log.disruption ?? null)) return null;
  const isReinstated =
    !disruption && log.disruption !== 'overdue' && log.disruption !== 'missed';
  return {
    topic: 'warning',
    urgency: disruption ? 'warning' : 'alert',
    text: joinSentences([
      isReinstated && context.format.t('ride.speech.reinstated'),
      formatWaitingStatement(ride, context),
    ]),
    log: {
      disruption,
      departure: getDepartureEntry(ride, context),
      reminderLevel: 0,
    },
  };
};

const announceOffer: Announcer<WaitingRide> = ({ offer, log }, context) => {
  const offerKey = typeof offer === 'string' ? offer : offer?.trip.tripId;
  if (!offer || offerKey === log.offerKey) return null;
  const text = formatOfferAnnouncement(offer, context);
  return { topic: 'offer', urgency: 'speech', text, log: { offerKey } };
};

const announceDepartureChange: Announcer<WaitingRide> = (ride, context) => {
  const previous = ride.log.departure;
  if (!previous || ride.disruption) return null;
  const departure = getDepartureEntry(ride, context);
  const hasNewPlatform =
    departure.platform !== null && departure.platform !== previous.platform;
  const hasNewTime =
    Math.abs(departure.timeMs - previous.timeMs) >= DEPARTURE_WINDOW_MS;
  if (!hasNewPlatform && !hasNewTime) return null;
  return {
    topic: 'departure',
    urgency: hasNewPlatform ? 'warning' : 'speech',
    text: formatDepartureChange(ride, { hasNewPlatform, hasNewTime }, context),
    log: {
      departure,
      reminderLevel: Math.min(
        ride.log.reminderLevel ?? 0,
        getReminderLevel(ride, context)
      ),
    },
  };
};

const announceReminder: Announcer<WaitingRide> = (ride, context) => {
  // A reminder could make the user hurry on stairs, or board at a platform on the way.
  if (context.isWalkingToPlatform) return null;
  const reminderLevel = getReminderLevel(ride, context);
  if (ride.disruption || reminderLevel <= (ride.log.reminderLevel ?? 0))
    return null;
  return {
    topic: 'position',
    urgency: reminderLevel === REMINDER_LEVELS.soon ? 'speech' : 'alert',
    text: formatReminder(ride, reminderLevel, context),
    log: { reminderLevel },
  };
};

function createWarningAnnouncer(
  field: 'diversion' | 'warning'
): Announcer<OnboardRide> {
  return (ride, { format }) => {
    const warning = ride[field];
    const key = warning && `${warning.type} ${warning.stop.stopSequence}`;
    if (key === (ride.log[`${field}Key`] ?? null)) return null;
    return {
      topic: field,
      urgency: 'warning',
      text: warning ? formatSpokenWarning(ride, warning, format) : '',
      log: { [`${field}Key`]: key },
    };
  };
}

const announceQuestion: Announcer<OnboardRide> = (ride, { format }) => {
  const questionType = ride.question?.type ?? null;
  if (questionType === (ride.log.questionType ?? null)) return null;
  const text = formatSpokenQuestion(ride, format);
  return { topic: 'question', urgency: 'warning', text, log: { questionType } };
};

/** A projected approach is announced again once it is measured, and an estimated arrival once it is certain. */
const announceProgress: Announcer<OnboardRide> = (ride, { format }) => {
  const { stage, log } = ride;
  const previousStage = log.progress?.stage ?? Infinity;
  const isRepeat = stage === previousStage;
  if (!isCounting(ride) || (isRepeat && log.progress?.isConfirmed)) return null;
  const isConfirmed =
    isStageCertain(ride) ||
    (stage === APPROACH_STAGE ? hasLeftPreviousCall(ride) : stage > 0);
  if (isRepeat && !isConfirmed) return null;

  const isAlert = Math.min(stage, previousStage) <= FIRST_ALERT_STAGE;
  const isLastStop = stage <= 1 && previousStage > 1;
  const text = joinSentences([
    stage > previousStage && format.t('ride.speech.correction'),
    formatProgress(ride, format),
    (!log.progress || isLastStop) && formatDropOffRequest(ride, format),
  ]);
  const isSpoken =
    isAlert ||
    !log.progress ||
    format.verbosity !== 'brief' ||
    formatContinuation(ride, format) !== '';
  return {
    topic: 'position',
    urgency: isAlert ? 'alert' : 'status',
    text: isSpoken ? text : '',
    log: { progress: { stage, isConfirmed } },
  };
};

const announceServiceAlerts: Announcer<RideState> = (ride, { format }) => {
  const { alertIds } = ride.log;
  const alerts = ride.trip.alerts.filter(({ id }) => !alertIds.includes(id));
  if (alerts.length === 0) return null;
  const { text, isUrgent } = formatServiceAlerts(ride, alerts, format);
  return {
    topic: `serviceAlert.${alerts[0].id}`,
    urgency: isUrgent ? 'warning' : 'status',
    text,
    log: { alertIds: [...alertIds, ...alerts.map(({ id }) => id)] },
  };
};

const WAITING_ANNOUNCERS = [
  announceIntroduction,
  announceDisruption,
  announceOffer,
  announceDepartureChange,
  announceReminder,
  announceStopFacts,
  announceServiceAlerts,
];

const ONBOARD_ANNOUNCERS = [
  announceIntroduction,
  createWarningAnnouncer('diversion'),
  createWarningAnnouncer('warning'),
  announceQuestion,
  announceProgress,
  announceServiceAlerts,
];

export function isIntroduced({ log }: RideState): boolean {
  return log.pendingIntroduction === null;
}

export function createRideSpeech(topic: string, text: string): SpeechRequest {
  const key = `${RIDE_KEY_PREFIX}${topic}`;
  return { text, key, priority: 'alert', ttlMs: SPEECH_TTL_MS };
}

function createEffects(
  ride: RideState,
  { topic, urgency, text }: Announcement,
  { format }: RideContext
): RideEffect[] {
  if (text === '') return [];
  const speech: RideEffect = {
    type: 'speak',
    request: {
      ...createRideSpeech(topic, text),
      priority: urgency === 'status' ? 'status' : 'alert',
    },
  };
  if (ride.status === 'arrived')
    return [speech, { type: 'vibrate', pattern: 'arrival' }];
  if (urgency === 'status' || urgency === 'speech') return [speech];
  const { name } = getDestinationCall(ride);
  return [
    speech,
    { type: 'vibrate', pattern: urgency === 'alert' ? 'rideAlert' : 'warning' },
    {
      type: 'notify',
      title: format.t('ride.notificationTitle', { name }),
      body: text,
    },
  ];
}

function runAnnouncers<Ride extends RideState>(
  ride: Ride,
  announcers: Announcer<Ride>[],
  context: RideContext
): Transition<RideState, RideEffect> {
  let state = ride;
  const effects: RideEffect[] = [];
  for (const announcer of announcers) {
    const announcement = announcer(state, context);
    if (!announcement) continue;
    state = { ...state, log: { ...state.log, ...announcement.log } };
    effects.push(...createEffects(state, announcement, context));
  }
  return { state, effects };
}

export function announceChanges(
  ride: RideState,
  context: RideContext
): Transition<RideState, RideEffect> {
  if (context.nowMs < ride.log.silentUntilMs)
    return { state: ride, effects: [] };
  if (isWaiting(ride)) return runAnnouncers(ride, WAITING_ANNOUNCERS, context);
  if (isOnBoard(ride)) return runAnnouncers(ride, ONBOARD_ANNOUNCERS, context);
  return runAnnouncers(ride, [announceIntroduction], context);
}
