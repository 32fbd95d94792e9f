import { createLocationPlace, offsetCoordinates } from '@shoreline/shared';
import { expect, it } from 'vitest';
import { createAppTranslator } from '../../../i18n';
import { formatArrivalNotes, formatSavedPlaceRow } from '../formatSavedPlace';

const { t } = createAppTranslator();
const ORIGIN = { lat: 41, lon: -45 };
const home = {
  label: 'Home',
  note: 'Side door',
  place: createLocationPlace(offsetCoordinates(ORIGIN, 200, 90), {
    name: 'Home',
    address: '',
  }),
};

it.each([
  [5, 30, "Home, 200 meters, 2 o'clock, Side door"],
  [5, null, 'Home, 200 meters, east, Side door'],
  [500, 30, 'Home, Within 700 meters, Side door'],
])(
  'at accuracyM %i and headingDeg %s formats a row as "%s"',
  (accuracyM, headingDeg, expectedLabel) => {
    const { spokenLabel } = formatSavedPlaceRow(
      home,
      { ...ORIGIN, accuracyM },
      headingDeg,
      { t, units: 'metric', verbosity: 'normal' }
    );

    expect(spokenLabel).toBe(expectedLabel);
  }
);

it('formats both conflicting notes for the arrival', () => {
  expect(
    formatArrivalNotes(
      { ...home, conflicts: [{ type: 'note', text: 'Ramp closed' }] },
      t
    )
  ).toBe('Your note: Side door. Your other note: Ramp closed.');
});
