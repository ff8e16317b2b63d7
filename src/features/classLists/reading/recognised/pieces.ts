import { hasLetters, isGender, isNationalId, isStatus } from '../cells';
import { asFooter, isFurniture, isNumberedLine, resemblesStudent } from '../furniture';
import { asHeader, headingOf, mentionsParent } from '../headings';
import { tidyCell } from '../sourceRows';
import { parseTitle } from '../titles';

/** `row` is a number and a name on one line; `extra` is a gender, a national id or the like. */
export type PieceKind = 'number' | 'name' | 'row' | 'extra' | 'heading' | 'footer' | 'furniture';

/** One recognised line, which may be a whole row or a single cell. */
export interface Piece {
  text: string;
  kind: PieceKind;
  /** Which of the recogniser's strings it came in. */
  block: number;
}

function kindOf(text: string): PieceKind {
  if (headingOf(text) || asHeader([text])) return 'heading';
  if (mentionsParent(text) && headingOf(text.replace(/^\S+/, ''))) return 'heading';
  if (isNumberedLine(text)) return 'row';
  if (asFooter(text)) return 'footer';
  if (isFurniture(text) || (text.length > 3 && parseTitle(text)) || /^\d+[/-]\p{L}$|\d:\d\d/u.test(text))
    return 'furniture';
  if (isNationalId(text) || isStatus(text) || isGender(text)) return 'extra';
  return !hasLetters(text) || (/\d/.test(text) && text.length <= 4) ? 'number' : 'name';
}

/** ERKEK is also a surname. Returns the gender words that are not part of a gender column. */
function findGenderSurnames(lines: Piece[]): Piece[] {
  const genders = lines.filter(({ text }) => isGender(text));
  const nameCount = lines.filter(({ kind }) => kind === 'name' || kind === 'row').length;
  if (genders.length < nameCount / 4) return genders;

  const upperCaseGenders = genders.filter(({ text }) => text === text.toUpperCase());
  if (upperCaseGenders.length > 0 && upperCaseGenders.length < genders.length) return upperCaseGenders;

  const runs: Piece[][] = [[]];
  for (const line of lines) {
    if (isGender(line.text)) runs.at(-1)?.push(line);
    else if (runs.at(-1)?.length) runs.push([]);
  }
  // By columns, the genders form one long run. By rows, a surname directly precedes its row's gender.
  const isByColumns = runs.some((run) => run.length > 2);
  return runs.filter((run) => run.length <= 2).flatMap((run) => (isByColumns ? run : run.slice(0, -1)));
}

export function toPieces(blocks: string[]): Piece[] {
  const lines = blocks.flatMap((lines, block) =>
    lines
      .split('\n')
      .map((line) => tidyCell(line.replace(/\s+/g, ' ')))
      .filter((text) => /[\p{L}\d]/u.test(text))
      .map((text): Piece => ({ text, block, kind: kindOf(text) })),
  );
  for (const piece of findGenderSurnames(lines)) piece.kind = 'name';

  const pieces: Piece[] = [];
  lines.forEach((piece, index) => {
    const last = pieces.at(-1);
    const isInsideList = last?.kind === 'row' || last?.kind === 'heading';
    if (isInsideList && resemblesStudent(piece.text)) piece.kind = 'row';
    // A footer's count often comes apart from its label.
    const isCount = last?.kind === 'footer' && !/\d$/.test(last.text) && piece.kind === 'number';
    const startsColumn = [1, 2].every((step) => lines[index + step]?.kind === 'number');
    if (isCount && !startsColumn) last.text += ` ${piece.text}`;
    else pieces.push(piece);
  });
  return pieces;
}

export const isData = ({ kind }: Piece): boolean => kind === 'number' || kind === 'name' || kind === 'row';
