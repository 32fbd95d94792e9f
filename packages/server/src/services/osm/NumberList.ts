const INITIAL_CAPACITY = 1024;

type NumberArray = Float64Array | Int32Array;

/** An append-only list of numbers, stored outside the JavaScript heap. */
export class NumberList<Values extends NumberArray> {
  private values: Values;
  length = 0;

  constructor(private readonly ArrayType: new (length: number) => Values) {
    this.values = new ArrayType(INITIAL_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const grownValues = new this.ArrayType(this.length * 2);
      grownValues.set(this.values);
      this.values = grownValues;
    }
    this.values[this.length++] = value;
  }

  get(index: number): number {
    return this.values[index];
  }

  /** Returns a view, not a copy. */
  getValues(): Values {
    return this.values.subarray(0, this.length) as Values;
  }
}
