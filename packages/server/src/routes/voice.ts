import {
  resolveVoiceRequestSchema,
  voiceCommandSchema,
} from '@shoreline/shared';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import type { Services } from '../services/createServices';

export function createVoiceEndpoints({ voice }: Services): Endpoint[] {
  return [
    defineEndpoint(
      {
        method: 'post',
        path: '/voice/resolve',
        summary: 'Map a transcript to an intent and its slots',
        body: resolveVoiceRequestSchema,
        response: voiceCommandSchema,
      },
      async ({ body }) =>
        voice.resolveTranscript(body.transcript, body.position)
    ),
  ];
}
