import { shallowEqual } from 'react-redux';
import { selectIsOnScreen, selectNowMs } from '../store/core/device/slice';
import { selectJourney } from '../store/features/journey/slice';
import { selectIsVoiceOpen } from '../store/workflows/voice/slice';
import type { AppRuntime } from './createAppRuntime';

type AppStore = AppRuntime['store'];

/**
 * Returns a view of `store` that does not notify React while the phone is locked.
 * A journey change or a voice command can navigate, which renders some components.
 * Notifications then resume until the next tick, so that all components have the same state.
 */
export function createScreenStore(store: AppStore): AppStore {
  return {
    ...store,
    subscribe(listener) {
      let previousJourney = selectJourney(store.getState());
      let renderedTickMs = selectNowMs(store.getState());
      return store.subscribe(() => {
        const state = store.getState();
        // Each storage flush copies the slice.
        const canNavigate =
          !shallowEqual(selectJourney(state), previousJourney) ||
          selectIsVoiceOpen(state);
        previousJourney = selectJourney(state);
        if (selectIsOnScreen(state) || canNavigate)
          renderedTickMs = selectNowMs(state);
        if (selectNowMs(state) === renderedTickMs) listener();
      });
    },
  };
}
