import { build } from 'esbuild';

await build({
  entryPoints: { main: 'server/main.ts', operator: 'server/operator/main.ts' },
  outdir: process.argv[2] ?? 'dist/server',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Node keeps the map in memory, and stack traces need only its positions.
  sourcesContent: false,
  // sharp loads a native binary from its own package directory.
  external: ['sharp'],
  // Bundled CommonJS dependencies call `require` for Node's built-in modules.
  banner: {
    js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
  },
  logLevel: 'warning',
});
