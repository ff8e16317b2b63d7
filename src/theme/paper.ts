// The look of printed documents. Lengths are in points.

export function paperSize(landscape: boolean): { width: number; height: number } {
  return landscape ? { width: 842, height: 595 } : { width: 595, height: 842 };
}
