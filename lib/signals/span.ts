/** The lowest and highest of the values seen so far. */
export class Span {
  low = Infinity;
  high = -Infinity;

  add(value: number) {
    if (!Number.isFinite(value)) return;
    this.low = Math.min(this.low, value);
    this.high = Math.max(this.high, value);
  }

  get isEmpty() {
    return this.low > this.high;
  }

  get size() {
    return this.isEmpty ? 0 : this.high - this.low;
  }
}
