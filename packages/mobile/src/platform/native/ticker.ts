import NativeTicker from '../../../specs/NativeTicker';
import type { Ticker } from '../system';

const TICK_INTERVAL_MS = 1000;

export function createTicker(): Ticker {
  return {
    start(onTick) {
      const subscription = NativeTicker.onTick(() => onTick());
      NativeTicker.start(TICK_INTERVAL_MS);
      return () => {
        subscription.remove();
        NativeTicker.stop();
      };
    },
    setWakeLockHeld: isHeld => NativeTicker.setWakeLockHeld(isHeld),
    setScreenKeptOn: isKeptOn => NativeTicker.setScreenKeptOn(isKeptOn),
  };
}
