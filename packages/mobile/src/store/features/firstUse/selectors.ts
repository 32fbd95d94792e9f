import { PERMISSION_NAMES } from '../../../platform/permissions';
import { selectIsScreenReaderEnabled } from '../../core/device/slice';
import {
  selectIsLocationRefused,
  selectPermissionRemedy,
} from '../../core/permissions/selectors';
import type { RootState } from '../../types';
import { selectIsStepDismissed, type SetupStep } from './slice';

const SETUP_STEPS: SetupStep[] = [
  'safety',
  'speechChannel',
  ...PERMISSION_NAMES,
];

function selectIsStepNeeded(state: RootState, step: SetupStep): boolean {
  if (selectIsStepDismissed(state, step)) return false;
  if (step === 'safety') return true;
  if (step === 'speechChannel') return selectIsScreenReaderEnabled(state);

  const isLocationSkipped =
    selectIsStepDismissed(state, 'location') && selectIsLocationRefused(state);
  if (step === 'backgroundLocation' && isLocationSkipped) return false;
  return selectPermissionRemedy(state, step) !== null;
}

/** Returns the steps still to do, in order. Granting a permission removes its step. */
export function selectRemainingSetupSteps(state: RootState): SetupStep[] {
  return SETUP_STEPS.filter(step => selectIsStepNeeded(state, step));
}
