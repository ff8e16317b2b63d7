import { ascendingShare, asNumber, isSequence, share } from '../cells';
import { headingOf, mentionsParent } from '../headings';
import type { SourceRow } from '../types';
import { isData, type Piece } from './pieces';

/** Neighbouring pieces of one kind: a column, or several that follow one another. */
type Run = Piece[];

const SHORTEST_COLUMN = 3;

const textsOf = (run: Run): string[] => run.map(({ text }) => text);
const holdsNumbers = (run: Run): boolean => run[0]?.kind === 'number';
const holdsNames = (run: Run): boolean => run[0]?.kind === 'name';

/** Whether the numbers, or the rows and the surnames, came one after another. */
export function cameAsColumns(pieces: Piece[]): boolean {
  const data = pieces.filter(isData);
  const inRuns = (kind: Piece['kind']): number =>
    data.filter((_, index) =>
      [-2, -1, 0].some((start) => [0, 1, 2].every((step) => data[index + start + step]?.kind === kind)),
    ).length;
  const count = (kind: Piece['kind']): number => data.filter((piece) => piece.kind === kind).length;
  const hasNameColumn = inRuns('name') > Math.max(count('name'), count('row')) / 2;
  return (
    inRuns('number') > Math.max(count('number'), count('row')) / 2 ||
    (hasNameColumn && data.length - count('name') > 1)
  );
}

function toRuns(pieces: Piece[]): Run[] {
  const runs: Run[] = [[]];
  let isParents = false;
  pieces.forEach((own, index) => {
    // "11" is often read as "ll".
    const isMisread =
      own.kind === 'name' &&
      own.text.length <= 3 &&
      [-1, 1].every((step) => pieces[index + step]?.kind === 'number');
    const piece: Piece = isMisread ? { ...own, kind: 'number' } : own;
    if (piece.kind !== 'name')
      isParents =
        piece.kind === 'heading' &&
        !headingOf(piece.text) &&
        mentionsParent(piece.text) &&
        pieces[index - 1]?.kind !== 'heading';
    if (runs.at(-1)?.[0]?.kind !== piece.kind) runs.push([]);
    if (isData(piece) && !isParents) runs.at(-1)?.push(piece);
  });
  const longest = Math.max(...runs.map((run) => run.length));
  // Shorter ones are page numbers and scraps of the letterhead.
  return runs
    .filter((run) => run.length >= Math.min(SHORTEST_COLUMN, longest / 4) || run[0]?.kind === 'row')
    .filter((run) => run.length > 0);
}

/** A page may hold several sets of columns, side by side or one under another. */
function toPanels(runs: Run[]): Run[][] {
  const isNameFirst = holdsNames(runs[0] ?? []);
  const panels: Run[][] = [];
  runs.forEach((run, index) => {
    const before = runs[index - 1];
    const starts =
      !before ||
      (isNameFirst ? holdsNames(run) && holdsNumbers(before) : !holdsNames(run) && !holdsNumbers(before));
    if (starts) panels.push([]);
    panels.at(-1)?.push(run);
  });
  return panels;
}

function halves(run: Run): [Run, Run] | undefined {
  return run.length % 2 === 0 ? [run.slice(0, run.length / 2), run.slice(run.length / 2)] : undefined;
}

/** The counter and the school numbers, where nothing stood between them. */
function splitNumbers(run: Run): Run[] {
  const texts = textsOf(run);
  const [first = [], second = []] = halves(run) ?? [];
  const isCounter = isSequence(textsOf(first)) && (texts[0] === '1' || ascendingShare(texts) < 1);
  const runsOn = Number(second[0]?.text) === Number(first.at(-1)?.text) + 1 && isSequence(textsOf(second));
  return isCounter && !runsOn ? [first, second] : [run];
}

/** First names and surnames, where nothing stood between them and they cannot have come in turns. */
function splitNames(run: Run, count: number): Run[] {
  const [first = [], second = []] = halves(run) ?? [];
  const blocks = (part: Run): number => new Set(part.map(({ block }) => block)).size;
  const isCleanCut =
    blocks(run) === run.length ||
    blocks(run) === 1 ||
    (first.at(-1)?.block !== second[0]?.block && Math.min(blocks(first), blocks(second)) === 1);
  const areSurnames = share(second, ({ text }) => !text.replace(/ (Kız|Erkek)$/, '').includes(' ')) > 0.5;
  return first.length === count && isCleanCut && areSurnames ? [first, second] : [run];
}

