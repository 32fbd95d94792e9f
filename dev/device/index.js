// The device dev entry: native adapters, with the fake cane and fake billing.

import { startApp } from '@shoreline/mobile/startApp';
import { createFakeBilling } from '../fakes/billing';
import { createFakeCaneLink } from '../fakes/caneLink';
import { addCaneMenuItems } from './caneMenu';
import { addRecorderMenuItem } from './recorderMenu';

const runtime = startApp(({ clock, deviceInfo }) => {
  const caneLink = createFakeCaneLink({ os: deviceInfo.os, clock });
  addCaneMenuItems(caneLink);
  return { caneLink, billing: createFakeBilling({ os: deviceInfo.os }) };
});
addRecorderMenuItem(runtime);
