/** A few unknown numbers, each in its slot: their means, and how their errors go together. */
export class Gaussian {
  private constructor(
    readonly means: number[],
    private readonly covariances: number[],
  ) {}

  /** All zero, and known exactly. */
  static ofSize(size: number): Gaussian {
    return new Gaussian(new Array<number>(size).fill(0), new Array<number>(size * size).fill(0));
  }

  copy(): Gaussian {
    return new Gaussian(this.means.slice(), this.covariances.slice());
  }

  mean(slot: number): number {
    return this.means[slot]!;
  }

  covariance(a: number, b = a): number {
    return this.covariances[a * this.means.length + b]!;
  }

  /** slot = kept × slot + factor × source */
  mix(slot: number, kept: number, source = slot, factor = 0): void {
    const { means, covariances } = this;
    const size = means.length;
    means[slot] = kept * means[slot]! + factor * means[source]!;
    for (let i = 0; i < size; i++) {
      covariances[slot * size + i] =
        kept * covariances[slot * size + i]! + factor * covariances[source * size + i]!;
    }
    for (let i = 0; i < size; i++) {
      covariances[i * size + slot] =
        kept * covariances[i * size + slot]! + factor * covariances[i * size + source]!;
    }
  }

  add(slot: number, amount: number, variance = 0): void {
    this.means[slot]! += amount;
    this.covariances[slot * this.means.length + slot]! += variance;
  }

  /** Forgets all about a slot. */
  reset(slot: number, mean: number, variance: number): void {
    this.mix(slot, 0);
    this.add(slot, mean, variance);
  }

  /** Moves the means by `amount` × `direction`. */
  shift(direction: readonly number[], amount: number): void {
    for (let i = 0; i < direction.length; i++) this.means[i]! += direction[i]! * amount;
  }

  /** Adds `amount` × the outer product of two directions to the covariances. */
  widen(rows: readonly number[], columns: readonly number[], amount: number): void {
    const size = this.means.length;
    for (let i = 0; i < size; i++) {
      const factor = rows[i]! * amount;
      if (factor === 0) continue;
      for (let j = 0; j < size; j++) this.covariances[i * size + j]! += factor * columns[j]!;
    }
  }

  /**
   * The covariance half of a Kalman update, for a reading of the sum of `slots`. Gives the variance
   * of that reading, and how far each mean should move for each unit that it is out by.
   */
  narrow(slots: readonly number[], noise: number): { gain: number[]; variance: number } {
    const size = this.means.length;
    const gain = this.means.slice().fill(0);
    for (const slot of slots) {
      for (let i = 0; i < size; i++) gain[i]! += this.covariances[slot * size + i]!;
    }
    let variance = noise;
    for (const slot of slots) variance += gain[slot]!;
    for (let i = 0; i < size; i++) gain[i]! /= variance;
    this.widen(gain, gain, -variance);
    return { gain, variance };
  }

  /** Takes in a reading of the sum of two slots, and gives its probability density. */
  observe(a: number, b: number, value: number, noise: number): number {
    const miss = value - this.means[a]! - this.means[b]!;
    const { gain, variance } = this.narrow([a, b], noise);
    this.shift(gain, miss);
    return Math.exp((-0.5 * miss * miss) / variance) / Math.sqrt(2 * Math.PI * variance);
  }
}
