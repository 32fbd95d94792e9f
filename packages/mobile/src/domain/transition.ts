/** The result of a state machine step. The store executes `effects` in order. */
export interface Transition<State, Effect> {
  state: State;
  effects: Effect[];
}

/** An event before the store adds `nowMs`. */
export type WithoutTimestamp<Event> = Event extends unknown
  ? Omit<Event, 'nowMs'>
  : never;
