import { Linking } from 'react-native';
import * as permissionLibrary from 'react-native-permissions';
import { createPermissions } from '../permissions';
import { describeOnPlatform } from './mockHelpers';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);
jest.mock('../../../../specs/NativeAccessibilityButton', () =>
  jest.requireActual('react-native').Platform.OS === 'android'
    ? { isServiceEnabled: async () => false }
    : null
);

type Statuses = Record<
  permissionLibrary.Permission,
  permissionLibrary.PermissionStatus
>;

const library = jest.mocked(permissionLibrary);
const { ANDROID, IOS } = permissionLibrary.PERMISSIONS;
const permissions = createPermissions();

function setStatuses(
  checkedStatuses: Partial<Statuses>,
  requestedStatuses = checkedStatuses
): void {
  library.checkMultiple.mockResolvedValue(checkedStatuses as Statuses);
  library.requestMultiple.mockResolvedValue(requestedStatuses as Statuses);
}

it('reports blocked notifications', async () => {
  library.requestNotifications.mockResolvedValue({
    status: 'blocked',
    settings: {},
  });

  expect(await permissions.request('notifications')).toBe('blocked');
});

describeOnPlatform('ios', () => {
  it.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ] as const)(
    'reports %s location accuracy as %s',
    async (accuracy, expectedStatus) => {
      setStatuses({ [IOS.LOCATION_WHEN_IN_USE]: 'granted' });
      library.checkLocationAccuracy.mockResolvedValue(accuracy);

      expect(await permissions.check('location')).toBe(expectedStatus);
    }
  );

  it('does not check the accuracy of a blocked location', async () => {
    setStatuses({ [IOS.LOCATION_WHEN_IN_USE]: 'blocked' });
    library.checkLocationAccuracy.mockRejectedValue(
      new Error('cannot_check_location_accuracy')
    );

    expect(await permissions.check('location')).toBe('blocked');
  });

  it('reports approximate location when the precise location prompt fails', async () => {
    setStatuses({ [IOS.LOCATION_WHEN_IN_USE]: 'granted' });
    library.checkLocationAccuracy.mockResolvedValue('reduced');
    library.requestLocationAccuracy.mockRejectedValue(
      new Error('kCLErrorPromptDeclined')
    );

    expect(await permissions.request('location')).toBe('approximate');
  });

  it('requires speech recognition for the microphone', async () => {
    setStatuses({
      [IOS.MICROPHONE]: 'granted',
      [IOS.SPEECH_RECOGNITION]: 'blocked',
    });

    expect(await permissions.check('microphone')).toBe('blocked');
  });

  it('reports the Bluetooth authorization while the radio is off', async () => {
    setStatuses(
      { [IOS.BLUETOOTH]: 'denied' },
      { [IOS.BLUETOOTH]: 'unavailable' }
    );

    expect(await permissions.request('bluetooth')).toBe('denied');
  });

  it('reports the accessibility service as unsupported', async () => {
    expect(await permissions.request('accessibilityService')).toBe(
      'unsupported'
    );
  });
});

describeOnPlatform('android', () => {
  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ] as const)(
    'reports fine location %s with coarse location %s as %s',
    async (fineStatus, coarseStatus, expectedStatus) => {
      setStatuses({
        [ANDROID.ACCESS_FINE_LOCATION]: fineStatus,
        [ANDROID.ACCESS_COARSE_LOCATION]: coarseStatus,
      });

      expect(await permissions.request('location')).toBe(expectedStatus);
    }
  );

  it.each(['bluetooth', 'backgroundLocation'] as const)(
    'reports %s as granted on a version that does not require it',
    async name => {
      setStatuses({
        [ANDROID.ACCESS_BACKGROUND_LOCATION]: 'unavailable',
        [ANDROID.BLUETOOTH_CONNECT]: 'unavailable',
        [ANDROID.BLUETOOTH_SCAN]: 'unavailable',
      });

      expect(await permissions.check(name)).toBe('granted');
    }
  );

  it('reports a disabled accessibility service as denied', async () => {
    expect(await permissions.check('accessibilityService')).toBe('denied');
  });

  it('opens the accessibility settings to request the service', async () => {
    await permissions.request('accessibilityService');

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.ACCESSIBILITY_SETTINGS'
    );
  });
});
