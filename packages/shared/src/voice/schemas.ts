import { z } from 'zod';
import { coordinatesSchema, createTextSchema } from '../schemas/primitives';
import { TEMPLATES_BY_INTENT } from './en/templates';
import { voiceSlotsSchema } from './slots';

/** More than can be said within the 15 s cap on an utterance. */
export const MAX_TRANSCRIPT_LENGTH = 500;

export type VoiceIntent = keyof typeof TEMPLATES_BY_INTENT | 'unknown';
export const voiceIntentSchema = z.enum([
  ...(Object.keys(TEMPLATES_BY_INTENT) as VoiceIntent[]),
  'unknown',
]);

export const voiceCommandSchema = z.object({
  intent: voiceIntentSchema,
  slots: voiceSlotsSchema,
});
export type VoiceCommand = z.infer<typeof voiceCommandSchema>;

export const resolveVoiceRequestSchema = z.object({
  transcript: createTextSchema(MAX_TRANSCRIPT_LENGTH),
  position: coordinatesSchema.optional(),
});
