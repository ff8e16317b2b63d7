import fc from 'fast-check';
import { meanOf, meanPercent, scoreOf, wholePercent } from '@/features/scales/score';
import { parseDecimal } from '@/lib/numbers';

/** Scores `[earned, maximum]` pairs, one per criterion. A null `earned` is an unassessed criterion. */
function computeScore(pairs, maxScore = 100) {
  const criteria = pairs.map(([earned, maximum], index) => ({
    id: String(index),
    levels: [
      { id: 'earned', points: earned ?? 0 },
      { id: 'maximum', points: maximum },
    ],
  }));
  const marks = Object.fromEntries(
    pairs.map(([earned], index) => [index, earned === null ? null : 'earned']),
  );
  return scoreOf({ criteria, maxScore }, marks);
}

test.each([
  ['23 of 40 rounds half up', [[23, 40]], 100, 58],
  [
    'unassessed criteria are in neither sum',
    [
      [4, 4],
      [2, 4],
      [null, 4],
      [null, 4],
    ],
    100,
    75,
  ],
  ['no mark gives no score', [[null, 4]], 100, null],
  ['a level of 0 points gives 0', [[0, 1]], 100, 0],
  [
    'decimal points add exactly',
    [
      [0.1, 1],
      [0.19, 1],
    ],
    100,
    15,
  ],
  ['maxScore scales the result', [[3, 4]], 20, 15],
])('%s', (_name, pairs, maxScore, expected) => {
  expect(computeScore(pairs, maxScore)).toBe(expected);
});

test('a score is the nearest whole number to the exact ratio, with halves rounded up', () => {
  const hundredthsPair = fc
    .integer({ min: 1, max: 100_000 })
    .chain((max) => fc.tuple(fc.nat(max), fc.constant(max)));
  const pairsArbitrary = fc.array(hundredthsPair, { minLength: 1, maxLength: 40 });
  fc.assert(
    fc.property(pairsArbitrary, fc.integer({ min: 1, max: 1000 }), (pairs, maxScore) => {
      const earned = pairs.reduce((total, pair) => total + pair[0], 0);
      const possible = pairs.reduce((total, pair) => total + pair[1], 0);
      const score = computeScore(
        pairs.map((pair) => pair.map((points) => points / 100)),
        maxScore,
      );
      const doubledError = 2 * (score * possible - earned * maxScore);
      expect(doubledError).toBeGreaterThan(-possible);
      expect(doubledError).toBeLessThanOrEqual(possible);
    }),
  );
});

test('the class average counts 0 and skips students without a score', () => {
  expect(meanOf([80, 0, null])).toBe(40);
});

test('a class without scores has no average', () => {
  expect(meanOf([null, null])).toBeNull();
});

test("a student's average takes each score as a percentage", () => {
  const scores = [
    { value: 75, outOf: 100 },
    { value: 16, outOf: 20 },
    { value: 0, outOf: 100 },
  ];
  expect(meanPercent(scores)).toBe(51.7);
});

test('the whole percentage is rounded once, not through the one-decimal average', () => {
  // 5 of 11 is 45.45%: 45.5 to one decimal, but 45 as a whole number.
  expect(wholePercent([{ value: 5, outOf: 11 }])).toBe(45);
});

test.each([
  ['2,5', 2.5],
  ['2.25', 2.25],
  [' 4 ', 4],
  ['2.255', NaN],
  ['-1', NaN],
  ['1e2', NaN],
  ['', NaN],
])('points typed as "%s" are %d', (typed, expected) => {
  expect(parseDecimal(typed)).toBe(expected);
});
