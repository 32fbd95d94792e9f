import { AppState, type AppStateStatus } from 'react-native';
import { createLifecycle } from '../lifecycle';
import { getLastArguments } from './mockHelpers';

function replayAppStates(states: AppStateStatus[]): boolean[] {
  AppState.currentState = 'active';
  const visibilityChanges: boolean[] = [];
  createLifecycle().onVisibilityChange(isVisible =>
    visibilityChanges.push(isVisible)
  );
  const [, emitState] = getLastArguments(AppState.addEventListener);
  states.forEach(state => emitState(state));
  return visibilityChanges;
}

it('reports one change for a lock and one for an unlock', () => {
  expect(
    replayAppStates(['inactive', 'background', 'inactive', 'active'])
  ).toEqual([false, true]);
});

it('stays visible under a system dialog', () => {
  expect(replayAppStates(['inactive', 'active'])).toEqual([]);
});

it('is not visible after a background launch', () => {
  AppState.currentState = 'background';

  expect(createLifecycle().isVisible()).toBe(false);
});
