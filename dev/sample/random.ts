export type Random = {
  /** Returns a number from 0 inclusive to 1 exclusive. */
  nextFraction(): number;
  /** Returns an integer from `min` to `max` inclusive. */
  nextInteger(min: number, max: number): number;
};

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Park-Miller generator, so one positive `seed` always yields the same journal. */
export function createRandom(seed: number): Random {
  let state = seed % MODULUS;

  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    nextFraction,
    nextInteger: (min, max) => min + Math.floor(nextFraction() * (max - min + 1)),
  };
}
