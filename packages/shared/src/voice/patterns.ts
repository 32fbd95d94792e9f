// The notation of the rule tables.

import type { VoiceIntent, VoiceSlots } from './schemas';

export interface IntentRule {
  intent: VoiceIntent;
  /** Its named groups become slots. */
  pattern: RegExp;
  fixedSlots: VoiceSlots;
}

/** Returns a group that matches any of `alternatives`, which are separated by commas. */
export function matchAny(alternatives: string): string {
  return `(${alternatives.trim().split(/,\s+/).join('|')})`;
}

/** Returns a pattern for a text that has `words` at any position. */
export function matchAnywhere(words: string): string {
  return `(.* )?${words}( .*)?`;
}

/** Compiles `source` to match a whole text. */
export function compilePattern(source: string): RegExp {
  return new RegExp(`^(?:${source})$`);
}

export function defineRules(
  intent: VoiceIntent,
  sources: string[],
  fixedSlots: VoiceSlots = {}
): IntentRule[] {
  return sources.map(source => ({
    intent,
    pattern: compilePattern(source),
    fixedSlots,
  }));
}

/** Defines rules that set the `value` slot to their key in `sourcesByValue`. */
export function defineValueRules(
  intent: VoiceIntent,
  sourcesByValue: Record<string, string[]>
): IntentRule[] {
  return Object.entries(sourcesByValue).flatMap(([value, sources]) =>
    defineRules(intent, sources, { value })
  );
}
