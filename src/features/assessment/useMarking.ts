import { plural, t } from '@lingui/core/macro';
import type { QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { ask } from '@/components/dialogs/prompts';
import { useServices } from '@/hooks/useServices';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { UndoHistory } from '@/hooks/useUndo';
import { type Build, useQuickWrite, useWrite } from '@/hooks/useWrite';
import { formatDay, today } from '@/lib/dates';
import { toast } from '@/lib/toast';
import {
  type CellChange,
  isBulk,
  planStroke,
  reversed,
  type Stroke,
  type StrokePlan,
  withCells,
} from './marking';
import { type Cell, newRound, type Round, saveCells, saveRound } from './repository';
import type { Sheet } from './sheet';
import type { SheetSource } from './useSheet';

function askAboutEarlierRound(round: Round): Promise<'correct' | 'new' | undefined> {
  const date = formatDay(round.date);
  return ask({
    title: t`These marks are from ${date}`,
    message: t`A new round keeps them and starts with empty cells.`,
    icon: 'clock',
    answers: [
      { value: 'correct' as const, label: t`Correct this round` },
      { value: 'new' as const, label: t`Start a new round` },
    ],
  });
}

async function confirmReplacing(changes: CellChange[]): Promise<CellChange[] | undefined> {
  const empty = changes.filter(({ before }) => !before);
  const count = changes.length - empty.length;
  if (count === 0) return changes;
  return ask({
    title: plural(count, { one: 'Replace # existing mark?', other: 'Replace # existing marks?' }),
    tone: 'warning',
    answers: [
      { value: empty, label: t`Only empty cells` },
      { value: changes, label: t`Replace` },
    ],
  });
}

function reportSkipped({ absent, unmatched }: StrokePlan): void {
  const skipped = [
    absent > 0 &&
      plural(absent, { one: '# absent student was skipped.', other: '# absent students were skipped.' }),
    unmatched > 0 &&
      plural(unmatched, { one: '# criterion has no such level.', other: '# criteria have no such level.' }),
  ].filter(Boolean);
  if (skipped.length > 0) toast(skipped.join(' '), 'warning');
}

/** Carries out a stroke: asks what must be asked, then shows and saves it. */
export function useMarking(
  source: SheetSource,
  historyOf: (sheet: Sheet) => UndoHistory,
): (stroke: Stroke) => void {
  const { queryClient } = useServices();
  const write = useWrite();
  const quickWrite = useQuickWrite();
  // The rounds that the teacher chose to correct today, and the cells that they marked today.
  const [settled] = useState(() => new Set<string>());
  const currentKey = useStableCallback(() => source.key);

  function save(key: QueryKey, { round, isStored }: Sheet, cells: Cell[]): Promise<boolean> {
    const show = (sheet: Sheet): Sheet => (sheet.round.id === round.id ? withCells(sheet, cells) : sheet);
    const marks: Build = (db) => saveCells(db, round, cells);
    return isStored
      ? quickWrite(key, show, marks)
      : quickWrite(key, show, (db) => saveRound(db, round), marks);
  }

  async function apply(key: QueryKey, stroke: Stroke): Promise<void> {
    // From the cache, not from a render: a second tap may come before the first is drawn.
    const sheet = queryClient.getQueryData<Sheet>(key);
    if (!sheet) return;
    const { round } = sheet;
    const day = today();
    const roundTag = `${day} ${round.id} ${round.date}`;
    const tagOf = ({ studentId, criterionId }: Cell): string => `${roundTag} ${studentId} ${criterionId}`;
    const plan = planStroke(sheet, stroke);

    if (
      round.date < day &&
      !settled.has(roundTag) &&
      plan.changes.some((change) => change.before && !settled.has(tagOf(change)))
    ) {
      const answer = await askAboutEarlierRound(round);
      if (answer === 'new') return applyInNewRound(round.scaleId, stroke);
      if (!answer) return;
      settled.add(roundTag);
    }

    const changes = isBulk(stroke) ? await confirmReplacing(plan.changes) : plan.changes;
    if (!changes) return;
    reportSkipped(plan);
    if (changes.length === 0) return;
    changes.forEach((change) => settled.add(tagOf(change)));
    historyOf(sheet).record(save(key, sheet, changes), () =>
      save(currentKey(), { ...sheet, isStored: true }, reversed(changes)),
    );
  }

  async function applyInNewRound(scaleId: string, stroke: Stroke): Promise<void> {
    const round = newRound(scaleId, today());
    if (await write(async (db) => saveRound(db, round)))
      await apply(await source.select({ scaleId, roundId: round.id }), stroke);
  }

  return useStableCallback((stroke: Stroke) => void apply(source.key, stroke));
}
