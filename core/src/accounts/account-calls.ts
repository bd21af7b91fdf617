import { z } from 'zod';

import { defineCall } from '../calls';

/** Creates the caller's user document with a trial. A repeated call changes nothing. */
export const createAccountCall = defineCall({
  name: 'createAccount',
  request: z.object({}),
  response: z.object({}),
});
