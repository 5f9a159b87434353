/** A seeded generator (Mulberry32), so that a failing run can be repeated. */
export class Random {
  constructor(private state: number) {}

  /** In [0, 1). */
  nextFraction(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  nextInteger(exclusiveMax: number): number {
    return Math.floor(this.nextFraction() * exclusiveMax);
  }

  pickItem<Item>(items: Item[]): Item | undefined {
    return items[this.nextInteger(items.length)];
  }

  pickWeightedKey<Key extends string>(weights: Record<Key, number>): Key {
    const entries = Object.entries(weights) as [Key, number][];
    let remainder = this.nextFraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
    return entries.find(([, weight]) => (remainder -= weight) < 0)[0];
  }
}
