import NativeTicker from '../../../../specs/NativeTicker';
import { createTicker } from '../ticker';
import { getLastArguments } from './mockHelpers';

jest.mock('../../../../specs/NativeTicker', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  onTick: jest.fn(() => ({ remove: jest.fn() })),
}));

it('starts the native timer with a 1 s interval', () => {
  createTicker().start(jest.fn());

  expect(NativeTicker.start).toHaveBeenLastCalledWith(1000);
});

it('forwards a native tick', () => {
  const onTick = jest.fn();
  createTicker().start(onTick);
  const [emitTick] = getLastArguments(NativeTicker.onTick);

  emitTick();

  expect(onTick).toHaveBeenCalledTimes(1);
});

it('stops the native timer on unsubscribe', () => {
  const unsubscribe = createTicker().start(jest.fn());

  unsubscribe();

  expect(NativeTicker.stop).toHaveBeenCalledTimes(1);
});
