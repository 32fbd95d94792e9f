import { MAX_TRANSCRIPT_LENGTH, type VoiceCommand } from '@shoreline/shared';
import type { HttpClient } from './httpClient';

/** The user is waiting for a reply, so the request is short and is not retried. */
const RESOLVE_TIMEOUT_MS = 5000;

export async function fetchVoiceCommand(
  http: HttpClient,
  transcript: string
): Promise<VoiceCommand> {
  const { data } = await http.post<VoiceCommand>(
    '/voice/resolve',
    { transcript: transcript.slice(0, MAX_TRANSCRIPT_LENGTH) },
    { timeout: RESOLVE_TIMEOUT_MS, retryDelaysMs: [] }
  );
  return data;
}
