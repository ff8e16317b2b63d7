import { expect, sql } from './app';

/** Loads the sample school and returns a function that turns a route pattern into a URL with its records. */
export async function loadSampleSchool(page) {
  await page.goto('/?sample=school');
  const [[classId, taskId, studentId]] = await sql(
    page,
    `select classId, taskId, studentId from Task join TaskProgress on taskId = Task.id
     order by Task.rowid, TaskProgress.rowid limit 1`,
  );
  const [[scaleId]] = await sql(page, 'select scaleId from Task where id = ?', [taskId]);
  const ids = { classId, taskId, studentId };
  const queries = {
    '/class/[classId]/outcome': '?weekNo=12',
    '/class/[classId]/plan-week': '?weekNo=12',
    '/class/[classId]/scale': `?scaleId=${scaleId}`,
    '/class/[classId]/task': `?taskId=${taskId}`,
    '/task/[taskId]/grade': `?studentId=${studentId}`,
  };
  return (pattern) => pattern.replace(/\[(\w+)\]/g, (_, name) => ids[name]) + (queries[pattern] ?? '');
}

export async function waitUntilLoaded(page) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Yükleniyor)$/ })).toHaveCount(0);
}
