import { getContrastRatio, getReadableTextColor } from '../contrast';
import { DARK_THEME, LIGHT_THEME, type ColorName } from '../themes';
import { TONES } from '../tones';

type ColorNamePair = [foreground: ColorName, background: ColorName];

const SURFACES: ColorName[] = ['background', 'card', 'fill'];

function pairWithSurfaces(foreground: ColorName): ColorNamePair[] {
  return SURFACES.map(surface => [foreground, surface]);
}

const TEXT_PAIRS: ColorNamePair[] = [
  ...Object.values(TONES).map((tone): ColorNamePair => [
    tone.foreground,
    tone.background,
  ]),
  ...(
    [
      'text',
      'textSecondary',
      'primary',
      'success',
      'warning',
      'danger',
    ] as const
  ).flatMap(pairWithSurfaces),
  ['onHero', 'hero'],
  ['onHero', 'heroFill'],
  ['onHeroSecondary', 'hero'],
  ['accent', 'hero'],
];

describe('getContrastRatio', () => {
  it.each([
    ['#000000', '#FFFFFF', 21],
    ['#FFFFFF', '#767676', 4.54],
    ['#0a41b5', '#0A41B5', 1],
  ])('rates %s against %s as %d', (firstColor, secondColor, expectedRatio) => {
    expect(getContrastRatio(firstColor, secondColor)).toBeCloseTo(
      expectedRatio
    );
  });
});

describe('getReadableTextColor', () => {
  it.each([
    ['#FFC72C', '#000000'],
    ['#003DA5', '#FFFFFF'],
  ])('on %s returns %s', (backgroundColor, expectedColor) => {
    expect(getReadableTextColor(backgroundColor)).toBe(expectedColor);
  });
});

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors }) => {
  it.each(TEXT_PAIRS)(
    'has 7:1 contrast for %s on %s',
    (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background])
      ).toBeGreaterThanOrEqual(7);
    }
  );

  it.each<ColorName>([...SURFACES, 'primaryTint'])(
    'has 3:1 contrast for outlines on %s',
    surface => {
      expect(
        getContrastRatio(colors.outline, colors[surface])
      ).toBeGreaterThanOrEqual(3);
    }
  );
});
