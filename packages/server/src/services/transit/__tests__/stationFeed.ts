import {
  createStopRow,
  createTripFiles,
  DEFAULT_STOP_ROWS,
  formatCsv,
} from '../../../../test/gtfsFixtures';

const ENTRANCE_FIELDS = { location_type: 2, parent_station: 'central' };

/**
 * A subway station at the map's origin with two platforms. Its west door serves
 * platform 1, its east door serves platform 2, and a third door is exit-only.
 */
export const STATION_FEED_FILES = {
  'stops.txt': formatCsv([
    ...DEFAULT_STOP_ROWS,
    createStopRow('central', [0, 0], {
      location_type: 1,
      stop_name: 'Central',
    }),
    createStopRow('P1', [0, 10], {
      parent_station: 'central',
      platform_code: 1,
    }),
    createStopRow('P2', [0, 20], {
      parent_station: 'central',
      platform_code: 2,
    }),
    createStopRow('west', [-60, 0], {
      ...ENTRANCE_FIELDS,
      stop_name: 'West door',
    }),
    createStopRow('east', [60, 0], {
      ...ENTRANCE_FIELDS,
      stop_name: 'East door',
      wheelchair_boarding: 1,
    }),
    createStopRow('exit', [90, 0], {
      ...ENTRANCE_FIELDS,
      stop_name: 'Escalator',
    }),
    { stop_id: 'lobby', location_type: 3, parent_station: 'central' },
  ]),
  'pathways.txt': [
    'from_stop_id,to_stop_id,pathway_mode,is_bidirectional',
    'west,lobby,2,1',
    'lobby,P1,1,1',
    'east,P2,5,1',
    'P2,exit,4,0',
  ].join('\n'),
  ...createTripFiles({
    first: { calls: 'P1 08:05, D 08:10', fields: { route_id: 'subway' } },
    second: {
      calls: 'D 08:00, P2 08:06, B 08:50',
      fields: { route_id: 'subway' },
    },
  }),
};
