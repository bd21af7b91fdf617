import { createAccountCall } from '@candlewright/core/accounts';

import { type Callable, createCallable, type ServerContext } from '../platform';

import { createAccount } from './create-account';

export function createAccountFunctions(context: ServerContext): Record<'createAccount', Callable> {
  return {
    createAccount: createCallable(createAccountCall, async (caller) => {
      await createAccount(context, caller);
      return {};
    }),
  };
}
