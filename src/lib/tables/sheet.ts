/** Rows and columns count from 0, and both ends are included. */
export interface Merge {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

/** Rows may differ in length. A merged range's value stands only in its top-left cell. */
export interface Sheet {
  name: string;
  rows: string[][];
  merges: Merge[];
}
