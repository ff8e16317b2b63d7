import { createHistory } from '@/hooks/useUndo';

test('undo reverts the newest change first', async () => {
  const history = createHistory();
  const reverted = [];
  for (const name of ['first', 'second'])
    history.record(Promise.resolve(true), async () => reverted.push(name));
  await history.undo();
  await history.undo();
  expect(reverted).toEqual(['second', 'first']);
});

test('a change that failed to save leaves nothing to undo', async () => {
  const history = createHistory();
  const saving = Promise.resolve(false);
  history.record(saving, jest.fn());
  await saving;
  expect(history.steps.get()).toEqual([]);
});

test('an undo that failed to save can be retried', async () => {
  const history = createHistory();
  const revert = jest.fn().mockResolvedValue(false);
  history.record(Promise.resolve(true), revert);
  await history.undo();
  expect(history.steps.get()).toEqual([revert]);
});
