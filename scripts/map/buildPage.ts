/** Writes the self-contained map page that the app bundles: Leaflet, the tiles and the script. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { build } from 'esbuild';
import { buildAtlas } from './buildAtlas';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'";

const { outputFiles } = await build({
  entryPoints: ['scripts/map/pageScript.ts'],
  define: { ATLAS: JSON.stringify(buildAtlas()) },
  bundle: true,
  minify: true,
  target: 'es2020',
  write: false,
});
const stylePaths = [
  createRequire(import.meta.url).resolve('leaflet/dist/leaflet.css'),
  'scripts/map/page.css',
];
const styles = await Promise.all(stylePaths.map((path) => readFile(path, 'utf8')));

const html = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>Map</title>
<style>${styles.join('\n')}</style>
<div id="map"></div>
<script>${outputFiles.map((file) => file.text).join('')}</script>
</html>`;

await mkdir('assets/map', { recursive: true });
await writeFile('assets/map/page.json', JSON.stringify({ html }));
