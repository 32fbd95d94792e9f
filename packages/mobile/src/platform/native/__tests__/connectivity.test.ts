import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from '../connectivity';
import { getLastArguments } from './mockHelpers';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const connectivity = createConnectivity('https://api.example.com');

it('sends the reachability probe to the API', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example.com/reachability',
  });
});

it.each([
  [true, { isConnected: true, isInternetReachable: true }],
  [true, { isConnected: true, isInternetReachable: null }],
  [true, { isConnected: null, isInternetReachable: null }],
  [false, { isConnected: true, isInternetReachable: false }],
  [false, { isConnected: false, isInternetReachable: null }],
])('reports isOnline %p for %j', (expectedIsOnline, state) => {
  const listener = jest.fn();
  connectivity.onChange(listener);
  const [emitState] = getLastArguments(NetInfo.addEventListener);

  emitState(state as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
