import { z } from 'zod';

import { defineCall } from '../calls';
import { brokerIdSchema } from '../market';

/** The OAuth `state` that identifies one link attempt. */
export const consentStateSchema = z
  .string()
  .regex(/^[0-9a-f]{48}$/, 'This link isn’t valid. Start linking again.');

export const listBrokersCall = defineCall({
  name: 'listBrokers',
  request: z.object({}),
  response: z.object({
    brokers: z.array(brokerIdSchema),
    /** Whether prices are available without a linked broker. */
    hasOperatorFeed: z.boolean(),
  }),
});

/** The browser ends at `returnUrl?state=…&code=…`. `code` is absent if the user declined. */
export const startBrokerLinkCall = defineCall({
  name: 'startBrokerLink',
  request: z.object({ broker: brokerIdSchema, returnUrl: z.string().max(500) }),
  response: z.object({ consentUrl: z.string() }),
});

/** Safe to repeat: a deep link and the browser's result can both deliver the same redirect. */
export const brokerCallbackCall = defineCall({
  name: 'brokerCallback',
  request: z.object({ state: consentStateSchema, code: z.string().min(1).max(500) }),
  response: z.object({ broker: brokerIdSchema }),
});

export const unlinkBrokerCall = defineCall({
  name: 'unlinkBroker',
  request: z.object({}),
  response: z.object({}),
});
