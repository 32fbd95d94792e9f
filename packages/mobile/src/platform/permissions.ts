import type { StorePlatform } from '@shoreline/shared';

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

/**
 * Google Play requires a disclosure that the user can decline before these requests.
 * App Review guideline 5.1.1 forbids such a choice before a system prompt.
 */
export function isConsentRequired(
  name: PermissionName,
  os: StorePlatform
): boolean {
  return (
    os === 'android' &&
    (name === 'backgroundLocation' || name === 'accessibilityService')
  );
}

export interface Permissions {
  /** On Android, a blocked permission is reported as `denied`; only `request` returns `blocked`. */
  check(name: PermissionName): Promise<PermissionStatus>;
  /** For `accessibilityService`, opens the system page and resolves to the current status. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
