export interface StopTime {
  stopId: string;
  stopSequence: number;
  headsign: string;
  /** `pickup_type` and `drop_off_type`, from 0 to 3. */
  pickupCode: number;
  dropOffCode: number;
  bookingRuleId: string;
  lineNumber: number;
  /** Both times are BLANK_TIME or neither is. */
  arrivalSec: number;
  departureSec: number;
  /** Set by normalizeStopTimes. */
  followsOmittedCall?: boolean;
}

export const BLANK_TIME = -1;

const NO_ROW_INDEX = -1;
const ROWS_PER_BLOCK = 16_384;
const FIELDS_PER_ROW = 8;
const CODE_BIT_COUNT = 2;
const CODE_MASK = 0b11;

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
      stopTime.pickupCode |
      (stopTime.dropOffCode << CODE_BIT_COUNT) |
      (this.internString(stopTime.bookingRuleId) << (2 * CODE_BIT_COUNT));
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
        pickupCode: block[offset + 5] & CODE_MASK,
        dropOffCode: (block[offset + 5] >> CODE_BIT_COUNT) & CODE_MASK,
        bookingRuleId: this.strings[block[offset + 5] >> (2 * CODE_BIT_COUNT)],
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
