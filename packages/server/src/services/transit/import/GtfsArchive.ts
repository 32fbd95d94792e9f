import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { isDeepStrictEqual } from 'node:util';
import { CsvError, parse, type Options } from 'csv-parse';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { RegionImportError, type ReportProgress } from '../../regions/types';
import { createLineError, GtfsRow } from './GtfsRow';

const CSV_OPTIONS: Options = {
  bom: true,
  trim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_quotes: true,
  relax_column_count: true,
  skip_empty_lines: true,
  max_record_size: 100_000,
};

export interface GtfsFile {
  name: string;
  requiredColumns: string[];
  isOptional?: boolean;
}

function parseHeader(file: GtfsFile, fields: string[], lineNumber: number) {
  const columns = fields.map(field => field.trim().toLowerCase());
  const missingColumn = file.requiredColumns.find(
    column => !columns.includes(column)
  );
  if (missingColumn) {
    throw createLineError(
      file.name,
      lineNumber,
      `the comma-separated header has no ${missingColumn} column`
    );
  }
  return new Map(columns.map((column, index) => [column, index]));
}

function createRowParser(file: GtfsFile, handleRow: (row: GtfsRow) => void) {
  let indexByColumn: Map<string, number> | undefined;
  let columnCount = 0;
  return parse({
    ...CSV_OPTIONS,
    on_record(fields, { lines: lineNumber }) {
      const fieldCount = fields.findLastIndex(field => field !== '') + 1;
      if (fieldCount === 0) return null;
      if (!indexByColumn) {
        indexByColumn = parseHeader(file, fields, lineNumber);
        columnCount = fields.length;
        return null;
      }
      const row = new GtfsRow(file.name, lineNumber, indexByColumn, fields);
      if (fieldCount > columnCount) {
        throw row.createError(
          `the row has ${fieldCount} fields and the header has ${columnCount}`
        );
      }
      handleRow(row);
      return null;
    },
  });
}

/** Returns the entries of the shallowest directory that contains stop_times.txt, by file name. */
async function findFeedEntries(zipFile: ZipFile): Promise<Map<string, Entry>> {
  const files = [];
  for await (const entry of zipFile.eachEntry()) {
    files.push({ entry, ...path.posix.parse(entry.fileName.toLowerCase()) });
  }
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
  if (error instanceof CsvError) {
    return createLineError(prefix, Number(error.lines), error.message);
  }
  const message = error instanceof Error ? error.message : String(error);
  return new RegionImportError(`${prefix}: ${message}`, { cause: error });
}

/** Streams the files of a GTFS zip archive and collects warnings about them. */
export class GtfsArchive {
  private readonly warnings = new Map<
    string,
    { location: string; count: number }
  >();

  private constructor(
    private readonly zipFile: ZipFile,
    private readonly entryByFileName: Map<string, Entry>,
    private readonly reportProgress: ReportProgress
  ) {}

  static async open(filePath: string, reportProgress: ReportProgress) {
    let zipFile: ZipFile | undefined;
    try {
      zipFile = await yauzl.openPromise(filePath, { autoClose: false });
      const entryByFileName = await findFeedEntries(zipFile);
      return new GtfsArchive(zipFile, entryByFileName, reportProgress);
    } catch (error) {
      zipFile?.close();
      throw toImportError(error, 'not a readable zip archive');
    }
  }

  close(): void {
    this.zipFile.close();
  }

  async readRows(file: GtfsFile, handleRow: (row: GtfsRow) => void) {
    const entry = this.entryByFileName.get(file.name);
    if (!entry) {
      if (file.isOptional) return;
      throw new RegionImportError(`${file.name} is missing`);
    }
    try {
      const input = await this.zipFile.openReadStreamPromise(entry);
      let byteCount = 0;
      input.on('data', (chunk: Buffer) => {
        byteCount += chunk.length;
        this.reportProgress(file.name, byteCount / entry.uncompressedSize);
      });
      await pipeline(input, createRowParser(file, handleRow).resume());
    } catch (error) {
      throw toImportError(error, file.name);
    }
  }

  /**
   * Reads a file whose first required column is its primary key. `parseRow`
   * returns null to omit a row. A key can repeat only with equal values.
   */
  async readRecords<Value extends { id: string }>(
    file: GtfsFile,
    parseRow: (row: GtfsRow) => Value | null
  ): Promise<Map<string, Value>> {
    const recordById = new Map<string, Value>();
    await this.readRows(file, row => {
      const record = parseRow(row);
      if (!record) return;
      const previousRecord = recordById.get(record.id);
      if (previousRecord && !isDeepStrictEqual(previousRecord, record)) {
        const [keyColumn] = file.requiredColumns;
        throw row.createError(`duplicate ${keyColumn} "${record.id}"`);
      }
      recordById.set(record.id, record);
    });
    return recordById;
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

  listWarnings(): string[] {
    return [...this.warnings].map(([message, { location, count }]) =>
      count > 1
        ? `${location} and ${count - 1} more: ${message}`
        : `${location}: ${message}`
    );
  }
}
