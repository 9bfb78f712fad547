import ExcelJS from 'exceljs';
import { sql } from 'kysely';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach } from 'vitest';
import { runOperator } from '../../server/operator/runOperator';
import { TEST_NOW } from './testClock';
import { createTestDatabase } from './testDatabase';

/** Runs the operator command in-process, on a database that is emptied before each test. */
export async function setUpOperator() {
  const database = await createTestDatabase();
  const { db, url } = database;
  const directory = await mkdtemp(path.join(tmpdir(), 'troyline-operator-'));
  let now = TEST_NOW;

  beforeEach(async () => {
    now = TEST_NOW;
    await sql`
      truncate catalysts, search_keys, search_suffixes, search_vehicles, media, users,
        metal_quotes, fx_rates, incidents cascade;
      delete from deduction_settings where region_code <> 'default';
      update feed_state set last_attempt_at = null, last_success_at = null`.execute(db);
  });

  afterAll(async () => {
    await database.drop();
    await rm(directory, { recursive: true });
  });

  async function runCommand(args: string[], environment: Record<string, string> = {}) {
    const output = { stdout: '', stderr: '' };
    const exitCode = await runOperator(args, {
      environment: { DATABASE_URL: url, ...environment },
      workingDirectory: directory,
      clock: { now: () => new Date(now) },
      stdout: { write: (text) => (output.stdout += text) },
      stderr: { write: (text) => (output.stderr += text) },
    });
    return { exitCode, ...output };
  }

  async function importCsv(kind: string, content: string[] | Buffer, ...options: string[]) {
    await writeFile(
      path.join(directory, 'input.csv'),
      Array.isArray(content) ? content.join('\n') : content,
    );
    return runCommand(['import', kind, 'input.csv', ...options]);
  }

  /** Imports a file of test/cases/imports, whose name starts with the kind of its import. */
  function importCase(fileName: string, ...options: string[]) {
    const filePath = path.resolve('test/cases/imports', fileName);
    return runCommand(['import', fileName.replace(/-.*/, ''), filePath, ...options]);
  }

  async function importWorkbook(kind: string, fillWorkbook: (workbook: ExcelJS.Workbook) => void) {
    const workbook = new ExcelJS.Workbook();
    fillWorkbook(workbook);
    await workbook.xlsx.writeFile(path.join(directory, 'input.xlsx'));
    return runCommand(['import', kind, 'input.xlsx']);
  }

  return {
    db,
    url,
    directory,
    runCommand,
    importCsv,
    importCase,
    importWorkbook,
    setTime: (timestamp: string) => (now = timestamp),
    listCatalysts: () =>
      db
        .selectFrom('catalysts')
        .selectAll()
        .orderBy('code')
        .orderBy('brand')
        .orderBy('ref')
        .execute(),
  };
}
