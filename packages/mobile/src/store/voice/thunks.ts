import type { AppThunk } from '../types';

export function openVoiceAssistant(): AppThunk {
  return () => {};
}
