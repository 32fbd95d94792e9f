/** The result of a state machine step. The store executes `effects` in order. */
export interface Transition<State, Effect> {
  state: State;
  effects: Effect[];
}
