import type { TFunction } from 'i18next';
import type { ServiceNotification } from '../../../platform/notifications';
import { selectCane } from '../../features/cane/slice';
import { selectIsExploreEnabled } from '../../features/explore/slice';
import { selectIsWalkRevisable } from '../../features/guidance/selectors';
import { selectIsJourneyActive } from '../../features/journey/slice';
import { selectIsRideRevisable } from '../../features/ride/slice';
import type { RootState } from '../../types';
import { formatJourneyStatus } from '../journey/formatJourneyStatus';

function selectActivity(state: RootState) {
  if (selectIsExploreEnabled(state)) return 'explore';
  return selectCane(state).status === 'connected' ? 'standby' : 'reconnecting';
}

/** Returns the one notification that journeys, Explore and cane standby share. */
export function formatServiceNotification(
  state: RootState,
  t: TFunction
): ServiceNotification {
  if (
    selectIsJourneyActive(state) ||
    selectIsWalkRevisable(state) ||
    selectIsRideRevisable(state)
  ) {
    return {
      ...formatJourneyStatus(state, t),
      actions: [
        { id: 'repeat', title: t('journey.repeat') },
        { id: 'end', title: t('journey.end') },
      ],
    };
  }
  const activity = selectActivity(state);
  return {
    title: t(`background.${activity}.title`),
    body: t(`background.${activity}.body`),
    actions: [],
  };
}
