import fc from 'fast-check';

const GIVEN_NAMES = 'Ada Ali Buğra Çağrı Ece Eylül Işıl İpek Kâmil Nisan Nur Öykü Su Şule Ümit Veli'.split(
  ' ',
);
const SURNAMES = 'Ak Başkan Çizimci Erkekörnek Irakörnek İmgeli Kızılörnek Öz Şablon Üretik'.split(' ');

const student = fc.record({
  number: fc.integer({ min: 1, max: 9999 }),
  givenNames: fc.uniqueArray(fc.constantFrom(...GIVEN_NAMES), { minLength: 2, maxLength: 2 }),
  surname: fc.constantFrom(...SURNAMES),
  gender: fc.constantFrom('Kız', 'Erkek'),
});

/** A class in school-number order. A third of the students have two given names; one has the surname Erkek. */
export const classArbitrary = fc
  .tuple(
    fc.uniqueArray(student, { minLength: 6, maxLength: 42, selector: ({ number }) => number }),
    fc.boolean(),
  )
  // Numbers that could be the row counter are ambiguous, and have their own tests.
  .filter(([students]) => students.filter(({ number }) => number > 100).length > students.length / 2)
  .map(([students, isUpperCase]) => {
    const applyCase = (name) => (isUpperCase ? name.toLocaleUpperCase('tr') : name);
    return students
      .sort((a, b) => a.number - b.number)
      .map(({ number, givenNames, surname, gender }, index) => ({
        counter: String(index + 1),
        schoolNo: String(number),
        firstName: applyCase(index % 3 === 2 ? givenNames.join(' ') : givenNames[0]),
        lastName: applyCase(index === 1 ? 'Erkek' : surname),
        gender,
      }));
  });
