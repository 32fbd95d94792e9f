import type { Place } from '@shoreline/shared';
import type { Entrance } from '../../db/tables/places';
import type { RadiusSearch } from '../regions/spatialIndex';
import type { DestinationSite } from '../routing/types';
import type { PackedPoints } from './packedPoints';
import type { SearchTerms, TextIndex } from './search/TextIndex';

export interface PlaceEntry extends Place, SearchTerms {
  /** Normalized. Empty when unknown. */
  locality: string;
  isNamed: boolean;
  isNotable: boolean;
  entrances: Entrance[];
  site?: DestinationSite;
  openingHours?: string;
  phone?: string;
  website?: string;
  /** Only for a street or an intersection. */
  streetPoints?: PackedPoints;
}

/** Everything in a region that has one street name. */
export interface StreetName {
  /** The values of `addresses.street` that spell the name. */
  addressSpellings: string[];
  streets: PlaceEntry[];
}

/** A region's places, streets and stops. Its addresses stay in PostgreSQL. */
export interface PlaceIndex {
  regionId: number;
  entryCount: number;
  places: TextIndex<PlaceEntry>;
  /** The stops of the region's feeds that are beyond its streets. */
  remoteStops: TextIndex<PlaceEntry>;
  streetNames: TextIndex<StreetName>;
  localities: ReadonlySet<string>;
  findWithinRadius: RadiusSearch<PlaceEntry>;
}
