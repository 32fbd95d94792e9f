/** About 165 words a minute, the default pace of the system voices. */
const CHARACTERS_PER_SECOND = 15;

export function estimateSpeechDurationMs(text: string, rate: number): number {
  return Math.round((1000 * text.length) / (CHARACTERS_PER_SECOND * rate));
}
