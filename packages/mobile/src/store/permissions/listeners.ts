import { visibilityChanged } from '../device/slice';
import type { ListenerContext } from '../types';
import { checkPermissions } from './thunks';

export function startPermissionListeners({
  dispatch,
  startListening,
}: ListenerContext): void {
  // The user may have changed a permission in the system settings.
  startListening({
    actionCreator: visibilityChanged,
    effect: async ({ payload: isVisible }) => {
      if (isVisible) await dispatch(checkPermissions());
    },
  });
}
