import { compileRules } from './compileRules';
import { matchWords } from './matchWords';
import { createRulePruner } from './pruneRules';
import type { VoiceCommand } from './schemas';
import type { Language } from './types';

/** Exceeds what can be said in the 15 s of an utterance. */
export const MAX_WORD_COUNT = 60;

/** Returns a function that matches a whole transcript against the rule `rootName`. */
export function createParser(language: Language) {
  let pruneRules: ReturnType<typeof createRulePruner> | undefined;

  function splitText(text: string) {
    const tokens = text.split(/\s+/);
    const runs = tokens.map(language.splitToken);
    const tokenIndices = runs.flatMap((run, index) => run.map(() => index));
    return { tokens, tokenIndices, words: runs.flat() };
  }

  return (rootName: string, transcript: string, knownNames: string[] = []) => {
    const command: VoiceCommand = { intent: 'unknown', slots: {} };
    const { tokens, tokenIndices, words } = splitText(transcript);
    if (words.length > MAX_WORD_COUNT)
      return { command, freeWordCount: Infinity };

    // Compiled on first use, so that the app's launch does not wait for it.
    pruneRules ??= createRulePruner(compileRules(language));
    const names = new Set(knownNames.map(name => splitText(name).words.join()));
    const match = matchWords(rootName, {
      words,
      skipWords: language.skipWords,
      getRules: pruneRules(words),
      isKnownName: (start, end) => names.has(words.slice(start, end).join()),
    });
    const textByName: Record<string, string> = {};
    for (const { name, rule, start, end } of match?.captures ?? []) {
      const { intent = command.intent, slots = {} } = rule;
      const span = tokens.slice(tokenIndices[start], tokenIndices[end - 1] + 1);
      textByName[name] = span.join(' ');
      const { groups, ...values } =
        typeof slots === 'function' ? slots(textByName[name]) : slots;
      command.intent = intent;
      Object.assign(command.slots, values);
      if (groups) (command.slots.groups ??= []).push(...groups);
    }
    command.slots.suggestion &&= command.slots.suggestion
      .replace(/\{\w+\}/g, name => textByName[name] ?? '')
      .replace(/ (?= )|^ +|[ ,.]+$/g, '');
    return { command, freeWordCount: match?.freeWordCount ?? Infinity };
  };
}
