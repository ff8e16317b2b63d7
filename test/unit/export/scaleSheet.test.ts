import { readyScales } from '@/features/scales/library/readyScales';
import { activateLanguage } from '@/lib/i18n';
import { levelsOf, scaleOf, studentsOf, times } from '../../support/classSeed';
import { documentOf, materialOf, pagesOf, throughDocx } from './support';

const student = (schoolNo, firstName, leftOn) => ({ schoolNo, firstName, lastName: 'Er', leftOn });
const marked = (students, scale) => ({
  students: studentsOf(students),
  scales: [scale],
  rounds: [{ marks: times(students, () => scale.criteria.map(() => 2)) }],
});

test('the Turkish sheet has the customary heading, columns, legend and signatures', async () => {
  activateLanguage('tr');
  const material = await materialOf({
    name: '10/i',
    subject: 'Kimya',
    names: { schoolName: 'Şehit Ali Anadolu Lisesi', teacherName: 'Elif Işık' },
    students: [student('100', 'Ada'), student('', 'Bora'), student('9', 'Cem')],
    scales: [
      {
        name: 'Deney ölçeği',
        criteria: ['Ölçer', 'Yazar'].map((title) => ({ title, levels: levelsOf(0, 2.5, 4) })),
      },
    ],
    rounds: [{ marks: [[2, 1], [], [3, null]] }],
  });
  const document = documentOf(material);
  const { text, rows } = await throughDocx(document);

  expect(document.title).toBe('10/i Kimya - Deney ölçeği - 2026-11-04');
  expect(text.split('\n').slice(0, 2)).toEqual([
    '2026-2027 EĞİTİM ÖĞRETİM YILI ŞEHİT ALİ ANADOLU LİSESİ',
    '10/İ SINIFI KİMYA DERSİ 1. DÖNEM DENEY ÖLÇEĞİ',
  ]);
  expect(rows.slice(0, -1)).toEqual([
    ['Sıra', 'Okul No', 'Adı Soyadı', '1. Ölçer', '2. Yazar', 'Puan'],
    ['1', '9', 'Cem Er', '4', '', '100'],
    ['2', '100', 'Ada Er', '2,5', '0', '31'],
    ['3', '', 'Bora Er', '', '', '—'],
    ['', '', 'Sınıf ortalaması', '', '', '65,5'],
  ]);
  expect(text).toContain('Düzeyler: 0 = Level 0, 2,5 = Level 2.5, 4 = Level 4');
  expect(rows.at(-1)).toEqual([
    'Elif Işık\nKimya Öğretmeni',
    expect.stringMatching(/UYGUNDUR\s+\.{20,}\nOkul Müdürü$/),
  ]);
});

test('one who left stays on earlier sheets, and is off later and blank ones', async () => {
  const material = await materialOf({
    students: [student('1', 'Ada'), student('2', 'Bora', '2026-11-20')],
    scales: [scaleOf(1)],
    rounds: ['2026-11-19', '2026-11-20'].map((date) => ({ date, marks: [[4], [2]] })),
  });
  const wishes = [{ roundId: 'class-round-0' }, { roundId: 'class-round-1' }, { kind: 'blank' }];
  const [before, after, blank] = await Promise.all(
    wishes.map((wish) => throughDocx(documentOf(material, wish))),
  );

  expect(before.rows).toContainEqual(['2', '2', 'Bora Er', '2', '50']);
  expect(after.rows).toContainEqual(['', '', 'Class average', '', '100']);
  expect(blank.rows).toContainEqual(['1', '1', 'Ada Er', '', '']);
  expect(after.text + blank.text).not.toContain('Bora');
});

test.each(['tr', 'en'])(
  'every ready scale in %s fits 36 students on one upright page, with whole titles',
  async (language) => {
    activateLanguage(language);
    for (const { key, draft } of readyScales(language)) {
      const pages = pagesOf(documentOf(await materialOf(marked(36, draft))));
      expect([key, pages.map(({ landscape }) => landscape), JSON.stringify(pages).includes('…')]).toEqual([
        key,
        [false],
        false,
      ]);
    }
  },
);