interface Panel {
  numbers: Run[];
  names: Run[];
}

function toPanel(runs: Run[], hasFooter: boolean): Panel {
  const [ownNumbers, ownNames] = [runs.filter(holdsNumbers), runs.filter((run) => !holdsNumbers(run))];
  // A footer's count stands under the numbers, where it would fill the place of one that was missed.
  const withoutCount = (run: Run): Run =>
    hasFooter && ascendingShare(textsOf(run.slice(0, -1))) === 1 && ascendingShare(textsOf(run)) < 1
      ? run.slice(0, -1)
      : run;
  const numbers = (ownNumbers.length === 1 ? ownNumbers.flatMap(splitNumbers) : ownNumbers).map(withoutCount);
  const count = numbers.at(-1)?.length ?? 0;
  return {
    numbers,
    names: ownNames.length === 1 ? ownNames.flatMap((run) => splitNames(run, count)) : ownNames,
  };
}

/** Whether a run is the counter followed by the school numbers, which a missed cell kept from being split. */
function isCounterAndNumbers(run: Run): boolean {
  const values = textsOf(run).map(Number);
  const counterLength = Math.ceil(run.length / 2) + 1;
  const startsAsCounter = values.slice(0, counterLength - 2).every((value) => value <= counterLength);
  return run.length >= 2 * SHORTEST_COLUMN && startsAsCounter && !isSequence(textsOf(run));
}

/** Whether an ascending counter skips a value or starts at 2, so that the page has more rows than its cells. */
function hasGap(counter: Run): boolean {
  const values = textsOf(counter).map(asNumber).map(Number);
  const steps = values.slice(1).map((value, index) => value - (values[index] ?? NaN));
  return steps.every((step) => step >= 1) && (values[0] === 2 || steps.some((step) => step > 1));
}

function linesUp({ numbers, names }: Panel): boolean {
  if (numbers.length === 1 && numbers.some(isCounterAndNumbers)) return false;
  const count = names[0]?.length ?? 0;
  const [counter = []] = numbers.slice(0, -1);
  const hasNumbers = numbers.length > 0 || names[0]?.[0]?.kind === 'row';
  return (
    hasNumbers &&
    numbers.length <= 2 &&
    names.length <= 2 &&
    // The counter is not kept, so it may lack a cell; but then it must plainly be the counter.
    ((counter.length === count && !hasGap(counter)) ||
      counter.length === 0 ||
      (counter.length < count &&
        textsOf(counter).every((text) => !(Number(text) - Number(counter[0]?.text) >= count)))) &&
    [...numbers.slice(-1), ...names].every((run) => run.length === count)
  );
}

function pairedRows({ numbers, names }: Panel): SourceRow[] {
  return (names[0] ?? []).map((_, index, { length }) => {
    const lead = numbers.map((run) =>
      run.length === length && /^[\d\s.)]+$/.test(run[index]?.text ?? '') ? run[index]?.text : '?',
    );
    return { cells: [[...lead, names.map((run) => run[index]?.text).join('\t')].join(' ')] };
  });
}

function unpairedRows({ names: [first = [], second = []] }: Panel): SourceRow[] {
  return first.map(({ text }, index) => ({
    cells: [first.length === second.length ? `${text}\t${second[index]?.text}` : text],
    doubt: 'unaligned',
  }));
}

/** Text that came column by column. Unless every column is as long as the others, no name gets a number. */
export function readByColumns(pieces: Piece[]): SourceRow[] {
  const hasFooter = pieces.some(({ kind }) => kind === 'footer');
  const panels = toPanels(toRuns(pieces))
    .map((runs) => toPanel(runs, hasFooter))
    .filter(({ names }) => names.length > 0);
  return panels.flatMap(panels.every(linesUp) ? pairedRows : unpairedRows);
}
