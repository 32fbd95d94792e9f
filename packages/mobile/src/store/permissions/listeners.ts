import { visibilityChanged } from '../device/slice';
import { destinationChosen } from '../routeOptions/slice';
import type { ListenerContext } from '../types';
import { checkPermissions } from './thunks';

export function startPermissionListeners({
  dispatch,
  startListening,
}: ListenerContext): void {
  // A permission can change in the system settings and, on iOS, in a prompt that the app does not observe.
  startListening({
    predicate: action =>
      destinationChosen.match(action) ||
      (visibilityChanged.match(action) && action.payload),
    effect: () => dispatch(checkPermissions()),
  });
}
