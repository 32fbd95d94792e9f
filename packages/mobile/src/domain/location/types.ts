import type { Coordinates } from '@shoreline/shared';

export interface LocationFix extends Coordinates {
  accuracyM: number;
  /** Direction of travel. Null when unknown or when the phone is not moving. */
  courseDeg: number | null;
  speedMps: number | null;
  /** When the position was measured, which can be seconds before it is delivered. */
  timestampMs: number;
}
