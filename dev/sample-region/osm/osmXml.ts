import xmlbuilder, { type XMLElement } from 'xmlbuilder';
import type { OsmTags } from '@shoreline/server/src/services/osm/types';
import type { TownMap } from './townMap';

function appendTags(element: XMLElement, tags: OsmTags): void {
  for (const [key, value] of Object.entries(tags)) {
    element.element('tag', { k: key, v: value });
  }
}

export function formatOsmXml({ nodes, ways }: TownMap): string {
  const root = xmlbuilder
    .create('osm', { encoding: 'UTF-8' })
    .attribute('version', '0.6');
  for (const { id, lat, lon, tags } of nodes) {
    appendTags(root.element('node', { id, lat, lon }), tags);
  }
  for (const { id, nodeIds, tags } of ways) {
    const way = root.element('way', { id });
    nodeIds.forEach(nodeId => way.element('nd', { ref: nodeId }));
    appendTags(way, tags);
  }
  return root.end();
}
