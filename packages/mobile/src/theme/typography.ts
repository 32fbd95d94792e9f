/** Each value is both the PostScript name (iOS) and the file name (Android) of a font in assets/fonts. */
export const FONT_FAMILIES = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  medium: 'AtkinsonHyperlegibleNext-Medium',
  bold: 'AtkinsonHyperlegibleNext-Bold',
  extraBold: 'AtkinsonHyperlegibleNext-ExtraBold',
} as const;

interface TypeStyle {
  weight: keyof typeof FONT_FAMILIES;
  size: number;
  lineHeight: number;
  /**
   * The fraction of the system's enlargement that applies; 1 when absent. As in
   * Dynamic Type and Android 14, headings grow less so that words fit on a line.
   */
  growth?: number;
}

const TYPE_SCALE = {
  distance: { weight: 'extraBold', size: 64, lineHeight: 70, growth: 0.25 },
  display: { weight: 'extraBold', size: 32, lineHeight: 37, growth: 0.4 },
  title: { weight: 'extraBold', size: 24, lineHeight: 29, growth: 0.7 },
  headline: { weight: 'bold', size: 19, lineHeight: 24, growth: 0.9 },
  body: { weight: 'medium', size: 18, lineHeight: 24 },
  bodyStrong: { weight: 'bold', size: 18, lineHeight: 24 },
  paragraph: { weight: 'regular', size: 18, lineHeight: 25 },
  secondary: { weight: 'medium', size: 16, lineHeight: 21 },
  label: { weight: 'bold', size: 16, lineHeight: 21 },
  tab: { weight: 'bold', size: 14, lineHeight: 18, growth: 0.65 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;

export function getTextStyle(variant: TextVariant, fontScale: number) {
  const {
    weight,
    size,
    lineHeight,
    growth = 1,
  }: TypeStyle = TYPE_SCALE[variant];
  const scale = 1 + (fontScale - 1) * growth;
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize: Math.round(size * scale),
    lineHeight: Math.round(lineHeight * scale),
  };
}
