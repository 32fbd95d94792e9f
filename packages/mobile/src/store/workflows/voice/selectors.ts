import type { StopCall, TransitLine, Trip } from '@shoreline/shared';
import type { TFunction } from 'i18next';
import { findCurrentCallIndex } from '../../../domain/ride/position/stopZones';
import {
  getBoardingCall,
  getRideOffsetM,
  isOnBoard,
  isWaiting,
} from '../../../domain/ride/selectors';
import { getReachedCall, isStageCertain } from '../../../domain/ride/stages';
import type { RideState } from '../../../domain/ride/types';
import { toDestination } from '../../../domain/savedPlaces/destinations';
import { listOfferedChoices } from '../../../domain/voice/dialogue';
import {
  createChoice,
  listControlChoices,
  listMainMenuItems,
  type JourneyControl,
} from '../../../domain/voice/menuItems';
import type { Answer, Choice } from '../../../domain/voice/types';
import { selectCurrentFix, selectIsOnScreen } from '../../core/device/slice';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { selectDeviceSettings } from '../../core/settings/slice';
import { selectIsExploreEnabled } from '../../features/explore/slice';
import { selectCanReportOtherSide } from '../../features/guidance/selectors';
import {
  selectFinalLegGuidance,
  selectGuidance,
} from '../../features/guidance/slice';
import {
  selectCurrentLeg,
  selectIsJourneyActive,
  selectIsJourneyInProgress,
  selectJourneyStatus,
} from '../../features/journey/slice';
import {
  selectActiveRide,
  selectIsRideRevisable,
  selectRide,
  selectRideQuestion,
} from '../../features/ride/slice';
import { selectSavedPlaces } from '../../features/savedPlaces/slice';
import type { RootState } from '../../types';
import { selectLastAnnouncement } from './slice';
import {
  selectActiveStation,
  selectCanReopenExit,
  selectResumableStation,
} from '../journey/stationSteps';

export function selectIsJourneyResumable(state: RootState): boolean {
  return (
    selectJourneyStatus(state) === 'interrupted' ||
    selectGuidance(state)?.status === 'paused'
  );
}

export function selectIsWalking(state: RootState): boolean {
  return (
    selectIsJourneyActive(state) && selectCurrentLeg(state)?.type === 'walk'
  );
}

export function selectExampleSet(state: RootState): 'journey' | 'general' {
  return selectIsJourneyInProgress(state) ? 'journey' : 'general';
}

/** Returns why a locked phone cannot get a fix, or null when it can or has one. */
export function selectLockRestriction(
  state: RootState
): 'backgroundLocation' | 'standby' | null {
  if (
    selectIsOnScreen(state) ||
    selectCurrentFix(state) ||
    !selectIsPermissionGranted(state, 'location')
  )
    return null;
  if (!selectIsPermissionGranted(state, 'backgroundLocation'))
    return 'backgroundLocation';
  const isWatching =
    selectDeviceSettings(state).isCaneStandbyEnabled ||
    selectIsJourneyActive(state) ||
    selectIsExploreEnabled(state);
  return isWatching ? null : 'standby';
}

export interface RidePosition {
  trip: TransitLine & Pick<Trip, 'tripId' | 'headsign'>;
  isOnBoard: boolean;
  /** The boarding call, or the latest one that the vehicle has reached. */
  lastCall: StopCall;
  isAtStop: boolean;
  /** The served calls after `lastCall`, to the end of the trip. */
  upcomingCalls: StopCall[];
  isEstimate: boolean;
}

export function selectRidePosition(state: RootState): RidePosition | null {
  const ride = selectActiveRide(state);
  if (!ride) return null;
  const { trip } = ride;
  const lastIndex = trip.calls.indexOf(getReachedCall(ride));
  return {
    trip,
    isOnBoard: isOnBoard(ride),
    lastCall: trip.calls[lastIndex],
    isAtStop: findCurrentCallIndex(trip, getRideOffsetM(ride)) !== null,
    upcomingCalls: trip.calls
      .slice(lastIndex + 1)
      .filter(call => !call.isSkipped),
    isEstimate: isOnBoard(ride) ? !isStageCertain(ride) : !isWaiting(ride),
  };
}

