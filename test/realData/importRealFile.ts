import path from 'node:path';
import { runNpmScript } from '../support/productionServer';

/** A file's name starts with the kind of its import. */
export function importRealFile(database, fileName, ...options) {
  const filePath = path.join(process.env.REAL_DATA_DIRECTORY, fileName);
  return runNpmScript(['operator', 'import', fileName.split('-')[0], filePath, ...options], {
    DATABASE_URL: database.url,
  });
}
