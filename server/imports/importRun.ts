import type { Clock } from '@troyline/domain/clock';
import type { Database } from '../database/connect';

export interface ImportServices {
  db: Database;
  clock: Clock;
  reportProgress: (message: string) => void;
}

export interface WriteOptions {
  skipInvalid?: boolean;
  dryRun?: boolean;
}

export interface Fault {
  /** Absent for a photo. */
  line?: number;
  message: string;
}

export interface ImportCounts {
  added: number;
  changed: number;
  unchanged: number;
}

export interface ImportReport {
  /** What the valid rows do, whether or not they were written. */
  counts: ImportCounts;
  faults: Fault[];
  notes: string[];
}

const MAX_QUOTED_LENGTH = 60;

export function createCellFault(
  line: number,
  header: string,
  value: string,
  reason: string,
): Fault {
  const excerpt =
    value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value;
  return { line, message: `line ${line}, column "${header}": "${excerpt}" ${reason}` };
}

export function isRejected(faults: Fault[], options: WriteOptions): boolean {
  return faults.length > 0 && !options.skipInvalid;
}

export function shouldWrite(faults: Fault[], options: WriteOptions): boolean {
  return !options.dryRun && !isRejected(faults, options);
}
