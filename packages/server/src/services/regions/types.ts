import type { Database } from '../../db/database';
import type { RealtimeConfig } from '../../db/tables/feedRecords';
import type { BoundingBox } from '../../db/tables/regions';

export type { BoundingBox };

export interface Region {
  id: number;
  name: string;
  /** Changes with every import. */
  importVersion: string;
  /** Changes with every import of an OSM file. */
  streetsVersion: string;
  /** False for a region that has only transit feeds. */
  hasStreets: boolean;
  hasFeeds: boolean;
  feedNames: string[];
  bounds: BoundingBox;
}

export interface FeedSource extends RealtimeConfig {
  /** A path or an HTTP(S) URL. */
  gtfsSource: string;
  /** Discards the feed's stored realtime options, which otherwise stay. */
  resetsRealtime?: boolean;
}

/** `fraction` is from 0 to 1. */
export type ReportProgress = (stageName: string, fraction: number) => void;

export type CopyRow = (string | number | boolean | null)[];

/** The single transaction in which an import replaces a region's data. */
export interface ImportContext {
  db: Database;
  regionId: number;
  regionName: string;
  /** The `--bbox` option. */
  clipBounds: BoundingBox | null;
  /** Streams `rows` into `tableName` with COPY. */
  copyRows(
    tableName: string,
    columnNames: string[],
    rows: Iterable<CopyRow>
  ): Promise<void>;
  reportProgress: ReportProgress;
}

/** What one importer contributes to the printed summary. */
export interface ImportSummary {
  countByLabel: Record<string, number>;
  warnings: string[];
}

/** A fault in the input. The command prints its message without a stack trace. */
export class RegionImportError extends Error {}
