import type { Coordinates } from '../schemas/primitives';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
/** A fraction is required, because "12, 14" can be house numbers. */
const SIGNED_DECIMAL = String.raw`([-+]?\d{1,3}[.,]\d+)°?`;
const ANGLE = `${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;

const DECIMAL_PATTERN = new RegExp(
  `^${SIGNED_DECIMAL}[,;/ ]+${SIGNED_DECIMAL}$`
);
const HEMISPHERE_PATTERNS = [
  new RegExp(`^(${ANGLE} ?[NS])[,; ]*(${ANGLE} ?[EW])$`),
  new RegExp(`^([NS] ?${ANGLE})[,; ]*([EW] ?${ANGLE})$`),
];

function normalizeCoordinateText(text: string): string {
  return text
    .toUpperCase()
    .replace(/\b(LAT|LATITUDE|LNG|LON|LONG|LONGITUDE)\b[:=]?|[()[\]]/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseAngleDeg(text: string): number {
  const [degrees, minutes = 0, seconds = 0] = (
    text.match(new RegExp(NUMBER, 'g')) ?? []
  ).map(number => Number(number.replace(',', '.')));
  return (
    (/[-SW]/.test(text) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600)
  );
}

/** Parses a `text` that is only a latitude and a longitude, in decimal degrees or with minutes and seconds. It does not check their range. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeCoordinateText(text);
  // "100 N 200 W" is a street address in some cities.
  if (!/°|\d[.,]\d/.test(normalizedText)) return null;
  const match = [DECIMAL_PATTERN, ...HEMISPHERE_PATTERNS]
    .map(pattern => pattern.exec(normalizedText))
    .find(Boolean);
  return match
    ? { lat: parseAngleDeg(match[1]), lon: parseAngleDeg(match[2]) }
    : null;
}
