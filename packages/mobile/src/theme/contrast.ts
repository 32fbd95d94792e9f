// Contrast as defined by WCAG 2.2: https://www.w3.org/TR/WCAG22/#dfn-contrast-ratio

const WHITE = '#FFFFFF';
const BLACK = '#000000';

function getRelativeLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the contrast ratio, 1 to 21, of two `#RRGGBB` colors. */
export function getContrastRatio(
  firstColor: string,
  secondColor: string
): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns white or black, whichever contrasts more with `backgroundColor`. The ratio is at least 4.58. */
export function getReadableTextColor(backgroundColor: string): string {
  return getContrastRatio(WHITE, backgroundColor) >=
    getContrastRatio(BLACK, backgroundColor)
    ? WHITE
    : BLACK;
}
