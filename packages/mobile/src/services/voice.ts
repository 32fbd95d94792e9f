import {
  MAX_TRANSCRIPT_LENGTH,
  toCoordinates,
  type Coordinates,
  type VoiceCommand,
} from '@shoreline/shared';
import type { HttpClient } from './httpClient';

/** The user is waiting for a reply, so the request is short and is not retried. */
const RESOLVE_TIMEOUT_MS = 5000;

export async function fetchVoiceCommand(
  http: HttpClient,
  transcript: string,
  position: Coordinates | null
): Promise<VoiceCommand> {
  const { data } = await http.post<VoiceCommand>(
    '/voice/resolve',
    {
      transcript: transcript.slice(0, MAX_TRANSCRIPT_LENGTH),
      position: position ? toCoordinates(position) : undefined,
    },
    { timeout: RESOLVE_TIMEOUT_MS, retryDelaysMs: [] }
  );
  return data;
}
