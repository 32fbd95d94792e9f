import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../system';

export function createConnectivity(apiUrl: string): Connectivity {
  // The default probe on iOS sends a request to Google every minute.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/reachability` });

  return {
    onChange: listener =>
      // Either field is null while its value is unknown.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false)
      ),
  };
}
