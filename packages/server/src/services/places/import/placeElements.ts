// Retains the OSM elements that places, streets and addresses are built from.

import { ElementList } from '../../osm/ElementList';
import { listTagValues } from '../../osm/tagValues';
import type {
  OsmCollector,
  OsmElement,
  OsmNode,
  OsmRelation,
  OsmTags,
  OsmWay,
} from '../../osm/types';
import { isOneOf, isTagSet } from '../../routing/import/commonTags';
import { classifyPlace } from './classifyPlace';
import { isPublicEntrance } from './entranceLookup';
import { getGenericName, getMappedName } from './placeNames';

export interface PlaceElements {
  places: OsmElement[];
  streets: OsmElement[];
  addresses: ElementList;
  interpolationWays: OsmWay[];
  buildings: ElementList;
  doors: OsmNode[];
  stopAreas: OsmRelation[];
  streetRelations: OsmRelation[];
  localityNames: Set<string>;
}

const NON_STREET_HIGHWAYS = [
  'motorway',
  'motorway_link',
  'construction',
  'proposed',
  'platform',
  'bus_stop',
  'busway',
  'raceway',
  'corridor',
  'elevator',
  'services',
];
const ADDRESS_LOCALITY_KEYS = [
  'addr:city',
  'addr:suburb',
  'addr:state',
  'addr:province',
  'addr:country',
];
const LOCALITY_NAME_KEYS = ['name', 'name:en', 'alt_name', 'short_name'];

const BUILDING_KEYS = ['building', 'name'];
const ADDRESS_KEYS = [
  ...BUILDING_KEYS,
  'addr:housenumber',
  'addr:street',
  'addr:place',
  'addr:city',
];

function isNamedStreet({ type, tags }: OsmElement): boolean {
  if (!tags.name?.trim()) return false;
  if (tags.place === 'square') return true;
  return (
    type !== 'node' &&
    isTagSet(tags.highway) &&
    !isOneOf(tags.highway, NON_STREET_HIGHWAYS) &&
    tags.tunnel !== 'yes' &&
    !isTagSet(tags.indoor)
  );
}

function listLocalityNames(tags: OsmTags): string[] {
  if (
    tags.boundary === 'administrative' ||
    (tags.place && classifyPlace(tags) === 'neighborhood')
  ) {
    return listTagValues(tags, LOCALITY_NAME_KEYS);
  }
  return tags['addr:housenumber']
    ? listTagValues(tags, ADDRESS_LOCALITY_KEYS)
    : [];
}

export function createPlaceCollector(): OsmCollector & {
  elements: PlaceElements;
} {
  const elements: PlaceElements = {
    places: [],
    streets: [],
    addresses: new ElementList(ADDRESS_KEYS),
    interpolationWays: [],
    buildings: new ElementList(BUILDING_KEYS),
    doors: [],
    stopAreas: [],
    streetRelations: [],
    localityNames: new Set(),
  };

  function addElement(element: OsmElement): void {
    const { type, tags } = element;
    for (const name of listLocalityNames(tags))
      elements.localityNames.add(name);
    if (
      type === 'relation' &&
      !isOneOf(tags.type, ['multipolygon', 'boundary'])
    )
      return;

    if ((getMappedName(tags) ?? getGenericName(tags)) && classifyPlace(tags)) {
      elements.places.push(element);
    }
    if (isNamedStreet(element)) elements.streets.push(element);
    if (tags['addr:housenumber']) {
      elements.addresses.push(element);
    }
    if (type !== 'node' && isTagSet(tags.building)) {
      elements.buildings.push(element);
    }
  }

  return {
    elements,
    addNode(node) {
      if (isPublicEntrance(node.tags)) elements.doors.push(node);
      addElement(node);
    },
    addWay(way) {
      if (way.tags['addr:interpolation']) elements.interpolationWays.push(way);
      addElement(way);
    },
    addRelation(relation) {
      const { tags } = relation;
      if (tags.public_transport === 'stop_area')
        elements.stopAreas.push(relation);
      if (tags.type === 'associatedStreet')
        elements.streetRelations.push(relation);
      addElement(relation);
    },
  };
}
