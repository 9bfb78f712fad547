import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { writeTable } from './writeTable';

async function* generateFailingRecords() {
  yield 'K685';
  throw new Error('connection lost');
}

test.each(['catalog.csv', 'catalog.xlsx'])(
  'a failed export leaves the earlier %s',
  async (fileName) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'troyline-export-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const filePath = path.join(directory, fileName);
    await writeFile(filePath, 'earlier export');

    const result = writeTable(filePath, [{ header: 'code' }], generateFailingRecords(), (code) => [
      code,
    ]);
    await expect(result).rejects.toThrow('connection lost');
    expect(await readdir(directory)).toEqual([fileName]);
    expect(await readFile(filePath, 'utf8')).toBe('earlier export');
  },
);
