import { execFileSync } from 'node:child_process';
import { withInputFile } from './withInputFile';

/** Rejects when qpdf reports an error or a warning. */
export function runQpdf(pdf: Uint8Array, options: string[]) {
  return withInputFile(pdf, async inputPath =>
    execFileSync('qpdf', [inputPath, ...options], { maxBuffer: Infinity }),
  );
}

export async function expectValidPdf(pdf: Uint8Array) {
  expect(String(await runQpdf(pdf, ['--check']))).toContain(
    'No syntax or stream encoding errors',
  );
}
