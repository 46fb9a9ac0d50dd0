import { relative, sep } from 'node:path';

const SHIPPED_ROOTS = [
  'index.js',
  'App.tsx',
  'app.json',
  'core',
  'src',
  'node_modules',
];
const METRO_PRELUDE = '__prelude__';

/** `sources` are the paths in a bundle's source map. */
export function findUnshippedSources(
  projectDirectory: string,
  sources: string[],
): string[] {
  return sources
    .filter(source => source !== METRO_PRELUDE)
    .map(source => relative(projectDirectory, source))
    .filter(path => !SHIPPED_ROOTS.includes(path.split(sep)[0]));
}
