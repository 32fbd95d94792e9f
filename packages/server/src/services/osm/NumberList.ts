const PAGE_BITS = 14;
const PAGE_LENGTH = 1 << PAGE_BITS;

type NumberArray = Float64Array | Int32Array | Int16Array | Uint8Array;

/** An append-only list of numbers, stored outside the JavaScript heap. It grows by pages, with no copy. */
export class NumberList {
  private readonly pages: NumberArray[] = [];
  length = 0;

  constructor(private readonly PageType: new (length: number) => NumberArray) {}

  push(value: number): void {
    const offset = this.length & (PAGE_LENGTH - 1);
    if (offset === 0) this.pages.push(new this.PageType(PAGE_LENGTH));
    this.pages[this.length++ >> PAGE_BITS][offset] = value;
  }

  get(index: number): number {
    return this.pages[index >> PAGE_BITS][index & (PAGE_LENGTH - 1)];
  }

  toArray<Result extends NumberArray>(
    ArrayType: new (length: number) => Result
  ): Result {
    const array = new ArrayType(this.length);
    this.pages.forEach((page, pageIndex) => {
      const offset = pageIndex * PAGE_LENGTH;
      array.set(page.subarray(0, this.length - offset), offset);
    });
    return array;
  }
}
