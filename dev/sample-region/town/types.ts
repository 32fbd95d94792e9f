import type { Point } from '../geometry/points';

export type Tags = Record<string, string>;

export interface PlanNode {
  point: Point;
  tags: Tags;
}

export interface PlanWay {
  points: Point[];
  tags: Tags;
}

export type PlanElement = PlanNode | PlanWay;

export interface Street {
  name: string;
  highway: 'primary' | 'secondary' | 'tertiary' | 'residential';
  points: Point[];
  /** Meters along the street per house number. Even numbers are on the right. */
  numberSpacingM: number;
  /** False for a street that is mapped as a centerline only. */
  hasSidewalks: boolean;
}
