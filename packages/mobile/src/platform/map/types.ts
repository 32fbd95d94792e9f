import type { Coordinates } from '@shoreline/shared';
import type { ComponentType } from 'react';
import type { Tone } from '../../theme/tones';

export interface MapLine {
  points: Coordinates[];
  /** For an alternative route, or the walk leg of a transit route. */
  isDotted?: boolean;
  /** Gray and under the other lines, for an alternative route or a passed part. */
  isMuted?: boolean;
}

export interface IconMarker {
  type: 'icon';
  point: Coordinates;
  icon: ComponentType<{ size?: number; color?: string }>;
  tone: Tone;
  /** A small marker is omitted where a later marker would cover it. */
  size: 'small' | 'medium' | 'large';
}

/** A dot marks an intermediate stop, and a ring an origin other than the user's position. */
export type MapMarker =
  IconMarker | { type: 'dot' | 'ring'; point: Coordinates };

/** The map fills its parent. It is decorative, and receives no touch events or accessibility focus. */
export interface MapViewProps {
  /** The camera fits these points. For a single point it shows about 300 m across. */
  focusPoints: Coordinates[];
  /** The margins that other views cover. */
  insets: { top: number; bottom: number };
  userLocation: Coordinates | null;
  headingDeg: number | null;
  lines: MapLine[];
  /** In paint order. */
  markers: MapMarker[];
}

export type MapComponent = ComponentType<MapViewProps>;
