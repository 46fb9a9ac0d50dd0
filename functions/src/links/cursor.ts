import type { Timestamp } from 'firebase-admin/firestore';
import { AppError } from '../../../core/errors';
import type { LinkPosition } from '../operations/callers';

export function convertToMicros(timestamp: Timestamp): number {
  return timestamp.seconds * 1e6 + Math.floor(timestamp.nanoseconds / 1e3);
}

export function formatCursor(position: LinkPosition): string {
  return `${position.revision}-${position.committedAtMicros}`;
}

export function parseCursor(cursor: string): LinkPosition {
  const match = /^(\d{1,9})-(\d{1,16})$/.exec(cursor);
  if (!match) {
    throw new AppError('invalid-input', 'cursor is not "<revision>-<micros>"');
  }
  return { revision: Number(match[1]), committedAtMicros: Number(match[2]) };
}
