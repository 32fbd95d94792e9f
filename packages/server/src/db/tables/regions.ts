import type { Generated } from 'kysely';

export interface RegionTables {
  regions: {
    id: Generated<number>;
    name: string;
    import_version: string;
    has_streets: Generated<boolean>;
    min_lat: number;
    min_lon: number;
    max_lat: number;
    max_lon: number;
  };
}

export interface StreetTables {
  street_graphs: {
    region_id: number;
    format_version: number;
    /** A serialized `StreetData`. */
    data: Buffer;
  };
}
