import type { Clock } from '@troyline/domain/clock';
import { connectDatabase, type Database } from '../database/connect';
import { migrateDatabase } from '../database/migrate';
import { readSettings, settingsSchema } from '../settings';

interface OutputStream {
  write(text: string): unknown;
}

/** The process-level dependencies of the operator command. */
export interface OperatorContext {
  environment: Record<string, string | undefined>;
  /** Relative paths in arguments start here. */
  workingDirectory: string;
  clock: Clock;
  stdout: OutputStream;
  stderr: OutputStream;
}

export function printLines(stream: OutputStream, lines: string[]): void {
  for (const line of lines) stream.write(`${line}\n`);
}

/** Connects to DATABASE_URL, migrates it, runs `operation`, and disconnects. */
export async function runWithDatabase<Result>(
  { environment }: OperatorContext,
  operation: (db: Database) => Promise<Result>,
): Promise<Result> {
  const settings = readSettings(settingsSchema.pick({ DATABASE_URL: true }), environment);
  const db = connectDatabase(settings.DATABASE_URL);
  try {
    await migrateDatabase(db).catch((cause: unknown) => {
      throw new Error('Cannot open the database at DATABASE_URL', { cause });
    });
    return await operation(db);
  } finally {
    await db.destroy();
  }
}
