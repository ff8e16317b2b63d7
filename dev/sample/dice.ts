import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { uniformInt } from 'pure-rand/distribution/uniformInt';

export interface Dice {
  /** Both ends included. */
  int: (least: number, most: number) => number;
  pick: <T>(items: readonly T[]) => T;
}

export function seededDice(seed: number): Dice {
  const generator = xoroshiro128plus(seed);
  const int = (least: number, most: number): number => uniformInt(generator, least, most);
  return { int, pick: <T>(items: readonly T[]) => items[int(0, items.length - 1)] as T };
}
