import { Writable, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { RegionImportError } from '../../regions/types';
import { createLineError, GtfsRow, GtfsRowError } from './GtfsRow';

const CSV_OPTIONS: Options = {
  bom: true,
  trim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_quotes: true,
  relax_column_count: true,
  max_record_size: 100_000,
};

const MAX_QUOTED_LENGTH = 60;

export interface GtfsFile {
  name: string;
  requiredColumns: string[];
  /** An `optional` file can be absent. A `supplementary` file can also be unreadable, since no departure depends on it. */
  presence?: 'optional' | 'supplementary';
}

function parseHeader(file: GtfsFile, fields: string[], lineNumber: number) {
  const columns = fields.map(field => field.trim().toLowerCase());
  const missingColumn = file.requiredColumns.find(
    column => !columns.includes(column)
  );
  if (missingColumn) {
    const headerText = JSON.stringify(
      fields.join().slice(0, MAX_QUOTED_LENGTH)
    );
    throw createLineError(
      file.name,
      lineNumber,
      `the comma-separated header has no ${missingColumn} column; it starts with ${headerText}`
    );
  }
  return new Map(columns.map((column, index) => [column, index]));
}

/** A quoted field can contain line breaks. */
function countLines(fields: string[]): number {
  let lineCount = 1;
  for (const field of fields) {
    if (field.includes('\n')) lineCount += field.split('\n').length - 1;
  }
  return lineCount;
}

/**
 * Calls `handleRow` for each non-empty record after the header of the CSV text in
 * `input`, and `handleInvalidRow` for each that causes a GtfsRowError.
 */
export async function parseRows(
  input: Readable,
  file: GtfsFile,
  handleRow: (row: GtfsRow) => void,
  handleInvalidRow: (row: GtfsRow, message: string) => void
): Promise<void> {
  let indexByColumn: Map<string, number> | undefined;
  let columnCount = 0;
  // The line on which the current record starts. The parser reports only the line on which it ends.
  let lineNumber = 1;

  function handleRecord(fields: string[]): void {
    const fieldCount = fields.findLastIndex(field => field !== '') + 1;
    if (fieldCount === 0) return;
    if (!indexByColumn) {
      indexByColumn = parseHeader(file, fields, lineNumber);
      columnCount = fields.length;
      return;
    }
    const row = new GtfsRow(file.name, lineNumber, indexByColumn, fields);
    try {
      if (fieldCount > columnCount) {
        throw new GtfsRowError(
          `the row has ${fieldCount} fields and the header has ${columnCount}`
        );
      }
      handleRow(row);
    } catch (error) {
      if (!(error instanceof GtfsRowError)) throw error;
      handleInvalidRow(row, error.message);
    }
  }

  const output = new Writable({
    objectMode: true,
    write(fields: string[], _encoding, callback) {
      try {
        handleRecord(fields);
      } catch (error) {
        callback(error as Error);
        return;
      }
      lineNumber += countLines(fields);
      callback();
    },
  });
  await pipeline(input, parse(CSV_OPTIONS), output).catch((error: unknown) => {
    throw error instanceof CsvError
      ? createLineError(file.name, lineNumber, error.message)
      : error;
  });
  if (columnCount === 0 && !file.presence) {
    throw new RegionImportError(`${file.name} is empty`);
  }
}
