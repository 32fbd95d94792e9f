import type { VoiceIntent } from './schemas';
import type { Language, SlotSource, Template } from './types';

export type Pattern =
  | { type: 'word'; word: string }
  | { type: 'wordClass'; expression: RegExp }
  | { type: 'freeText'; isRemainder: boolean }
  /** `name` includes its brackets. */
  | { type: 'reference'; name: string }
  | { type: 'sequence' | 'choice'; items: Pattern[] }
  | { type: 'repetition'; item: Pattern; isFiller: boolean };

export interface Rule {
  pattern: Pattern;
  intent?: VoiceIntent;
  slots?: SlotSource;
}

type TokenCompiler = (token: string) => Pattern[];

const SYMBOL_PATTERN = /[()[\]|*~]|[^\s()[\]|*~]+/g;
const SEQUENCE_TERMINATORS = ['|', ')', ']', undefined];
const EMPTY_SEQUENCE: Pattern = { type: 'sequence', items: [] };

/** Throws when the brackets of `template` are unbalanced. */
function compileTemplate(template: string, compileToken: TokenCompiler) {
  const symbols: string[] = template.match(SYMBOL_PATTERN) ?? [];
  let index = 0;

  function readChoice(closingBracket?: string): Pattern {
    const items = [readSequence()];
    while (symbols[index++] === '|') items.push(readSequence());
    if (symbols[index - 1] !== closingBracket)
      throw new Error(`Unbalanced brackets in template "${template}"`);
    return items.length === 1 ? items[0] : { type: 'choice', items };
  }

  function readSequence(): Pattern {
    const items: Pattern[] = [];
    while (!SEQUENCE_TERMINATORS.includes(symbols[index])) {
      const symbol = symbols[index++];
      const item = (symbol === '*' || symbol === '~') && items.pop();
      if (item)
        items.push({ type: 'repetition', item, isFiller: symbol === '~' });
      else items.push(...readItems(symbol));
    }
    return items.length === 1 ? items[0] : { type: 'sequence', items };
  }

  function readItems(symbol: string): Pattern[] {
    if (symbol === '(') return [readChoice(')')];
    if (symbol === '[')
      return [{ type: 'choice', items: [EMPTY_SEQUENCE, readChoice(']')] }];
    if (symbol.startsWith('...'))
      return [{ type: 'freeText', isRemainder: symbol === '...$' }];
    if (/^[<{]/.test(symbol)) return [{ type: 'reference', name: symbol }];
    return compileToken(symbol);
  }

  return readChoice();
}

export function compileRules(language: Language): Map<string, Rule[]> {
  const rulesByName = new Map<string, Rule[]>();
  // Normalizing a token is the main cost, and most tokens occur in many templates.
  const patternsByToken: Record<string, Pattern[]> = Object.create(null);
  const compileToken = (token: string) =>
    (patternsByToken[token] ??= language
      .splitToken(token)
      .map(word => ({ type: 'word', word })));

  function addRules(
    name: string,
    sources: (Template | RegExp)[],
    intent?: VoiceIntent
  ): void {
    const rules = sources.map((source): Rule => {
      if (source instanceof RegExp)
        return { pattern: { type: 'wordClass', expression: source } };
      const [text, slots] = typeof source === 'string' ? [source] : source;
      return { pattern: compileTemplate(text, compileToken), intent, slots };
    });
    rulesByName.set(name, [...(rulesByName.get(name) ?? []), ...rules]);
  }

  for (const { intents, partialIntents, phrases, slots } of language.grammars) {
    for (const [intent, templates] of Object.entries(intents ?? {}))
      addRules('{command}', templates, intent as VoiceIntent);
    for (const [intent, templates] of Object.entries(partialIntents ?? {}))
      addRules('{partialCommand}', templates, intent as VoiceIntent);
    for (const name in phrases) addRules(`<${name}>`, [phrases[name]]);
    for (const name in slots) addRules(`{${name}}`, slots[name]);
  }
  return rulesByName;
}
