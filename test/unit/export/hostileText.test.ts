import fc from 'fast-check';
import { KINDS } from '@/features/export/choice';
import { paragraph, table } from '@/lib/documents/document';
import { toHtml } from '@/lib/documents/html';
import { toXlsx } from '@/lib/documents/xlsx';
import { withoutMissingGlobals } from '../../support/hermes';
import { readDocx, readXlsx } from '../../support/readDocuments';
import { documentOf, materialOf, pagesOf, throughDocx } from './support';

const OUR_TAGS = /<\/?(!doctype|html|head|meta|title|style|body|section|div|p|table|col|tr|th|td)\b[^<>]*>/g;

/** A class in which everything that a teacher can type is this text. */
const classOf = (text) => ({
  name: text,
  subject: `${text}s`,
  names: { schoolName: text, teacherName: text, branch: text, principalName: text },
  students: [{ schoolNo: '007', firstName: text, lastName: '' }],
  plan: [
    {
      weekNo: 1,
      startDate: '2026-09-14',
      endDate: '2026-09-18',
      unit: text,
      topic: text,
      outcomeCode: '',
      outcomeText: text,
    },
  ],
  scales: [
    {
      name: text,
      criteria: [
        {
          title: text,
          groupTitle: text,
          skillCode: text,
          levels: [{ label: text, points: 1, description: text }],
        },
      ],
    },
  ],
  rounds: [{ title: text, marks: [[1]] }],
  tasks: [{ title: text, scale: 0, marks: [[1]], progress: [{ topic: text }] }],
  notes: [{ kind: 'parent', body: text }],
});

test.each([
  ["<b>O'Neil & Co", "<b>O'Neil & Co"],
  ['<script>', '<script>'],
  ['=1+1', '=1+1'],
  ['</w:t>&amp;]]>"$&', '</w:t>&amp;]]>"$&'],
  ['_x0041_x005f_', '_x0041_x005f_'],
  ['A\u0000d\u0007\u001ba\ufffe\ud800', 'Ada'],
])('%j stays text in every document and format', async (typed, printed) => {
  const material = await materialOf(classOf(typed.replace('\ud800', '').replace('\u0000', '')));
  material.students[0].firstName = typed;

  for (const kind of KINDS) {
    const document = documentOf(material, { kind }, ['class-note-0']);
    expect((await throughDocx(document)).text).toContain(printed);
    const words = toHtml(document.title, pagesOf(document)).replace(OUR_TAGS, '\n');
    expect(words).not.toMatch(/[<>]|&(?!#)/);
    expect(words.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))).toContain(printed);
  }
  const { rows, xml } = readXlsx(toXlsx(documentOf(material, { kind: 'summary' })));
  expect(rows).toContainEqual([1, '007', printed, 100, 100, 100, 0, 0, 0]);
  expect(xml).not.toContain('<f>');
});

const documentWith = (text) => ({
  title: text,
  sheets: [
    {
      heading: [text],
      blocks: [paragraph(text), table([{ kind: 'name', title: text }], [[text], ['Işıl']])],
      signatures: [[text], []],
    },
  ],
});

test('files open whatever the text', async () => {
  const unit = fc
    .oneof(fc.nat(127), fc.nat(0xffff), fc.integer({ min: 0xd7ff, max: 0xe000 }))
    .map((code) => String.fromCharCode(code));
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (text) => {
      expect((await throughDocx(documentWith(text))).rows).toContainEqual(['Işıl']);
      expect(readXlsx(toXlsx(documentWith(text))).rows).toContainEqual(['Işıl']);
    }),
  );
});

test("the writers need nothing that the phone's engine lacks", async () => {
  const document = documentWith('Çağrı 😀');
  const { html, docx, xlsx } = await withoutMissingGlobals(async () => {
    const pages = require('@/lib/documents/paginate').paginate(document.sheets[0]);
    return {
      html: require('@/lib/documents/html').toHtml(document.title, pages),
      docx: await require('@/lib/documents/docx').toDocx(document.title, pages),
      xlsx: require('@/lib/documents/xlsx').toXlsx(document),
    };
  });
  expect(html).toContain('Çağrı 😀');
  expect(readDocx(docx).rows).toContainEqual(['Çağrı 😀']);
  expect(readXlsx(xlsx).rows).toContainEqual(['Çağrı 😀']);
});
