import {
  formatWrittenDistance,
  formatWrittenDuration,
  type FormatContext,
} from '@shoreline/shared';
import {
  getRemainingWalk,
  getUpcomingStep,
} from '../../../domain/guidance/upcoming';
import { formatArrivalHeading } from '../../../domain/guidance/wording/formatArrival';
import {
  formatStepTitle,
  getWalkFormat,
  roundPromptDistanceM,
} from '../../../domain/guidance/wording/formatStep';
import { formatNotice } from '../../../domain/guidance/wording/notice';
import type { NotificationContent } from '../../../platform/notifications';
import { selectHeadingDeg } from '../../core/device/slice';
import type { RootState } from '../../types';
import { selectIsStoppedByLock } from './selectors';
import { selectGuidance } from './slice';

/** Returns the current instruction for the journey bar and the service notification. */
export function formatGuidanceStatus(
  state: RootState,
  format: FormatContext
): NotificationContent | null {
  const session = selectGuidance(state);
  if (!session) return null;
  if (session.status === 'arrived') {
    return {
      title: formatArrivalHeading(session, format),
      body: session.destinationName,
    };
  }
  if (selectIsStoppedByLock(state)) {
    return {
      title: format.t('guidance.notice.stoppedByLock'),
      body: format.t('guidance.notice.stoppedByLockDetail'),
    };
  }
  const notice = formatNotice(session, {
    headingDeg: selectHeadingDeg(state),
    format,
  });
  if (notice) return { title: notice.title, body: notice.detail };

  const step = getUpcomingStep(session);
  return {
    title: formatStepTitle(step, getWalkFormat(session, format)),
    body: format.t('guidance.screen.statusLine', {
      distance: formatWrittenDistance(
        roundPromptDistanceM(step.offsetM - session.progressM),
        format
      ),
      duration: formatWrittenDuration(
        getRemainingWalk(session).durationSec,
        format.t
      ),
      name: session.destinationName,
    }),
  };
}
