import {
  canModifyComment,
  canReply,
  canResolveThread,
  type PermissionContext,
} from '../../../core/threads/permissions';
import { buildThreads } from '../../../core/threads/threads';
import { buildComment, OWNER_ID } from '../../app/support/records';

const comment = buildComment();
const [thread] = buildThreads([comment], []);
const authorContext: PermissionContext = {
  author: comment,
  isLatestVersion: true,
  decisionCount: 0,
};
const owner = { authorType: 'owner', authorId: OWNER_ID } as const;

it('lets an author modify their comment', () => {
  expect(canModifyComment(comment, authorContext)).toBe(true);
});

it.each<[string, Partial<PermissionContext>]>([
  [
    'by another reviewer',
    { author: { authorType: 'reviewer', authorId: 'other' } },
  ],
  ['by the owner', { author: owner }],
  ['by a visitor without a name', { author: null }],
  ['on an earlier version', { isLatestVersion: false }],
  ['after a decision', { decisionCount: 1 }],
])("forbids modifying a reviewer's comment %s", (_, overrides) => {
  expect(canModifyComment(comment, { ...authorContext, ...overrides })).toBe(
    false,
  );
});

it('allows replies after a decision', () => {
  expect(canReply(thread, { ...authorContext, decisionCount: 1 })).toBe(true);
});

it('forbids replies on an earlier version', () => {
  expect(canReply(thread, { ...authorContext, isLatestVersion: false })).toBe(
    false,
  );
});

it('lets the owner resolve a thread on an earlier, decided version', () => {
  expect(
    canResolveThread(thread, {
      author: owner,
      isLatestVersion: false,
      decisionCount: 1,
    }),
  ).toBe(true);
});

it('forbids a reviewer to resolve their own thread', () => {
  expect(canResolveThread(thread, authorContext)).toBe(false);
});
