import { useState } from 'react';
import type { Version } from '../../../core/records/proofs';

interface Selection {
  versionId: string;
  /** The newest version at the time of the selection. */
  newestVersionId: string | undefined;
}

/** The newest version, unless the owner picked another one since it was added. */
export function useSelectedVersion(
  versions: readonly Version[] = [],
): [Version | undefined, (version: Version) => void] {
  const [selection, setSelection] = useState<Selection | null>(null);
  const newestVersion = versions.at(-1);
  const isSelectionCurrent = selection?.newestVersionId === newestVersion?.id;
  const pickedVersion = versions.find(
    version => isSelectionCurrent && version.id === selection?.versionId,
  );

  return [
    pickedVersion ?? newestVersion,
    version =>
      setSelection({
        versionId: version.id,
        newestVersionId: newestVersion?.id,
      }),
  ];
}
