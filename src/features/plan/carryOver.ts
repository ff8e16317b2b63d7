import { groupBy } from '@/lib/collections';
import { fold } from '@/lib/text';
import { outcomeKey, type PlanRow } from './plan';

interface GoneRow {
  row: PlanRow;
  /** The row that takes over its criteria, if its outcome remains. */
  heirId: string | null;
}

type KeyOf = (row: PlanRow) => string;

const letters = (text: string): string => fold(text).replace(/[\s.,;:]/g, '');
const byText: KeyOf = (row) => letters(row.outcomeText);
const byTopic: KeyOf = (row) => (outcomeKey(row) ? '' : letters(row.topic || row.unit));

// An outcome may run for weeks, so the same week is matched first, and the rest in their order.
const MATCHES: KeyOf[] = [
  (row) => `${row.startDate} ${outcomeKey(row) || byTopic(row)}`,
  outcomeKey,
  byText,
  byTopic,
];

function pairRows(before: readonly PlanRow[], after: readonly PlanRow[]): Map<PlanRow, PlanRow> {
  const pairs = new Map<PlanRow, PlanRow>();
  const unpaired = new Set(before);
  const pair = (row: PlanRow, old: PlanRow | undefined): void => {
    if (old && unpaired.delete(old)) pairs.set(row, old);
  };

  // An outcome that runs as long as it did has only moved, as after a shift.
  const contentOf: KeyOf = (row) => outcomeKey(row) || byTopic(row);
  const runs = groupBy(before, contentOf);
  for (const [key, rows] of groupBy(after, contentOf)) {
    const run = runs.get(key);
    if (key && run?.length === rows.length) rows.forEach((row, index) => pair(row, run[index]));
  }

  for (const keyOf of MATCHES) {
    const waiting = groupBy([...unpaired], keyOf);
    waiting.delete('');
    for (const row of after) if (!pairs.has(row)) pair(row, waiting.get(keyOf(row))?.shift());
  }
  return pairs;
}

/** The new plan, in which a row that continues an old one has its id and reached mark. Both are in plan order. */
export function carryOver(before: readonly PlanRow[], after: readonly PlanRow[]): PlanRow[] {
  const pairs = pairRows(before, after);
  return after.map((row) => {
    const { id, reached, reachedOn } = pairs.get(row) ?? row;
    return { ...row, id, reached, reachedOn };
  });
}

export function goneRows(before: readonly PlanRow[], after: readonly PlanRow[]): GoneRow[] {
  const kept = new Set(after.map((row) => row.id));
  const heirBy = (keyOf: KeyOf): ((row: PlanRow) => string | undefined) => {
    const rows = groupBy(after, keyOf);
    rows.delete('');
    return (row) => rows.get(keyOf(row))?.[0]?.id;
  };
  const [sameOutcome, sameText] = [heirBy(outcomeKey), heirBy(byText)];
  return before
    .filter((row) => !kept.has(row.id))
    .map((row) => ({ row, heirId: sameOutcome(row) ?? sameText(row) ?? null }));
}
