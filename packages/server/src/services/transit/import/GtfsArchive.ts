import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { RegionImportError, type ReportProgress } from '../../regions/types';
import { GtfsRowError, type GtfsRow } from './GtfsRow';
import { listFeedEntries, type FeedEntry } from './listFeedEntries';
import { parseRows, type GtfsFile } from './parseRows';

const MAX_EXAMPLE_COUNT = 3;

export interface GtfsTable<Value> {
  recordById: Map<string, Value>;
  /** The keys that have no record because their rows are invalid. */
  invalidIds: Set<string>;
}

/** Returns the entries of the shallowest directory that contains stop_times.txt, by file name. */
async function findFeedEntries(
  filePath: string
): Promise<Map<string, FeedEntry>> {
  // The Windows parser accepts both path separators.
  const files = (await listFeedEntries(filePath)).map(entry => ({
    entry,
    ...path.win32.parse(entry.relativePath.toLowerCase()),
  }));
  const feedDirectory = files
    .filter(file => file.base === 'stop_times.txt')
    .map(file => file.dir)
    .sort((first, second) => first.length - second.length)
    .at(0);
  if (feedDirectory === undefined) {
    throw new RegionImportError('stop_times.txt is missing');
  }
  return new Map(
    files
      .filter(file => file.dir === feedDirectory)
      .map(file => [file.base, file.entry])
  );
}

function toImportError(error: unknown, prefix: string): RegionImportError {
  if (error instanceof RegionImportError) return error;
  const message = error instanceof Error ? error.message : String(error);
  return new RegionImportError(`${prefix}: ${message}`, { cause: error });
}

/** Streams the files of a GTFS feed and collects warnings about them. */
export class GtfsArchive {
  private readonly fileWarnings: string[] = [];
  private readonly warnings = new Map<
    string,
    { location: string; count: number }
  >();

  private readonly invalidRowsByFileName = new Map<
    string,
    { examples: string[]; count: number }
  >();

  private constructor(
    private readonly entryByFileName: Map<string, FeedEntry>,
    private readonly reportProgress: ReportProgress
  ) {}

  static async open(filePath: string, reportProgress: ReportProgress) {
    try {
      return new GtfsArchive(await findFeedEntries(filePath), reportProgress);
    } catch (error) {
      throw toImportError(error, 'not a readable zip archive');
    }
  }

  async readRows(
    file: GtfsFile,
    handleRow: (row: GtfsRow) => void,
    handleInvalidRow?: (row: GtfsRow) => void
  ) {
    const entry = this.entryByFileName.get(file.name);
    if (!entry) {
      if (file.presence) return;
      throw new RegionImportError(`${file.name} is missing`);
    }
    try {
      const input = entry.openStream();
      let byteCount = 0;
      input.on('data', (chunk: Buffer) => {
        byteCount += chunk.length;
        this.reportProgress(file.name, byteCount / entry.sizeBytes);
      });
      await parseRows(input, file, handleRow, (row, message) => {
        this.addInvalidRow(file.name, row.lineNumber, message);
        handleInvalidRow?.(row);
      });
    } catch (error) {
      const importError = toImportError(error, file.name);
      if (file.presence !== 'supplementary') throw importError;
      this.fileWarnings.push(
        `${importError.message}; the rest of the file is ignored`
      );
    }
  }

  /**
   * Reads a file whose first required column is its primary key. `parseRow`
   * returns null to omit a row. A key can repeat only with equal values.
   */
  async readRecords<Value extends { id: string }>(
    file: GtfsFile,
    parseRow: (row: GtfsRow) => Value | null
  ): Promise<GtfsTable<Value>> {
    const [keyColumn] = file.requiredColumns;
    const recordById = new Map<string, Value>();
    const invalidIds = new Set<string>();
    await this.readRows(
      file,
      row => {
        const record = parseRow(row);
        if (!record) return;
        const previousRecord = recordById.get(record.id);
        if (previousRecord && !isDeepStrictEqual(previousRecord, record)) {
          throw new GtfsRowError(`duplicate ${keyColumn} "${record.id}"`);
        }
        recordById.set(record.id, record);
      },
      row => invalidIds.add(row.getText(keyColumn))
    );
    for (const id of invalidIds) recordById.delete(id);
    return { recordById, invalidIds };
  }

  addInvalidRow(fileName: string, lineNumber: number, message: string): void {
    const rows = this.invalidRowsByFileName.get(fileName) ?? {
      examples: [],
      count: 0,
    };
    if (rows.count++ < MAX_EXAMPLE_COUNT) {
      rows.examples.push(`${fileName} line ${lineNumber}: ${message}`);
    }
    this.invalidRowsByFileName.set(fileName, rows);
  }

  /** Returns, for each file with invalid rows, their count and the first examples. */
  describeInvalidRows(): string[] {
    return [...this.invalidRowsByFileName.values()].map(
      ({ examples, count }) =>
        `${count} invalid ${count === 1 ? 'row' : 'rows'}: ${examples.join('; ')}`
    );
  }

  /** Warnings with the same `message` are reported once, at their first location. */
  addWarning(fileName: string, lineNumber: number, message: string): void {
    const warning = this.warnings.get(message) ?? {
      location: `${fileName} line ${lineNumber}`,
      count: 0,
    };
    warning.count++;
    this.warnings.set(message, warning);
  }

  /** Adds one warning for `ids`, for a fault that has no line because rows are missing. */
  addIdWarning(idColumn: string, ids: string[], message: string): void {
    if (ids.length === 0) return;
    const others = ids.length > 1 ? ` and ${ids.length - 1} more` : '';
    this.fileWarnings.push(`${idColumn} "${ids[0]}"${others}: ${message}`);
  }

  listWarnings(): string[] {
    const rowWarnings = [...this.warnings].map(
      ([message, { location, count }]) =>
        count > 1
          ? `${location} and ${count - 1} more: ${message}`
          : `${location}: ${message}`
    );
    return [
      ...this.describeInvalidRows(),
      ...rowWarnings,
      ...this.fileWarnings,
    ];
  }
}
