import { createContext } from 'react';
import type { ProofFile, Version } from '../../../core/records/proofs';
import type { PermissionContext } from '../../../core/threads/permissions';
import { useRequiredContext } from '../../context/useRequiredContext';

export interface ViewedVersion {
  file: ProofFile;
  version: Version;
  permissions: PermissionContext;
}

export const ViewerContext = createContext<ViewedVersion | null>(null);

export function useViewedVersion(): ViewedVersion {
  return useRequiredContext(ViewerContext, 'ViewerContext');
}
