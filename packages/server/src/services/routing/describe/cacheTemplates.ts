import type { FormatContext } from '@shoreline/shared';

type Translate = FormatContext['t'];
type Values = Record<string, string | number>;

const PLACEHOLDER_DELIMITER = '\0';

/**
 * Returns a `t` that asks i18next once for each key and plural count, and fills in
 * the other values itself. One response needs several hundred strings, and i18next's
 * key resolution would take longer than the route search.
 */
export function cacheTemplates(t: Translate): Translate {
  const translate = t as unknown as (key: string, values: Values) => string;
  /** Literal text at even indexes and value names at odd indexes. */
  const partsByKey = new Map<string, string[]>();

  function resolveParts(key: string, values: Values): string[] {
    const placeholders = Object.entries(values).map(([name, value]) => [
      name,
      name === 'count'
        ? value
        : PLACEHOLDER_DELIMITER + name + PLACEHOLDER_DELIMITER,
    ]);
    return translate(key, Object.fromEntries(placeholders)).split(
      PLACEHOLDER_DELIMITER
    );
  }

  function formatText(key: string, values: Values = {}): string {
    const cacheKey = 'count' in values ? `${key}:${values.count}` : key;
    let parts = partsByKey.get(cacheKey);
    if (!parts) {
      parts = resolveParts(key, values);
      partsByKey.set(cacheKey, parts);
    }
    let text = parts[0];
    for (let index = 1; index < parts.length; index += 2) {
      text += values[parts[index]] + parts[index + 1];
    }
    return text;
  }

  return formatText as unknown as Translate;
}
