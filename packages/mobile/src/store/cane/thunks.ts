import type { VibrationPattern } from '../../domain/cane/types';
import type { AppThunk } from '../types';

export function playVibrationCue(pattern: VibrationPattern): AppThunk {
  return (_dispatch, _getState, { platform }) =>
    platform.vibration.vibrate(pattern);
}