/** A finished ride accepts corrections for some minutes. */
export function selectCorrectableRide(state: RootState): RideState | null {
  return selectIsRideRevisable(state)
    ? selectRide(state)
    : selectActiveRide(state);
}

export function selectRideCorrections(state: RootState): JourneyControl[] {
  const ride = selectCorrectableRide(state);
  if (!ride) return [];
  if (isWaiting(ride)) return ['on_board', 'missed_ride', 'later_vehicle'];
  return isOnBoard(ride)
    ? ['got_off', 'not_on_board', 'later_vehicle', 'at_stop']
    : ['on_board', 'at_stop'];
}

/** Returns the question that the ride has asked, in the form that replies are matched against. */
export function selectRideQuestionAnswer(
  state: RootState,
  t: TFunction
): Answer | null {
  const question = selectRideQuestion(state, t);
  if (!question) return null;
  const choices = question.choices.map(({ spokenLabel, answer }) =>
    createChoice(spokenLabel, {
      intent: 'choose',
      slots: {},
      rideReport: answer,
    })
  );
  const yesNoReplies = question.type === 'alighting' && {
    confirmation: choices[0].request,
    refusal: choices[1].request,
  };
  return {
    text: '',
    choices,
    question: { text: question.title, ...yesNoReplies },
  };
}

function selectBoardingControls(
  state: RootState,
  ride: RideState
): JourneyControl[] {
  if (selectResumableStation(state)) return ['previous_step'];
  return isWaiting(ride) && getBoardingCall(ride).facts
    ? ['describe_stop']
    : [];
}

/** A ride's question takes the reply, unless the assistant has offered its own, `answer`, since. */
export function selectReplyTarget(
  state: RootState,
  answer: Answer | null,
  t: TFunction
): Answer | null {
  const hasOwnPrompt =
    selectLastAnnouncement(state) === null &&
    (answer?.question ?? answer?.choices);
  return (!hasOwnPrompt && selectRideQuestionAnswer(state, t)) || answer;
}

function selectJourneyControls(state: RootState): JourneyControl[] {
  const corrections = selectRideCorrections(state);
  if (selectCanReopenExit(state)) corrections.unshift('previous_step');
  if (selectFinalLegGuidance(state)?.status === 'arrived')
    return ['not_arrived'];
  if (!selectIsJourneyInProgress(state)) return corrections;
  if (selectIsJourneyResumable(state)) return ['resume', 'stop'];
  if (selectActiveStation(state)) return ['how_far', ...corrections, 'stop'];
  const ride = selectActiveRide(state);
  if (ride)
    return [
      'stops_left',
      ...corrections,
      ...selectBoardingControls(state, ride),
      'stop',
    ];
  if (selectCanReportOtherSide(state)) corrections.unshift('other_side');
  return [
    'how_far',
    'describe_crossing',
    ...corrections,
    'arrived',
    'pause',
    'stop',
  ];
}

/** The replies to a ride's question and the steps of a station come first. A reply replaces the control that repeats it. */
export function selectMenuItems(state: RootState, t: TFunction): Choice[] {
  const answer = selectRideQuestionAnswer(state, t);
  // The control at_stop lists the remaining stops. No control lists the remaining vehicles.
  const replies =
    selectRideQuestion(state, t)?.type === 'exitStop'
      ? listOfferedChoices(answer)
      : (answer?.choices ?? []);
  const controls = selectJourneyControls(state).filter(control =>
    replies.every(({ title }) => title !== t(`voice.menu.items.${control}`))
  );
  return [
    ...listControlChoices(
      selectActiveStation(state) ? ['next_step', 'previous_step'] : [],
      t
    ),
    ...replies,
    ...listMainMenuItems(
      controls,
      selectSavedPlaces(state).map(toDestination),
      t
    ),
  ];
}
