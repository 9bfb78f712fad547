/** A source map contains the app's source, so it must not stay in the directory that is served. */
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

const APP_DIRECTORY = 'dist/app';
const SOURCE_MAP_DIRECTORY = 'dist/source-maps';

await rm(SOURCE_MAP_DIRECTORY, { recursive: true, force: true });
const appFiles = await readdir(APP_DIRECTORY, { recursive: true });
for (const mapFile of appFiles.filter((file) => file.endsWith('.map'))) {
  const destination = path.join(SOURCE_MAP_DIRECTORY, mapFile);
  await mkdir(path.dirname(destination), { recursive: true });
  await rename(path.join(APP_DIRECTORY, mapFile), destination);
}
