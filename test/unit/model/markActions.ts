import fc from 'fast-check';
import { planStroke, reversed } from '@/features/assessment/marking';
import { deleteRound, newRound, saveCells, saveRound } from '@/features/assessment/repository';
import { loadSheet } from '@/features/assessment/sheet';
import { DAYS, findRoundScale, listRoundStudents, selectItem, TODAY } from './model';

/** Saves a stroke as the grid does, and pushes the app's inverse and the model's earlier marks on the undo stack. */
async function saveStroke({ database, records, undoStack }, { id: roundId, classId, scaleId }, stroke) {
  const sheet = await database.read((db) => loadSheet(db, classId, { scaleId, roundId }, TODAY));
  const { changes } = planStroke(sheet, stroke);
  await database.writeOne((db) => saveCells(db, sheet.round, changes));
  undoStack.push({ round: sheet.round, cells: reversed(changes), marks: records.marks });
}

function findMark(records, cell) {
  return records.marks.find((mark) => Object.keys(cell).every((key) => mark[key] === cell[key]));
}

function setMark(records, cell, level) {
  const previous = findMark(records, cell);
  records.marks = records.marks.filter((mark) => mark !== previous);
  if (level) records.marks.push({ ...cell, levelId: level.id });
}

export const markActions = {
  createRound: {
    weight: 4,
    targets: { scale: 'scales' },
    params: { date: fc.constantFrom(...DAYS) },
    run: async ({ database, records }, { scale, date }) => {
      const round = newRound(scale.id, date);
      await database.writeOne((db) => saveRound(db, round));
      records.rounds.push({ id: round.id, classId: scale.classId, scaleId: scale.id, date });
    },
  },
  deleteRound: {
    weight: 1,
    targets: { round: 'rounds' },
    run: async ({ database, records }, { round }) => {
      await database.writeOne((db) => deleteRound(db, round.id));
      records.rounds = records.rounds.filter((other) => other !== round);
    },
  },
  cycleCell: {
    weight: 12,
    keepsUndoStack: true,
    targets: { round: 'rounds' },
    params: { studentSelector: fc.nat(), criterionSelector: fc.nat() },
    run: async (context, { round, studentSelector, criterionSelector }) => {
      const { records } = context;
      const studentId = selectItem(listRoundStudents(records, round), studentSelector)?.id;
      if (!studentId) return;
      const { id: criterionId, levels } = selectItem(
        findRoundScale(records, round).criteria,
        criterionSelector,
      );
      await saveStroke(context, round, { studentId, criterionId, brush: null });

      const cell = { roundId: round.id, studentId, criterionId };
      const levelIndex = levels.findIndex(({ id }) => id === findMark(records, cell)?.levelId);
      setMark(records, cell, levels[levelIndex + 1]);
    },
  },
  applyToAll: {
    weight: 8,
    keepsUndoStack: true,
    targets: { round: 'rounds' },
    params: { criterionSelector: fc.nat(), levelSelector: fc.nat() },
    run: async (context, { round, criterionSelector, levelSelector }) => {
      const criterion = selectItem(findRoundScale(context.records, round).criteria, criterionSelector);
      const level = selectItem(criterion.levels, levelSelector);
      const brush = { levelIds: { [criterion.id]: level.id } };
      await saveStroke(context, round, { criterionId: criterion.id, brush });

      for (const { id: studentId } of listRoundStudents(context.records, round))
        setMark(context.records, { roundId: round.id, studentId, criterionId: criterion.id }, level);
    },
  },
  undoStroke: {
    weight: 10,
    keepsUndoStack: true,
    run: async ({ database, records, undoStack }) => {
      const step = undoStack.pop();
      if (!step) return;
      await database.writeOne((db) => saveCells(db, step.round, step.cells));
      records.marks = step.marks;
    },
  },
};
