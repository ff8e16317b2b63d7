import type { TextStyle } from '@/theme/paper';

/** A document in no format. All of its text is plain text. */
export interface Document {
  /** Also its file's name. */
  title: string;
  sheets: Sheet[];
}

/** Starts on a new page. Its heading and caption stand on each of its pages. */
export interface Sheet {
  landscape?: boolean;
  heading: string[];
  caption?: string;
  blocks: Block[];
  /** Lines to sign, on the left and on the right. */
  signatures?: [string[], string[]];
}

export type Block = TextBlock | Table;

export interface TextBlock {
  kind: 'text';
  style: TextStyle;
  text: string;
}

export interface Table {
  kind: 'table';
  /** A table whose columns have no titles has no head. */
  columns: Column[];
  rows: Cell[][];
}

export interface Column {
  title: string;
  /** A heading over neighbouring columns. */
  group?: string;
  /** `figure` is centred, `turned` too but with its title at 90°; `name` and `prose` are flush left and wrap. */
  kind: 'figure' | 'turned' | 'name' | 'prose';
  /** A prose column's part of the spare width. The default is 1. */
  share?: number;
  bold?: boolean;
}

/** Numbers stay numbers, for spreadsheets. A chosen cell is shaded. */
export type Cell = string | number | null | { chosen: string };

export function paragraph(text: string, style: TextStyle = 'body'): TextBlock {
  return { kind: 'text', style, text };
}

export function table(columns: Column[], rows: Cell[][]): Table {
  return { kind: 'table', columns, rows };
}
