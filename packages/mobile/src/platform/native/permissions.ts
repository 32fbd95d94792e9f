import { Linking, Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import NativeAccessibilityButton from '../../../specs/NativeAccessibilityButton';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../permissions';

interface PermissionHandler {
  check(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

const { ANDROID, IOS } = PERMISSIONS;

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'Guidance';

/** Returns the most restrictive status. `unavailable` means that the OS version does not require the permission. */
function combineStatuses(statuses: LibraryStatus[]): PermissionStatus {
  if (statuses.includes('blocked')) return 'blocked';
  return statuses.includes('denied') ? 'denied' : 'granted';
}

function createHandler(
  permissions: Permission[],
  convertStatuses = combineStatuses
): PermissionHandler {
  async function getStatus(
    query: typeof checkMultiple
  ): Promise<PermissionStatus> {
    const statusesByPermission = await query(permissions);
    return convertStatuses(
      permissions.map(permission => statusesByPermission[permission])
    );
  }
  return {
    check: () => getStatus(checkMultiple),
    request: () => getStatus(requestMultiple),
  };
}

function createIosLocationHandler(): PermissionHandler {
  const authorization = createHandler([IOS.LOCATION_WHEN_IN_USE]);

  async function checkStatus(): Promise<PermissionStatus> {
    const status = await authorization.check();
    if (status !== 'granted') return status;
    return (await checkLocationAccuracy()) === 'full'
      ? 'granted'
      : 'approximate';
  }

  async function requestAccess(): Promise<PermissionStatus> {
    if ((await authorization.request()) === 'granted') {
      // It rejects when iOS declines to show the prompt, which leaves the accuracy unchanged.
      await requestLocationAccuracy({
        purposeKey: PRECISE_LOCATION_PURPOSE_KEY,
      }).catch(() => {});
    }
    return checkStatus();
  }

  return { check: checkStatus, request: requestAccess };
}

function createIosBluetoothHandler(): PermissionHandler {
  const { check, request } = createHandler([IOS.BLUETOOTH]);
  // While the radio is off, a request resolves to `unavailable` whatever the authorization is.
  return { check, request: () => request().then(check) };
}

function createAndroidLocationHandler(): PermissionHandler {
  // Android 12 ignores a request for fine location that does not include coarse location.
  return createHandler(
    [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    ([fineStatus, coarseStatus]) =>
      fineStatus !== 'granted' && coarseStatus === 'granted'
        ? 'approximate'
        : combineStatuses([fineStatus])
  );
}

const notificationsHandler: PermissionHandler = {
  check: async () => combineStatuses([(await checkNotifications()).status]),
  request: async () =>
    combineStatuses([(await requestNotifications(['alert', 'sound'])).status]),
};

const accessibilityServiceHandler: PermissionHandler = {
  async check() {
    if (!NativeAccessibilityButton) return 'unsupported';
    return (await NativeAccessibilityButton.isServiceEnabled())
      ? 'granted'
      : 'denied';
  },
  async request() {
    if (NativeAccessibilityButton)
      await Linking.sendIntent('android.settings.ACCESSIBILITY_SETTINGS');
    return accessibilityServiceHandler.check();
  },
};

function createIosHandlers() {
  return {
    location: createIosLocationHandler(),
    backgroundLocation: createHandler([IOS.LOCATION_ALWAYS]),
    microphone: createHandler([IOS.MICROPHONE, IOS.SPEECH_RECOGNITION]),
    bluetooth: createIosBluetoothHandler(),
  };
}

function createAndroidHandlers() {
  return {
    location: createAndroidLocationHandler(),
    backgroundLocation: createHandler([ANDROID.ACCESS_BACKGROUND_LOCATION]),
    microphone: createHandler([ANDROID.RECORD_AUDIO]),
    bluetooth: createHandler([
      ANDROID.BLUETOOTH_SCAN,
      ANDROID.BLUETOOTH_CONNECT,
    ]),
  };
}

export function createPermissions(): Permissions {
  const handlers: Record<PermissionName, PermissionHandler> = {
    ...(Platform.OS === 'ios' ? createIosHandlers() : createAndroidHandlers()),
    notifications: notificationsHandler,
    accessibilityService: accessibilityServiceHandler,
  };
  return {
    check: name => handlers[name].check(),
    request: name => handlers[name].request(),
    openSettings: () => openSettings(),
  };
}
