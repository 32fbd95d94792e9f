import type {
  PermissionName,
  PermissionStatus,
} from '@shoreline/mobile/src/platform/permissions';
import type { StorePlatform } from '@shoreline/shared';
import type { OutputLog } from './outputLog';

export function createFakePermissions(
  os: StorePlatform,
  initialStatus: PermissionStatus,
  log: OutputLog
) {
  const statusByName = new Map<PermissionName, PermissionStatus>();
  const answerByName = new Map<PermissionName, PermissionStatus>();

  function getStatus(name: PermissionName): PermissionStatus {
    if (os === 'ios' && name === 'accessibilityService') return 'unsupported';
    return statusByName.get(name) ?? initialStatus;
  }

  return {
    async check(name: PermissionName): Promise<PermissionStatus> {
      const status = getStatus(name);
      return os === 'android' && status === 'blocked' ? 'denied' : status;
    },
    async request(name: PermissionName): Promise<PermissionStatus> {
      if (name === 'accessibilityService') {
        log.addEntry('link', 'System accessibility settings');
      } else if (getStatus(name) === 'denied') {
        statusByName.set(name, answerByName.get(name) ?? 'granted');
      }
      return getStatus(name);
    },
    openSettings: async () => log.addEntry('link', 'System settings'),

    getStatus,
    isGranted: (name: PermissionName) => getStatus(name) === 'granted',
    /** Changes a permission in the system settings. The app reads it when it next becomes visible. */
    setStatus: (name: PermissionName, status: PermissionStatus) =>
      void statusByName.set(name, status),
    /** Sets the user's answer to the system prompt. The default is `granted`. */
    setAnswer: (name: PermissionName, status: PermissionStatus) =>
      void answerByName.set(name, status),
  };
}

export type FakePermissions = ReturnType<typeof createFakePermissions>;
