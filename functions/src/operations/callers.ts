import type { User } from '../../../core/records/accounts';

export interface AnonymousCaller {
  ipAddress: string;
}

export interface OwnerCaller {
  type: 'owner';
  ownerId: string;
  /** Read before the handler runs. A transaction that depends on it must read it again. */
  user: User;
}

/** Anyone who presents a valid share token. */
export interface LinkCaller {
  type: 'reviewer';
  ownerId: string;
  fileId: string;
  shareToken: string;
  /** The link's revision and its commit time, read before the handler runs. */
  position: LinkPosition;
  /** Hash of the session cookie; null when the browser sent none. */
  cookieId: string | null;
}

export interface LinkPosition {
  revision: number;
  committedAtMicros: number;
}

export type Caller = OwnerCaller | LinkCaller;
