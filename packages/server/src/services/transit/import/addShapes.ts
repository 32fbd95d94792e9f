import type { Coordinates, TripShape } from '@shoreline/shared';
import type { PatternRecord, StopRecord } from '../../../db/tables/feedRecords';
import { fitShape, MAX_STOP_DISTANCE_M } from './fitShape';
import type { GtfsArchive } from './GtfsArchive';
import type { GtfsFile } from './parseRows';
import type { UnshapedPattern } from './patternBuilder';

const SHAPES_FILE: GtfsFile = {
  name: 'shapes.txt',
  requiredColumns: [
    'shape_id',
    'shape_pt_lat',
    'shape_pt_lon',
    'shape_pt_sequence',
  ],
  presence: 'supplementary',
};

interface ShapePoint extends Coordinates {
  sequence: number;
  lineNumber: number;
}

async function readShapePoints(archive: GtfsArchive, shapeIds: string[]) {
  const pointsByShapeId = new Map<string, ShapePoint[]>(
    shapeIds.map(shapeId => [shapeId, []])
  );
  await archive.readRows(SHAPES_FILE, row => {
    pointsByShapeId.get(row.getRequiredText('shape_id'))?.push({
      sequence: row.getInteger('shape_pt_sequence'),
      lineNumber: row.lineNumber,
      ...row.getCoordinates('shape_pt_lat', 'shape_pt_lon'),
    });
  });
  for (const points of pointsByShapeId.values()) {
    points.sort((first, second) => first.sequence - second.sequence);
  }
  archive.addIdWarning(
    'shape_id',
    [...pointsByShapeId].flatMap(([id, points]) =>
      id && points.length < 2 ? id : []
    ),
    'shapes.txt has fewer than two points; straight lines replace the shape'
  );
  return pointsByShapeId;
}

/** Gives each pattern its line from shapes.txt, or null when it has none that passes its stops. */
export async function addShapes(
  archive: GtfsArchive,
  patterns: UnshapedPattern[],
  stopById: Map<string, StopRecord>
): Promise<PatternRecord[]> {
  const pointsByShapeId = await readShapePoints(
    archive,
    patterns.map(pattern => pattern.shapeId)
  );

  function findShape({ shapeId, calls }: UnshapedPattern): TripShape | null {
    const points = pointsByShapeId.get(shapeId) ?? [];
    if (points.length < 2) return null;
    const shape = fitShape(
      points,
      calls.flatMap(({ stopId, stopSequence }) => {
        const stop = stopById.get(stopId);
        return stop ? { stopSequence, lat: stop.lat, lon: stop.lon } : [];
      })
    );
    if (!shape) {
      archive.addWarning(
        SHAPES_FILE.name,
        points[0].lineNumber,
        `the shape does not pass within ${MAX_STOP_DISTANCE_M} m of a trip's stops in order; straight lines replace it`
      );
    }
    return shape;
  }

  return patterns.map(pattern => ({ ...pattern, shape: findShape(pattern) }));
}
