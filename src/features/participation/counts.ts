export interface Counts {
  plus: number;
  minus: number;
}

export type Delta = 1 | -1;

export const NO_COUNTS: Counts = { plus: 0, minus: 0 };

/** The true sum is stored; it is shown no lower than 0. */
export function shownTotal({ plus, minus }: Counts): number {
  return Math.max(0, plus - minus);
}

/** "+3 −1" */
export function countsLabel({ plus, minus }: Counts): string {
  return `+${plus} −${minus}`;
}
