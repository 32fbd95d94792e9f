import type { CallRecord } from '../../../db/tables/feedRecords';

export interface StopTime extends CallRecord {
  lineNumber: number;
  /** Both times are BLANK_TIME or neither is. */
  arrivalSec: number;
  departureSec: number;
}

export const BLANK_TIME = -1;

const NO_ROW_INDEX = -1;
const ROWS_PER_BLOCK = 16_384;
const FIELDS_PER_ROW = 8;
const PICKUP_FLAG = 1;
const DROP_OFF_FLAG = 2;

/**
 * Holds the rows of stop_times.txt, which can be in any order, in 32 bytes each.
 * The rows of a trip form a linked list.
 */
export class StopTimeStore {
  private readonly blocks: Int32Array[] = [];
  private readonly lastRowIndexByTripIndex: Int32Array;
  private readonly strings: string[] = [];
  private readonly indexByString = new Map<string, number>();
  private rowCount = 0;

  constructor(tripCount: number) {
    this.lastRowIndexByTripIndex = new Int32Array(tripCount).fill(NO_ROW_INDEX);
  }

  addStopTime(tripIndex: number, stopTime: StopTime): void {
    const rowIndex = this.rowCount++;
    if (rowIndex % ROWS_PER_BLOCK === 0) {
      this.blocks.push(new Int32Array(ROWS_PER_BLOCK * FIELDS_PER_ROW));
    }
    const { block, offset } = this.locateRow(rowIndex);
    block[offset] = this.lastRowIndexByTripIndex[tripIndex];
    block[offset + 1] = stopTime.lineNumber;
    block[offset + 2] = this.internString(stopTime.stopId);
    block[offset + 3] = stopTime.stopSequence;
    block[offset + 4] = this.internString(stopTime.headsign);
    block[offset + 5] =
      (stopTime.allowsPickup ? PICKUP_FLAG : 0) |
      (stopTime.allowsDropOff ? DROP_OFF_FLAG : 0);
    block[offset + 6] = stopTime.arrivalSec;
    block[offset + 7] = stopTime.departureSec;
    this.lastRowIndexByTripIndex[tripIndex] = rowIndex;
  }

  /** Returns a trip's rows in `stopSequence` order, and in file order where that is equal. */
  listStopTimes(tripIndex: number): StopTime[] {
    const stopTimes: StopTime[] = [];
    let rowIndex = this.lastRowIndexByTripIndex[tripIndex];
    while (rowIndex !== NO_ROW_INDEX) {
      const { block, offset } = this.locateRow(rowIndex);
      rowIndex = block[offset];
      stopTimes.push({
        lineNumber: block[offset + 1],
        stopId: this.strings[block[offset + 2]],
        stopSequence: block[offset + 3],
        headsign: this.strings[block[offset + 4]],
        allowsPickup: (block[offset + 5] & PICKUP_FLAG) !== 0,
        allowsDropOff: (block[offset + 5] & DROP_OFF_FLAG) !== 0,
        arrivalSec: block[offset + 6],
        departureSec: block[offset + 7],
      });
    }
    return stopTimes
      .reverse()
      .sort((first, second) => first.stopSequence - second.stopSequence);
  }

  private locateRow(rowIndex: number) {
    return {
      block: this.blocks[Math.floor(rowIndex / ROWS_PER_BLOCK)],
      offset: (rowIndex % ROWS_PER_BLOCK) * FIELDS_PER_ROW,
    };
  }

  private internString(text: string): number {
    let index = this.indexByString.get(text);
    if (index === undefined) {
      index = this.strings.push(text) - 1;
      this.indexByString.set(text, index);
    }
    return index;
  }
}
