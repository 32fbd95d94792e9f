// The spoken menu of the cane button: press to move, hold to choose.

import {
  closeSession,
  releaseMicrophone,
  type SessionTransition,
} from './listeningTransitions';
import type { Answer, Menu } from './types';

/** Counted from the end of speech. */
const MENU_TIMEOUT_MS = 10_000;

/** Opens the follow-ups of `answer`, or the main menu when it is null. */
export function openMenu(
  transition: SessionTransition,
  answer: Answer | null
): void {
  const { state, effects, environment } = transition;
  const items = environment.listMenuItems(answer);
  releaseMicrophone(transition);
  state.status = 'menu';
  state.turnId += 1;
  state.transcript = '';
  state.answer = answer;
  state.menu = { items, index: 0 };
  state.deadlineAtMs = environment.nowMs + MENU_TIMEOUT_MS;
  effects.push({ type: 'speakMenu', item: items[0], answer });
}

export function advanceMenu(
  { state, effects, environment }: SessionTransition,
  { items, index }: Menu
): void {
  const nextIndex = (index + 1) % items.length;
  state.menu = { items, index: nextIndex };
  state.deadlineAtMs = environment.nowMs + MENU_TIMEOUT_MS;
  effects.push({ type: 'speakMenuItem', item: items[nextIndex] });
}

export function updateMenuTimeout(transition: SessionTransition): void {
  const { state, effects, environment } = transition;
  if (environment.isSpeaking) {
    state.deadlineAtMs = environment.nowMs + MENU_TIMEOUT_MS;
  } else if (environment.nowMs >= state.deadlineAtMs) {
    closeSession(transition);
    effects.push({ type: 'vibrate', pattern: 'listeningEnd' });
  }
}
