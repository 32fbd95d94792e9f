import {
  parseVoiceCommand,
  resolveVoiceRequestSchema,
  voiceCommandSchema,
} from '@shoreline/shared';
import { defineEndpoint, type Endpoint } from '../http/endpoint';

export function createVoiceEndpoints(): Endpoint[] {
  return [
    defineEndpoint(
      {
        method: 'post',
        path: '/voice/resolve',
        summary: 'Map a transcript to an intent and its slots',
        body: resolveVoiceRequestSchema,
        response: voiceCommandSchema,
      },
      async ({ body }) => parseVoiceCommand(body.transcript)
    ),
  ];
}
