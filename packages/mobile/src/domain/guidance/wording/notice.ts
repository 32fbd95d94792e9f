// What is spoken and shown when the route's next instruction does not apply.

import type { FormatContext } from '@shoreline/shared';
import { joinSentences } from '../../speech/speechText';
import { findMissedTurn } from '../trail';
import type { GuidanceState, RerouteFailure } from '../types';
import { getCrossedStreetName } from '../waypoints';
import {
  formatRouteDirection,
  listWayToRouteSentences,
  type DirectionContext,
} from './formatOrientation';

export type NoticeType =
  | 'joining'
  | 'locating'
  | 'paused'
  | 'departure'
  | 'offRoute'
  | 'rerouting'
  | 'wrongWay'
  | RerouteFailure;

export interface Notice {
  type: NoticeType;
  title: string;
  detail: string;
}

export function getNoticeType({
  status,
  rerouteFailure,
  needsOrientation,
  warning,
}: GuidanceState): NoticeType | null {
  if (status === 'arrived') return null;
  if (status !== 'guiding') return rerouteFailure ?? status;
  return needsOrientation ? 'locating' : warning;
}

/** Example: "You may have missed the turn onto Mill Lane." */
function formatDepartureWarning(
  { route, trail }: GuidanceState,
  { t }: FormatContext
): string {
  const step = findMissedTurn(route, trail)?.step;
  if (!step) return t('guidance.speech.leftRoute');
  const crossedName = getCrossedStreetName(step);
  if (crossedName !== null) {
    return t('guidance.speech.missedTurnAcross', { name: crossedName });
  }
  return step.name !== null && step.nameRelation === 'along'
    ? t('guidance.speech.missedTurnOnto', { name: step.name })
    : t('guidance.speech.missedTurn');
}

/** Returns the spoken form of a notice. */
export function listNoticeSentences(
  type: NoticeType,
  state: GuidanceState,
  context: DirectionContext
): string[] {
  const { t } = context.format;
  switch (type) {
    case 'paused':
    case 'rerouting':
      return [t(`guidance.speech.${type}`)];
    case 'locating':
      return [t('guidance.speech.waitingForLocation')];
    case 'wrongWay':
      return [
        t('guidance.speech.wrongWay'),
        formatRouteDirection(state, context),
      ];
    case 'departure':
      return [
        formatDepartureWarning(state, context.format),
        ...listWayToRouteSentences(state, context),
      ];
    default:
      return listWayToRouteSentences(state, context);
  }
}

export function formatNotice(
  state: GuidanceState,
  context: DirectionContext
): Notice | null {
  const { t } = context.format;
  const type = getNoticeType(state);
  if (!type) return null;
  let sentences = listNoticeSentences(type, state, context);
  if (type === 'wrongWay') {
    sentences = [formatRouteDirection(state, context)];
  } else if (type === 'offline' || type === 'unavailable') {
    sentences.unshift(t(`guidance.notice.${type}Detail`));
  } else if (type === 'locating' || type === 'paused' || type === 'rerouting') {
    const name = state.destinationName;
    sentences = [t(`guidance.notice.${type}Detail`, { name })];
  }
  const title = t(`guidance.notice.${type}`);
  return { type, title, detail: joinSentences(sentences) };
}
