// The inside of Market Square station. The other stations are not mapped.

export type Row = Record<string, string | number>;

const STATION_ID = 'market-square-station';
const MODE = {
  walkway: 1,
  stairs: 2,
  escalator: 4,
  elevator: 5,
  fareGate: 6,
  exitGate: 7,
};

export const LEVEL_ROWS: Row[] = [
  { level_id: 'street', level_index: 0, level_name: 'Street' },
  { level_id: 'hall', level_index: -1, level_name: 'Ticket hall' },
  { level_id: 'tracks', level_index: -2, level_name: 'Platforms' },
];

const LEVEL_ID_BY_NODE_NAME = {
  porch: 'street',
  hall: 'hall',
  unpaid: 'hall',
  paid: 'hall',
  'top-1': 'hall',
  'top-2': 'hall',
  'bottom-1': 'tracks',
  'bottom-2': 'tracks',
};

/** Rows of stops.txt. */
export const PATHWAY_NODE_ROWS: Row[] = Object.entries(
  LEVEL_ID_BY_NODE_NAME
).map(([name, levelId]) => ({
  stop_id: `${STATION_ID}-${name}`,
  location_type: 3,
  parent_station: STATION_ID,
  level_id: levelId,
}));

function createPathway(
  fromName: string,
  toName: string,
  mode: number,
  fields: Row = {}
): Row {
  return {
    pathway_id: `${fromName}:${toName}:${mode}`,
    from_stop_id: `${STATION_ID}-${fromName}`,
    to_stop_id: `${STATION_ID}-${toName}`,
    pathway_mode: mode,
    is_bidirectional: 1,
    ...fields,
  };
}

function createPassage(
  fromName: string,
  toName: string,
  lengthM: number,
  sign: string
): Row {
  return createPathway(fromName, toName, MODE.walkway, {
    length: lengthM,
    signposted_as: sign,
    reversed_signposted_as: 'Exit to Mill Lane',
  });
}

function createPlatformPathways(platformCode: string, headsign: string): Row[] {
  const top = `top-${platformCode}`;
  const bottom = `bottom-${platformCode}`;
  const sign = `Red Line to ${headsign}`;
  return [
    createPassage('paid', top, 30, sign),
    createPathway(top, bottom, MODE.stairs, {
      stair_count: -18,
      signposted_as: sign,
    }),
    createPathway(top, bottom, MODE.elevator),
    createPathway(bottom, top, MODE.escalator, {
      is_bidirectional: 0,
      traversal_time: 15,
    }),
    createPathway(bottom, platformCode, MODE.walkway, { length: 5 }),
  ];
}

export const PATHWAY_ROWS: Row[] = [
  createPathway('entrance', 'hall', MODE.stairs, { stair_count: -20 }),
  createPassage('entrance', 'porch', 5, 'Elevator'),
  createPathway('porch', 'hall', MODE.elevator),
  createPassage('hall', 'unpaid', 10, 'All trains'),
  createPathway('unpaid', 'paid', MODE.fareGate, { is_bidirectional: 0 }),
  createPathway('paid', 'unpaid', MODE.exitGate, { is_bidirectional: 0 }),
  ...createPlatformPathways('1', 'Airport'),
  ...createPlatformPathways('2', 'Ferry Terminal'),
];
