import type { Unsubscribe } from '@shoreline/mobile/src/platform/system';

export function createFakeHeadset() {
  let listener: ((pressCount: number) => void) | null = null;

  return {
    start(onPress: (pressCount: number) => void): Unsubscribe {
      listener = onPress;
      return () => {
        listener = null;
      };
    },

    /** False while the buttons control music apps. */
    isActive: () => listener !== null,
    emitPress: (pressCount: number) => listener?.(pressCount),
  };
}
