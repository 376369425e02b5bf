export interface Random {
  /** From 0, below 1. */
  nextFraction(): number;
  /** Both ends are included. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

/** A Lehmer generator, so that the same positive `seed` gives the same data. */
export function createRandom(seed: number): Random {
  let state = seed;
  const nextFraction = (): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  const nextInteger = (min: number, max: number): number =>
    min + Math.floor(nextFraction() * (max - min + 1));
  return {
    nextFraction,
    nextInteger,
    pickItem: <Item>(items: readonly Item[]) =>
      items[nextInteger(0, items.length - 1)] as Item,
  };
}
