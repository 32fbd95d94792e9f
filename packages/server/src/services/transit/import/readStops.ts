import type { StopRecord } from '../../../db/tables/feedRecords';
import { addPathwayAccess } from './addPathwayAccess';
import type { GtfsArchive } from './GtfsArchive';
import type { GtfsRow } from './GtfsRow';
import type { GtfsFile } from './parseRows';
import { readPathways, type PathwayNode } from './readPathways';

const STOPS_FILE: GtfsFile = {
  name: 'stops.txt',
  requiredColumns: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
};
export const TRANSFERS_FILE: GtfsFile = {
  name: 'transfers.txt',
  requiredColumns: [],
  presence: 'supplementary',
};

/** Types 3 (generic node) and 4 (boarding area) occur only in pathways. */
const KIND_BY_LOCATION_TYPE = ['stop', 'station', 'entrance'] as const;
const BOARDING_AREA_LOCATION_TYPE = 4;
const MINIMUM_TIME_TRANSFER_TYPE = 2;
const IMPOSSIBLE_TRANSFER_TYPE = 3;
const TRANSFER_QUALIFIER_COLUMNS = [
  'from_route_id',
  'to_route_id',
  'from_trip_id',
  'to_trip_id',
];
const REPLACEMENT_CHARACTER = '\ufffd';

function parseStop(row: GtfsRow, kind: StopRecord['kind']): StopRecord {
  const id = row.getRequiredText('stop_id');
  return {
    id,
    kind,
    name: row.getName('stop_name') || row.getCode('stop_code') || id,
    spokenName: row.getName('tts_stop_name') || null,
    ...row.getCoordinates('stop_lat', 'stop_lon'),
    parentId: (kind !== 'station' && row.getText('parent_station')) || null,
    platformCode: row.getCode('platform_code') || null,
    isStepFree: Number(row.getText('wheelchair_boarding')) === 1,
    pathwayAccess: null,
    transferRules: [],
    facts: { code: row.getCode('stop_code') || undefined },
  };
}

function parsePathwayNode(row: GtfsRow, locationType: number): PathwayNode {
  const isBoardingArea = locationType === BOARDING_AREA_LOCATION_TYPE;
  return {
    id: row.getText(isBoardingArea ? 'parent_station' : 'stop_id'),
    levelId: row.getText('level_id'),
    isPlatform:
      isBoardingArea || KIND_BY_LOCATION_TYPE.at(locationType) === 'stop',
  };
}

/** Reads the rules that apply to every transfer between two stops. */
function addTransferRules(
  archive: GtfsArchive,
  stopById: Map<string, StopRecord>
): Promise<void> {
  return archive.readRows(TRANSFERS_FILE, row => {
    if (TRANSFER_QUALIFIER_COLUMNS.some(column => row.getText(column))) return;
    const rules = stopById.get(row.getText('from_stop_id'))?.transferRules;
    const toStopId = row.getText('to_stop_id');
    const transferType = row.getOptionalInteger('transfer_type');
    if (transferType === IMPOSSIBLE_TRANSFER_TYPE) {
      rules?.push({ toStopId, minDurationSec: null });
    } else if (transferType === MINIMUM_TIME_TRANSFER_TYPE) {
      const minDurationSec = row.getOptionalInteger('min_transfer_time') ?? 0;
      rules?.push({ toStopId, minDurationSec });
    }
  });
}

export async function readStops(archive: GtfsArchive) {
  const nodeByStopId = new Map<string, PathwayNode>();
  const lineNumberByStop = new Map<StopRecord, number>();
  const stops = await archive.readRecords(STOPS_FILE, row => {
    const locationType = row.getOptionalInteger('location_type') ?? 0;
    nodeByStopId.set(
      row.getText('stop_id'),
      parsePathwayNode(row, locationType)
    );
    const kind = KIND_BY_LOCATION_TYPE.at(locationType);
    if (!kind || (kind === 'entrance' && !row.getText('stop_lat'))) return null;
    const stop = parseStop(row, kind);
    if (kind !== 'entrance' && !row.getText('stop_name')) {
      archive.addWarning(
        row.fileName,
        row.lineNumber,
        'stop_name is empty; stop_code or stop_id replaces it'
      );
    }
    lineNumberByStop.set(stop, row.lineNumber);
    return stop;
  });

  const stopById = stops.recordById;
  for (const [stop, lineNumber] of lineNumberByStop) {
    const addWarning = (message: string) =>
      archive.addWarning(STOPS_FILE.name, lineNumber, message);
    if (stop.parentId && stopById.get(stop.parentId)?.kind !== 'station') {
      addWarning('parent_station is not a station and is ignored');
      stop.parentId = null;
    }
    if (stop.name.includes(REPLACEMENT_CHARACTER)) {
      addWarning('stop_name is not valid UTF-8');
    }
  }
  await addTransferRules(archive, stopById);
  const pathways = await readPathways(archive, nodeByStopId);
  addPathwayAccess(pathways, stopById);
  return { stops, pathways };
}
