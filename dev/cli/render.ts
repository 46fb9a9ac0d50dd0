// Usage: npm run -s render -- --out DIRECTORY FILE...
import { mkdir, writeFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { AppError, type ErrorCode } from '../../core/errors';
import type { Size } from '../../core/geometry/types';
import type { DocumentRenderer } from '../../functions/src/rendering/types';
import { createLocalRenderer } from '../createLocalRenderer';

const OUTCOME_ALIASES: Partial<Record<ErrorCode, ErrorCode>> = {
  'too-many-pixels': 'too-large',
  'too-large-unpacked': 'too-large',
  'empty-file': 'unreadable',
};

interface PageOutput extends Size {
  image: string;
}

async function writePages(
  renderer: DocumentRenderer,
  file: string,
  outputPrefix: string,
): Promise<PageOutput[]> {
  const document = await renderer.openDocument(file, basename(file));
  const pages: PageOutput[] = [];
  try {
    await document.renderPages(async ({ index, image, width, height }) => {
      const imagePath = `${outputPrefix}-${index + 1}.${image.extension}`;
      await writeFile(imagePath, image.bytes);
      pages[index] = { image: imagePath, width, height };
    });
  } finally {
    await document.close();
  }
  return pages;
}

async function renderFiles(
  files: string[],
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const renderer = createLocalRenderer();
  for (const [fileIndex, file] of files.entries()) {
    // The index separates files of the same name from different directories.
    const prefix = resolve(
      outputDirectory,
      `${fileIndex + 1}-${basename(file)}`,
    );
    try {
      const pages = await writePages(renderer, file, prefix);
      console.log(JSON.stringify({ file, outcome: 'ready', pages }));
    } catch (error) {
      const code = error instanceof AppError ? error.code : 'unreadable';
      const outcome = OUTCOME_ALIASES[code] ?? code;
      console.error(`${file}: ${String(error)}`);
      console.log(JSON.stringify({ file, outcome, pages: [] }));
    }
  }
  await renderer.close();
}

const { values, positionals } = parseArgs({
  options: { out: { type: 'string' } },
  allowPositionals: true,
});
if (values.out && positionals.length > 0) {
  void renderFiles(positionals, values.out);
} else {
  console.error('Usage: npm run -s render -- --out DIRECTORY FILE...');
  process.exitCode = 2;
}
