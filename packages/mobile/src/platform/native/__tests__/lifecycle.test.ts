import { AppState, type AppStateStatus } from 'react-native';
import type { Spec } from '../../../../specs/NativeActivityVisibility';
import { createLifecycle } from '../lifecycle';
import { getLastArguments } from './mockHelpers';

jest.mock('../../../../specs/NativeActivityVisibility', () => ({
  onChange: jest.fn(),
  start: jest.fn(),
}));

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

it('stays visible under an iOS system dialog', () => {
  expect(replayAppStates(['inactive', 'active'])).toEqual([]);
});

it('is not visible after a background launch', () => {
  AppState.currentState = 'background';

  expect(createLifecycle().isVisible()).toBe(false);
});

it('reports the activity visibility that start emits', () => {
  const { onChange, start } = jest.requireMock<jest.Mocked<Spec>>(
    '../../../../specs/NativeActivityVisibility'
  );
  start.mockImplementation(() => {
    const [emitVisibility] = getLastArguments(onChange);
    void emitVisibility(true);
  });
  const listener = jest.fn();

  createLifecycle().onActivityVisibilityChange(listener);

  expect(listener).toHaveBeenCalledWith(true);
});
