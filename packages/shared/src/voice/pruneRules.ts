import type { Pattern, Rule } from './compileRules';

/** Returns a lookup of `rulesByName` that omits every alternative with a word not in `words`. */
export function pruneRules(rulesByName: Map<string, Rule[]>, words: string[]) {
  const prunedRulesByName: Record<string, Rule[]> = {};
  const wordSet = new Set(words);

  function prunePattern(pattern: Pattern): Pattern | false {
    const { type } = pattern;
    if (type === 'word') return wordSet.has(pattern.word) && pattern;
    if (type === 'reference')
      return getRules(pattern.name).length > 0 && pattern;
    if (type !== 'sequence' && type !== 'choice') return pattern;
    const items: Pattern[] = [];
    for (const item of pattern.items) {
      const prunedItem = prunePattern(item);
      if (prunedItem) items.push(prunedItem);
      else if (type === 'sequence') return false;
    }
    return (type === 'sequence' || items.length > 0) && { type, items };
  }

  function getRules(name: string): Rule[] {
    const rules = rulesByName.get(name);
    if (!rules) throw new Error(`No grammar defines the reference "${name}"`);
    return (prunedRulesByName[name] ??= rules.flatMap(rule => {
      const pattern = prunePattern(rule.pattern);
      return pattern ? { ...rule, pattern } : [];
    }));
  }

  return getRules;
}
