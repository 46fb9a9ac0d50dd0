import { AppError } from '../../../core/errors';
import type { ProofFile } from '../../../core/records/proofs';

export function assertNotArchived(file: ProofFile): void {
  if (file.state === 'archived') {
    throw new AppError('file-archived', `File ${file.id} is archived`);
  }
}

export function assertAcceptsVersion(file: ProofFile): void {
  assertNotArchived(file);
  if (file.unfinishedVersionId) {
    throw new AppError(
      'version-unfinished',
      `File ${file.id} has unfinishedVersionId ${file.unfinishedVersionId}`,
    );
  }
}
