/** Joins the non-empty `parts` with commas, which a screen reader renders as pauses. */
export function joinSpokenParts(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ').replaceAll(' · ', ', ');
}
