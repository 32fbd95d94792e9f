import type { StorePlatform } from '@shoreline/shared';
import type { FakeClock } from './clock';
import type { OutputLog } from './outputLog';
import type { FakePermissions } from './permissions';

/** The simulated phone's state, which the fakes read to enforce the real restrictions. */
export interface FakePhone {
  os: StorePlatform;
  clock: FakeClock;
  log: OutputLog;
  permissions: FakePermissions;
  isVisible(): boolean;
  /** Unlike `isVisible`, also true under an Android system dialog. */
  isOnScreen(): boolean;
}
