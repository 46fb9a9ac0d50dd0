import { createClientId } from '../../../core/clientId';
import type { CommentTarget } from '../../../core/operations/comments';
import type { Download } from '../../../core/operations/signOff';
import type { OperationClient } from '../../../core/operations';

export async function fetchDownload({ url }: Download) {
  const response = await fetch(url);
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

export async function addComment(
  author: { call: OperationClient<'addComment'> },
  versionId: string,
  body: string,
  target: CommentTarget = { type: 'file' },
) {
  const { comment } = await author.call('addComment', {
    clientId: createClientId(),
    versionId,
    target,
    body,
  });
  return comment;
}
