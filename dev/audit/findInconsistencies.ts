import { isDeepStrictEqual } from 'node:util';
import { sumBy } from 'es-toolkit';
import { hashSecret } from '../../functions/src/database/ids';
import {
  getExportKey,
  getImageKey,
} from '../../functions/src/storage/objectKeys';
import { selectRecords, type DataSnapshot } from './takeSnapshot';

function findMismatches<Data extends { id: string }>(
  record: Data,
  expected: Partial<Data>,
): string[] {
  return (Object.keys(expected) as (keyof Data & string)[])
    .filter(field => record[field] !== expected[field])
    .map(
      field =>
        `${record.id} has ${field} ${String(record[field])}, expected ${String(expected[field])}`,
    );
}

function auditUsage(snapshot: DataSnapshot): string[] {
  const files = selectRecords(snapshot, 'files');
  const versions = selectRecords(snapshot, 'versions');
  return selectRecords(snapshot, 'users').flatMap(user => {
    const counted = versions.filter(
      version =>
        version.ownerId === user.id && version.renderState !== 'failed',
    );
    const activeFiles = files.filter(
      file =>
        file.state === 'active' &&
        counted.some(version => version.fileId === file.id),
    );
    return findMismatches(user, {
      storageBytes: sumBy(counted, version => version.sizeBytes),
      activeFileCount: activeFiles.length,
    });
  });
}

function auditFiles(snapshot: DataSnapshot): string[] {
  const allVersions = selectRecords(snapshot, 'versions').sort(
    (a, b) => a.number - b.number,
  );
  return selectRecords(snapshot, 'files').flatMap(file => {
    const versions = allVersions.filter(version => version.fileId === file.id);
    const ready = versions.filter(version => version.renderState === 'ready');
    const failed = versions.find(version => version.renderState === 'failed');
    const latest = ready.at(-1);
    return [
      ...versions.flatMap((version, index) =>
        findMismatches(version, {
          number: index + 1,
          renderState: version === failed ? 'failed' : 'ready',
        }),
      ),
      ...findMismatches(file, {
        latestVersionNo: ready.length,
        latestVersionId: latest?.id ?? null,
        unfinishedVersionId: failed?.id ?? null,
        thumbnailKey: latest?.thumbnailKey ?? null,
        status: failed ? 'failed' : latest?.decision,
      }),
    ];
  });
}

function auditLinks(snapshot: DataSnapshot): string[] {
  const linkIds = snapshot.documents
    .filter(({ collection }) => collection === 'links')
    .map(({ id }) => id);
  const expectedIds = selectRecords(snapshot, 'files').map(file =>
    hashSecret(file.shareToken),
  );
  return isDeepStrictEqual(linkIds.sort(), expectedIds.sort())
    ? []
    : ['links do not match the share tokens of files'];
}

function auditDocuments(snapshot: DataSnapshot): string[] {
  const parents = [
    ...selectRecords(snapshot, 'users'),
    ...selectRecords(snapshot, 'files'),
  ];
  const parentIds = new Set<unknown>(parents.map(parent => parent.id));
  return snapshot.documents
    .filter(
      ({ collection, data }) =>
        ['renderJobs', 'deletionJobs'].includes(collection) ||
        [data.ownerId, data.fileId].some(id => id && !parentIds.has(id)),
    )
    .map(
      ({ collection, id }) => `${collection}/${id} is orphaned or unfinished`,
    );
}

function auditObjects(snapshot: DataSnapshot): string[] {
  const versions = selectRecords(snapshot, 'versions');
  const storedKeys = new Set(snapshot.objects.map(object => object.key));
  const referencedKeys = new Set(
    [
      ...versions.flatMap(version => [
        version.originalKey,
        version.convertedPdfKey,
      ]),
      ...selectRecords(snapshot, 'pages').flatMap(page => [
        page.imageKey,
        page.thumbnailKey,
      ]),
      ...selectRecords(snapshot, 'diffResults').map(result => result.maskKey),
    ].filter(key => key !== null),
  );
  // Tiles, crops and exports are cached under a ready version and have no record.
  const isCached = (key: string): boolean =>
    versions.some(
      version =>
        version.renderState === 'ready' &&
        !key.startsWith(getImageKey(version, 'pages/')) &&
        (key.startsWith(getImageKey(version, '')) ||
          key.startsWith(getExportKey(version, ''))),
    );
  return [
    ...[...referencedKeys]
      .filter(key => !storedKeys.has(key))
      .map(key => `${key} is missing`),
    ...[...storedKeys]
      .filter(key => !referencedKeys.has(key) && !isCached(key))
      .map(key => `${key} is orphaned`),
  ];
}

/** Recomputes every derived value. Expects that all jobs have finished. */
export function findInconsistencies(snapshot: DataSnapshot): string[] {
  return [
    auditUsage,
    auditFiles,
    auditLinks,
    auditDocuments,
    auditObjects,
  ].flatMap(runAudit => runAudit(snapshot));
}
