import NativeCompass from '../../../specs/NativeCompass';
import type { Compass } from '../location';

const READING_INTERVAL_MS = 500;

export function createCompass(): Compass {
  return {
    start(onHeading) {
      const subscription = NativeCompass.onReading(
        ({ headingDeg, isReliable }) =>
          onHeading(isReliable ? headingDeg : null)
      );
      NativeCompass.start(READING_INTERVAL_MS);
      return () => {
        subscription.remove();
        NativeCompass.stop();
      };
    },
  };
}
