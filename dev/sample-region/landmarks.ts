// The browser preview imports this module, so it must not depend on Node.

import type { Coordinates } from '@shoreline/shared';
import {
  convertToCoordinates,
  X_AXIS_BEARING_DEG,
} from './geometry/projection';
import { SIDEWALK_OFFSET_M } from './town/streets';

/** The south sidewalk by 412 Alder Street, between 4th and 5th Avenue. */
export const SAMPLE_START: Coordinates = convertToCoordinates([
  0,
  -SIDEWALK_OFFSET_M,
]);

/** East along Alder Street, toward Juniper Café and 5th Avenue. */
export const SAMPLE_START_HEADING_DEG = X_AXIS_BEARING_DEG;
