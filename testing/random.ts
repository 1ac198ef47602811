/** Seeded random numbers, from the Park-Miller generator. */
export function seeded(seed) {
  const modulus = 2 ** 31 - 1;
  let state = 1 + (Math.abs(Math.imul(seed + 1, 0x2c1b3c6d) ^ (seed >> 3)) % (modulus - 1));
  const share = () => (state = (state * 48_271) % modulus) / modulus;
  const between = (low, high) => low + (high - low) * share();
  return {
    between,
    chance: (probability) => share() < probability,
    pick: (items) => items[Math.floor(between(0, items.length))],
    /** Twelve uniform numbers add up to very nearly a normal one. */
    normal: () => Array.from({ length: 12 }, share).reduce((sum, each) => sum + each, -6),
    /** A stream of its own, which later draws from this one leave alone. */
    fork: () => seeded(Math.floor(between(0, modulus))),
  };
}
