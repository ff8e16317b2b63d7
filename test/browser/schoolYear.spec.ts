import { schoolClasses } from '../../dev/sample/schoolList';
import {
  button,
  control,
  createClass,
  dialog,
  expect,
  field,
  openTab,
  select,
  sql,
  tap,
  test,
  text,
} from './support/app';
import { dumpTables } from './support/backup';
import { confirmList, createTickedClasses, pickList, xlsFile } from './support/classLists';
import { shareAs } from './support/export';
import { chooseReadyScale, copyScaleToAllClasses } from './support/grid';
import { importPlan } from './support/plan';
import {
  addNewcomer,
  exportTerm,
  markAsLeft,
  markClass,
  moveToClass,
  openClass,
  openProfileBySearch,
  reopenOn,
  restoreAfterDeleting,
  startNextYear,
} from './support/schoolYear';
import { startTapCounter } from './support/taps';

test.describe.configure({ timeout: 240_000 });

const getFullName = ({ firstName, lastName }) => `${firstName} ${lastName}`;

/** For each class of the year: its name and its counts of active students, plan weeks, scales and marks. */
async function readClassCounts(page, schoolYear) {
  const rows = await sql(
    page,
    `select name,
       (select count(*) from Student where classId = c.id and active),
       (select count(distinct weekNo) from PlanWeek where classId = c.id),
       (select count(*) from Scale where classId = c.id),
       (select count(*) from Assessment join Scale on scaleId = Scale.id where classId = c.id)
     from SchoolClass c where schoolYear = ? order by name`,
    [schoolYear],
  );
  return rows.map(([name, students, weeks, scales, marks]) => ({ name, students, weeks, scales, marks }));
}

test('school year: subject teacher', async ({ page }) => {
  const school = schoolClasses(20);
  const classNames = ['7-A', '7-B', '7-C', '7-D', '8-A', '8-B', '8-C', '8-D'];
  const { students } = school.find(({ name }) => name === '7-A');
  const [leaver, mover] = students.map(getFullName);

  await test.step('September: 8 classes with students, a plan and a scale in at most 40 taps', async () => {
    const getTapCount = await startTapCounter(page);
    await reopenOn(page, '2026-09-14');
    await pickList(page, xlsFile(school), 'Import a file');
    await createTickedClasses(page, classNames, 'Science');
    await openClass(page, '7-A Science');
    await openTab(page, 'Plan');
    await importPlan(page);
    await tap(dialog(page), 'Copy');
    await openTab(page, 'Assess');
    await chooseReadyScale(page, 'Class participation');
    await copyScaleToAllClasses(page);
    await tap(page, 'Back');
    await expect
      .poll(() => readClassCounts(page, '2026-2027'))
      .toEqual(classNames.map((name) => ({ name, students: 36, weeks: 37, scales: 1, marks: 0 })));
    expect(getTapCount()).toBeLessThanOrEqual(40);
  });

  await test.step('term 1: marks, a newcomer, a leaver, a move and the export', async () => {
    await reopenOn(page, '2026-10-14');
    await markClass(page, '7-A Science', /, 4$/);
    await reopenOn(page, '2027-01-13');
    await addNewcomer(page, '7-A Science');
    await markAsLeft(page, '7-A Science', leaver);
    await moveToClass(page, '7-A Science', mover, '7-B Science');
    const [sheet] = await exportTerm(page, { isFirstExport: true });
    expect(sheet).toContain('7-A SCIENCE COURSE TERM 1');
    for (const name of [leaver, mover]) expect(sheet).toContain(`${name} ${'4 '.repeat(20)}80`);
  });

  await test.step('term 2: the sheets follow the changed class lists', async () => {
    await reopenOn(page, '2027-06-09');
    await markClass(page, '7-A Science', /, 5$/, { inNewRound: true });
    await markClass(page, '7-B Science', /, 3$/);
    const [firstSheet, secondSheet] = await exportTerm(page);
    expect(firstSheet).toContain(`YENİ GELEN ${'5 '.repeat(20)}100`);
    for (const name of [leaver, mover]) expect(firstSheet).not.toContain(name);
    expect(secondSheet).toContain(`${mover} ${'3 '.repeat(20)}60`);
  });

  await test.step('a restore brings a deleted class back', async () => {
    const expectedTables = await dumpTables(page);
    await restoreAfterDeleting(page, '7-A Science');
    expect(await dumpTables(page)).toEqual(expectedTables);
  });

  await test.step('September: grade 7 moves up into the plan of grade 8, and no marks are carried', async () => {
    await startNextYear(page);
    const carried = { weeks: 37, scales: 1, marks: 0 };
    expect(await readClassCounts(page, '2027-2028')).toEqual([
      { name: '8-A', students: 35, ...carried },
      { name: '8-B', students: 37, ...carried },
      { name: '8-C', students: 36, ...carried },
      { name: '8-D', students: 36, ...carried },
    ]);
  });

  await test.step("the moved student's profile keeps the earlier scores", async () => {
    await openProfileBySearch(page, students[1]);
    await expect(button(page, '7-A Science')).toContainText('Average 80');
    await expect(button(page, '7-B Science')).toContainText('Average 60');
  });

  await test.step('the archived year is labelled and exportable', async () => {
    await page.goto('/');
    await select(page, 'School year', '2026-2027');
    await expect(text(page, '2026-2027 is archived')).toBeVisible();
    await tap(page, 'Export the term');
    expect((await shareAs(page, 'DOCX')).text).toContain('YENİ GELEN');
  });
});

