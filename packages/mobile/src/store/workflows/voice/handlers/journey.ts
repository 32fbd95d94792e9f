import { formatArrivalSentence, formatSpokenDistance } from '@shoreline/shared';
import { formatArrival } from '../../../../domain/guidance/wording/formatArrival';
import { formatConnection } from '../../../../domain/connection/formatConnection';
import { joinSentences } from '../../../../domain/speech/speechText';
import { formatRemainingSteps } from '../../../../domain/station/formatSteps';
import { formatServiceName } from '../../../../domain/transit/formatDepartures';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { selectCurrentFix, selectIsOnline } from '../../../core/device/slice';
import { describeCurrentLocation } from '../../../features/address/thunks';
import { selectIsExploreEnabled } from '../../../features/explore/slice';
import {
  selectFinalLegGuidance,
  selectGuidance,
} from '../../../features/guidance/slice';
import {
  describeAssumedSide,
  describeNextCrossing,
  describeNextInstruction,
  describeRemainingWalk,
  endQuietPeriod,
  pauseGuidance,
  reportArrival,
  reportNotArrived,
  reportOtherSide,
  resumeGuidance,
} from '../../../features/guidance/thunks';
import {
  selectCurrentLeg,
  selectIsJourneyActive,
  selectIsJourneyInProgress,
  selectJourney,
  selectNextLeg,
} from '../../../features/journey/slice';
import { describeRide } from '../../../features/ride/thunks';
import type { AppThunk } from '../../../types';
import { selectConnection } from '../../journey/connection';
import {
  selectActiveStation,
  selectResumableStation,
} from '../../journey/stationSteps';
import {
  endJourney,
  repeatJourneyStatus,
  resumeJourney,
} from '../../journey/thunks';
import { askForConfirmation, askYesOrNo } from '../questions';
import {
  selectIsJourneyResumable,
  selectIsWalking,
  selectRidePosition,
} from '../selectors';
import { selectVoiceSession } from '../slice';
import {
  assertLocationAvailable,
  updateDialogue,
  waitForResult,
  type IntentHandlers,
  type Turn,
} from '../turn';
import { describePlaces } from './placeAnswers';
import { hasPlaceReference, withPlace } from './resolvePlace';
import { rideHandlers } from './rides';
import { describeOfferedLength, isAboutOfferedRoute } from './routeOffers';
import {
  describeStationLocation,
  describeStationSteps,
  runStationCommand,
} from './stations';

function describeMissingJourney({ format, getState, t }: Turn): Answer {
  const walk = selectFinalLegGuidance(getState());
  if (walk?.status === 'arrived') return { text: formatArrival(walk, format) };
  return {
    text: t(
      selectJourney(getState()).status === 'arrived'
        ? 'voice.journey.arrived'
        : 'voice.journey.none'
    ),
  };
}

export function declineQuestion({
  dialogue,
  getState,
  t,
}: Turn): Answer | null {
  const { answer } = dialogue;
  switch (answer?.question?.confirmation?.intent) {
    case 'stop':
      return { text: t('voice.journey.continues') };
    case 'start_route':
      return {
        text: t(
          selectIsJourneyActive(getState())
            ? 'voice.journey.continues'
            : 'voice.routes.notStarted'
        ),
        closesOverlay: true,
      };
    default:
      return answer?.question ? { text: t('voice.cancelled') } : null;
  }
}

function stopActivity(
  { isConfirmed, slots }: VoiceRequest,
  turn: Turn
): Answer | null {
  const { dispatch, getState, t } = turn;
  const { status, destination } = selectJourney(getState());
  const isFinished =
    status === 'arrived' && slots.value === 'journey' && !slots.suggestion;
  if (isConfirmed || isFinished) {
    dispatch(endJourney());
    return status === 'active'
      ? null
      : { text: t('journey.ended'), closesOverlay: true };
  }
  if (
    selectVoiceSession(getState()).answer?.question &&
    slots.value !== 'journey'
  )
    return declineQuestion(turn);

  if (selectIsJourneyInProgress(getState())) {
    const text = destination
      ? t('voice.journey.confirmEnd', { name: destination.name })
      : t('voice.journey.confirmEndRide');
    return askForConfirmation(text, { intent: 'stop', slots: {} });
  }
  if (selectIsExploreEnabled(getState()) && slots.value !== 'journey')
    return askYesOrNo(t('voice.explore.confirmOff'), {
      intent: 'set_explore',
      slots: { value: 'off' },
    });
  return describeMissingJourney(turn);
}

export function resumeActivity(turn: Turn): Answer | null {
  const { dispatch, getState } = turn;
  if (!selectIsJourneyInProgress(getState()))
    return describeMissingJourney(turn);
  dispatch(endQuietPeriod());
  if (!selectIsJourneyActive(getState())) dispatch(resumeJourney());
  else
    dispatch(
      selectIsJourneyResumable(getState())
        ? resumeGuidance()
        : repeatJourneyStatus()
    );
  return null;
}

/** `control` speaks its own confirmation. */
function runWalkControl(control: AppThunk, turn: Turn): Answer | null {
  const { dispatch, getState, t } = turn;
  if (!selectIsJourneyInProgress(getState()))
    return describeMissingJourney(turn);
  if (selectIsJourneyResumable(getState()))
    return { text: t('voice.journey.paused') };
  if (selectCurrentLeg(getState())?.type !== 'walk')
    return { text: t('voice.journey.walkOnly') };
  dispatch(control);
  return null;
}

