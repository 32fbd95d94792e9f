import { normalizeSearchText } from '@shoreline/shared';

const MAX_SLUG_LENGTH = 40;

function toSlug(agencyName: string): string {
  const slug = normalizeSearchText(agencyName).replaceAll(' ', '-');
  return slug.slice(0, MAX_SLUG_LENGTH) || 'feed';
}

/**
 * Returns one name for each feed. Stop ids contain the name, so it derives from
 * the agency, which is independent of a feed's URL and its position on the command line.
 * Feeds of the same agency are numbered in the order given.
 */
export function getFeedNames(
  regionName: string,
  agencyNames: string[]
): string[] {
  if (agencyNames.length === 1) return [regionName];
  const countBySlug = new Map<string, number>();
  return agencyNames.map(toSlug).map(slug => {
    const count = (countBySlug.get(slug) ?? 0) + 1;
    countBySlug.set(slug, count);
    return `${regionName}.${slug}${count > 1 ? `.${count}` : ''}`;
  });
}
