// What the screen and the notification show when the route's next instruction does not apply.

import { joinSentences } from '../../speech/speechText';
import type { GuidanceState, RerouteFailure } from '../types';
import {
  formatRouteDirection,
  formatVectorToRoute,
  type DirectionContext,
} from './formatOrientation';

export type NoticeType =
  | 'joining'
  | 'locating'
  | 'paused'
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
  direction,
}: GuidanceState): NoticeType | null {
  if (status === 'arrived') return null;
  if (status !== 'guiding') return rerouteFailure ?? status;
  if (needsOrientation) return 'locating';
  return direction.isWrongWay ? 'wrongWay' : null;
}

function formatNoticeDetail(
  type: NoticeType,
  state: GuidanceState,
  context: DirectionContext
): string {
  const { t } = context.format;
  switch (type) {
    case 'joining':
    case 'offRoute':
      return formatVectorToRoute(state, context);
    case 'offline':
    case 'unavailable':
      return joinSentences([
        t(`guidance.notice.${type}Detail`),
        formatVectorToRoute(state, context),
      ]);
    case 'wrongWay':
      return formatRouteDirection(state, context);
    case 'locating':
    case 'paused':
    case 'rerouting':
      return t(`guidance.notice.${type}Detail`, {
        name: state.destinationName,
      });
  }
}

export function formatNotice(
  state: GuidanceState,
  context: DirectionContext
): Notice | null {
  const type = getNoticeType(state);
  return (
    type && {
      type,
      title: context.format.t(`guidance.notice.${type}`),
      detail: formatNoticeDetail(type, state, context),
    }
  );
}
