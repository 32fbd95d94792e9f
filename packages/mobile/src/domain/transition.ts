/** The result of a state machine step. The store executes `effects` in order. */
export interface Transition<State, Effect> {
  state: State;
  effects: Effect[];
}

/** The two readings of the platform's `Clock`, which the store adds to every event. */
export interface EventTime {
  /** Monotonic. For timeouts, ages and fix timestamps. */
  nowMs: number;
  /** For timetables. */
  wallTimeMs: number;
}
