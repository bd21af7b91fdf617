import { createHash } from 'node:crypto';

import { createFormRequest, KITE_ACCOUNT, startTestBroker, UPSTOX_ACCOUNT } from './test-broker';

// No test here places an order or follows a redirect, so nothing is sent to this address.
const FUNCTIONS_URL = 'http://functions.invalid';
const REDIRECT_URL = `${FUNCTIONS_URL}/brokerRedirect`;

let broker: Awaited<ReturnType<typeof startTestBroker>>;
beforeEach(async () => {
  broker = await startTestBroker({ functionsUrl: FUNCTIONS_URL });
});

async function submitConsent(consentUrl: string, clientId: string) {
  const response = await fetch(consentUrl, createFormRequest({ clientId }));
  const [target, query] = response.headers.get('Location')!.split('?');
  return { target, parameters: Object.fromEntries(new URLSearchParams(query)) };
}

describe('Kite', () => {
  function getConsentUrl() {
    const { loginUrl, apiKey } = broker.settings.kite;
    return `${loginUrl}/connect/login?v=3&api_key=${apiKey}&redirect_params=state%3Dabc`;
  }

  function exchangeToken(requestToken: string, secret = broker.settings.kite.apiSecret) {
    const { apiKey } = broker.settings.kite;
    const checksum = createHash('sha256').update(`${apiKey}${requestToken}${secret}`).digest('hex');
    return broker.callKite(
      '/session/token',
      createFormRequest({ api_key: apiKey, request_token: requestToken, checksum }),
    );
  }

  it('redirects with the state and a request token for the typed client id', async () => {
    const { target, parameters } = await submitConsent(getConsentUrl(), 'ZZ9999');
    expect(target).toBe(REDIRECT_URL);
    expect(parameters).toMatchObject({ state: 'abc', status: 'success' });
    expect((await exchangeToken(parameters.request_token)).data.user_id).toBe('ZZ9999');
  });

  it('shows an invalid client id as text', async () => {
    const response = await fetch(getConsentUrl(), createFormRequest({ clientId: '"><b>' }));
    expect(await response.text()).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  it('refuses a wrong checksum', async () => {
    const reply = await exchangeToken(await broker.control.issueLoginCode(KITE_ACCOUNT), 'wrong');
    expect(reply).toMatchObject({ httpStatus: 403, error_type: 'TokenException' });
  });

  it('accepts a request token once', async () => {
    const requestToken = await broker.control.issueLoginCode(KITE_ACCOUNT);
    expect((await exchangeToken(requestToken)).httpStatus).toBe(200);
    expect((await exchangeToken(requestToken)).httpStatus).toBe(403);
  });

  it('expires an access token at 06:00', async () => {
    broker.setTime('2027-01-07T05:59:59');
    expect((await broker.callKite('/user/profile')).httpStatus).toBe(200);
    broker.setTime('2027-01-07T06:00');
    expect((await broker.callKite('/user/profile')).error_type).toBe('TokenException');
  });

  it('ends the session on logout', async () => {
    const query = `api_key=${broker.settings.kite.apiKey}&access_token=${broker.tokens.kite}`;
    await broker.callKite(`/session/token?${query}`, { method: 'DELETE' });
    expect((await broker.callKite('/user/profile')).error_type).toBe('TokenException');
  });

  it('requires the version header', async () => {
    const reply = await broker.callKite('/user/profile', { headers: { 'X-Kite-Version': '' } });
    expect(reply.httpStatus).toBe(400);
  });
});

describe('Upstox', () => {
  function getConsentUrl(redirectUrl: string) {
    const { apiUrl, apiKey } = broker.settings.upstox;
    const query = `response_type=code&client_id=${apiKey}&redirect_uri=${redirectUrl}&state=abc`;
    return `${apiUrl}/v2/login/authorization/dialog?${query}`;
  }

  function exchangeCode(code: string, redirectUrl = REDIRECT_URL) {
    return broker.callUpstox(
      '/v2/login/authorization/token',
      createFormRequest({
        code,
        client_id: broker.settings.upstox.apiKey,
        client_secret: broker.settings.upstox.apiSecret,
        redirect_uri: redirectUrl,
        grant_type: 'authorization_code',
      }),
    );
  }

  it('redirects with the state and a code for the typed client id', async () => {
    const { parameters } = await submitConsent(getConsentUrl(REDIRECT_URL), 'ZZ9999');
    expect(parameters.state).toBe('abc');
    expect((await exchangeCode(parameters.code)).user_id).toBe('ZZ9999');
  });

  it('refuses a redirect that is not the registered one', async () => {
    expect((await fetch(getConsentUrl(`${FUNCTIONS_URL}/other`))).status).toBe(400);
  });

  it('spends a code even when the exchange fails', async () => {
    const code = await broker.control.issueLoginCode(UPSTOX_ACCOUNT);
    expect((await exchangeCode(code, FUNCTIONS_URL)).errors[0].error_code).toBe('UDAPI100070');
    expect((await exchangeCode(code)).errors[0].error_code).toBe('UDAPI100057');
  });

  it('expires an access token at 03:30', async () => {
    broker.setTime('2027-01-07T03:29:59');
    expect((await broker.callUpstox('/v2/user/profile')).httpStatus).toBe(200);
    broker.setTime('2027-01-07T03:30');
    expect((await broker.callUpstox('/v2/user/profile')).httpStatus).toBe(401);
  });

  it("lets the operator's token read prices months later, but no account", async () => {
    broker.setTime('2027-06-01T10:00');
    const headers = { Authorization: `Bearer ${broker.settings.operatorFeed.accessToken}` };
    const quotePath = '/v3/market-quote/ltp?instrument_key=NSE_INDEX%7CNifty%2050';
    expect((await broker.callUpstox(quotePath, { headers })).httpStatus).toBe(200);
    expect((await broker.callUpstox('/v2/order/retrieve-all', { headers })).httpStatus).toBe(403);
  });
});
