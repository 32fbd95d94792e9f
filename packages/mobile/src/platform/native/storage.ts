import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppLifecycle, KeyValueStorage } from '../system';

async function waitUntilVisible(lifecycle: AppLifecycle): Promise<void> {
  if (lifecycle.isVisible()) return;
  await new Promise<void>(resolve => {
    const unsubscribe = lifecycle.onVisibilityChange(() => {
      unsubscribe();
      resolve();
    });
  });
}

export function createStorage(lifecycle: AppLifecycle): KeyValueStorage {
  return {
    // iOS can launch the app before the first unlock, when its files are unreadable.
    // redux-persist would treat the rejection as empty state and later overwrite the stored state.
    getItem: key =>
      AsyncStorage.getItem(key).catch(async () => {
        await waitUntilVisible(lifecycle);
        return AsyncStorage.getItem(key);
      }),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: key => AsyncStorage.removeItem(key),
  };
}
