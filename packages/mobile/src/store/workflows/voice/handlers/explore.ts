import { categoryGroupSchema, formatList } from '@shoreline/shared';
import { joinSentences } from '../../../../domain/speech/speechText';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import {
  formatExploreStatus,
  selectExploreCategories,
} from '../../../features/explore/selectors';
import { selectIsExploreEnabled } from '../../../features/explore/slice';
import {
  setExploreCategory,
  setExploreEnabled,
} from '../../../features/explore/thunks';
import type { IntentHandlers, Turn } from '../turn';

function switchExplore(
  { slots }: VoiceRequest,
  { dispatch, getState, t }: Turn
): Answer {
  dispatch(setExploreEnabled(slots.value === 'on'));
  return { text: formatExploreStatus(getState(), t), closesOverlay: true };
}

function setCategories(
  { slots: { groups = [], value } }: VoiceRequest,
  { dispatch, getState, t }: Turn
): Answer {
  for (const group of value === 'only' ? categoryGroupSchema.options : groups) {
    dispatch(
      setExploreCategory(group, value !== 'off' && groups.includes(group))
    );
  }
  const names = selectExploreCategories(getState()).map(group =>
    t(`categories.groups.${group}`)
  );
  if (names.length === 0) return { text: t('voice.explore.noCategories') };

  const text = joinSentences([
    t('voice.explore.categories', { names: formatList(names, t) }),
  ]);
  if (selectIsExploreEnabled(getState()) || value === 'off') return { text };
  return {
    text,
    question: {
      text: t('voice.explore.confirmOn'),
      confirmation: { intent: 'set_explore', slots: { value: 'on' } },
    },
  };
}

export const exploreHandlers = {
  set_explore: { slots: ['value'], handle: switchExplore },
  set_explore_categories: { slots: ['groups', 'value'], handle: setCategories },
} satisfies IntentHandlers;
