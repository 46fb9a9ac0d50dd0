import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withTemporaryDirectory } from '../../../functions/src/temporaryDirectory';
import { bundleCodebase } from '../../../tools/bundleCodebase';

test('the api codebase depends on no render engine or font', () =>
  withTemporaryDirectory(async outputDirectory => {
    const buildContext = await bundleCodebase({
      outputDirectory,
      entryPoints: { index: 'functions/src/entries/api.ts' },
    });
    await buildContext.dispose();
    const manifest = await readFile(
      join(outputDirectory, 'package.json'),
      'utf8',
    );
    expect(manifest).toContain('firebase-admin');
    expect(manifest).not.toMatch(/sharp|embedpdf|pdf-lib|libreoffice|fonts/);
  }));
