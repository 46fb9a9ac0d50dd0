import { isEqual } from 'es-toolkit';
import { createClientId } from '../../../core/clientId';

/**
 * An unchanged retry keeps its `clientId`, so a lost response cannot log an entry twice.
 * Changed values get a new one, or the server would return the earlier entry instead.
 */
export function assignClientId<Values extends object>(
  values: Values,
  previousInput: { clientId: string } | undefined,
): Values & { clientId: string } {
  const retryInput = previousInput && {
    ...values,
    clientId: previousInput.clientId,
  };
  return retryInput && isEqual(retryInput, previousInput)
    ? retryInput
    : { ...values, clientId: createClientId() };
}
