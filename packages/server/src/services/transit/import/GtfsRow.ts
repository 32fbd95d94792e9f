import type { Coordinates } from '@shoreline/shared';
import { RegionImportError } from '../../regions/types';
import { parseServiceDay, parseTimeSec } from '../serviceDays';

const MAX_INTEGER = 2 ** 31 - 1;

/** Returns text for display, with each run of whitespace or control characters as one space. */
export function normalizeName(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

/** A data frame library writes the integers of a column with blanks as "12.0". */
function removeZeroFraction(text: string): string {
  return text.replace(/^(\d+)\.0+$/, '$1');
}

/** A fault that affects one row. The importer skips the row and continues. */
export class GtfsRowError extends Error {}

export function createLineError(
  fileName: string,
  lineNumber: number,
  message: string
): RegionImportError {
  return new RegionImportError(`${fileName} line ${lineNumber}: ${message}`);
}

/** One record of a GTFS file. A getter throws a GtfsRowError that names the column and value. */
export class GtfsRow {
  constructor(
    readonly fileName: string,
    readonly lineNumber: number,
    private readonly indexByColumn: Map<string, number>,
    private readonly fields: string[]
  ) {}

  /** Returns an empty string for an absent column. */
  getText(column: string): string {
    const index = this.indexByColumn.get(column);
    return index === undefined ? '' : (this.fields[index] ?? '').trim();
  }

  getName(column: string): string {
    return normalizeName(this.getText(column));
  }

  getCode(column: string): string {
    return removeZeroFraction(this.getName(column));
  }

  getRequiredText(column: string): string {
    const text = this.getText(column);
    if (!text) throw new GtfsRowError(`${column} is empty`);
    return text;
  }

  getNumber(column: string, min: number, max: number): number {
    const value = Number(this.getRequiredText(column));
    if (value >= min && value <= max) return value;
    throw this.createValueError(column, `a number from ${min} to ${max}`);
  }

  getInteger(column: string, min = 0, max = MAX_INTEGER): number {
    const value = this.getNumber(column, min, max);
    if (Number.isInteger(value)) return value;
    throw this.createValueError(column, 'an integer');
  }

  getOptionalInteger(column: string): number | null {
    return this.getText(column) ? this.getInteger(column) : null;
  }

  getCoordinates(latColumn: string, lonColumn: string): Coordinates {
    const lat = this.getNumber(latColumn, -90, 90);
    const lon = this.getNumber(lonColumn, -180, 180);
    // Some feeds write 0,0 for an unknown position.
    if (lat !== 0 || lon !== 0) return { lat, lon };
    throw new GtfsRowError(`${latColumn} and ${lonColumn} are both 0`);
  }

  getDay(column: string): number {
    const day = parseServiceDay(
      removeZeroFraction(this.getRequiredText(column))
    );
    if (day === null) throw this.createValueError(column, 'a date (YYYYMMDD)');
    return day;
  }

  getTimeSec(column: string): number {
    const timeSec = parseTimeSec(this.getRequiredText(column));
    if (timeSec !== null) return timeSec;
    throw this.createValueError(column, 'a time (HH:MM:SS)');
  }

  getOptionalTimeSec(column: string): number | null {
    return this.getText(column) ? this.getTimeSec(column) : null;
  }

  /** Returns the value that the foreign key in `column` refers to. */
  getReference<Value>(column: string, valueById: Map<string, Value>): Value {
    const id = this.getRequiredText(column);
    const value = valueById.get(id);
    if (value !== undefined) return value;
    throw new GtfsRowError(`unknown ${column} "${id}"`);
  }

  private createValueError(column: string, expected: string) {
    return new GtfsRowError(
      `${column} "${this.getText(column)}" is not ${expected}`
    );
  }
}
