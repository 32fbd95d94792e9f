import type { Point } from '../geometry/points';

/** A stop is at the position on its street that is nearest to the point. */
export const STOP_SITES = {
  'Orchard Hill': ['Orchard Hill', [-830, 530]],
  'Pippin Lane': ['Orchard Hill', [-745, 180]],
  'Alder & 2nd': ['Alder Street', [-410, 0]],
  'Alder & 3rd': ['Alder Street', [-180, 0]],
  'Alder & 5th': ['Alder Street', [70, 0]],
  'Alder & 7th': ['Alder Street', [380, 0]],
  'Alder Bridge': ['Alder Street', [710, 0]],
  'Market Square': ['Mill Lane', [330, 140]],
  'Quay Road': ['Quay Road', [745, 385]],
  'Union Bridge': ['Union Way', [615, 640]],
  Central: ['Station Road', [315, 640]],
  'Foundry Street': ['2nd Avenue', [-370, 490]],
  'Mill Lane': ['2nd Avenue', [-370, 175]],
  'Birch Street': ['2nd Avenue', [-370, -90]],
  'High School': ['Harbor Boulevard', [-170, -480]],
  'Harbor & 6th': ['Harbor Boulevard', [210, -480]],
  'Ferry Terminal': ['Harbor Boulevard', [645, -480]],
  Hospital: ['Eastbank Road', [1033, -310]],
  'Chapel Street': ['Chapel Street', [200, -290]],
  'Union Way': ['Union Way', [490, 640]],
  Northfield: ['Airport Road', [-130, 880]],
  Airport: ['Airport Road', [-690, 880]],
} satisfies Record<string, [streetName: string, point: Point]>;

export type StopName = keyof typeof STOP_SITES;

/** The islands are beyond the town's streets. */
export const PIER_POINTS = {
  'Eastbank Pier': [880, -496],
  'Gull Island': [1700, -2900],
  'Lighthouse Point': [3900, -3400],
} satisfies Record<string, Point>;

export type PierName = keyof typeof PIER_POINTS;

export interface Service {
  name: string;
  mode: 'bus' | 'subway' | 'ferry';
  color: string;
  /** Must divide 24 hours, so that the headway is constant across midnight. */
  headwayMin: number;
  /** The delay that the realtime feed reports, or null for a schedule-only line. */
  delaySec: number | null;
}

export interface Line extends Service {
  /** The streets that a bus follows, in order. */
  streetNames: string[];
  stopNames: StopName[];
}

export const LINES: Line[] = [
  {
    name: '14',
    mode: 'bus',
    color: '0A41B5',
    headwayMin: 8,
    delaySec: 0,
    streetNames: [
      'Orchard Hill',
      'Alder Street',
      '6th Avenue',
      'Mill Lane',
      'Quay Road',
      'Union Way',
      'Station Road',
    ],
    stopNames: [
      'Orchard Hill',
      'Pippin Lane',
      'Alder & 2nd',
      'Alder & 3rd',
      'Alder & 5th',
      'Market Square',
      'Quay Road',
      'Union Bridge',
      'Central',
    ],
  },
  {
    name: '6',
    mode: 'bus',
    color: '07552F',
    headwayMin: 15,
    delaySec: 120,
    streetNames: ['Orchard Hill', 'Alder Street', 'Quay Road'],
    stopNames: [
      'Orchard Hill',
      'Pippin Lane',
      'Alder & 2nd',
      'Alder & 3rd',
      'Alder & 5th',
      'Alder & 7th',
      'Alder Bridge',
      'Quay Road',
    ],
  },
  {
    name: '20',
    mode: 'bus',
    color: '5B2A9D',
    headwayMin: 12,
    delaySec: null,
    streetNames: ['2nd Avenue', 'Harbor Boulevard', 'Eastbank Road'],
    stopNames: [
      'Foundry Street',
      'Mill Lane',
      'Birch Street',
      'High School',
      'Harbor & 6th',
      'Ferry Terminal',
      'Hospital',
    ],
  },
  {
    name: 'Red',
    mode: 'subway',
    color: '961111',
    headwayMin: 10,
    delaySec: 0,
    streetNames: [],
    stopNames: [
      'Ferry Terminal',
      'Chapel Street',
      'Market Square',
      'Union Way',
      'Northfield',
      'Airport',
    ],
  },
];

export interface Ferry extends Service {
  pierNames: PierName[];
}

/** From most of the town, Lighthouse Point needs two transfers. */
export const FERRIES: Ferry[] = [
  {
    name: 'F1',
    mode: 'ferry',
    color: '075A66',
    headwayMin: 20,
    delaySec: null,
    pierNames: ['Eastbank Pier', 'Gull Island'],
  },
  {
    name: 'F2',
    mode: 'ferry',
    color: '7A3E00',
    headwayMin: 20,
    delaySec: null,
    pierNames: ['Gull Island', 'Lighthouse Point'],
  },
];

export const SERVICE_ALERT = {
  lineName: 'Red',
  header: 'The elevator at Northfield is out of service',
  description: 'Use the stairs, or ask station staff for help.',
};
