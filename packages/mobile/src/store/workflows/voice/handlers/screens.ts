import type { VoiceScreen } from '@shoreline/shared';
import { joinSentences } from '../../../../domain/speech/speechText';
import { formatSubscriptionStatus } from '../../../../domain/subscription/formatSubscriptionStatus';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import type { Navigator } from '../../../../navigation/navigator';
import { selectIsVisible } from '../../../core/device/slice';
import { selectJourneyStatus } from '../../../features/journey/slice';
import { selectSubscription } from '../../../features/subscription/slice';
import { showJourney } from '../../journey/legs';
import { selectActiveStation } from '../../journey/stationSteps';
import type { IntentHandlers, Turn } from '../turn';
import { runStationCommand } from './stations';

const ROUTE_BY_SCREEN: Record<
  Exclude<VoiceScreen, 'journey' | 'previous'>,
  Parameters<Navigator['openScreen']>
> = {
  home: ['Tabs', { screen: 'Navigate' }],
  explore: ['Tabs', { screen: 'Explore' }],
  transit: ['Tabs', { screen: 'Transit' }],
  saved: ['Tabs', { screen: 'Saved' }],
  settings: ['Tabs', { screen: 'Settings' }],
  search: ['Search'],
  cane: ['Cane'],
  route_preferences: ['RoutePreferences'],
  explore_categories: ['ExploreCategories'],
  permissions: ['Permissions'],
  subscription: ['Subscription'],
  account: ['Account'],
  delete_account: ['DeleteAccount'],
  help: ['Help'],
  about: ['About'],
};

function openScreen(
  { slots: { screen = 'home' } }: VoiceRequest,
  { dispatch, getState, navigator, t }: Turn
): Answer {
  if (screen === 'previous') navigator.goBack();
  else if (screen !== 'journey')
    navigator.openScreen(...ROUTE_BY_SCREEN[screen]);
  else if (selectJourneyStatus(getState()) !== 'idle') dispatch(showJourney());
  else return { text: t('voice.journey.none') };

  return {
    text: joinSentences([
      t(`voice.screens.${screen}`),
      !selectIsVisible(getState()) && t('voice.unlockPhone'),
    ]),
    closesOverlay: true,
  };
}

/** On the station steps, "go back" refers to the step, not the screen. */
function isStepBack(
  { slots }: VoiceRequest,
  { getState, navigator }: Turn
): boolean {
  const isOnOtherScreen =
    selectIsVisible(getState()) && navigator.getScreenName() !== 'RideTracking';
  return (
    slots.screen === 'previous' &&
    selectActiveStation(getState()) !== null &&
    !isOnOtherScreen
  );
}

export const screenHandlers = {
  open_screen: {
    slots: ['screen'],
    handle: (request, turn) =>
      isStepBack(request, turn)
        ? runStationCommand('previousRequested', turn)
        : openScreen(request, turn),
  },
  subscription_status: {
    handle: (_request, { getState, t }) => ({
      text: joinSentences([
        formatSubscriptionStatus(selectSubscription(getState()), t),
      ]),
    }),
  },
} satisfies IntentHandlers;
