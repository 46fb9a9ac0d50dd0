import { hash } from 'node:crypto';
import { v5 as createNameBasedUuid } from 'uuid';

const ID_NAMESPACE = 'b3f1c7de-52a4-4c0b-9d67-1e8a40f6c295';

/** A deterministic UUID, so that a repeated request addresses the same document. */
export function deriveId(...parts: (string | number)[]): string {
  return createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);
}

/** For high-entropy secrets only; guessable values need a keyed hash. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}

export function getPageId(versionId: string, pageIndex: number): string {
  return deriveId('page', versionId, pageIndex);
}
