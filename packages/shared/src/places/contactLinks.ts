// Anyone can edit map data, so it yields only tel:, http: and https: links.

const EXTENSION_PATTERN = /\s*(?:x|ext\.?|extension)\s*\d+$/i;
const HOST_AND_PATH_PATTERN =
  /^[^\s/?#@:\\.]+(?:\.[^\s/?#@:\\.]+)+(?::\d+)?(?:[/?#]\S*)?$/;

/** Omits an extension. Returns null for letters, and for `*` and `#`, which form service codes. */
export function toPhoneUrl(phone: string): string | null {
  const number = phone
    .replace(EXTENSION_PATTERN, '')
    // "(0)" is a trunk prefix, which is not dialed after a country code.
    .replace(/^(\+[\d\s-]+)\(0\)/, '$1')
    .replace(/[\s()./‐-―-]/g, '');
  return /^\+?\d{5,15}$/.test(number) ? `tel:${number}` : null;
}

/** A `website` without a scheme gets https. Returns null for any other scheme, and for a URL with credentials. */
export function toWebsiteUrl(website: string): string | null {
  const scheme = /^https?:\/\//i.exec(website)?.[0] ?? '';
  const hostAndPath = website.slice(scheme.length);
  return HOST_AND_PATH_PATTERN.test(hostAndPath) && !website.includes('\0')
    ? (scheme.toLowerCase() || 'https://') + hostAndPath
    : null;
}
