/** Hears how much of a job is done, from 0 to 1. */
export type Progress = (fraction: number) => void;

/** Progress of a step that fills the stretch of the whole job between `from` and `to`. */
export function stage(whole: Progress | undefined, from: number, to: number): Progress {
  return (fraction) => whole?.(from + fraction * (to - from));
}

/** Gives a function to call with each number of rows done. */
export function rowCounter(progress: Progress | undefined, total: number): (rows: number) => void {
  let done = 0;
  return (rows) => progress?.((done += rows) / total);
}
