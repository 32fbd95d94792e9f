// Runs a state machine of domain/ against the store.

import type { UnknownAction } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import type { EventTime, Transition } from '../../domain/transition';
import type { AppThunk, RootState } from '../types';

interface Machine<State, Event, Effect, Context> {
  reduce(state: State, event: Event): Transition<State, Effect>;
  /** Returns null while the machine is not running, which discards the event. */
  selectState(state: RootState): NoInfer<State> | null;
  /** Returns the fields that every event takes from the store. */
  selectContext?(state: RootState, t: TFunction): Context;
  stateChanged(state: NoInfer<State>): UnknownAction;
  executeEffect(effect: Effect, state: NoInfer<State>): AppThunk<unknown>;
}

/** An event without the fields that the runner adds. */
type EventInput<Event, Context> = Event extends unknown
  ? Omit<Event, keyof Context | keyof EventTime>
  : never;

/** The state is stored synchronously. The promise resolves when the effects have completed, and never rejects. */
type EventSender<Event, Context = object> = (
  input: EventInput<Event, Context>
) => AppThunk<Promise<void>>;

/** Returns a thunk creator that reduces one event, stores the new state, and then executes the effects in order. */
export function createEventSender<State, Event, Effect, Context = object>(
  machine: Machine<State, Event, Effect, Context>
): EventSender<Event, Context> {
  return input =>
    (dispatch, getState, { platform: { clock, crashReporter }, t }) => {
      const previousState = machine.selectState(getState());
      if (previousState === null) return Promise.resolve();
      const { state, effects } = machine.reduce(previousState, {
        ...input,
        ...machine.selectContext?.(getState(), t),
        nowMs: clock.getNowMs(),
        wallTimeMs: clock.getWallTimeMs(),
      } as Event);
      if (state !== previousState) dispatch(machine.stateChanged(state));
      return Promise.all(
        effects.map(effect => dispatch(machine.executeEffect(effect, state)))
      ).then(() => {}, crashReporter.reportError);
    };
}
