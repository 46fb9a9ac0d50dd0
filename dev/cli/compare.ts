import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { Rect } from '../../core/geometry/types';
import type { PageStatus } from '../../core/records/comparisons';
import type { ComparedPage } from '../../functions/src/comparisons/engine/comparePages';
import { compareBytes } from '../compareBytes';
import { createLocalRenderer } from '../createLocalRenderer';

interface PageOutput {
  status: PageStatus;
  changedRatio: number;
  mask: string | null;
  shifted: boolean;
  resized: boolean;
  regions: Rect[];
}

async function writePageOutput(
  page: ComparedPage,
  outputDirectory: string,
): Promise<PageOutput> {
  const maskPath = resolve(outputDirectory, `mask-${page.pageIndex + 1}.png`);
  if (page.maskPng) {
    await writeFile(maskPath, page.maskPng);
  }
  return {
    status: page.status,
    changedRatio: page.changedRatio,
    mask: page.maskPng ? maskPath : null,
    shifted: page.shift !== null,
    resized: page.resize !== null,
    regions: page.regions.map(({ strips, ...bounds }) => bounds),
  };
}

async function printComparison(
  [pathA, pathB]: string[],
  outputDirectory: string,
): Promise<void> {
  const renderer = createLocalRenderer();
  try {
    await mkdir(outputDirectory, { recursive: true });
    const results = await compareBytes(
      renderer,
      await readFile(pathA),
      await readFile(pathB),
      [basename(pathA), basename(pathB)],
    );
    const pages = await Promise.all(
      results.map(page => writePageOutput(page, outputDirectory)),
    );
    console.log(JSON.stringify({ pages }));
  } catch (error) {
    console.error(`Cannot compare ${pathA} with ${pathB}: ${String(error)}`);
    process.exitCode = 1;
  } finally {
    await renderer.close();
  }
}

const { values, positionals } = parseArgs({
  options: { out: { type: 'string' } },
  allowPositionals: true,
});
if (values.out && positionals.length === 2) {
  void printComparison(positionals, values.out);
} else {
  console.error('Usage: npm run -s compare -- --out DIRECTORY FILE_A FILE_B');
  process.exitCode = 2;
}
