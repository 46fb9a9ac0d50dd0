import type { IncomingMessage } from 'node:http';
import type { AnonymousCaller } from './callers';

/** Google's front end appends the peer's address; a client can forge the earlier entries. */
export function getAnonymousCaller({
  headersDistinct,
  socket,
}: IncomingMessage): AnonymousCaller {
  const forwardedAddress = headersDistinct['x-forwarded-for']
    ?.join(',')
    .split(',')
    .at(-1);
  return { ipAddress: forwardedAddress?.trim() ?? socket.remoteAddress ?? '' };
}
