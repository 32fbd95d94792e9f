// The wording of the steps through a station. Pathways have no geometry, so none gives a left or right.

import {
  formatSpokenDistance,
  formatSpokenDuration,
  type FormatContext,
  type StationPath,
  type StationStep,
} from '@shoreline/shared';
import { joinSentences } from '../speech/speechText';
import { formatSign, formatStopName } from '../transit/formatNames';
import type { StationPlan, StationState } from './types';

type DescribedPath = Pick<StationPlan, 'path' | 'platformCode'>;

function getPurpose({ type }: StationPath) {
  return type === 'leave' ? 'leave' : 'access';
}

/** Returns null when the length of a walkway is unknown. */
export function sumDistancesM(steps: StationStep[]): number | null {
  if (steps.some(step => step.type === 'walkway' && !step.distanceM))
    return null;
  return steps.reduce((sumM, step) => sumM + (step.distanceM ?? 0), 0) || null;
}

export function formatGoal(
  { path, platformCode }: DescribedPath,
  { t }: FormatContext
): string {
  if (path.type === 'leave') return t('station.goal.exit');
  return platformCode
    ? t('station.goal.codedPlatform', { platform: platformCode })
    : t('station.goal.platform');
}

function appendDirection(
  name: string,
  { direction }: StationStep,
  { t }: FormatContext
): string {
  return direction ? t(`station.direction.${direction}`, { name }) : name;
}

/** Examples: "Walk 90 m", "Stairs down, 20 steps", "Elevator up to Lobby". */
export function formatStepTitle(
  step: StationStep,
  format: FormatContext,
  formatDistance = formatSpokenDistance
): string {
  const { t } = format;
  const { type, distanceM, stairCount, levelName } = step;
  const distance = distanceM && formatDistance(Math.max(1, distanceM), format);
  if (type === 'walkway' && distance) return t('station.walk', { distance });
  const name = appendDirection(t(`station.step.${type}`), step, format);
  if (levelName) return t('station.toLevel', { name, level: levelName });
  if (stairCount)
    return `${name}, ${t('station.stairCount', { count: stairCount })}`;
  const hasLength = type === 'ramp' || type === 'moving_walkway';
  return hasLength && distance ? `${name}, ${distance}` : name;
}

/** Names what ends a step, so that the user knows of stairs or a platform edge before reaching it. */
function formatStepEnd(
  plan: DescribedPath,
  stepIndex: number,
  format: FormatContext
): string | null {
  const { t } = format;
  const [step, nextStep] = plan.path.steps.slice(stepIndex);
  if (!nextStep)
    return t('station.leadsTo', { goal: formatGoal(plan, format) });
  if (step.endsOnPlatform)
    return t(`station.otherPlatform.${getPurpose(plan.path)}`);
  if (nextStep.type === 'walkway') return null;
  const landmark = t(`station.landmark.${nextStep.type}`);
  return t('station.leadsTo', {
    goal: appendDirection(landmark, nextStep, format),
  });
}

export function listStepDetails(
  plan: DescribedPath,
  stepIndex: number,
  format: FormatContext
): string[] {
  const { t } = format;
  const { type, direction, sign, outageHeader } = plan.path.steps[stepIndex];
  return [
    outageHeader && t('station.outage.warning'),
    outageHeader && t('station.outage.alert', { header: outageHeader }),
    type === 'stairs' && !direction && t('station.unknownDirection'),
    sign && t('station.sign', { sign: formatSign(sign, format) }),
    formatStepEnd(plan, stepIndex, format),
  ].flatMap(detail => detail || []);
}

export function formatSpokenStep(
  plan: DescribedPath,
  stepIndex: number,
  format: FormatContext
): string {
  return joinSentences([
    formatStepTitle(plan.path.steps[stepIndex], format),
    ...listStepDetails(plan, stepIndex, format),
  ]);
}

export function formatNumberedStep(
  plan: DescribedPath,
  stepIndex: number,
  format: FormatContext
): string {
  return joinSentences([
    format.t('station.speech.position', {
      position: stepIndex + 1,
      count: plan.path.steps.length,
    }),
    formatSpokenStep(plan, stepIndex, format),
  ]);
}

/** Example: "Change at State". */
export function formatSpokenHeading(
  { type, station }: StationPath,
  format: FormatContext
): string {
  return format.t(`station.heading.${type}`, {
    name: formatStopName(station, format),
  });
}

export function formatOverview(
  plan: DescribedPath,
  format: FormatContext
): string {
  return format.t('station.speech.overview', {
    duration: formatSpokenDuration(plan.path.durationSec, format.t),
    goal: formatGoal(plan, format),
  });
}

/** Returns null unless an alert can concern a step of `path`. */
export function formatOutageNotice(
  path: StationPath | undefined,
  format: FormatContext
): string | null {
  const step = path?.steps.find(({ outageHeader }) => outageHeader);
  if (!path || !step || step.type === 'walkway') return null;
  return format.t('station.outage.notice', {
    name: formatStopName(path.station, format),
    landmark: format.t(`station.landmark.${step.type}`),
  });
}

export function formatIntroduction(
  plan: StationPlan,
  hasCane: boolean,
  format: FormatContext
): string {
  const { t } = format;
  const { path, doorName } = plan;
  const doorKey = path.type === 'leave' ? 'ride.exit' : 'ride.speech.entrance';
  return joinSentences([
    doorName
      ? t(doorKey, { name: formatSign(doorName, format) })
      : formatSpokenHeading(path, format),
    formatOverview(plan, format),
    formatOutageNotice(path, format),
    format.verbosity !== 'brief' && t('station.speech.limits'),
    t(`station.speech.${hasCane ? 'caneControls' : 'controls'}`),
  ]);
}

export function formatRemainingSteps(
  state: StationState,
  format: FormatContext
): string {
  const { t } = format;
  const steps = state.path.steps.slice(state.stepIndex);
  const distanceM = sumDistancesM(steps);
  return joinSentences([
    t('station.speech.remaining', {
      count: steps.length,
      goal: formatGoal(state, format),
    }),
    distanceM !== null &&
      t('station.speech.remainingDistance', {
        distance: formatSpokenDistance(distanceM, format),
      }),
  ]);
}

/** Returns null unless `path` is through a station without pathways. */
export function formatUnmappedNotice(
  path: StationPath | undefined,
  format: FormatContext
): string | null {
  const { t } = format;
  if (path?.steps.length !== 0) return null;
  return t(`station.unmapped.${getPurpose(path)}`, {
    name: formatStopName(path.station, format),
  });
}
