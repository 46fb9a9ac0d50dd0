// Usage: checkPhoneBundles.ts [ENTRY_FILE]
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { formatMegabytes } from '../core/i18n/format';
import { findUnshippedSources } from './native/findUnshippedSources';
import { reportProblems } from './native/reportProblems';

const OUTPUT_DIRECTORY = '.cache/phone-bundles';
const HERMES_DIRECTORY = 'node_modules/hermes-compiler/hermesc';
const HERMES_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(
  entryFile: string,
  platform: string,
  bundlePath: string,
): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--entry-file=${entryFile}`,
      `--platform=${platform}`,
      '--dev=false',
      // Release builds leave minification to Hermes.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

/** Returns the bytecode's size in bytes. */
function compileBundle(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    `${HERMES_DIRECTORY}/${HERMES_BINARIES[process.platform]}`,
    ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`, bundlePath],
    { stdio: 'inherit' },
  );
  return statSync(bytecodePath).size;
}

const entryFile = process.argv.at(2) ?? 'index.js';
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  buildBundle(entryFile, platform, bundlePath);
  const sizeMb = formatMegabytes(compileBundle(bundlePath), 'en');
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  reportProblems(
    `${platform} bundle (${sources.length} modules, ${sizeMb} MB of Hermes bytecode)`,
    findUnshippedSources(process.cwd(), sources).map(
      path => `${path} must not be in a release bundle`,
    ),
  );
}
