import NativeHeadset from '../../../specs/NativeHeadset';
import type { Headset } from '../system';

export function createHeadset(): Headset {
  return {
    start(onPress) {
      const subscription = NativeHeadset.onPress(({ pressCount }) =>
        onPress(pressCount)
      );
      NativeHeadset.start();
      return () => {
        subscription.remove();
        NativeHeadset.stop();
      };
    },
  };
}