/** "Hold on" at a question asks for time to reply, so it leaves guidance running. */
function pauseActivity({ slots }: VoiceRequest, turn: Turn): Answer | null {
  const isWalking = selectIsWalking(turn.getState());
  return slots.value === 'wait' &&
    (turn.dialogue.answer?.question || !isWalking)
    ? { text: turn.t('voice.waiting'), keepsQuestion: true }
    : runWalkControl(pauseGuidance(), turn);
}

function describeCurrentLeg(
  describeWalk: AppThunk<string | null>,
  { dispatch }: Turn
): Answer | null {
  const text = dispatch(describeRide()) ?? dispatch(describeWalk);
  return text ? { text } : null;
}

export function describeNextStep(turn: Turn): Answer {
  const station = selectActiveStation(turn.getState());
  if (station) return describeStationSteps(station, turn);
  return (
    describeCurrentLeg(describeNextInstruction(), turn) ??
    describeMissingJourney(turn)
  );
}

function describeCrossing(
  _request: VoiceRequest,
  { dispatch, t }: Turn
): Answer {
  const text = dispatch(describeNextCrossing());
  if (text) return { text };
  return askYesOrNo(
    t('voice.journey.offerIntersection'),
    { intent: 'describe_intersection', slots: {} },
    t('voice.journey.crossingNeedsWalk')
  );
}

function describeEntrance(_request: VoiceRequest, turn: Turn): Answer {
  const arrival = selectGuidance(turn.getState())?.route.arrival;
  if (!arrival) return describeNextStep(turn);
  return {
    text: turn.t('voice.journey.entrance', {
      sentence: formatArrivalSentence(arrival, turn.format),
    }),
  };
}

function formatNextLeg({
  format,
  getState,
  getWallTimeMs,
  t,
}: Turn): string | null {
  const connection = selectConnection(getState(), getWallTimeMs());
  if (connection) return formatConnection(connection, format);

  const leg = selectNextLeg(getState());
  if (!leg) return null;
  return leg.type === 'ride'
    ? t('journey.thenRide', { service: formatServiceName(leg.trip, format) })
    : t('journey.thenWalk', {
        distance: formatSpokenDistance(leg.route.distanceM, format),
      });
}

async function describeRemainingDistance(
  request: VoiceRequest,
  turn: Turn
): Promise<Answer | null> {
  if (isAboutOfferedRoute(turn)) return describeOfferedLength(turn);
  const station = selectActiveStation(turn.getState());
  if (station) return { text: formatRemainingSteps(station, turn.format) };
  const answer = describeCurrentLeg(describeRemainingWalk(), turn);
  if (answer)
    return { text: joinSentences([answer.text, formatNextLeg(turn)]) };
  return hasPlaceReference(turn)
    ? withPlace(place => describePlaces([place], turn))(request, turn)
    : describeMissingJourney(turn);
}

async function describeLocation(
  { slots }: VoiceRequest,
  turn: Turn
): Promise<Answer | null> {
  const { dispatch, getState, t } = turn;
  const station = selectActiveStation(getState());
  if (station && !selectCurrentFix(getState()))
    return describeStationLocation(station, turn);
  // On board, "is this Park Street" asks about a stop, which the nearest street does not identify.
  if (slots.destination && selectRidePosition(getState())?.isOnBoard)
    return rideHandlers.stops_left.handle(
      { intent: 'stops_left', slots: { value: 'current' } },
      turn
    );
  assertLocationAvailable(turn);
  const locationText = await waitForResult(
    turn,
    dispatch(describeCurrentLocation(slots))
  );
  // "Save it" now means this spot.
  dispatch(updateDialogue({ place: null }));
  // Without an address, the position on the route is the best that is known.
  const journeyText =
    dispatch(describeRide()) ??
    (!selectIsOnline(getState()) && dispatch(describeNextInstruction()));
  return {
    title: t('voice.places.locationTitle'),
    isReplayable: false,
    text: joinSentences([locationText, journeyText]),
  };
}

export const journeyHandlers = {
  stop: { slots: ['value'], handle: stopActivity },
  pause: { slots: ['value'], handle: pauseActivity },
  resume: { handle: (_request, turn) => resumeActivity(turn) },
  other_side: {
    handle: (_request, turn) => runWalkControl(reportOtherSide(), turn),
  },
  arrived: {
    handle: (_request, turn) => runWalkControl(reportArrival(), turn),
  },
  not_arrived: {
    handle: (_request, turn) =>
      turn.dispatch(reportNotArrived()) ? null : describeNextStep(turn),
  },
  how_far: { handle: describeRemainingDistance },
  whats_next: {
    slots: ['value'],
    handle: ({ slots }, turn) => {
      if (slots.value === 'crossing')
        return { text: turn.t('voice.journey.cannotJudgeCrossing') };
      if (slots.value !== 'side') return describeNextStep(turn);
      const text = turn.dispatch(describeAssumedSide());
      return { text: text ?? turn.t('voice.journey.sideUnknown') };
    },
  },
  // Outside a station, it is a question.
  next_step: {
    handle: (_request, turn) =>
      selectResumableStation(turn.getState())
        ? runStationCommand('nextRequested', turn)
        : describeNextStep(turn),
  },
  describe_crossing: { handle: describeCrossing },
  describe_entrance: { handle: describeEntrance },
  where_am_i: { slots: ['destination', 'direction'], handle: describeLocation },
} satisfies IntentHandlers;
