import fc from 'fast-check';
import { pickTurn } from '@/features/notebook/fairTurn';

const createRow = (id, plus = 0, presence = 'present') => ({
  student: { id },
  counts: { plus, minus: 0 },
  presence,
});

test('every present student is picked once before anyone is picked again', () => {
  const entry = fc.tuple(fc.nat(30), fc.constantFrom('present', 'late', 'absent'));
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 40 }), fc.infiniteStream(fc.nat(999)), (entries, randoms) => {
      const rows = entries.map(([plus, presence], index) => createRow(String(index), plus, presence));
      const presentIds = rows.filter((row) => row.presence !== 'absent').map((row) => row.student.id);
      const pickedIds = [];
      while (pickedIds.length < presentIds.length)
        pickedIds.push(pickTurn(rows, pickedIds, randoms.next().value / 1000).student.id);
      expect(pickedIds.sort()).toEqual(presentIds.sort());
    }),
  );
});

test('a student who was heard less is picked more often', () => {
  const rows = [createRow('heard twice', 2), createRow('never heard', 0)];
  const picks = Array.from({ length: 100 }, (_, index) => pickTurn(rows, [], (index + 0.5) / 100).student.id);
  expect(picks.filter((id) => id === 'never heard')).toHaveLength(90);
});

test('nobody is picked when everyone is absent', () => {
  expect(pickTurn([createRow('absent', 0, 'absent')], [], 0.5)).toBeUndefined();
});
