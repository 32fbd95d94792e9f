import type { TFunction } from 'i18next';
import type { ServiceNotification } from '../../platform/notifications';
import { selectIsExploreEnabled } from '../explore/slice';
import { formatJourneyStatus } from '../journey/formatJourneyStatus';
import { selectIsJourneyActive } from '../journey/slice';
import type { RootState } from '../types';

/** Returns the one notification that journeys, Explore and cane standby share. */
export function formatServiceNotification(
  state: RootState,
  t: TFunction
): ServiceNotification {
  if (selectIsJourneyActive(state)) {
    return {
      ...formatJourneyStatus(state, t),
      actions: [
        { id: 'repeat', title: t('journey.repeat') },
        { id: 'end', title: t('journey.end') },
      ],
    };
  }
  const activity = selectIsExploreEnabled(state) ? 'explore' : 'standby';
  return {
    title: t(`background.${activity}.title`),
    body: t(`background.${activity}.body`),
    actions: [],
  };
}
