// Reduces the grammar to the alternatives whose words all occur in a transcript. It works
// upward from those words, so it never visits the rest of the grammar.

import type { Pattern, Rule } from './compileRules';

/** A word, a rule name or another pattern. */
type GrammarNode = string | Pattern;

function toNode(pattern: Pattern): GrammarNode {
  if (pattern.type === 'word') return pattern.word;
  return pattern.type === 'reference' ? pattern.name : pattern;
}

function indexGrammar(rulesByName: Map<string, Rule[]>) {
  const parentsByNode = new Map<GrammarNode, GrammarNode[]>();
  const wordlessLeaves: Pattern[] = [];

  function addPattern(pattern: Pattern, parent: GrammarNode): void {
    const parents = parentsByNode.get(toNode(pattern));
    parents?.push(parent);
    if (parents) return;
    parentsByNode.set(toNode(pattern), [parent]);
    if (pattern.type === 'word' || pattern.type === 'reference') return;
    const items = 'items' in pattern ? pattern.items : [];
    if (items.length === 0) wordlessLeaves.push(pattern);
    for (const item of items) addPattern(item, pattern);
  }

  for (const [name, rules] of rulesByName)
    for (const { pattern } of rules) addPattern(pattern, name);
  return { parentsByNode, wordlessLeaves };
}

/** Returns a function that gives, for `words`, a lookup of `rulesByName` without the alternatives that need another word. */
export function createRulePruner(rulesByName: Map<string, Rule[]>) {
  const { parentsByNode, wordlessLeaves } = indexGrammar(rulesByName);

  /** Returns a predicate for the nodes that can match when `leaves` and the nodes of `isAlwaysMatchable` can. */
  function findMatchableNodes(
    leaves: GrammarNode[],
    isAlwaysMatchable: (node: GrammarNode) => boolean
  ) {
    const nodes = new Set<GrammarNode>();
    const isMatchable = (node: GrammarNode) =>
      nodes.has(node) || isAlwaysMatchable(node);

    function addNode(node: GrammarNode): void {
      if (isMatchable(node)) return;
      const isSequence = typeof node !== 'string' && node.type === 'sequence';
      if (isSequence && !node.items.every(item => isMatchable(toNode(item))))
        return;
      nodes.add(node);
      parentsByNode.get(node)?.forEach(addNode);
    }

    leaves.forEach(addNode);
    return isMatchable;
  }

  const isWordless = findMatchableNodes(wordlessLeaves, () => false);

  return (words: string[]) => {
    const isMatchable = findMatchableNodes(words, isWordless);
    const canMatch = (pattern: Pattern) => isMatchable(toNode(pattern));
    const prunedRulesByName: Record<string, Rule[]> = {};

    function prunePattern(pattern: Pattern): Pattern {
      const { type } = pattern;
      if (type !== 'sequence' && type !== 'choice') return pattern;
      return { type, items: pattern.items.filter(canMatch).map(prunePattern) };
    }

    return (name: string): Rule[] => {
      const rules = rulesByName.get(name);
      if (!rules) throw new Error(`No grammar defines the reference "${name}"`);
      return (prunedRulesByName[name] ??= rules
        .filter(rule => canMatch(rule.pattern))
        .map(rule => ({ ...rule, pattern: prunePattern(rule.pattern) })));
    };
  };
}
