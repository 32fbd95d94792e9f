import { preventUnitWrapping } from '../preventUnitWrapping';

describe('preventUnitWrapping', () => {
  it.each([
    ['Crossing in 20 m', 'Crossing in 20\u00A0m'],
    ['Until 9 PM · Mill Lane', 'Until 9\u00A0PM\u00A0· Mill\u00A0Lane'],
    ['1 h 5 min', '1\u00A0h 5\u00A0min'],
    ["35 meters away, at 5 o'clock", "35\u00A0meters away, at 5\u00A0o'clock"],
  ])('joins each number to its unit in "%s"', (text, expectedText) => {
    expect(preventUnitWrapping(text)).toBe(expectedText);
  });

  it.each(['412 Alder Street', '12 intersections'])(
    'leaves "%s" breakable',
    text => {
      expect(preventUnitWrapping(text)).toBe(text);
    }
  );
});
