import type {
  OperationName,
  OperationResult,
  OwnerOperationName,
  ParsedInput,
  ReviewerOperationName,
  SignInOperationName,
} from '../../../core/operations';
import * as billing from '../billing/handlers';
import * as comments from '../comments/handlers';
import * as comparisons from '../comparisons/handlers';
import * as decisions from '../decisions/handlers';
import * as files from '../files/handlers';
import * as media from '../media/handlers';
import * as review from '../review/handlers';
import type { ApiServices } from '../services';
import * as signIn from '../signIn/handlers';
import * as signOff from '../signOff/handlers';
import type { AnonymousCaller, LinkCaller, OwnerCaller } from './callers';

/** Every kind of caller that the operation's schema is published to. */
export type CallerOf<Name extends OperationName> =
  | (Name extends SignInOperationName ? AnonymousCaller : never)
  | (Name extends OwnerOperationName ? OwnerCaller : never)
  | (Name extends ReviewerOperationName ? LinkCaller : never);

type Handlers = {
  [Name in OperationName]: (
    services: ApiServices,
    caller: CallerOf<Name>,
    input: ParsedInput<Name>,
  ) => Promise<OperationResult<Name>>;
};

export const handlers: Handlers = {
  ...billing,
  ...comments,
  ...comparisons,
  ...decisions,
  ...files,
  ...media,
  ...review,
  ...signIn,
  ...signOff,
};
