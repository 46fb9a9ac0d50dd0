import type { FileRecord } from './base';

export interface DiffResult extends FileRecord {
  versionAId: string;
  versionBId: string;
  pageIndex: number;
  maskKey: string | null;
  changedRatio: number;
}