test('school year: class teacher', async ({ page }) => {
  const [{ students }] = schoolClasses(1, 28);
  const [leaver, mover, child] = students.map(getFullName);
  const otherSubjects = ['Life studies', 'Maths', 'Music', 'Sport', 'Turkish'];
  const everySubject = { appliesToAllSubjects: true };

  await test.step('September: one list and one scale serve six subjects', async () => {
    await reopenOn(page, '2026-09-14');
    await pickList(page, xlsFile([{ name: '2-A', students }]), 'Import a file');
    await field(page, 'Subject').fill('Art');
    await confirmList(page);
    for (const subject of otherSubjects) {
      await tap(page, 'Class list');
      await tap(page, 'Add another subject');
      await field(page, 'Subject').fill(subject);
      await tap(page, 'Save');
    }
    await openTab(page, 'Assess');
    await chooseReadyScale(page, 'Primary observation form');
    await copyScaleToAllClasses(page);
    await expect
      .poll(() => readClassCounts(page, '2026-2027'))
      .toEqual(Array(6).fill({ name: '2-A', students: 28, weeks: 0, scales: 1, marks: 0 }));
  });

  await test.step('term 1: reports lead with level labels, and a note is written', async () => {
    await reopenOn(page, '2026-11-04');
    await markClass(page, '2-A Art', 'Very good');
    await markClass(page, '2-A Maths', 'Good');
    await openClass(page, '2-A Art');
    await openTab(page, 'Reports');
    await expect(button(page, child)).toContainText('Very good');
    await expect(control(page, 'tab', 'Scoreboard')).toHaveCount(0);
    await tap(page, child);
    await tap(page, 'Add note');
    await field(page, 'Note').fill('Reads fluently now');
    await tap(page, 'Save');
    await expect(dialog(page)).toBeHidden();
    expect(await exportTerm(page, { isFirstExport: true })).toEqual([
      expect.stringContaining('2-A ART COURSE TERM 1'),
      expect.stringContaining('2-A MATHS COURSE TERM 1'),
    ]);
  });

  await test.step('term 2: a newcomer, a leaver and a move reach all six subjects', async () => {
    await reopenOn(page, '2027-03-03');
    await createClass(page, '2-B', 'Art');
    await tap(page, 'Back');
    await addNewcomer(page, '2-A Art', everySubject);
    await markAsLeft(page, '2-A Art', leaver, everySubject);
    await moveToClass(page, '2-A Art', mover, '2-B Art', everySubject);
    await markClass(page, '2-A Turkish', 'Good');
    const [sheet] = await exportTerm(page);
    expect(sheet).toContain('YENİ GELEN');
    for (const name of [leaver, mover]) expect(sheet).not.toContain(name);
    expect((await readClassCounts(page, '2026-2027')).map((counts) => counts.students)).toEqual([
      27, 27, 27, 27, 27, 27, 1,
    ]);
  });

  await test.step('a restore brings a deleted subject back', async () => {
    const expectedTables = await dumpTables(page);
    await restoreAfterDeleting(page, '2-A Art');
    expect(await dumpTables(page)).toEqual(expectedTables);
  });

  await test.step('September: all six subjects move up, and the note shows once', async () => {
    await startNextYear(page);
    const counts = await readClassCounts(page, '2027-2028');
    expect(counts.slice(0, 6)).toEqual(
      Array(6).fill({ name: '3-A', students: 27, weeks: 0, scales: 1, marks: 0 }),
    );
    await openProfileBySearch(page, students[2]);
    await openTab(page, 'Notes');
    await expect(page.getByText('Reads fluently now')).toHaveCount(1);
  });
});
