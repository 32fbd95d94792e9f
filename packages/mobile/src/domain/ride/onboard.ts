import { getDistanceM } from '@shoreline/shared';
import { checkAlighting } from './alighting';
import { returnToWaiting } from './boarding';
import { getBoardingCall } from './calls';
import { announceProgress } from './countdown';
import { emitSpeech } from './effects';
import { matchFix, recordUserPosition } from './measurements';
import { getCurrentMotion, getSlowDurationMs, isRiding } from './motion';
import { updateProgress } from './progress';
import { formatRideStatement } from './statements';
import { getStopRadii } from './tripMatching';
import type { Motion, RideState, Update } from './types';
import {
  checkServiceChanges,
  checkUserPosition,
  isNearDestination,
} from './warnings';

const MIN_STATIONARY_DURATION_MS = 10_000;

function contradictsAssumedBoarding(state: RideState, motion: Motion): boolean {
  return (
    !state.isBoardingConfirmed &&
    !isNearDestination(state, motion) &&
    getDistanceM(motion.fix, getBoardingCall(state)) <=
      getStopRadii(state.trip).departureM
  );
}

function retractAssumedBoarding(update: Update): void {
  const { state, format, nowMs } = update;
  returnToWaiting(update);
  state.introductionDueAtMs = nowMs;
  emitSpeech(
    update,
    'position',
    format.t('ride.speech.stillAtStop', { name: getBoardingCall(state).name })
  );
}

function applyMotion(update: Update, motion: Motion): void {
  const match = matchFix(update.state, motion.fix);
  if (isRiding(motion)) update.state.isBoardingConfirmed = true;
  recordUserPosition(update, motion, match);
  updateProgress(update);
  checkUserPosition(update, motion, match);
}

export function updateOnboard(
  update: Update,
  needsIntroduction: boolean
): void {
  const { state, nowMs, effects } = update;
  const motion = getCurrentMotion(state, nowMs);
  if (motion && contradictsAssumedBoarding(state, motion)) {
    if (getSlowDurationMs(motion) >= MIN_STATIONARY_DURATION_MS)
      retractAssumedBoarding(update);
    return;
  }
  if (motion) applyMotion(update, motion);
  else updateProgress(update);
  checkServiceChanges(update);
  announceProgress(update);
  checkAlighting(update, motion);
  if (needsIntroduction && effects.length === 0)
    emitSpeech(update, 'position', formatRideStatement(state, update));
}
