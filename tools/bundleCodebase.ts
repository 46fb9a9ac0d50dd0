import { writeFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { basename, join } from 'node:path';
import { context, type BuildContext, type Metafile } from 'esbuild';
import functionsManifest from '../functions/package.json';

const DEPLOYED_NODE_VERSION = '24';

const PACKAGE_VERSIONS: Partial<Record<string, string>> = {
  ...functionsManifest.dependencies,
  // 248 MB, and only the deployed rendering codebase needs it.
  '@deepseek-ai/libreoffice-kit': '0.2.5',
};

export interface Codebase {
  outputDirectory: string;
  /** Source paths by output name; `index` is the entry that Firebase loads. */
  entryPoints: Record<string, string>;
  scripts?: Record<string, string>;
}

function getPackageName(importPath: string): string {
  return importPath.split('/', importPath.startsWith('@') ? 2 : 1).join('/');
}

/** A codebase depends on exactly the packages that its bundles import. */
function listDependencies(metafile: Metafile): Record<string, string> {
  const packageNames = Object.values(metafile.outputs)
    .flatMap(output => output.imports)
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => getPackageName(path));
  return Object.fromEntries(
    packageNames.sort().map(name => {
      const version = PACKAGE_VERSIONS[name];
      if (!version) {
        throw new Error(
          `Package ${name} is missing from functions/package.json`,
        );
      }
      return [name, version];
    }),
  );
}

/** Writes the bundles and their package.json. The caller disposes of the context or watches with it. */
export async function bundleCodebase({
  outputDirectory,
  entryPoints,
  scripts,
}: Codebase): Promise<BuildContext> {
  const buildContext = await context({
    absWorkingDir: join(__dirname, '..'),
    entryPoints,
    outdir: outputDirectory,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    metafile: true,
  });
  const { metafile } = await buildContext.rebuild();
  const manifest = {
    name: `inkpass-${basename(outputDirectory)}`,
    private: true,
    main: 'index.js',
    engines: { node: DEPLOYED_NODE_VERSION },
    scripts,
    dependencies: listDependencies(metafile),
  };
  await writeFile(
    join(outputDirectory, 'package.json'),
    JSON.stringify(manifest, null, 2),
  );
  return buildContext;
}
