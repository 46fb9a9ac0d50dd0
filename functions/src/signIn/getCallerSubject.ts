import ipaddr from 'ipaddr.js';
import type { AnonymousCaller } from '../operations/callers';
import type { RateLimitSubject } from '../rateLimits/consumeRateLimit';
import type { ApiConfig } from '../services';
import { computeKeyedHash } from './signInCode';

/** All of an IPv4 address, or the IPv6 /64 within which one host can choose any address. */
const NETWORK_BYTE_COUNT = 8;

export function getCallerSubject(
  config: ApiConfig,
  { ipAddress }: AnonymousCaller,
): RateLimitSubject {
  const network = ipaddr.isValid(ipAddress)
    ? ipaddr
        .process(ipAddress)
        .toByteArray()
        .slice(0, NETWORK_BYTE_COUNT)
        .join('.')
    : ipAddress;
  return { key: computeKeyedHash(config, network), ownerId: null };
}
