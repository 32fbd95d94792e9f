const INITIAL_CAPACITY = 1024;

/** An append-only list of numbers, stored outside the JavaScript heap. */
export class NumberList {
  private values = new Float64Array(INITIAL_CAPACITY);
  length = 0;

  push(value: number): void {
    if (this.length === this.values.length) {
      const grownValues = new Float64Array(this.length * 2);
      grownValues.set(this.values);
      this.values = grownValues;
    }
    this.values[this.length++] = value;
  }

  /** Returns a view, not a copy. */
  getValues(): Float64Array {
    return this.values.subarray(0, this.length);
  }
}
