/** The simulation's only source of chance. */
export class Dice {
  constructor(private state: number) {
    for (let warmUp = 0; warmUp < 4; warmUp++) this.fraction();
  }

  /** A counter through MurmurHash3's finaliser, so that neighbouring seeds share nothing. */
  fraction(): number {
    this.state = (Math.imul(this.state, 1664525) + 1013904223) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }

  below(limit: number): number {
    return Math.floor(this.fraction() * limit);
  }

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  pick<T>(items: readonly T[]): T | undefined {
    return items[this.below(items.length)];
  }

  /** Each seed has a temper of its own: some kinds are off, and some are frequent. */
  skew<Kind extends string>(weights: Record<Kind, number>): () => Kind {
    const kinds = Object.keys(weights) as Kind[];
    const skewed = kinds.map((kind) => weights[kind] * (this.pick([0.01, 1, 1, 3]) ?? 1));
    const total = skewed.reduce((sum, weight) => sum + weight, 0);
    return () => {
      let left = this.fraction() * total;
      return kinds.find((_kind, index) => (left -= skewed[index] ?? 0) < 0) ?? (kinds[0] as Kind);
    };
  }

  uuid(): string {
    const hex = Array.from({ length: 8 }, () => this.below(0x10000).toString(16).padStart(4, '0'));
    return hex.join('').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }
}
