import type { VoiceIntent } from './schemas';
import type { Language, SlotSource, Template } from './types';

export type Pattern =
  | { type: 'word'; word: string }
  | { type: 'wordClass'; expression: RegExp }
  | { type: 'freeText'; symbol: string }
  | { type: 'clauseBoundary' }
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
const FREE_TEXT_SYMBOLS = ['...', '...$', '_', '@'];
const SEQUENCE_TERMINATORS = ['&', '|', ')', ']', undefined];
const EMPTY_SEQUENCE: Pattern = { type: 'sequence', items: [] };
const GAP: Pattern = { type: 'reference', name: '<gap>' };

function combineInAnyOrder(parts: Pattern[]): Pattern {
  if (parts.length === 1) return parts[0];
  const items = parts.map((first): Pattern => {
    const rest = combineInAnyOrder(parts.filter(part => part !== first));
    return { type: 'sequence', items: [first, GAP, rest] };
  });
  return { type: 'choice', items };
}

/** Throws when the brackets of `template` are unbalanced. */
function compileTemplate(template: string, compileToken: TokenCompiler) {
  const symbols: string[] = template.match(SYMBOL_PATTERN) ?? [];
  let index = 0;

  function readChoice(closingBracket?: string): Pattern {
    const items = [readParts()];
    while (symbols[index - 1] === '|') items.push(readParts());
    if (symbols[index - 1] !== closingBracket)
      throw new Error(`Unbalanced brackets in template "${template}"`);
    return items.length === 1 ? items[0] : { type: 'choice', items };
  }

  function readParts(): Pattern {
    const parts = [readSequence()];
    while (symbols[index++] === '&') parts.push(readSequence());
    return combineInAnyOrder(parts);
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
    if (FREE_TEXT_SYMBOLS.includes(symbol))
      return [{ type: 'freeText', symbol }];
    if (symbol === '#') return [{ type: 'clauseBoundary' }];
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

  for (const { intents, suggestions, phrases, slots } of language.grammars) {
    for (const intent in intents) {
      addRules(`{intent.${intent}}`, intents[intent], intent as VoiceIntent);
      addRules('{command}', [`{intent.${intent}}`]);
    }
    for (const suggestion in suggestions)
      addRules('{suggestion}', [[suggestions[suggestion], { suggestion }]]);
    for (const name in phrases) addRules(`<${name}>`, [phrases[name]]);
    for (const name in slots) addRules(`{${name}}`, slots[name]);
  }
  return rulesByName;
}
