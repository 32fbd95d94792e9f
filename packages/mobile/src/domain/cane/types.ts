export type VibrationLevel = 1 | 2 | 3 | 4 | 5;

export type VibrationPattern =
  | 'left'
  | 'right'
  | 'arrival'
  | 'rideAlert'
  | 'obstacle'
  | 'warning'
  | 'listeningStart'
  | 'listeningEnd';

export type ObstacleSensitivity = 'near' | 'medium' | 'far';

export interface CaneSettings {
  vibrationLevel: VibrationLevel;
  sensitivity: ObstacleSensitivity;
}

export interface DiscoveredCane {
  deviceId: string;
  name: string;
}

export interface ObstacleEvent {
  atMs: number;
  zone: 'ground' | 'head';
  distanceCm: number;
}

export type CaneButtonGesture = 'press' | 'hold';