test.each([12, 27])(
  'the larger type of a class of %i shortens no title of a ready scale',
  async (studentCount) => {
    activateLanguage('tr');
    for (const { key, draft } of readyScales('tr').filter(({ draft }) => draft.criteria.length > 10)) {
      const pages = pagesOf(documentOf(await materialOf(marked(studentCount, draft))));
      expect([key, pages.length, JSON.stringify(pages).includes('…')]).toEqual([key, 1, false]);
    }
  },
);

test.each([
  ['7-A', 'Türkçe', 'Dönem projesi', '7-A SINIFI TÜRKÇE DERSİ 1. DÖNEM PROJESİ'],
  ['7-A Sınıfı', 'Türkçe Dersi', '1. Dönem Ödevi', '7-A SINIFI TÜRKÇE DERSİ 1. DÖNEM ÖDEVİ'],
  ['7-A', 'Türkçe', 'Adım adım okuma', '7-A SINIFI TÜRKÇE DERSİ 1. DÖNEM ADIM ADIM OKUMA'],
])('the heading of %s, %s, %s repeats none of its own words', async (name, subject, scaleName, expected) => {
  activateLanguage('tr');
  const material = await materialOf({ ...marked(1, { ...scaleOf(1), name: scaleName }), name, subject });
  expect(documentOf(material).sheets[0].heading[1]).toBe(expected);
});

test.each([
  ['Fen Bilimleri', 'FEN BİLİMLERİ'],
  ['Matematik', 'MATEMATİK'],
  ['Müzik', 'MÜZİK'],
  ['Science', 'SCIENCE'],
  ['Biology', 'BIOLOGY'],
])('an English heading capitalises the subject %s as %s', async (subject, expected) => {
  activateLanguage('en');
  const material = await materialOf({ ...marked(1, scaleOf(1)), subject });
  expect(documentOf(material).sheets[0].heading[1]).toContain(`7-A ${expected} COURSE`);
});

test('40 criteria with the longest titles lie on their side, with a key that gives the titles in full', async () => {
  const criteria = scaleOf(40).criteria.map((criterion) => ({
    ...criterion,
    title: criterion.title.padStart(200, 'very '),
  }));
  const document = documentOf(await materialOf(marked(36, { name: 'Wide', criteria })));
  const { text, rows, xml } = await throughDocx(document);

  expect(xml).toContain('w:orient="landscape"');
  expect(rows.filter((row) => row.slice(3).join() === `${times(40, () => 2)},50`)).toHaveLength(36);
  expect(text.match(/K\d+X/g)).toEqual(times(40, (index) => `K${index}X`));
});

test('criteria with levels of their own get their own line of the legend', async () => {
  const criteria = [levelsOf(1, 2), levelsOf(5, 10), levelsOf(1, 2)].map((levels) => ({
    title: 'Reads',
    levels,
  }));
  const { text } = await throughDocx(documentOf(await materialOf(marked(1, { name: 'Mixed', criteria }))));
  expect(text).toContain(
    'Levels (criterion 1, 3): 1 = Level 1, 2 = Level 2\nLevels (criterion 2): 5 = Level 5, 10 = Level 10',
  );
});

test('every DOCX row spans all columns, also under merged header cells', async () => {
  const { xml } = await throughDocx(documentOf(await materialOf(marked(2, scaleOf(6)))));
  const rows = xml.split('</w:tbl>')[0].split('<w:tr>').slice(1);
  const getSpans = (row) =>
    row
      .split('<w:tc>')
      .slice(1)
      .map((cell) => /gridSpan w:val="(\d+)"/.exec(cell)?.[1] ?? 1);

  expect(rows.map((row) => getSpans(row).join(''))).toEqual(['111421', ...times(4, () => '1111111111')]);
  expect(rows[0].match(/vMerge w:val="restart"/g)).toHaveLength(4);
  expect(rows[1].match(/vMerge w:val="continue"/g)).toHaveLength(4);
});
