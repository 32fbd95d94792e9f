// Sentences that point the walker along the route or toward it.

import {
  formatDirection,
  formatList,
  formatObstacleSentence,
  formatStepInstruction,
  type FormatContext,
  type Step,
} from '@shoreline/shared';
import { getDistanceToRouteM } from '../position/estimate';
import { getWalkedStep, type StepPosition } from '../position/stepAdvance';
import { getRouteSide } from '../streetSide';
import type { EventContext, GuidanceState, RoutePosition } from '../types';
import {
  getPassedOffsetM,
  getRouteBearingDeg,
  getUpcomingStep,
  TURN_HOLD_DISTANCE_M,
} from '../upcoming';
import { findWayToRoute } from '../wayToRoute';
import { formatPromptDistance } from './formatStep';
import { formatAtLandmark, lowercaseFirstLetter } from './formatCues';

export type DirectionContext = Pick<EventContext, 'headingDeg' | 'format'>;

/** Examples: "at 2 o'clock", or "to the northeast" when `headingDeg` is null. */
export function formatRelativeDirection(
  bearingDeg: number,
  { headingDeg, format: { t } }: DirectionContext
): string {
  const direction = formatDirection(bearingDeg, headingDeg, t);
  return t(`guidance.direction.${headingDeg === null ? 'compass' : 'clock'}`, {
    direction,
  });
}

/** Returns a position after the turns that are passed, and before the turn that is spoken next. */
function getOrientationPosition(position: RoutePosition): StepPosition {
  const turnOffsetM = getUpcomingStep(position).offsetM;
  const progressM = Math.max(
    getPassedOffsetM(position),
    Math.min(position.progressM, turnOffsetM - 1)
  );
  return { route: position.route, progressM };
}

/** Examples: "Head north along Alder Street, at 2 o'clock", "At the corner, head west along 5th Avenue", and "Head north" with `omitsWay`. */
export function formatOrientation(
  state: RoutePosition,
  context: DirectionContext,
  { omitsWay = false } = {}
): string {
  const { headingDeg, format } = context;
  const position = getOrientationPosition(state);
  const bearingDeg = getRouteBearingDeg(position);
  // A crossing at the start of the step is announced separately while it is still ahead.
  const { crossedStreetName, crossingSide, ...step } = getWalkedStep(position);
  const departureStep: Step = {
    ...step,
    index: 0,
    maneuver: 'straight',
    bearingDeg,
  };
  const clause = omitsWay
    ? format.t('instructions.departure', {
        direction: formatDirection(bearingDeg, null, format.t),
      })
    : formatStepInstruction(departureStep, format);
  const isAtTurn =
    step.index > 0 && state.progressM - step.offsetM <= TURN_HOLD_DISTANCE_M;
  // To a walker who comes from the other direction, the far curb would be across the road.
  const landmark = step.landmark === 'far_curb' ? 'corner' : step.landmark;
  const instruction = isAtTurn
    ? formatAtLandmark(
        { ...step, landmark },
        lowercaseFirstLetter(clause),
        format
      )
    : clause;
  return headingDeg === null
    ? instruction
    : format.t('guidance.speech.orientation', {
        instruction,
        direction: formatRelativeDirection(bearingDeg, context),
      });
}

/** Example: "The road should be on your right." */
export function formatAssumedSide(
  state: RoutePosition,
  { t, verbosity }: FormatContext
): string | null {
  const form = verbosity === 'brief' ? 'briefSide' : 'assumedSide';
  const position = getOrientationPosition(state);
  const { roadSide } = getWalkedStep(position);
  return roadSide && getRouteSide(position)
    ? t(`guidance.speech.${form}.${roadSide}`)
    : null;
}

/** Example: "The route continues at 6 o'clock." */
export function formatRouteDirection(
  state: GuidanceState,
  context: DirectionContext
): string {
  const direction = formatRelativeDirection(getRouteBearingDeg(state), context);
  return context.format.t('guidance.speech.routeContinues', { direction });
}

/** Example: "Go back the way you came: about 40 meters, at 6 o'clock." and "You may have to cross Mill Lane again." */
export function listWayToRouteSentences(
  state: GuidanceState,
  context: DirectionContext
): string[] {
  const { format } = context;
  const { t } = format;
  if (!state.lastFix) return [t('guidance.speech.waitingForLocation')];
  const way = findWayToRoute(state);
  const distanceM =
    way && !state.warning
      ? way.distanceM
      : getDistanceToRouteM(state, state.lastFix);
  const distance = formatPromptDistance(distanceM, format);
  const obstacle = way && !state.trail && state.route.startObstacle;
  if (!way || obstacle) {
    const { name } = getWalkedStep(state);
    return [
      name === null
        ? t('guidance.speech.routeDistance', { distance })
        : t('guidance.speech.routeDistanceNear', { distance, name }),
      obstacle
        ? formatObstacleSentence(obstacle, format)
        : t('guidance.speech.noKnownWay'),
    ];
  }

  const direction = formatRelativeDirection(way.bearingDeg, context);
  if (!state.trail)
    return [t('guidance.speech.routeStart', { distance, direction })];
  const names = formatList(way.roadNames, t);
  // A warning may be GPS drift, whose direction can point into a road. It can also come in the middle of one.
  if (state.warning) {
    const key = names ? 'goBackAfterCrossing' : 'goBackIfSo';
    return [t(`guidance.speech.${key}`, { distance, names })];
  }
  const instruction = t('guidance.speech.goBack', { distance, direction });
  return names
    ? [instruction, t('guidance.speech.crossAgain', { names })]
    : [instruction];
}

/** Asks the walker to check the side when the trail crosses the street that the route follows. */
export function formatParallelWalk(
  state: GuidanceState,
  { t }: FormatContext
): string {
  const { name, roadSide } = getWalkedStep(state);
  return name && roadSide && findWayToRoute(state)?.roadNames.includes(name)
    ? t(`guidance.speech.wrongSide.${roadSide}`, { name })
    : t('guidance.speech.besideRoute');
}
