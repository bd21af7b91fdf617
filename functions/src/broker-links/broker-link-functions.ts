import {
  brokerCallbackCall,
  listBrokersCall,
  startBrokerLinkCall,
  unlinkBrokerCall,
} from '@candlewright/core/broker-links';
import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import { listConfiguredBrokers } from '../brokers';
import { findUser } from '../plans';
import {
  createCallable,
  enforceUserRateLimit,
  LIGHT_FUNCTION_OPTIONS,
  type ServerContext,
  type UserRateLimit,
} from '../platform';

import { rethrowAsCallError } from './broker-call-errors';
import { completeLinkAttempt, resolveReturnUrl, startLinkAttempt } from './link-attempts';
import { unlinkBroker } from './user-session';

const LINK_RATE_LIMIT: UserRateLimit = { name: 'brokerLink', callsPerMinute: 20 };

function createBrokerRedirect(context: ServerContext): HttpsFunction {
  return onRequest(LIGHT_FUNCTION_OPTIONS, async (request, response) => {
    const { searchParams } = new URL(request.url, context.getSettings().functionsUrl);
    const returnUrl = await resolveReturnUrl(context, searchParams);
    response.set({ 'Cache-Control': 'no-store', 'Referrer-Policy': 'no-referrer' });
    if (returnUrl) {
      response.redirect(returnUrl);
      return;
    }
    response
      .status(400)
      .type('text')
      .send('This link has expired. Go back to Candlewright and start linking again.');
  });
}

export function createBrokerLinkFunctions(context: ServerContext): Record<string, HttpsFunction> {
  return {
    listBrokers: createCallable(listBrokersCall, async () => {
      const settings = context.getSettings();
      const brokers = listConfiguredBrokers(settings);
      const hasOperatorFeed = brokers.some((broker) => broker === settings.operatorFeed?.broker);
      return { brokers, hasOperatorFeed };
    }),

    startBrokerLink: createCallable(startBrokerLinkCall, async ({ userId }, request) => {
      await enforceUserRateLimit(context, userId, LINK_RATE_LIMIT);
      const consentUrl = await startLinkAttempt(context, userId, request).catch(rethrowAsCallError);
      return { consentUrl };
    }),

    brokerRedirect: createBrokerRedirect(context),

    brokerCallback: createCallable(brokerCallbackCall, async ({ userId }, request) => {
      await enforceUserRateLimit(context, userId, LINK_RATE_LIMIT);
      try {
        return {
          broker: await completeLinkAttempt(context, userId, request).catch(rethrowAsCallError),
        };
      } finally {
        // An account that was deleted during the exchange must not keep the new session.
        if (!(await findUser(context, userId))) await unlinkBroker(context, userId);
      }
    }),

    unlinkBroker: createCallable(unlinkBrokerCall, async ({ userId }) => {
      await enforceUserRateLimit(context, userId, LINK_RATE_LIMIT);
      await unlinkBroker(context, userId);
      return {};
    }),
  };
}
