// OSM XML as written by openstreetmap.org, osmium, JOSM and Overpass.

import { SaxesParser } from 'saxes';
import { NO_TAGS, type OsmElement, type OsmParser } from './types';

type Attributes = Record<string, string | undefined>;

const MAX_ABSOLUTE_VALUE_BY_ATTRIBUTE = {
  id: Number.MAX_SAFE_INTEGER,
  ref: Number.MAX_SAFE_INTEGER,
  lat: 90,
  lon: 180,
};

function isElementType(name: string | undefined): name is OsmElement['type'] {
  return name === 'node' || name === 'way' || name === 'relation';
}

/** JOSM keeps deleted elements in a saved file until they are uploaded. */
function isDeleted({ action, visible }: Attributes): boolean {
  return action === 'delete' || visible === 'false';
}

function readNumber(
  attributes: Attributes,
  name: keyof typeof MAX_ABSOLUTE_VALUE_BY_ATTRIBUTE
): number {
  const text = attributes[name] ?? '';
  const value = text.trim() === '' ? NaN : Number(text);
  if (Math.abs(value) <= MAX_ABSOLUTE_VALUE_BY_ATTRIBUTE[name]) return value;
  throw new Error(`invalid ${name} "${text}"`);
}

function readCoordinates(attributes: Attributes) {
  return {
    lat: readNumber(attributes, 'lat'),
    lon: readNumber(attributes, 'lon'),
  };
}

function createElement(
  type: OsmElement['type'],
  attributes: Attributes
): OsmElement {
  const id = readNumber(attributes, 'id');
  if (type === 'way') return { type, id, tags: NO_TAGS, nodeIds: [] };
  if (type === 'relation') return { type, id, tags: NO_TAGS, members: [] };
  return { type, id, tags: NO_TAGS, ...readCoordinates(attributes) };
}

export function createXmlParser(
  onElement: (element: OsmElement) => void
): OsmParser {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = new SaxesParser({ position: false, xmlns: false });
  const openTagNames: string[] = [];
  let element: OsmElement | null = null;

  function addChild(parent: OsmElement, name: string, attributes: Attributes) {
    const { k: key, v: value, type, role = '' } = attributes;
    if (name === 'tag' && key && value) {
      parent.tags = { ...parent.tags, [key.trim()]: value.trim() };
    } else if (name === 'nd' && parent.type === 'way') {
      const id = readNumber(attributes, 'ref');
      parent.nodeIds.push(id);
      // Overpass's "out geom" writes coordinates here instead of in <node>.
      if (attributes.lat) {
        onElement({
          type: 'node',
          id,
          tags: NO_TAGS,
          ...readCoordinates(attributes),
        });
      }
    } else if (name === 'member' && parent.type === 'relation') {
      if (!isElementType(type))
        throw new Error(`invalid member type "${type}"`);
      parent.members.push({ type, id: readNumber(attributes, 'ref'), role });
    }
  }

  parser.on('opentag', ({ name, attributes }) => {
    const depth = openTagNames.push(name);
    if (depth === 1 && name !== 'osm') {
      throw new Error(`the root element is <${name}>, expected <osm>`);
    }
    if (element) {
      addChild(element, name, attributes);
    } else if (isElementType(name) && !isDeleted(attributes)) {
      element = createElement(name, attributes);
    }
  });
  parser.on('closetag', ({ name }) => {
    openTagNames.pop();
    if (name !== element?.type) return;
    onElement(element);
    element = null;
  });
  // After a timeout, Overpass ends its partial response as well-formed XML.
  parser.on('text', text => {
    if (openTagNames.at(-1) === 'remark' && text.includes('runtime error')) {
      throw new Error(`the Overpass response is incomplete: ${text.trim()}`);
    }
  });

  /** A null `text` ends the document. */
  function parseText(text: string | null): void {
    try {
      parser.write(text);
    } catch (cause) {
      throw new Error(`line ${parser.line}: ${(cause as Error).message}`, {
        cause,
      });
    }
  }

  return {
    writeChunk: chunk => parseText(decoder.decode(chunk, { stream: true })),
    endInput: () => parseText(null),
  };
}
