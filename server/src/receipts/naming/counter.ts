/** Weighted counts of values. */
export class Counter<Value> {
  private readonly counts = new Map<Value, number>();
  total = 0;

  add(value: Value, weight = 1): void {
    this.counts.set(value, this.getCount(value) + weight);
    this.total += weight;
  }

  getCount(value: Value): number {
    return this.counts.get(value) ?? 0;
  }

  getShare(value: Value): number {
    return this.total === 0 ? 0 : this.getCount(value) / this.total;
  }

  /** Returns the share of `value` after `priorWeight` more observations that follow `priorShare`. */
  getSmoothedShare(value: Value, priorShare: number, priorWeight: number): number {
    return (this.getCount(value) + priorShare * priorWeight) / (this.total + priorWeight);
  }

  /** Returns up to `maxCount` values, the most frequent first. */
  listTopValues(maxCount: number): Value[] {
    return [...this.counts]
      .sort(([, first], [, second]) => second - first)
      .slice(0, maxCount)
      .map(([value]) => value);
  }
}
