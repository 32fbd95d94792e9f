import type { Coordinates } from '@shoreline/shared';
import type { ComponentType } from 'react';

export interface MapRouteLine {
  id: string;
  points: Coordinates[];
  isSelected: boolean;
}

/** The map fills its parent. It is decorative, and receives no touch events or accessibility focus. */
export interface MapViewProps {
  /** The camera fits these points. For a single point it shows about 300 m across. */
  focusPoints: Coordinates[];
  /** The margins that other views cover. */
  insets: { top: number; bottom: number };
  userLocation: Coordinates | null;
  headingDeg: number | null;
  routeLines: MapRouteLine[];
  destination: Coordinates | null;
}

export type MapComponent = ComponentType<MapViewProps>;
