import { createRenderer } from '../functions/src/rendering/createRenderer';
import type { OfficeConverter } from '../functions/src/office/officeConverter';
import type { DocumentRenderer } from '../functions/src/rendering/types';
import { createSofficeConverter } from './office/sofficeConverter';

const SOURCE_WORKER_PATH = require.resolve('./renderWorker.js');

/** The production renderer, with its worker run from source. */
export function createLocalRenderer(
  officeConverter: OfficeConverter = createSofficeConverter(),
): DocumentRenderer {
  return createRenderer({ workerPath: SOURCE_WORKER_PATH, officeConverter });
}
