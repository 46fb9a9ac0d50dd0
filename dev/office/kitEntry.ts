// Converts one file on the deployed build. On failure it prints `{code, message}` as JSON.
import { getErrorCode } from '../../core/errors';
import type { OfficeKind } from '../../core/records/proofs';
import { createKitConverter } from '../../functions/src/office/kitConverter';

const [kind, inputPath, outputPath, timeoutMs] = process.argv.slice(2);

createKitConverter(Number(timeoutMs))
  .convertToPdf({ kind: kind as OfficeKind, inputPath, outputPath })
  .catch((error: unknown) => {
    console.log(
      JSON.stringify({ code: getErrorCode(error), message: String(error) }),
    );
  });
