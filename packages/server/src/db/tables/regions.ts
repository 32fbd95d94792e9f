import type { Generated, JSONColumnType } from 'kysely';
import type { StreetTile } from './streetTiles';

export interface BoundingBox {
  minLat: number;
  minLon: number;
  maxLat: number;
  maxLon: number;
}

/** Identifies the content that a source had at its last import. */
export interface SourceFingerprint {
  /** SHA-256 of the content. */
  contentHash: string;
  /** The release that imported it. A later one can read more from the same content. */
  releaseVersion: string;
  etag?: string;
  lastModified?: string;
}

export interface StoredSource {
  /** An absolute path or an HTTP(S) URL, with any credentials. */
  source: string;
  clipBounds?: BoundingBox;
  fingerprint: SourceFingerprint;
}

export interface StoredFeedSource extends StoredSource {
  feedName: string;
}

export interface RegionSources {
  osm?: StoredSource;
  feeds?: StoredFeedSource[];
}

export interface RegionTables {
  regions: {
    id: Generated<number>;
    name: string;
    import_version: string;
    streets_version: Generated<string>;
    /** Null, like `sources`, until the first import by a release after 1.1. */
    imported_at: Date | null;
    sources: JSONColumnType<RegionSources | null, string | undefined>;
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
  street_tiles: StreetTile & { region_id: number };
}
