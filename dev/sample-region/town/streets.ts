// Streets join wherever they cross or touch. To end one on a curve, use one of the curve's control points.

import type { Point } from '../geometry/points';
import { createCurve, createLine } from '../geometry/shapes';
import type { Street } from './types';

type StreetRow = [
  name: string,
  highway: Street['highway'],
  points: Point[],
  numberSpacingM?: number,
];

/** Distance from a street's centerline to each sidewalk. */
export const SIDEWALK_OFFSET_M = 8;
const DEFAULT_NUMBER_SPACING_M = 2;

const STREETS_WITH_SIDEWALKS: StreetRow[] = [
  ['1st Avenue', 'residential', createLine([-520, -480], [-520, 440])],
  ['2nd Avenue', 'tertiary', createLine([-370, -480], [-370, 880])],
  ['3rd Avenue', 'residential', createLine([-215, -140], [-215, 640])],
  ['4th Avenue', 'residential', createLine([-60, -480], [-60, 640])],
  ['5th Avenue', 'secondary', createLine([100, -480], [100, 640])],
  ['6th Avenue', 'tertiary', createLine([250, -480], [250, 640])],
  ['7th Avenue', 'residential', createLine([410, -290], [410, 640])],
  ['8th Avenue', 'residential', createLine([570, -290], [570, 440])],
  ['Chapel Street', 'residential', createLine([-60, -290], [705, -290])],
  ['Birch Street', 'residential', createLine([-520, -140], [730, -140])],
  ['Mill Lane', 'tertiary', createLine([-520, 140], [770, 140])],
  ['Market Square', 'residential', createLine([250, 215], [410, 215]), 16],
  ['Cedar Street', 'residential', createLine([-520, 290], [250, 290])],
  ['Granary Street', 'residential', createLine([410, 290], [760, 290])],
  ['Foundry Street', 'residential', createLine([-520, 440], [730, 440])],
  ['Station Road', 'secondary', createLine([-370, 640], [410, 640])],
  ['Airport Road', 'tertiary', createLine([-760, 880], [570, 880])],
  ['Ferry Road', 'tertiary', createLine([250, -140], [410, -290], [570, -480])],
  [
    'Beacon Road',
    'tertiary',
    createLine([-520, 140], [-370, 290], [-215, 440], [-60, 640]),
  ],
  [
    'Alder Street',
    'secondary',
    [[-700, 0], ...createCurve([760, 0], [930, 0], [1090, 30], [1260, 110])],
    1.7,
  ],
  [
    'Union Way',
    'secondary',
    [[410, 640], ...createCurve([660, 640], [1000, 660], [1250, 600])],
    20,
  ],
  [
    'Harbor Boulevard',
    'primary',
    [
      ...createCurve([-1000, -600], [-760, -520], [-520, -480]),
      ...createCurve([695, -480], [900, -480], [1030, -500], [1250, -580]),
    ],
  ],
  [
    'Quay Road',
    'secondary',
    createCurve(
      [695, -480],
      [705, -290],
      [730, -140],
      [760, 0],
      [770, 140],
      [760, 290],
      [730, 440],
      [660, 640],
      [570, 880]
    ),
    3.25,
  ],
  [
    'Eastbank Road',
    'tertiary',
    createCurve(
      [1030, -500],
      [1040, -250],
      [1090, 30],
      [1090, 330],
      [1000, 660]
    ),
  ],
];

const CENTERLINE_STREETS: StreetRow[] = [
  [
    'Lido Crescent',
    'residential',
    createCurve([-60, 880], [-40, 980], [230, 980], [250, 880]),
  ],
  [
    'Orchard Hill',
    'tertiary',
    createCurve(
      [-760, -520],
      [-730, -260],
      [-700, 0],
      [-760, 230],
      [-830, 440],
      [-810, 640],
      [-760, 880]
    ),
    24,
  ],
  [
    'Quince Crescent',
    'residential',
    createCurve([-730, -260], [-900, -190], [-940, 110], [-760, 230]),
  ],
  [
    'Pippin Lane',
    'residential',
    createCurve([-760, 230], [-640, 280], [-520, 290]),
  ],
  [
    'Damson Way',
    'residential',
    createCurve([-730, -260], [-640, -240], [-590, -160], [-520, -140]),
  ],
  [
    'Russet Road',
    'residential',
    createCurve([-830, 440], [-680, 490], [-520, 610], [-370, 640]),
  ],
  [
    'Medlar Court',
    'residential',
    createCurve([-830, 440], [-940, 420], [-1010, 470]),
  ],
  [
    'Saltmarsh Crescent',
    'residential',
    createCurve(
      [-370, -480],
      [-320, -640],
      [-60, -740],
      [190, -660],
      [250, -480]
    ),
  ],
  [
    'Tern Lane',
    'residential',
    createCurve([-60, -480], [-60, -740], [-30, -860]),
  ],
  [
    'Cannery Row',
    'residential',
    createCurve([190, -660], [380, -700], [590, -620]),
  ],
  [
    'Dock Road',
    'residential',
    createCurve([570, -480], [590, -620], [700, -790]),
  ],
  [
    'Willow Drive',
    'residential',
    createCurve([1040, -250], [1190, -220], [1280, -70], [1260, 110]),
  ],
];

function createStreet(
  [name, highway, points, numberSpacingM = DEFAULT_NUMBER_SPACING_M]: StreetRow,
  hasSidewalks: boolean
): Street {
  return { name, highway, points, numberSpacingM, hasSidewalks };
}

export const STREETS: Street[] = [
  ...STREETS_WITH_SIDEWALKS.map(row => createStreet(row, true)),
  ...CENTERLINE_STREETS.map(row => createStreet(row, false)),
];

export function getStreet(streetName: string): Street {
  const street = STREETS.find(({ name }) => name === streetName);
  if (!street) {
    throw new Error(`Unknown streetName "${streetName}"`);
  }
  return street;
}
