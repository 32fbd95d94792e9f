// Finds the lowest-cost match of a rule. Each rule is evaluated once per start index, and keeps
// one match per end index, so the work is polynomial in the word count.

import type { Pattern, Rule } from './compileRules';

interface Match {
  end: number;
  cost: number;
  /** The `{name}` references that matched, outermost first. */
  captures: { name: string; rule: Rule; start: number; end: number }[];
}

interface MatchInput {
  words: string[];
  skipWords: string[];
  getRules(name: string): Rule[];
  isKnownName(start: number, end: number): boolean;
}

/** A lexicographic order: each cost exceeds any total of the following ones. */
const COST = { freeWord: 1e6, knownName: 1e5, fillerWord: 1e2, placeholder: 1 };

/** Bounds the time that a transcript of repeated words can take. */
const MAX_STEP_COUNT = 50_000;

function createMatch(end: number, cost = 0): Match {
  return { end, cost, captures: [] };
}

/** Adds `match` to `matches`, unless one with the same end costs no more. */
function addMatch(matches: Match[], match: Match): void {
  const index = matches.findIndex(({ end }) => end === match.end);
  if (index < 0) matches.push(match);
  else if (match.cost < matches[index].cost) matches[index] = match;
}

function hasCapture({ captures }: Match, name: string): boolean {
  return captures.some(capture => capture.name === name);
}

/** Returns the best match of `rootName` that consumes every word. */
export function matchWords(rootName: string, input: MatchInput) {
  const { words, skipWords, getRules, isKnownName } = input;
  const matchesByKey = new Map<string, Match[]>();
  let stepCount = 0;

  function matchWord(word: string, start: number): Match[] {
    if (words[start] === word) return [createMatch(start + 1)];
    const canSkip =
      words[start + 1] === word && skipWords.includes(words[start]);
    return canSkip ? [createMatch(start + 2, COST.fillerWord)] : [];
  }

  function matchFreeText(symbol: string, start: number): Match[] {
    if (symbol === '_' && matchReference('<negation>', start)[0]) return [];
    const run = words.slice(start, symbol === '_' ? start + 1 : undefined);
    const matches = run.flatMap((_word, offset) => {
      const [wordCount, end] = [offset + 1, start + offset + 1];
      const isName = symbol !== '_' && isKnownName(start, end);
      // A name of several words costs less than a filler, and than a name that it contains.
      const nameCost = offset ? COST.fillerWord / wordCount : COST.knownName;
      const cost = isName ? nameCost : COST.freeWord * wordCount;
      if (symbol === '@' && !isName) return [];
      return createMatch(end, cost + COST.placeholder);
    });
    return symbol === '...$' ? matches.slice(-1) : matches;
  }

  function isClauseBoundary(index: number): boolean {
    const isEdge = index === 0 || index === words.length;
    return isEdge || matchReference('<clauseOpener>', index).length > 0;
  }

  function matchReference(name: string, start: number): Match[] {
    const cachedMatches = matchesByKey.get(name + start);
    if (cachedMatches) return cachedMatches;
    const matches: Match[] = [];
    for (const rule of getRules(name)) {
      for (const { end, cost, captures } of matchPattern(rule.pattern, start)) {
        const capture = name[0] === '{' ? [{ name, rule, start, end }] : [];
        addMatch(matches, { end, cost, captures: [...capture, ...captures] });
      }
    }
    matchesByKey.set(name + start, matches);
    return matches;
  }

  /** Adds to `list` each continuation of `head` by `item` that repeats no capture. */
  function addTails(list: Match[], head: Match, item: Pattern, wordCost = 0) {
    for (const tail of matchPattern(item, head.end)) {
      if (++stepCount > MAX_STEP_COUNT) return;
      if (tail.captures.some(({ name }) => hasCapture(head, name))) continue;
      const cost = head.cost + tail.cost + (tail.end - head.end) * wordCost;
      const captures = head.captures.concat(tail.captures);
      addMatch(list, { end: tail.end, cost, captures });
    }
  }

  function matchPattern(pattern: Pattern, start: number): Match[] {
    let matches: Match[] = [];
    switch (pattern.type) {
      case 'word':
        return matchWord(pattern.word, start);
      case 'wordClass':
        return pattern.expression.test(words[start] ?? '')
          ? [createMatch(start + 1, COST.placeholder)]
          : [];
      case 'freeText':
        return matchFreeText(pattern.symbol, start);
      case 'clauseBoundary':
        return isClauseBoundary(start) ? [createMatch(start)] : [];
      case 'reference':
        return matchReference(pattern.name, start);
      case 'choice':
        for (const item of pattern.items)
          for (const match of matchPattern(item, start))
            addMatch(matches, match);
        return matches;
      case 'sequence':
        matches = [createMatch(start)];
        for (const item of pattern.items) {
          const heads = matches;
          matches = [];
          for (const head of heads) addTails(matches, head, item);
          if (matches.length === 0) break;
        }
        return matches;
      case 'repetition':
        matches = [createMatch(start)];
        for (let index = start; index < words.length; index += 1) {
          const head = matches.find(({ end }) => end === index);
          const wordCost = pattern.isFiller ? COST.fillerWord : 0;
          if (head) addTails(matches, head, pattern.item, wordCost);
        }
        return matches;
    }
  }

  const match = matchReference(rootName, 0).find(({ end }) => !words[end]);
  if (!match || stepCount > MAX_STEP_COUNT) return undefined;
  return { ...match, freeWordCount: Math.floor(match.cost / COST.freeWord) };
}
