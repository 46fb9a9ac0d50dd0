/** Milliseconds since the Unix epoch, from the server's clock. */
export type EpochMillis = number;

export interface OwnedRecord {
  id: string;
  ownerId: string;
}

/** Deleting a file removes every record that carries its `fileId`. */
export interface FileRecord extends OwnedRecord {
  fileId: string;
}

export type AuthorType = 'owner' | 'reviewer';

export interface Authorship {
  authorType: AuthorType;
  authorId: string;
  /** Display name at the time of writing. Empty for an owner who has not set one. */
  authorName: string;
}
