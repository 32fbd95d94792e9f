import NativeCompass from '../../../../specs/NativeCompass';
import { createCompass } from '../compass';
import { getLastArguments } from './mockHelpers';

jest.mock('../../../../specs/NativeCompass', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  onReading: jest.fn(() => ({ remove: jest.fn() })),
}));

it.each([
  [90, true],
  [null, false],
])(
  'reports heading %p when isReliable is %p',
  (expectedHeadingDeg, isReliable) => {
    const onHeading = jest.fn();
    createCompass().start(onHeading);
    const [emitReading] = getLastArguments(NativeCompass.onReading);

    emitReading({ headingDeg: 90, isReliable });

    expect(onHeading).toHaveBeenCalledWith(expectedHeadingDeg);
  }
);

it('stops the sensor on unsubscribe', () => {
  const unsubscribe = createCompass().start(jest.fn());

  unsubscribe();

  expect(NativeCompass.stop).toHaveBeenCalledTimes(1);
});
