import { categoryGroupSchema, formatList } from '@shoreline/shared';
import {
  formatIntersectionLayout,
  formatNextIntersection,
} from '../../../../domain/explore/intersectionAnswers';
import { joinSentences } from '../../../../domain/speech/speechText';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import {
  formatExploreStatus,
  formatHeldCourseNotice,
  selectExploreCategories,
  selectExploreHeadingDeg,
} from '../../../features/explore/selectors';
import { selectIsExploreEnabled } from '../../../features/explore/slice';
import {
  loadStreetMap,
  setExploreCategory,
  setExploreEnabled,
} from '../../../features/explore/thunks';
import { askYesOrNo } from '../questions';
import {
  requireData,
  requireFix,
  type HandleRequest,
  type IntentHandlers,
  type Turn,
} from '../turn';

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

  // A request can name one kind of place, such as bars, but the setting has only whole groups.
  const text = joinSentences([
    ...(value === 'off' ? groups : []).map(group =>
      t('voice.explore.groupOff', {
        name: t(`categories.groups.${group}`),
        examples: t(`explore.categories.examples.${group}`),
      })
    ),
    t('voice.explore.categories', { names: formatList(names, t) }),
  ]);
  if (selectIsExploreEnabled(getState()) || value === 'off') return { text };
  return askYesOrNo(
    t('voice.explore.confirmOn'),
    { intent: 'set_explore', slots: { value: 'on' } },
    text
  );
}

function createIntersectionHandler(
  formatAnswer: typeof formatNextIntersection
): HandleRequest {
  return async (_request, turn) => {
    const { getState, format, t } = turn;
    const fix = await requireFix(turn);
    const streets = await requireData(turn, loadStreetMap(fix));
    const headingDeg = selectExploreHeadingDeg(getState());
    return {
      title: t('explore.intersection.title'),
      isReplayable: false,
      text: joinSentences([
        // An answer is complete at every verbosity.
        formatAnswer(
          { streets, fix, headingDeg },
          { ...format, verbosity: 'normal' }
        ),
        formatHeldCourseNotice(getState(), t),
      ]),
    };
  };
}

export const exploreHandlers = {
  next_intersection: {
    handle: createIntersectionHandler(formatNextIntersection),
  },
  describe_intersection: {
    handle: createIntersectionHandler(formatIntersectionLayout),
  },
  set_explore: { slots: ['value'], handle: switchExplore },
  set_explore_categories: { slots: ['groups', 'value'], handle: setCategories },
} satisfies IntentHandlers;
