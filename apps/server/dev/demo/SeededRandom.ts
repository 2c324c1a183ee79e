import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Reproducible random choices for generated data. */
export class SeededRandom {
  private readonly generator: ReturnType<typeof xoroshiro128plus>;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.pickInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('Cannot pick from an empty array');
    return item;
  }
}
