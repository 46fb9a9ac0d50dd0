import type { FileRecord } from '../../../core/records/base';
import { deriveId } from '../database/ids';

/** A version record, or its three identifying fields. */
export type VersionIdentity = FileRecord;

// Short-lived objects have top-level prefixes, so the sweep lists nothing else.
export const STAGING_PREFIX = 'staging/';
export const EXPORTS_PREFIX = 'exports/';

/** Keys reach reviewers, so they contain a digest of the owner's id and not the id. */
export function getAccountPrefix(ownerId: string): string {
  return `accounts/${deriveId('storage', ownerId)}/`;
}

export function getFilePrefix(ownerId: string, fileId: string): string {
  return `${getAccountPrefix(ownerId)}files/${fileId}/`;
}

export function getVersionPrefix(version: VersionIdentity): string {
  return `${getFilePrefix(version.ownerId, version.fileId)}versions/${version.id}/`;
}

export function getStagingPrefix(ownerId: string): string {
  return `${STAGING_PREFIX}${getAccountPrefix(ownerId)}`;
}

/** The only kind of key that an upload URL covers. */
export function getStagingKey(ownerId: string, uploadId: string): string {
  return `${getStagingPrefix(ownerId)}${uploadId}`;
}

/** For anything that may be shown to every holder of the share link. */
export function getImageKey(version: VersionIdentity, name: string): string {
  return `${getVersionPrefix(version)}images/${name}`;
}

/** For generated downloads, which the sweep deletes after a day. */
export function getExportKey(version: VersionIdentity, name: string): string {
  return `${EXPORTS_PREFIX}${getVersionPrefix(version)}${name}`;
}

const IMAGE_KEY_PATTERN =
  /^accounts\/[\w-]+\/files\/[\w-]+\/versions\/[\w-]+\/images(\/[\w-]+)+(\.[a-z]+)?$/;

export function isImageKey(key: string): boolean {
  return IMAGE_KEY_PATTERN.test(key);
}
