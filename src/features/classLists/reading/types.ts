/** What a column holds. */
export type Role =
  'counter' | 'schoolNo' | 'firstName' | 'lastName' | 'fullName' | 'surnameFirst' | 'className' | 'other';

/** What a column's heading says. A bare "No" may be the counter or the school number. */
export type Heading = Role | 'number';

/** Why a row is shown in red until the teacher has looked at it. */
export type Doubt = 'number' | 'name' | 'notAStudent' | 'unaligned' | 'otherNames';

export interface SourceRow {
  cells: string[];
  doubt?: Doubt;
  /** What stands just above the row, if not another row of the list. */
  after?: 'gap' | 'header';
  /** Set on the last row above a footer of counts. */
  footer?: { total?: number };
}

export interface ListTable {
  roles: Role[];
  rows: SourceRow[];
  /** The only numbers ran 1, 2, 3… and were taken for the counter. */
  counterIsGuess: boolean;
}

export interface Title {
  /** Such as "7-A". Empty where only the grade is known. */
  name: string;
  grade?: number;
  /** The programme or special class that sets it apart from another of the same name. Never shown. */
  stream: string;
}

export interface FoundClass extends ListTable, Title {
  /** The number of students that the list's footer gives. */
  total?: number;
}
