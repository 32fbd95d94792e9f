/** Joins the non-empty `clauses`, and ends each with a period unless it has its own punctuation. */
export function joinSentences(
  clauses: (string | null | undefined | false)[]
): string {
  return clauses
    .flatMap(clause => (clause ? [clause.replace(/[^.?!]$/, '$&.')] : []))
    .join(' ');
}
