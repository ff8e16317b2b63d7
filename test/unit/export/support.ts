import { choose } from '@/features/export/choice';
import { classDocument } from '@/features/export/documents';
import { loadMaterial } from '@/features/export/repository';
import { toDocx } from '@/lib/documents/docx';
import { paginate } from '@/lib/documents/paginate';
import { readDocx } from '../../support/readDocuments';
import { createSeededDatabase } from '../../support/seededDatabase';

export const materialOf = async (seed) =>
  (await createSeededDatabase(seed)).read((db) => loadMaterial(db, 'class'));

export const documentOf = (material, wish = {}, tickedNoteIds = []) =>
  classDocument(material, choose(material, wish, '2026-12-09'), tickedNoteIds);

export const pagesOf = (document) => document.sheets.flatMap(paginate);

export const throughDocx = async (document) => readDocx(await toDocx(document.title, pagesOf(document)));
