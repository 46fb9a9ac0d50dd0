import { AppError } from '../../../core/errors';
import {
  operationSchemas,
  ownerSchemas,
  reviewerSchemas,
  type OperationName,
  type ParsedInput,
} from '../../../core/operations';
import { getValidationErrorCode } from '../../../core/operations/fields';
import { signInSchemas } from '../../../core/operations/signIn';
import type { ApiServices } from '../services';
import type { AnonymousCaller } from './callers';
import { handlers, type CallerOf } from './handlers';
import {
  resolveLinkCaller,
  resolveOwnerCaller,
  type LinkCredentials,
} from './resolveCallers';

/** The request body of every transport. Both fields are untrusted. */
export interface OperationRequest {
  name?: unknown;
  input?: unknown;
}

function requireOperationName<Schemas extends object>(
  schemas: Schemas,
  name: unknown,
): keyof Schemas {
  if (typeof name !== 'string' || !Object.hasOwn(schemas, name)) {
    throw new AppError(
      'invalid-input',
      'name is not an operation of this caller',
    );
  }
  return name as keyof Schemas;
}

function invokeHandler<Name extends OperationName>(
  services: ApiServices,
  caller: CallerOf<Name>,
  name: Name,
  input: unknown,
): Promise<unknown> {
  const parsed = operationSchemas[name].safeParse(input);
  if (!parsed.success) {
    const path = parsed.error.issues[0].path.join('.');
    throw new AppError(
      getValidationErrorCode(parsed.error),
      `Invalid ${name} input at "${path}"`,
    );
  }
  return handlers[name](services, caller, parsed.data as ParsedInput<Name>);
}

export async function runSignInOperation(
  services: ApiServices,
  caller: AnonymousCaller,
  request: OperationRequest,
): Promise<unknown> {
  const name = requireOperationName(signInSchemas, request.name);
  return invokeHandler(services, caller, name, request.input);
}

export async function runOwnerOperation(
  services: ApiServices,
  userId: string | undefined,
  request: OperationRequest,
): Promise<unknown> {
  const caller = await resolveOwnerCaller(services, userId);
  const name = requireOperationName(ownerSchemas, request.name);
  return invokeHandler(services, caller, name, request.input);
}

export async function runReviewerOperation(
  services: ApiServices,
  credentials: LinkCredentials,
  request: OperationRequest,
): Promise<unknown> {
  const caller = await resolveLinkCaller(services, credentials);
  const name = requireOperationName(reviewerSchemas, request.name);
  return invokeHandler(services, caller, name, request.input);
}
