// The notation of the rule tables. A rule sees normalized text: lower case, no punctuation,
// contractions expanded, number words as digits ("one" is "1"), and no polite opening or closing.

import type { VoiceIntent, VoiceSlots } from './schemas';

export interface IntentRule {
  intent: VoiceIntent;
  /** Its named groups become slots. */
  pattern: RegExp;
  fixedSlots: VoiceSlots;
  /** A global pattern. The rule applies only when its matches cover every word of the text. */
  vocabulary?: RegExp;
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

/** Compiles `source` to match whole words within a text. */
export function compileWordPattern(source: string, flags?: string): RegExp {
  return new RegExp(`\\b(?:${source})\\b`, flags);
}

export function removeMatches(text: string, pattern: RegExp): string {
  return text.replace(pattern, '').replace(/ +/g, ' ').trim();
}

/** Returns the first key whose words match the whole of `text`. */
export function findMatchingKey<Key extends string>(
  wordsByKey: Partial<Record<Key, string>>,
  text = ''
): Key | undefined {
  const entries = Object.entries(wordsByKey) as [Key, string][];
  return entries.find(([, words]) => compilePattern(words).test(text))?.[0];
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

/**
 * Defines a rule for a text that has `cue` and otherwise only `filler` words.
 * As one pattern, `(filler )*cue( filler)*` would backtrack exponentially on overlapping fillers.
 */
export function defineCueRule(
  intent: VoiceIntent,
  cue: string,
  filler: string
): IntentRule {
  return {
    intent,
    pattern: compileWordPattern(cue),
    fixedSlots: {},
    vocabulary: compileWordPattern(`${cue}|${filler}`, 'g'),
  };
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
