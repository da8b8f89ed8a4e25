import { readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

const readDependencyNames = (path) =>
  Object.keys(JSON.parse(readFileSync(path, 'utf8')).dependencies);

// The core workspace is TypeScript source, so it is bundled. Registry packages stay external.
const external = ['package.json', '../core/package.json']
  .flatMap(readDependencyNames)
  .filter((name) => name !== '@cleartide/core');

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: ['main.ts', 'admin.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external,
});
