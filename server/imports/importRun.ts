import type { Clock } from '@troyline/domain/clock';
import type { Database } from '../database/connect';
import type { RowErrors } from './rowErrors';

export interface ImportServices {
  db: Database;
  clock: Clock;
  reportProgress: (message: string) => void;
}

export interface WriteOptions {
  skipInvalid?: boolean;
  dryRun?: boolean;
}

export interface ImportCounts {
  added: number;
  changed: number;
  unchanged: number;
}

export interface ImportReport {
  /** What the valid rows do, whether or not they were written. */
  counts: ImportCounts;
  errors: RowErrors;
  /** What was ignored. */
  notes: Iterable<string>;
  /** What was understood, for the operator to check, and what users will not see. */
  summary: string[];
}

export function isRejected(errors: RowErrors, options: WriteOptions): boolean {
  return errors.count > 0 && !options.skipInvalid;
}

export function shouldWrite(errors: RowErrors, options: WriteOptions): boolean {
  return !options.dryRun && !isRejected(errors, options);
}
