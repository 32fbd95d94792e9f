export const PERMISSION_NAMES = [
  'location',
  'backgroundLocation',
  'microphone',
  'bluetooth',
  'notifications',
  'accessibilityService',
] as const;
/** On iOS, `microphone` includes speech recognition. */
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/**
 * `denied` can be requested; `blocked` can be changed only in the system settings.
 * `approximate` applies to `location`. A permission that the OS version does not
 * require is `granted`, and one whose feature the OS lacks is `unsupported`.
 */
export type PermissionStatus =
  'granted' | 'approximate' | 'denied' | 'blocked' | 'unsupported';

export interface Permissions {
  /** On Android, a blocked permission is reported as `denied`; only `request` returns `blocked`. */
  check(name: PermissionName): Promise<PermissionStatus>;
  /** For `accessibilityService`, opens the system page and resolves to the current status. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
