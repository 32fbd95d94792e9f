import type { Language } from './types';

export type Pattern =
  | { type: 'word'; word: string }
  | { type: 'wordClass'; expression: RegExp }
  | { type: 'freeText'; isRemainder: boolean }
  /** `name` includes its brackets. */
  | { type: 'reference'; name: string }
  | { type: 'sequence' | 'choice'; items: Pattern[] }
  | { type: 'repetition'; item: Pattern; isFiller: boolean };

const SYMBOL_PATTERN = /[()[\]|*~]|[^\s()[\]|*~]+/g;
const SEQUENCE_TERMINATORS = ['|', ')', ']', undefined];
const EMPTY_SEQUENCE: Pattern = { type: 'sequence', items: [] };

/** Throws when the brackets of `template` are unbalanced. */
export function compileTemplate(template: string, language: Language): Pattern {
  const symbols: string[] = template.match(SYMBOL_PATTERN) ?? [];

  function readChoice(closingBracket?: string): Pattern {
    const items = [readSequence()];
    while (symbols[0] === '|') {
      symbols.shift();
      items.push(readSequence());
    }
    if (symbols.shift() !== closingBracket)
      throw new Error(`Unbalanced brackets in template "${template}"`);
    return items.length === 1 ? items[0] : { type: 'choice', items };
  }

  function readSequence(): Pattern {
    const items: Pattern[] = [];
    while (!SEQUENCE_TERMINATORS.includes(symbols[0])) {
      const [symbol] = symbols.splice(0, 1);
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
    return language.splitToken(symbol).map(word => ({ type: 'word', word }));
  }

  return readChoice();
}
