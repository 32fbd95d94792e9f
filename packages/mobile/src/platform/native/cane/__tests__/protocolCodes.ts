// The enumerations of docs/cane-protocol.md, independent of the codec. Each code is the index plus 1.

export const VIBRATION_PATTERNS = [
  'obstacle',
  'left',
  'right',
  'arrival',
  'rideAlert',
  'warning',
  'listeningStart',
  'listeningEnd',
] as const;
export const SENSITIVITIES = ['near', 'medium', 'far'] as const;
export const ZONES = ['ground', 'head'] as const;
export const GESTURES = ['press', 'hold'] as const;
