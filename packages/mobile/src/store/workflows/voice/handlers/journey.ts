import { formatArrivalSentence, formatSpokenDistance } from '@shoreline/shared';
import { formatArrival } from '../../../../domain/guidance/wording/formatArrival';
import { joinSentences } from '../../../../domain/speech/speechText';
import { formatServiceName } from '../../../../domain/transit/formatDepartures';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { selectIsOnline } from '../../../core/device/slice';
import { describeCurrentLocation } from '../../../features/address/thunks';
import { selectIsExploreEnabled } from '../../../features/explore/slice';
import {
  selectFinalLegGuidance,
  selectGuidance,
} from '../../../features/guidance/slice';
import {
  describeNextInstruction,
  describeRemainingWalk,
  pauseGuidance,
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
import {
  endJourney,
  repeatJourneyStatus,
  resumeJourney,
} from '../../journey/thunks';
import { selectIsJourneyResumable } from '../selectors';
import { selectVoiceSession } from '../slice';
import {
  updateDialogue,
  waitForResult,
  type IntentHandlers,
  type Turn,
} from '../turn';
import { declineQuestion } from './dialogue';
import { describePlaces } from './placeAnswers';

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

function stopActivity(
  { isConfirmed, slots }: VoiceRequest,
  turn: Turn
): Answer | null {
  const { dispatch, getState, t } = turn;
  const { status, destination } = selectJourney(getState());
  if (isConfirmed || (status === 'arrived' && slots.value === 'journey')) {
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
    return {
      text: '',
      question: {
        text,
        confirmation: { intent: 'stop', slots: {}, isConfirmed: true },
      },
    };
  }
  if (selectIsExploreEnabled(getState()) && slots.value !== 'journey') {
    return {
      text: '',
      question: {
        text: t('voice.explore.confirmOff'),
        confirmation: { intent: 'set_explore', slots: { value: 'off' } },
      },
    };
  }
  return describeMissingJourney(turn);
}

export function resumeActivity(turn: Turn): Answer | null {
  const { dispatch, getState } = turn;
  if (!selectIsJourneyInProgress(getState()))
    return describeMissingJourney(turn);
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

function describeCurrentLeg(
  describeWalk: AppThunk<string | null>,
  { dispatch }: Turn
): Answer | null {
  const text = dispatch(describeRide()) ?? dispatch(describeWalk);
  return text ? { text } : null;
}

export function describeNextStep(turn: Turn): Answer {
  return (
    describeCurrentLeg(describeNextInstruction(), turn) ??
    describeMissingJourney(turn)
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

function formatNextLeg({ format, getState, t }: Turn): string | null {
  const leg = selectNextLeg(getState());
  if (!leg) return null;
  return leg.type === 'ride'
    ? t('journey.thenRide', { service: formatServiceName(leg.trip, format) })
    : t('journey.thenWalk', {
        distance: formatSpokenDistance(leg.route.distanceM, format),
      });
}

async function describeRemainingDistance(
  _request: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const answer = describeCurrentLeg(describeRemainingWalk(), turn);
  if (answer)
    return { text: joinSentences([answer.text, formatNextLeg(turn)]) };
  const { place } = turn.dialogue;
  return place ? describePlaces([place], turn) : describeMissingJourney(turn);
}

async function describeLocation(
  _request: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const { dispatch, getState, t } = turn;
  const locationText = await waitForResult(
    turn,
    dispatch(describeCurrentLocation())
  );
  // "Save it" now means this spot.
  dispatch(updateDialogue({ place: null }));
  // Without an address, the position on the route is the best that is known.
  const journeyText =
    dispatch(describeRide()) ??
    (!selectIsOnline(getState()) && dispatch(describeNextInstruction()));
  return {
    title: t('voice.places.locationTitle'),
    text: joinSentences([locationText, journeyText]),
  };
}

export const journeyHandlers = {
  stop: stopActivity,
  pause: (_request, turn) => runWalkControl(pauseGuidance(), turn),
  resume: (_request, turn) => resumeActivity(turn),
  other_side: (_request, turn) => runWalkControl(reportOtherSide(), turn),
  how_far: describeRemainingDistance,
  whats_next: ({ slots }, turn) =>
    slots.value === 'crossing'
      ? { text: turn.t('voice.journey.cannotJudgeCrossing') }
      : describeNextStep(turn),
  describe_entrance: describeEntrance,
  where_am_i: describeLocation,
} satisfies IntentHandlers;
