import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import {
  NO_TAGS,
  type OsmElement,
  type OsmParser,
  type OsmTags,
} from './types';

interface PbfMember {
  type: OsmElement['type'];
  ref: number;
  role: string;
}

/** An item of an OSMTransform batch. The file header has no `type`. */
type PbfItem = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: PbfMember[] }
  | { type: undefined }
);

function toElement(item: PbfItem): OsmElement | null {
  const { id, tags = NO_TAGS } = item;
  switch (item.type) {
    case 'node':
      return { type: 'node', id, tags, lat: item.lat, lon: item.lon };
    case 'way':
      return { type: 'way', id, tags, nodeIds: item.refs };
    case 'relation': {
      const members = item.members.map(({ type, ref, role }) => ({
        type,
        id: ref,
        role,
      }));
      return { type: 'relation', id, tags, members };
    }
    default:
      return null;
  }
}

export function createPbfParser(
  onElement: (element: OsmElement) => void
): OsmParser {
  // OSMTransform throws from write() instead of emitting "error". In a
  // pipeline, that would be an uncaught exception.
  const transform = new OSMTransform();

  return {
    writeChunk(chunk) {
      transform.write(chunk);
      let batch: PbfItem[] | null;
      while ((batch = transform.read())) {
        for (const item of batch) {
          const element = toElement(item);
          if (element) onElement(element);
        }
      }
    },
    async endInput() {
      try {
        await finished(transform.end().resume());
      } catch (cause) {
        throw new Error('the file is truncated inside a PBF block', { cause });
      }
    },
  };
}
