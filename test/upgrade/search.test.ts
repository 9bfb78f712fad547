import { afterAll, beforeAll, expect, test } from 'vitest';
import { searchPage } from '../support/searchCatalog';
import { startTestServer } from '../support/testServer';
import { restoreReleasedDatabase } from './releasedData';

const GREEK_ID = '00000000-0000-4000-8000-000000000001';
const AVENSIS_ID = '00000000-0000-4000-8000-000000000002';

/** Two kinds of catalyst that the dump lacks, with the search columns that 1.0.0 gave them. */
const EXTRA_STATEMENTS = `
  set search_path = public;
  insert into catalysts values
    ('${GREEK_ID}', null, 'ΚΤ ٠١٢٤', '{}', 'Kia', '{cee''d}', '', null, '', 1, 900, 0, 0, '{}',
      '{"ΚΤ ٠١٢٤"}', 'kia cee d', now()),
    ('${AVENSIS_ID}', null, 'Avensis back', '{}', 'Toyota', '{}', '', null, '', 1, 900, 0, 0, '{}',
      '{"AVENSIS BACK"}', 'toyota', now());
  insert into search_keys values ('ΚΤ٠١٢٤', '${GREEK_ID}', 'ΚΤ ٠١٢٤', 'ΚΤ ٠١٢٤', 'ΚΤ٠١٢٤')`;

let database;
let backend;

beforeAll(async () => {
  database = await restoreReleasedDatabase({ extraStatements: EXTRA_STATEMENTS });
  backend = await startTestServer({ sibling: { database } });
});

afterAll(async () => {
  await backend.stop();
  await database.drop();
});

test.each([
  ['model', '3series', '7805092'],
  ['model', 'i 30', 'UFJM03'],
  ['model', 'ceed', 'ΚΤ ٠١٢٤'],
  ['model', 'vw golf 2008', '1K0 178 EA'],
  ['model', 'toyota avensis', 'Avensis back'],
  ['code', 'K65', 'K685'],
  ['code', '5E2II', '4S71-5E211-CA'],
  ['code', '571 5E2', '4S71-5E211-CA'],
  ['code', 'KT 0124', 'ΚΤ ٠١٢٤'],
  ['code', 'T012', 'ΚΤ ٠١٢٤'],
])('in a catalog of 1.0.0, the %s search "%s" finds %s', async (mode, q, expectedCode) => {
  const { items } = await searchPage(backend, { mode, q });
  expect(items.map(({ code }) => code)).toContain(expectedCode);
});
