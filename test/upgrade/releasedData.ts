import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createTestDatabase } from '../support/testDatabase';

export function readFixture(fileName) {
  return readFileSync(path.join(import.meta.dirname, 'fixtures', fileName), 'utf8');
}

/** The phone's storage as release 1.0.0 left it: each full key with its raw text. */
export const RELEASED_STORAGE = JSON.parse(readFixture('storage-1.0.0.json'));

export const RELEASED_SESSION = JSON.parse(RELEASED_STORAGE['troyline:session']).value;

export const PHONE_NUMBERS = {
  seller: '+27825550101',
  signedOutSeller: '+27825550102',
  buyer: '+27825550201',
};

export const CATALYST_IDS = {
  '04123': '3313e378-5420-4e0a-998d-43002f1a59ee',
  '1K0 178 EA': '54679c0f-b523-4c86-aee0-ba3296a6ea51',
  '55570431': '800c1ea7-d046-404a-890e-63e162d973b1',
  'EX1 100 AA': 'fd5fd97e-c450-4206-a28e-032830c593b1',
  K635: '1488cd0d-8c78-4056-9298-b5b2db6da8ff',
  K685: '7bc31f0b-720a-4377-8e32-bca3b615e685',
};

export const LIST_IDS = {
  'Back shelf': '1b67c116-3af5-43e7-a8be-4a0019ebf7e3',
  'Old lot': '4ca5ced4-2f1a-49ef-a198-c33bc201bab9',
  'Two phones': '74295270-2ebf-4bd0-9530-6f3b3350cc7c',
  'Yard May': '276bc356-8d21-4ac1-b452-da678da09028',
};

export const SHARE_TOKEN = '9SC0qn8-hym0E8oJvjy0SQUk';

/** The database of release 1.0.0, migrated after `extraStatements` have run on it. */
export function restoreReleasedDatabase({ extraStatements = '' } = {}) {
  return createTestDatabase({ dump: readFixture('database-1.0.0.sql') + extraStatements });
}
