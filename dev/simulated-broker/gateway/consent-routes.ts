import { BROKER_NAMES, type BrokerId } from '@candlewright/core/market';
import { Hono } from 'hono';
import { html } from 'hono/html';

import { clientIdSchema } from '../trading';

import { DECISION_BUTTONS, renderMessagePage, renderPage } from './pages';
import type { Simulation } from './simulation';

const DEFAULT_CLIENT_ID = 'SIM001';

type Query = Record<string, string | undefined>;

interface ConsentProtocol {
  broker: BrokerId;
  findQueryError: (query: Query) => string | undefined;
  createRedirectParameters: (query: Query, loginCode: string) => URLSearchParams;
}

/** The consent page, whose form posts back to its own URL. */
export function createConsentRoutes(
  { sessions, redirectUrl }: Simulation,
  { broker, findQueryError, createRedirectParameters }: ConsentProtocol,
): Hono {
  const renderForm = (clientId: string, error?: string): ReturnType<typeof renderPage> =>
    renderPage(
      broker,
      `Log in to ${BROKER_NAMES[broker]}`,
      html`<form method="post">
        <p>Candlewright asks to read your portfolio and to place the orders that you confirm.</p>
        <label for="client-id">Client ID</label>
        <input
          id="client-id"
          name="clientId"
          value="${clientId}"
          required
          autocomplete="off"
          aria-describedby="hint"
          aria-invalid="${String(error !== undefined)}"
        />
        <p id="hint">
          ${error ?? 'Any ID works. A new one opens an account with funds and shares.'}
        </p>
        ${DECISION_BUTTONS}
      </form>`,
    );

  return new Hono().on(['GET', 'POST'], '/', async (context) => {
    const query = context.req.query();
    const error = redirectUrl ? findQueryError(query) : 'The app has no registered redirect URL.';
    if (error) return context.html(renderMessagePage(broker, 'Cannot log in', error), 400);
    if (context.req.method !== 'POST') return context.html(renderForm(DEFAULT_CLIENT_ID));

    const form = new URLSearchParams(await context.req.text());
    if (form.get('decision') === 'deny') {
      const message = 'Nothing was linked. Close this page to return to the app.';
      return context.html(renderMessagePage(broker, 'Login cancelled', message));
    }
    const typedClientId = form.get('clientId') ?? '';
    const clientId = clientIdSchema.safeParse(typedClientId);
    if (!clientId.success) {
      return context.html(renderForm(typedClientId, clientId.error.issues[0].message), 400);
    }
    const loginCode = sessions.issueLoginCode({ broker, clientId: clientId.data });
    return context.redirect(`${redirectUrl}?${createRedirectParameters(query, loginCode)}`, 303);
  });
}
