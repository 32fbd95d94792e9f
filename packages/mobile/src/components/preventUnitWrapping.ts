const NO_BREAK_SPACE = '\u00A0';
/** A number followed by a unit. Any other word of over 7 letters stays breakable, since the pair would not fit on a line at large text. */
const QUANTITY_PATTERN = /(\d) (?=[a-z]{1,7}\b|kilometer|[AP]M\b)/g;
const SHORT_LAST_ITEM_PATTERN = /· ([^·]{1,12})$/;

/** Keeps each number in `text` on the same line as its unit: "20 m", "9 o'clock". A "·" separator never starts a line, and a short last item is not split. */
export function preventUnitWrapping(text: string): string {
  return text
    .replace(QUANTITY_PATTERN, `$1${NO_BREAK_SPACE}`)
    .replace(
      SHORT_LAST_ITEM_PATTERN,
      (_match, item: string) => `· ${item.replaceAll(' ', NO_BREAK_SPACE)}`
    )
    .replaceAll(' ·', `${NO_BREAK_SPACE}·`);
}
