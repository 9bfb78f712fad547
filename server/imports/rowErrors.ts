export const MAX_LISTED_ERRORS = 1000;

const MAX_QUOTED_LENGTH = 60;

/** An invalid row, price or photo, which `--skip-invalid` can skip. */
export interface RowError {
  /** Absent for a photo. */
  line?: number;
  message: string;
}

export interface CellSource {
  line: number;
  header: string;
  text: string;
}

export function createRowError({ line, header, text }: CellSource, reason: string): RowError {
  const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return { line, message: `line ${line}, column "${header}": "${excerpt}" ${reason}` };
}

/** Counts every error and keeps the first `MAX_LISTED_ERRORS`, so that memory stays flat. */
export class RowErrors {
  readonly listed: RowError[] = [];
  count = 0;
  /** Consecutive errors of one line count once. */
  rowCount = 0;
  private lastLine?: number;

  add(error: RowError): void {
    if (++this.count <= MAX_LISTED_ERRORS) this.listed.push(error);
    if (error.line === undefined || error.line !== this.lastLine) this.rowCount++;
    this.lastLine = error.line;
  }

  addUnlisted(rowCount: number): void {
    this.count += rowCount;
    this.rowCount += rowCount;
  }
}
