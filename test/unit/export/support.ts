import { choose } from '@/features/export/choice';
import { classDocument } from '@/features/export/documents';
import { loadMaterial } from '@/features/export/repository';
import { toDocx } from '@/lib/documents/docx';
import { paginate } from '@/lib/documents/paginate';
import { seedStatements } from '../../support/classSeed';
import { testDatabase } from '../../support/database';
import { readDocx } from '../../support/readDocuments';

export async function databaseWith(...seeds) {
  const database = await testDatabase();
  for (const [sql, params] of seeds.flatMap(seedStatements)) await database.driver.run(sql, params);
  return database;
}

export const materialOf = async (seed) => (await databaseWith(seed)).read((db) => loadMaterial(db, 'class'));

export const documentOf = (material, wish = {}, tickedNoteIds = []) =>
  classDocument(material, choose(material, wish, '2026-12-09'), tickedNoteIds);

export const pagesOf = (document) => document.sheets.flatMap(paginate);

export const throughDocx = async (document) => readDocx(await toDocx(document.title, pagesOf(document)));
