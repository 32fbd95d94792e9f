/** Joins the non-empty `clauses`, and ends each with a period unless it has its own punctuation. */
export function joinSentences(
  clauses: (string | null | undefined | false)[]
): string {
  return clauses
    .flatMap(clause => (clause ? [clause.replace(/[^.?!]$/, '$&.')] : []))
    .join(' ');
}

/** About 165 words a minute, the default pace of the system voices. */
const CHARACTERS_PER_SECOND = 15;

export function estimateSpeechDurationMs(text: string, rate: number): number {
  return Math.round((1000 * text.length) / (CHARACTERS_PER_SECOND * rate));
}
