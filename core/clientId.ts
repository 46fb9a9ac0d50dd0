// Hermes has no crypto.getRandomValues. The id is an idempotency key scoped to
// its author, not a secret.
import { nanoid } from 'nanoid/non-secure';

export function createClientId(): string {
  return nanoid();
}
